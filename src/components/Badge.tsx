import {StyleSheet, View} from 'react-native';

import {radii, spacing, tones, useTheme, type Tone} from '../theme';
import {InlineIcon, type IconName} from './Icon';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A short status. Inside a column, wrap it in a `Row` so that it does not stretch. */
export function Badge({label, tone = 'primary', icon}: BadgeProps) {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      {icon && <InlineIcon name={icon} size={13} color={foreground} />}
      <Text
        variant="caption"
        weight="semibold"
        color={foreground}
        style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.chip,
  },
  label: {flexShrink: 1},
});
