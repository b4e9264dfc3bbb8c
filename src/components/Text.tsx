import type {ReactNode} from 'react';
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

const LONG_WORD = /[a-záéíóúñ]{16}/i;
/** The size at which "Electrocardiograma" fits a card at 320 points. */
const LONG_WORD_MAX_FONT_SIZE = 27;

/** Text with a long word scales less, so that the word does not break. */
function getMaxFontScale(variant: TextVariant, children: ReactNode) {
  if (typeof children === 'string' && LONG_WORD.test(children)) {
    return Math.max(1, LONG_WORD_MAX_FONT_SIZE / typography[variant].fontSize);
  }
  return MAX_FONT_SCALES[variant];
}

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
      maxFontSizeMultiplier={getMaxFontScale(variant, props.children)}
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
