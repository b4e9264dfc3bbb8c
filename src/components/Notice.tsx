import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii, spacing, tones, useIsLargeText, useTheme} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

const VARIANTS = {
  info: {...tones.primary, icon: 'information-circle-outline'},
  success: {...tones.success, icon: 'checkmark-circle-outline'},
  warning: {...tones.warning, icon: 'warning-outline'},
  error: {...tones.error, icon: 'alert-circle-outline'},
} as const;

interface NoticeProps extends PropsWithChildren {
  tone?: keyof typeof VARIANTS;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: {label: string; onPress: () => void};
}

export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  action,
  children,
}: NoticeProps) {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const {foreground, background, icon: defaultIcon} = VARIANTS[tone];
  // The title takes precedence because a message may hold a running countdown.
  useAnnouncement(tone === 'error' ? title ?? message : undefined);

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: colors[background]}]}>
      {!isLargeText && <Icon name={icon ?? defaultIcon} color={foreground} />}
      <View style={styles.texts}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        ) : null}
        {children}
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={[styles.action, !isLargeText && styles.compactAction]}>
            <Text variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  texts: {flexGrow: 1, flexShrink: 1, justifyContent: 'center'},
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
  // Regular text leaves part of the touch target empty, which serves as padding.
  compactAction: {marginBottom: -spacing.sm},
  actionLabel: {textDecorationLine: 'underline'},
});
