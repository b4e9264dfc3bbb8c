import {StyleSheet} from 'react-native';

import {useTheme, type ColorScheme, type Theme} from './ThemeProvider';

/** Returns a hook whose style sheet is built once per colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const theme = useTheme();
    return (cache[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  };
}
