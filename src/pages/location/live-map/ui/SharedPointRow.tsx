import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCoordinates, openInMapsApp } from '@/entities/location';
import type { MapPoint } from '@/shared/device';
import { IconButton, ListRow } from '@/shared/ui';

/** The point of the location message from which the map was opened. */
export function SharedPointRow({ point }: { point: MapPoint }): ReactNode {
  const { t } = useTranslation('location');
  const title = t('map.sharedPoint');

  return (
    <ListRow
      icon={MapPin}
      title={title}
      subtitle={formatCoordinates(point)}
      trailing={
        <IconButton
          variant="surface"
          icon={Navigation}
          label={t('openInMaps')}
          onPress={() => openInMapsApp(point, title)}
        />
      }
    />
  );
}
