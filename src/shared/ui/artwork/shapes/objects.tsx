import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { usePalette } from '../Canvas';
import { Positioned, type Position } from './Positioned';

export function Tent(position: Position): ReactNode {
  const { accent, deep, glow } = usePalette();
  return (
    <Positioned {...position}>
      <Ellipse rx={34} ry={3} fill={deep} opacity={0.45} />
      <Path d="M-28 0L-10-28H12L29 0Z" fill={accent} />
      <Path d="M-10-28H12L29 0H8Z" fill={deep} opacity={0.22} />
      <Path d="M-10-20Q-12-8-18 0H-2Q-8-8-10-20Z" fill={glow} />
    </Positioned>
  );
}

export function Van(position: Position): ReactNode {
  const { accent, deep, glow, light, paper } = usePalette();
  return (
    <Positioned {...position}>
      <Ellipse rx={28} ry={2.4} fill={deep} opacity={0.3} />
      <Rect x={-17} y={-35} width={17} height={6} rx={2} fill={glow} />
      <Rect x={1} y={-33.5} width={10} height={4.5} rx={2} fill={accent} />
      <Path d="M-25-16V-24Q-25-29-20-29H14Q18-29 20-25L25-16Z" fill={paper} />
      <Path d="M-25-16.5H25V-7Q25-4 22-4H-22Q-25-4-25-7Z" fill={accent} />
      <Path
        d="M-21-26h9v7h-9ZM-9.5-26h9v7h-9ZM2-26h6v7H2ZM10.5-26H16L20-19H10.5Z"
        fill={deep}
        opacity={0.8}
      />
      <Circle cx={23} cy={-12} r={1.8} fill={glow} />
      <Circle cx={-14} cy={-4.5} r={3.4} fill={light} stroke={deep} strokeWidth={3} />
      <Circle cx={14} cy={-4.5} r={3.4} fill={light} stroke={deep} strokeWidth={3} />
    </Positioned>
  );
}

export function Hiker({
  jacket,
  ...position
}: Position & { jacket: 'accent' | 'glow' | 'paper' }): ReactNode {
  const palette = usePalette();
  const strokeProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Positioned {...position}>
      <Path d="M-5 0L-2-6L0-12L4-7L4.5 0" stroke={palette.deep} strokeWidth={3} {...strokeProps} />
      <Rect
        x={-7}
        y={-24}
        width={7}
        height={11}
        rx={2.6}
        fill={palette.deep}
        transform="rotate(4)"
      />
      <Path d="M0-13L1.5-20.5" stroke={palette[jacket]} strokeWidth={6} {...strokeProps} />
      <Path d="M2-20L5.5-16L9-17" stroke={palette[jacket]} strokeWidth={2.4} {...strokeProps} />
      <Path d="M9.5-19L11 0" stroke={palette.deep} strokeWidth={1} {...strokeProps} />
      <Circle cx={3} cy={-27} r={3.1} fill={palette.deep} />
    </Positioned>
  );
}

export function Sparkle(position: Position): ReactNode {
  const { paper } = usePalette();
  return (
    <Positioned {...position}>
      <Path d="M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7Z" fill={paper} />
    </Positioned>
  );
}
