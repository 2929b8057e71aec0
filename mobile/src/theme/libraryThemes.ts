import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { ThemeColors } from './tokens';

/** Tailwind's colours read these variables as space-separated RGB channels. */
export function getColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hex]) => [
      `--color-${name}`,
      [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(' '),
    ]),
  );
}

export function createPaperTheme(colors: ThemeColors, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, ...colors, onSurface: colors.text, onSurfaceVariant: colors.textMuted },
  };
}

export function createNavigationTheme(colors: ThemeColors, isDark: boolean): NavigationTheme {
  const { primary, background, surface, text, divider, error } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, card: surface, text, border: divider, notification: error },
  };
}
