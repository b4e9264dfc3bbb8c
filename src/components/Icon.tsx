import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {useWindowDimensions} from 'react-native';

import {useTheme, type ColorName} from '../theme';

const MAX_INLINE_SCALE = 1.6;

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

/** An icon within a line of text, which grows with the system font size. */
export function InlineIcon({size, ...props}: IconProps & {size: number}) {
  const {fontScale} = useWindowDimensions();
  return (
    <Icon {...props} size={size * Math.min(fontScale, MAX_INLINE_SCALE)} />
  );
}
