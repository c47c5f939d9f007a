import { DefaultTheme, type Theme } from '@react-navigation/native';

import { THEME_COLORS, type ColorScheme } from '@/shared/config';

function createTheme(colorScheme: ColorScheme): Theme {
  const { primary, background, card, foreground, border, danger } = THEME_COLORS[colorScheme];
  return {
    dark: colorScheme === 'dark',
    colors: { primary, background, card, border, text: foreground, notification: danger },
    fonts: DefaultTheme.fonts,
  };
}

export const NAVIGATION_THEMES = { light: createTheme('light'), dark: createTheme('dark') };
