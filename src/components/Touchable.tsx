import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {sizes} from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a 44-point target, a pressed state. */
export function Touchable({style, ...props}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
  pressed: {opacity: 0.65},
});
