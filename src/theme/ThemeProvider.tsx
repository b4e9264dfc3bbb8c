import {createContext, useContext, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';

import {darkColors, lightColors, type Colors} from './colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: {card: string; floating: string};
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    shadows: {
      card: '0 2px 8px rgba(18, 38, 43, 0.06)',
      floating: '0 6px 16px rgba(0, 60, 70, 0.28)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    shadows: {
      card: '0 2px 8px rgba(0, 0, 0, 0.2)',
      floating: '0 6px 16px rgba(0, 0, 0, 0.5)',
    },
  },
};

const ThemeContext = createContext(themes.light);

/** Follows the system's colour scheme, unless `scheme` fixes it for a subtree. */
export function ThemeProvider({
  scheme,
  children,
}: PropsWithChildren<{scheme?: ColorScheme}>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={themes[scheme ?? systemScheme]}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
