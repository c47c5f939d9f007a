import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { THEME_COLORS } from '@/shared/config';
import { decodePolyline } from '@/shared/map';
import { useThemeColors } from '@/shared/ui';

import { projectOutline } from '../model/project-outline';

const SIZE = 116;
/** Leaves room for the dots at both ends. */
const PADDING = 7;
/** The hero background is dark in both colour schemes. */
const LINE_COLOR = THEME_COLORS.dark.primary;

export function RouteOutline({ polylines }: { polylines: string[] }): ReactNode {
  const { t } = useTranslation('history');
  const colors = useThemeColors();
  const lines = projectOutline(polylines.map(decodePolyline), SIZE - 2 * PADDING);
  const start = lines[0]?.[0];
  const end = lines.at(-1)?.at(-1);
  if (!start || !end) return null;

  const path = lines
    .map((line) => `M${line.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`)
    .join('');
  return (
    <View accessible role="img" aria-label={t('summary.outline')}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Path
          d={path}
          fill="none"
          stroke={LINE_COLOR}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={start.x}
          cy={start.y}
          r={4}
          fill={colors.hero}
          stroke={colors['on-hero']}
          strokeWidth={2}
        />
        <Circle cx={end.x} cy={end.y} r={4.5} fill={colors['on-hero']} />
      </Svg>
    </View>
  );
}
