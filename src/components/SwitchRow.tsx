import {StyleSheet, Switch, View} from 'react-native';

import {spacing, useIsLargeText, useTheme} from '../theme';
import {ListRow, type ListRowProps} from './ListRow';

interface SwitchRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...props
}: SwitchRowProps) {
  const {colors} = useTheme();
  const isStacked = useIsLargeText();
  const control = (
    <Switch
      accessible
      accessibilityState={{checked: value}}
      // Unlike `View`, `Switch` does not translate `aria-label`.
      accessibilityLabel={props.title}
      disabled={disabled}
      value={value}
      onValueChange={onChange}
      thumbColor={colors.white}
      trackColor={{false: colors.inactiveTrack, true: colors.accent}}
      style={disabled && styles.disabled}
      ios_backgroundColor={colors.inactiveTrack}
    />
  );
  // Beside large text, the switch would leave too little width for a long word.
  return isStacked ? (
    <View>
      <ListRow {...props} />
      <View style={styles.stackedControl}>{control}</View>
    </View>
  ) : (
    <ListRow {...props} trailing={control} />
  );
}

const styles = StyleSheet.create({
  disabled: {opacity: 0.6},
  stackedControl: {alignItems: 'flex-start', paddingBottom: spacing.lg},
});
