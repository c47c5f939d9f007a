const lightColors = {
  primary: '#0B7A6E',
  'on-primary': '#FFFFFF',
  'primary-soft': '#E4F5F1',
  danger: '#D91E45',
  'on-danger': '#FFFFFF',
  'danger-soft': '#FFF3F5',
  warning: '#A8480A',
  'warning-soft': '#FFF3E6',
  /** For bars and other graphics. Its contrast is too low for text. */
  'warning-fill': '#D9772B',
  background: '#FFFFFF',
  card: '#FFFFFF',
  surface: '#F4F4F4',
  border: '#EDEDED',
  'border-strong': '#DDDDDD',
  foreground: '#222222',
  'foreground-muted': '#6A6A6A',
  /** For chevrons and the outlines of unchecked controls. Its contrast is too low for text. */
  'foreground-subtle': '#8E8E8E',
  /** An element above `surface`, such as the selected segment. */
  raised: '#FFFFFF',
  hero: '#0B423D',
  'on-hero': '#FFFFFF',
  'on-hero-muted': '#C5E0DB',
  inverse: '#222222',
  'on-inverse': '#FFFFFF',
  'on-inverse-primary': '#6FE0D0',
  /** Used with an opacity modifier behind sheets and over photos. */
  scrim: '#000000',
  /** Text and icons on a photo, a scrim or a member colour. */
  'on-media': '#FFFFFF',
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;

const darkColors: ThemeColors = {
  primary: '#4FD1BF',
  'on-primary': '#06302B',
  'primary-soft': '#12332F',
  danger: '#FF7A90',
  'on-danger': '#3A0712',
  'danger-soft': '#3A1820',
  warning: '#F5A962',
  'warning-soft': '#35240F',
  'warning-fill': '#F5A962',
  background: '#111413',
  card: '#1A1E1D',
  surface: '#242928',
  border: '#2A302E',
  'border-strong': '#3B4240',
  foreground: '#F1F3F2',
  'foreground-muted': '#A3ABA8',
  'foreground-subtle': '#78817E',
  raised: '#3B4240',
  hero: '#0F4640',
  'on-hero': '#FFFFFF',
  'on-hero-muted': '#C5E0DB',
  inverse: '#F1F3F2',
  'on-inverse': '#111413',
  'on-inverse-primary': '#09695F',
  scrim: '#000000',
  'on-media': '#FFFFFF',
};

export const THEME_COLORS = { light: lightColors, dark: darkColors };

export type ColorScheme = keyof typeof THEME_COLORS;

/** In join order. `fill` carries white text; `tint` is the text colour on a dark background. */
export const MEMBER_COLORS = [
  { fill: '#1B63D8', tint: '#8AB6FF' },
  { fill: '#8A3FD1', tint: '#CBA2F7' },
  { fill: '#B0520A', tint: '#F5AC6E' },
  { fill: '#C02B7B', tint: '#F793C6' },
  { fill: '#3F7D20', tint: '#9AD47C' },
  { fill: '#0E7490', tint: '#6CCDE6' },
  { fill: '#7A5C00', tint: '#DDC065' },
  { fill: '#4F46A5', tint: '#B1AAF5' },
] as const;

/** One family per weight, because Android does not derive weights from a loaded font. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** `maxScale` caps the system text size, so that large styles grow less than small ones. */
export const TEXT_VARIANTS = {
  amount: { fontSize: 44, lineHeight: 54, letterSpacing: -1, weight: 'bold', maxScale: 1.2 },
  hero: { fontSize: 34, lineHeight: 41, letterSpacing: -0.6, weight: 'bold', maxScale: 1.3 },
  display: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, weight: 'bold', maxScale: 1.35 },
  title: { fontSize: 22, lineHeight: 29, letterSpacing: -0.3, weight: 'bold', maxScale: 1.55 },
  section: { fontSize: 17, lineHeight: 23, letterSpacing: -0.1, weight: 'bold', maxScale: 1.85 },
  control: { fontSize: 16, lineHeight: 22, letterSpacing: 0, weight: 'semibold', maxScale: 1.85 },
  body: { fontSize: 15, lineHeight: 20, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  label: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'regular', maxScale: 2 },
  micro: { fontSize: 11, lineHeight: 14, letterSpacing: 0, weight: 'semibold', maxScale: 1.2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Also available as the classes `rounded-control`, `rounded-card` and `rounded-sheet`. */
export const RADII = { control: 12, card: 16, sheet: 24 };

/** Style objects. Tailwind's shadow classes map to `elevation` on Android, which looks different. */
export const SHADOWS = {
  card: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.05)' },
  control: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.14)' },
  floating: { boxShadow: '0 6px 22px rgba(0, 0, 0, 0.16)' },
};

export const SCREEN_MARGIN = 16;
