import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {Icon, Text, Touchable} from '../components';
import {createStyles, spacing} from '../theme';
import type {TabRoutes} from './types';

const ICONS = {
  Studies: 'flask',
  Appointments: 'calendar',
  Results: 'document-text',
  Branches: 'location',
  More: 'grid',
} as const;

/** The window width at which five Spanish labels fit at their regular size. */
const MIN_WINDOW_WIDTH = 320;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const maxFontScale = Math.max(1, width / MIN_WINDOW_WIDTH);
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const label = t(`common.tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primaryText' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => {
              // `useScrollToTop` listens for this event.
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
            style={styles.tab}>
            <Icon
              name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`}
              size={24}
              color={color}
            />
            <Text
              variant="caption"
              weight={isSelected ? 'bold' : 'medium'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxFontScale}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 1,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
