export { THEME_COLORS, type ColorToken, type ThemeColors } from './tokens';
