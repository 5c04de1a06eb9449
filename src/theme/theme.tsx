import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/theme/colors';

type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: LIGHT_COLORS },
  dark: { colorScheme: 'dark', colors: DARK_COLORS }
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({
  colorScheme,
  children
}: ThemeProviderProps): ReactNode {
  return <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each theme, and returns a hook that selects one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(defineStyles(DARK_COLORS))
  };

  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
