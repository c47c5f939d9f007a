import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatAccuracy,
  formatCoordinates,
  formatPastAge,
  openInMapsApp,
  useServerNow,
} from '@/entities/location';
import { IconButton, ListRow } from '@/shared/ui';

import { describeResponders } from '../model/alert-text';
import type { SosAlert } from '../model/use-sos-alerts';

function PositionRow({ alert: { position, isOwn, displayName } }: { alert: SosAlert }): ReactNode {
  const { t } = useTranslation(['sos', 'location']);
  const nowMs = useServerNow();
  if (!position)
    return (
      <ListRow
        icon={MapPinOff}
        title={t('noPosition')}
        subtitle={t(isOwn ? 'noPositionOwn' : 'noPositionOther')}
      />
    );

  const age = t('position', { age: formatPastAge(position.positionAt, nowMs) });
  return (
    <ListRow
      icon={MapPin}
      title={formatCoordinates(position)}
      subtitle={
        position.accuracyM === null ? age : `${age} · ${formatAccuracy(position.accuracyM)}`
      }
      trailing={
        !isOwn && (
          <IconButton
            variant="surface"
            icon={Navigation}
            label={t('location:openInMaps')}
            onPress={() => openInMapsApp(position, displayName)}
          />
        )
      }
    />
  );
}

export function SosDetails({ alert }: { alert: SosAlert }): ReactNode {
  return (
    <View className="-my-2">
      <PositionRow alert={alert} />
      {!alert.unsentEntry && <ListRow icon={Footprints} title={describeResponders(alert)} />}
    </View>
  );
}
