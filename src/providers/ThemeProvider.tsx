import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import type { Preferences } from '@/schemas/settings';

interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = { colorScheme: 'light', colors: LIGHT_COLORS };
const DARK_THEME: Theme = { colorScheme: 'dark', colors: DARK_COLORS };
const ThemeContext = createContext(LIGHT_THEME);

interface ThemeProviderProps {
  appearance: Preferences['appearance'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  return (
    <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a StyleSheet for each colour scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(createStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
