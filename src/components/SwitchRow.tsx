import {Switch} from 'react-native';

import {useTheme} from '../theme';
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
  return (
    <ListRow
      {...props}
      trailing={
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
          ios_backgroundColor={colors.inactiveTrack}
        />
      }
    />
  );
}
