import { createContext, use, useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SCENE_PALETTES, type ScenePalette } from '../../config';
import { ColorSchemeContext } from '../theme/color-scheme';

const DARK_TINT_OPACITY = 0.13;
/** Where the sky's gradient ends, as a fraction of the height. */
const HORIZON_OFFSETS = { light: 0.68, dark: 0.52 };

const PaletteContext = createContext<ScenePalette>(SCENE_PALETTES.sunset);

export function usePalette(): ScenePalette {
  return use(PaletteContext);
}

interface CanvasProps {
  /** The size of the coordinate system. The drawing is scaled and cropped to fill its parent. */
  width: number;
  height: number;
  palette: ScenePalette;
  children: ReactNode;
}

/** Draws the sky behind `children` and gives them the palette. In the dark scheme it is dusk. */
export function Canvas({ width, height, palette, children }: CanvasProps): ReactNode {
  const gradientId = useId();
  const colorScheme = use(ColorSchemeContext);
  const [skyTop, skyBottom] = palette.sky[colorScheme];

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.1} stopColor={skyTop} />
          <Stop offset={HORIZON_OFFSETS[colorScheme]} stopColor={skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      <PaletteContext value={palette}>{children}</PaletteContext>
      {colorScheme === 'dark' && (
        <Rect width={width} height={height} fill={skyTop} opacity={DARK_TINT_OPACITY} />
      )}
    </Svg>
  );
}
