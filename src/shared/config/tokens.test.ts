import { MEMBER_COLORS, THEME_COLORS } from './tokens';

const CANVASES = ['background', 'card', 'surface'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  foreground: [...CANVASES, 'raised', 'border', 'primary-soft'],
  'foreground-muted': [...CANVASES, 'primary-soft', 'warning-soft', 'danger-soft'],
  primary: [...CANVASES, 'primary-soft'],
  danger: [...CANVASES, 'danger-soft'],
  warning: [...CANVASES, 'warning-soft'],
  'on-primary': ['primary'],
  'on-danger': ['danger'],
  'on-hero': ['hero'],
  'on-hero-muted': ['hero'],
  'on-inverse': ['inverse'],
  'on-inverse-primary': ['inverse'],
};

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s scheme', (colorScheme) => {
  const colors = THEME_COLORS[colorScheme];

  function listLowContrastBackgrounds(textColor, backgrounds) {
    return backgrounds.filter((token) => calculateContrast(textColor, colors[token]) < 4.5);
  }

  it.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    'gives %s text a contrast of 4.5',
    (token, backgrounds) => {
      expect(listLowContrastBackgrounds(colors[token], backgrounds)).toEqual([]);
    },
  );

  it.each(MEMBER_COLORS)('gives the name of member $fill a contrast of 4.5', ({ fill, tint }) => {
    expect(listLowContrastBackgrounds(colorScheme === 'dark' ? tint : fill, CANVASES)).toEqual([]);
  });
});

it.each(MEMBER_COLORS)('gives an initial on $fill a contrast of 4.5', ({ fill }) => {
  expect(calculateContrast(THEME_COLORS.light['on-media'], fill)).toBeGreaterThanOrEqual(4.5);
});
