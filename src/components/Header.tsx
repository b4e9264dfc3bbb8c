import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles, radii, sizes, spacing} from '../theme';
import {HeaderAction} from './HeaderAction';
import {Text} from './Text';

interface HeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** `HeaderAction` elements, or a short text. */
  actions?: ReactNode;
  /** Replaces going back in the stack. */
  onBack?: () => void;
  /** The icon of the leading button. */
  leading?: 'back' | 'close' | 'none';
  /** Shows the screen's own background instead of teal. */
  transparent?: boolean;
}

/** The compact header of a pushed screen. `children` render below it, edge to edge. */
export function Header({
  title,
  subtitle,
  actions,
  onBack,
  leading = 'back',
  transparent,
  children,
}: HeaderProps) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  // A word such as "Electrocardiograma" shrinks instead of breaking.
  const isSingleWord = !title.includes(' ');
  return (
    <View style={[!transparent && styles.background, {paddingTop: top}]}>
      <View style={styles.bar}>
        {leading !== 'none' && <BackButton kind={leading} onPress={onBack} />}
        <View style={[styles.titles, leading === 'none' && styles.indented]}>
          <Text
            role="heading"
            variant="heading"
            color="onHeader"
            numberOfLines={isSingleWord ? 1 : 2}
            adjustsFontSizeToFit={isSingleWord}
            maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="caption"
              color="onHeader"
              maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

interface LargeHeaderProps extends PropsWithChildren {
  title: string;
  /** A short line above the title, shown with `hasBackButton`. */
  overline?: string;
  actions?: ReactNode;
  /** Moves the title below a row that holds the back button and `actions`. */
  hasBackButton?: boolean;
}

/** The header with the large rounded corner. `children` render below the title. */
export function LargeHeader({
  title,
  overline,
  actions,
  hasBackButton,
  children,
}: LargeHeaderProps) {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const heading = (
    <Text role="heading" variant="title" color="onHeader">
      {title}
    </Text>
  );
  return (
    <View style={[styles.background, styles.large, {paddingTop: top}]}>
      <View style={styles.circle} />
      <View style={styles.bar}>
        {hasBackButton && <BackButton kind="back" />}
        <View style={[styles.titles, styles.indented]}>
          {!hasBackButton && heading}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {(hasBackButton || children) && (
        <View style={styles.content}>
          {overline !== undefined && (
            <Text variant="label" color="onHeader" maxFontSizeMultiplier={1.4}>
              {overline}
            </Text>
          )}
          {hasBackButton && heading}
          {children}
        </View>
      )}
    </View>
  );
}

interface BackButtonProps {
  kind: 'back' | 'close';
  onPress?: () => void;
}

function BackButton({kind, onPress}: BackButtonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderAction
      icon={kind === 'back' ? 'chevron-back' : 'close'}
      label={t(`common.${kind}`)}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  background: {backgroundColor: colors.header},
  large: {
    overflow: 'hidden',
    paddingBottom: spacing.md,
    borderBottomRightRadius: radii.header,
  },
  circle: {
    position: 'absolute',
    top: -110,
    right: -70,
    width: 250,
    height: 250,
    borderRadius: radii.full,
    backgroundColor: colors.headerAccent,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control + spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  titles: {flex: 1, paddingVertical: spacing.sm, paddingRight: spacing.sm},
  indented: {paddingLeft: spacing.md},
  actions: {flexDirection: 'row', alignItems: 'center'},
  content: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
  },
}));
