export { APPLE_LOGO_PATH, GOOGLE_LOGO_SEGMENTS, PROVIDER_BUTTON_COLORS } from './provider-brands';
export { SCENE_PALETTES, type ScenePalette } from './scene-palettes';
export {
  FONT_FAMILIES,
  MEMBER_COLORS,
  RADII,
  SCREEN_MARGIN,
  SHADOWS,
  TEXT_VARIANTS,
  THEME_COLORS,
  type ColorScheme,
  type ColorToken,
  type FontWeight,
  type TextVariant,
  type ThemeColors,
} from './tokens';
