import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  calculateOffset,
  formatAccuracy,
  formatCoordinates,
  formatOffset,
  formatPastAge,
  useServerNow,
} from '@/entities/location';
import type { SosPosition } from '@/shared/api';
import type { MapPoint } from '@/shared/device';
import { ListRow, Text, useIsLargeText } from '@/shared/ui';

import { BearingDial } from './BearingDial';

interface SosPositionPanelProps {
  position: SosPosition | null;
  isOwn: boolean;
  ownPosition: MapPoint | null;
}

/** Where the sender is. A recipient whose own position is known also gets the way there. */
export function SosPositionPanel({
  position,
  isOwn,
  ownPosition,
}: SosPositionPanelProps): ReactNode {
  const { t } = useTranslation('sos');
  const isLargeText = useIsLargeText();
  const nowMs = useServerNow();
  if (!position) {
    return (
      <ListRow
        icon={MapPinOff}
        title={t('noPosition')}
        subtitle={t(isOwn ? 'noPositionOwn' : 'noPositionOther')}
      />
    );
  }

  const age = t('position', { age: formatPastAge(position.positionAt, nowMs) });
  const quality =
    position.accuracyM === null ? age : `${age} · ${formatAccuracy(position.accuracyM)}`;
  if (isOwn || !ownPosition)
    return <ListRow icon={MapPin} title={formatCoordinates(position)} subtitle={quality} />;

  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="flex-1">
        <Text variant="label" color="foreground-muted">
          {t('fromYou')}
        </Text>
        <Text variant="title">{formatOffset(ownPosition, position)}</Text>
        <Text selectable variant="label" weight="semibold" isTabular className="mt-2">
          {formatCoordinates(position)}
        </Text>
        <Text variant="label" color="foreground-muted">
          {quality}
        </Text>
      </View>
      {!isLargeText && (
        <BearingDial bearingDegrees={calculateOffset(ownPosition, position).bearingDegrees} />
      )}
    </View>
  );
}
