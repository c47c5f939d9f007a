const lightColors = {
  primary: '#0B7A6E',
  'on-primary': '#FFFFFF',
  'primary-soft': '#E4F5F1',
  danger: '#D91E45',
  'danger-soft': '#FFF3F5',
  warning: '#A8480A',
  'warning-soft': '#FFF3E6',
  background: '#FFFFFF',
  card: '#FFFFFF',
  surface: '#F4F4F4',
  border: '#EDEDED',
  'border-strong': '#DDDDDD',
  foreground: '#222222',
  'foreground-muted': '#6A6A6A',
};

export type ColorToken = keyof typeof lightColors;
export type ThemeColors = Record<ColorToken, string>;

const darkColors: ThemeColors = {
  primary: '#4FD1BF',
  'on-primary': '#06302B',
  'primary-soft': '#12332F',
  danger: '#FF7A90',
  'danger-soft': '#3A1820',
  warning: '#F5A962',
  'warning-soft': '#35240F',
  background: '#111413',
  card: '#1A1E1D',
  surface: '#242928',
  border: '#2A302E',
  'border-strong': '#3B4240',
  foreground: '#F1F3F2',
  'foreground-muted': '#A3ABA8',
};

export const THEME_COLORS = { light: lightColors, dark: darkColors };
