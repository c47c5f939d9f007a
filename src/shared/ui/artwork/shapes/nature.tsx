import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { usePalette } from '../Canvas';
import { Positioned, type Position } from './Positioned';

export function Sun(position: Position): ReactNode {
  const { paper, light } = usePalette();
  return (
    <Positioned {...position}>
      <Circle r={44} fill={light} opacity={0.16} />
      <Circle r={32} fill={light} opacity={0.28} />
      <Circle r={22} fill={paper} opacity={0.88} />
    </Positioned>
  );
}

export function Cloud({ opacity = 0.6, ...position }: Position & { opacity?: number }): ReactNode {
  const { paper } = usePalette();
  return (
    <Positioned {...position}>
      <Path
        d="M-25 0a6 6 0 0 1 0-12h3a13 13 0 0 1 24-5a9 9 0 0 1 15 6h6a5.5 5.5 0 0 1 0 11Z"
        fill={paper}
        opacity={opacity}
      />
    </Positioned>
  );
}

export function Birds(position: Position): ReactNode {
  const { deep } = usePalette();
  return (
    <Positioned {...position}>
      <Path
        d="M0 0q4-3 6 1q2-4 6-1M16-8q3-2.5 5 1q2-3.5 5-1M20 5q2.5-2 4 1q1.5-3 4-1"
        fill="none"
        stroke={deep}
        strokeWidth={1.1}
        strokeLinecap="round"
        opacity={0.55}
      />
    </Positioned>
  );
}

/** A snow-capped mountain, 140 high. Its origin is the summit. */
export function Peak(position: Position): ReactNode {
  const { far, paper, deep } = usePalette();
  return (
    <Positioned {...position}>
      <Path d="M0 0L22 24L32 28L62 66L76 72L134 140H-134L-78 74L-64 68L-33 31L-23 27Z" fill={far} />
      <Path
        d="M0 0L22 24L32 28L40 38L25 35L17 47L4 36L-9 48L-16 36L-39 38L-33 31L-23 27Z"
        fill={paper}
        opacity={0.94}
      />
      <Path
        d="M0 0L22 24L32 28L62 66L76 72L134 140H30L6 96L16 72L-2 48L6 24Z"
        fill={deep}
        opacity={0.17}
      />
    </Positioned>
  );
}

export function Pine({
  layer = 'deep',
  ...position
}: Position & { layer?: 'near' | 'deep' }): ReactNode {
  const palette = usePalette();
  return (
    <Positioned {...position}>
      <Path
        d="M0-46L8-31H4.5L12-18H7.5L15-5H2V1H-2V-5H-15L-7.5-18H-12L-4.5-31H-8Z"
        fill={palette[layer]}
      />
    </Positioned>
  );
}

export function RoundTree(position: Position): ReactNode {
  const { near, deep } = usePalette();
  return (
    <Positioned {...position}>
      <Path d="M0-62C12-62 21-44 21-32S12-13 0-13S-21-20-21-32S-12-62 0-62Z" fill={near} />
      <Path d="M0-62C12-62 21-44 21-32S12-13 0-13Z" fill={deep} opacity={0.3} />
      <Path
        d="M0 0V-40M0-22L-8-30M0-29L7-36"
        fill="none"
        stroke={deep}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
    </Positioned>
  );
}
