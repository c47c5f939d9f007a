import { join } from 'node:path';

import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { RADII, THEME_COLORS, type ThemeColors } from './src/shared/config/tokens';

/** Converts `#0B7A6E` to `11 122 110`, the form that Tailwind's opacity modifiers need. */
function convertToRgbChannels(hexColor: string): string {
  return Buffer.from(hexColor.slice(1), 'hex').join(' ');
}

function buildColorVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, color]) => [`--${token}`, convertToRgbChannels(color)]),
  );
}

export default {
  // The path is absolute because the browser preview runs Tailwind from another directory.
  content: [join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(THEME_COLORS.light).map((token) => [
          token,
          `rgb(var(--${token}) / <alpha-value>)`,
        ]),
      ),
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([token, radius]) => [token, `${radius}px`]),
      ),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': buildColorVariables(THEME_COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': buildColorVariables(THEME_COLORS.dark) },
      }),
    ),
  ],
} satisfies Config;
