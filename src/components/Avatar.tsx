import {StyleSheet, View} from 'react-native';

import {radii, useTheme} from '../theme';
import {getInitials} from '../utils/text';
import {Icon} from './Icon';
import {Text} from './Text';

const VARIANTS = {
  regular: {
    diameter: 40,
    textVariant: 'label',
    foreground: 'primaryText',
    background: 'primaryContainer',
  },
  header: {
    diameter: 56,
    textVariant: 'heading',
    foreground: 'header',
    background: 'onHeader',
  },
} as const;

interface AvatarProps {
  /** Without a name, the avatar shows a person icon. */
  name?: string;
  variant?: keyof typeof VARIANTS;
}

export function Avatar({name, variant = 'regular'}: AvatarProps) {
  const {colors} = useTheme();
  const {diameter, textVariant, foreground, background} = VARIANTS[variant];
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: diameter,
          height: diameter,
          backgroundColor: colors[background],
        },
      ]}>
      {name ? (
        <Text
          variant={textVariant}
          weight="bold"
          color={foreground}
          maxFontSizeMultiplier={1.2}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="person-outline" size={diameter / 2} color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
