import { createContext, use } from 'react';

import { THEME_COLORS, type ColorScheme, type ThemeColors } from '../../config';

/** The root provides the system setting, so that each text does not hold its own subscription. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The current colours by token, for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[use(ColorSchemeContext)];
}
