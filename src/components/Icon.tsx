import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';

import {useTheme, type ColorName} from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon: the control or text beside it carries the label. */
export function Icon({name, size = 22, color = 'primaryText'}: IconProps) {
  const {colors} = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
