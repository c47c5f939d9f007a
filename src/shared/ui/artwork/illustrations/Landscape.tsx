import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { usePalette } from '../Canvas';
import { Pine } from '../shapes/nature';

/** The hills behind every illustration's subject. `children` are drawn on the horizon. */
export function Landscape({ children }: { children?: ReactNode }): ReactNode {
  const { haze, middle, near } = usePalette();
  return (
    <>
      <Path d="M0 116L26 92L58 118L100 104L140 120L174 96L200 118V200H0Z" fill={haze} />
      {children}
      <Path d="M0 138Q36 120 84 134T200 128V200H0Z" fill={middle} />
      <Path d="M0 162Q60 146 116 154T200 154V200H0Z" fill={near} />
      <Pine x={28} y={164} scale={0.75} />
      <Pine x={172} y={164} scale={0.65} />
    </>
  );
}
