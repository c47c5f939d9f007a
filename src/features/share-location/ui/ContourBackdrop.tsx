import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { useThemeColors } from '@/shared/ui';

const CONTOUR_PATHS = [
  'M-5 30C20 38 48 28 56 8S80-12 90-8',
  'M-5 48C28 58 66 44 76 20S104-6 120-6',
  'M-5 68C36 78 84 60 96 32S140 6 164-6',
  'M170 122C176 92 204 80 228 84S262 72 268 62',
  'M146 122C154 80 190 62 220 64S256 48 268 38',
  'M196 122C202 104 220 100 236 103S262 96 268 88',
  'M190-6C196 14 222 24 268 10',
];

/** A decorative stand-in for a map, which would cost a GL surface per message. */
export function ContourBackdrop({ isActive }: { isActive: boolean }): ReactNode {
  const colors = useThemeColors();
  const stroke = isActive ? colors.primary : colors['foreground-subtle'];

  return (
    <View aria-hidden className={`absolute inset-0 ${isActive ? 'bg-primary-soft' : 'bg-surface'}`}>
      <Svg width="100%" height="100%" viewBox="0 0 260 116" preserveAspectRatio="xMidYMid slice">
        <G fill="none" stroke={stroke} strokeOpacity={0.2} strokeWidth={1.5}>
          {CONTOUR_PATHS.map((path) => (
            <Path key={path} d={path} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
