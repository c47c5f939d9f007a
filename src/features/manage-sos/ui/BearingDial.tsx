import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Text, useThemeColors } from '@/shared/ui';

const SIZE = 88;

/** Shows the direction from the user, at the centre, to the sender. North is up. */
export function BearingDial({ bearingDegrees }: { bearingDegrees: number }): ReactNode {
  const { t } = useTranslation('sos');
  const colors = useThemeColors();

  return (
    <View aria-hidden className="items-center">
      <Text variant="micro" color="foreground-muted">
        {t('north')}
      </Text>
      <Svg width={SIZE} height={SIZE} viewBox="-44 -44 88 88">
        <Circle r={43} fill={colors.surface} stroke={colors['border-strong']} />
        <Circle r={22} fill="none" stroke={colors['border-strong']} />
        <Path
          d="M0-43v6M0 43v-6M-43 0h6M43 0h-6"
          stroke={colors['foreground-muted']}
          strokeWidth={1.5}
        />
        <G transform={`rotate(${bearingDegrees.toFixed(0)})`}>
          <Path d="M0 0L-18.2-39A43 43 0 0 1 18.2-39Z" fill={colors.danger} opacity={0.18} />
          <Path d="M0 0V-30" stroke={colors.danger} strokeWidth={2} strokeDasharray="3 3" />
          <Circle cy={-30} r={7} fill={colors.danger} stroke={colors.card} strokeWidth={2} />
        </G>
        <Circle r={5} fill={colors.foreground} stroke={colors.card} strokeWidth={2} />
      </Svg>
    </View>
  );
}
