import {Text as NativeText, type TextProps as NativeProps} from 'react-native';

import {
  fonts,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme';

export interface TextProps extends NativeProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Large variants scale less, as the systems' own do, so that a word fits a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.25,
  figure: 1.5,
  heading: 1.8,
};

export function Text({
  variant = 'body',
  weight,
  color = variant === 'secondary' || variant === 'caption'
    ? 'textSecondary'
    : 'text',
  align,
  style,
  ...props
}: TextProps) {
  const {colors} = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: fonts[weight]},
        style,
      ]}
    />
  );
}
