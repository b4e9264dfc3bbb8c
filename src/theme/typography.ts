/** Each name is both the file name (Android) and the PostScript name (iOS). */
export const fonts = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export type FontWeight = keyof typeof fonts;

export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 34, lineHeight: 40},
  title: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 34},
  figure: {fontFamily: fonts.bold, fontSize: 24, lineHeight: 30},
  heading: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 24},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  bodyStrong: {fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19},
  secondary: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 19},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
} as const;

export type TextVariant = keyof typeof typography;
