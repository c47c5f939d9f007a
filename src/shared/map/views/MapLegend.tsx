import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MapViewport } from '../../device';
import { formatDistance } from '../../lib/measurements';
import { Text } from '../../ui';
import { calculateScale } from '../geometry/camera';

const MAX_SCALE_WIDTH = 52;

interface MapLegendProps {
  viewport: MapViewport;
  bottom: number;
}

/** The scale bar and the attribution. */
export function MapLegend({ viewport, bottom }: MapLegendProps): ReactNode {
  const { t } = useTranslation('place');
  const { distanceM, width } = calculateScale(viewport, MAX_SCALE_WIDTH);

  return (
    <View
      pointerEvents="none"
      className="absolute left-4 right-4 mb-1.5 flex-row items-center justify-between"
      style={{ bottom }}
    >
      <View className="flex-row items-center gap-1.5 rounded-full bg-card/80 px-2 py-0.5">
        <View className="h-[5px] border-x border-b border-foreground" style={{ width }} />
        <Text variant="micro" weight="medium" isTabular allowFontScaling={false}>
          {formatDistance(distanceM)}
        </Text>
      </View>
      <View className="shrink rounded-full bg-card/80 px-2 py-0.5">
        <Text
          variant="micro"
          weight="regular"
          color="foreground-muted"
          numberOfLines={1}
          allowFontScaling={false}
        >
          {t('map.attribution')}
        </Text>
      </View>
    </View>
  );
}
