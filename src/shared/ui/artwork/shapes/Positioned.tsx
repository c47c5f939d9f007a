import type { PropsWithChildren, ReactNode } from 'react';
import { G } from 'react-native-svg';

/** Where a shape's origin goes. A shape that stands on the ground has it at its bottom centre. */
export interface Position {
  x: number;
  y: number;
  scale?: number;
}

export function Positioned({ x, y, scale = 1, children }: PropsWithChildren<Position>): ReactNode {
  return <G transform={`translate(${x} ${y}) scale(${scale})`}>{children}</G>;
}
