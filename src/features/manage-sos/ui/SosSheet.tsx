import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEventLocations } from '@/entities/location';
import type { DevicePosition } from '@/shared/device';
import { FontScaleLimit, Icon, Sheet, Text } from '@/shared/ui';

import { closeSosSheet } from '../model/alert-store';
import { describeDelivery, describeResponders } from '../model/alert-text';
import { selectNewestPosition } from '../model/newest-position';
import type { SosAlert } from '../model/use-sos-alerts';
import { RecipientActions, SenderActions } from './SosActions';
import { SosHeading } from './SosHeading';
import { SosPositionPanel } from './SosPositionPanel';

interface SosSheetProps {
  alert: SosAlert;
  ownPosition: DevicePosition | null;
}

function ResponderStrip({ alert }: { alert: SosAlert }): ReactNode {
  const hasResponder = alert.responders.length > 0;
  const color = hasResponder ? 'primary' : 'foreground-muted';
  return (
    <View
      className={`flex-row items-center gap-2 px-4 py-3 ${hasResponder ? 'bg-primary-soft' : 'bg-surface'}`}
    >
      <Icon icon={Footprints} size={18} color={color} />
      <Text aria-live="polite" weight="semibold" color={color} className="flex-1">
        {describeResponders(alert)}
      </Text>
    </View>
  );
}

/** One alert: who needs help, where they are, who is coming, and what the user can do. */
export function SosSheet({ alert: storedAlert, ownPosition }: SosSheetProps): ReactNode {
  const { t } = useTranslation('sos');
  const { id, eventId, userId, isOwn, unsentEntry } = storedAlert;
  const sender = useEventLocations(eventId).data?.members.find(
    (member) => member.userId === userId,
  );
  const position = selectNewestPosition(
    storedAlert.position,
    isOwn ? ownPosition : (sender?.position ?? null),
  );
  const alert = { ...storedAlert, position };

  return (
    <Sheet isOpen title={t('name')} onClose={() => closeSosSheet(id)}>
      {/* Larger text would push the emergency actions off the screen. */}
      <FontScaleLimit>
        <View className="overflow-hidden rounded-card border border-border-strong bg-card">
          <SosHeading alert={alert} />
          <View className="px-4 py-1">
            <SosPositionPanel position={position} isOwn={isOwn} ownPosition={ownPosition} />
          </View>
          {!unsentEntry && <ResponderStrip alert={alert} />}
        </View>
        {isOwn && <Text color="foreground-muted">{describeDelivery(alert)}</Text>}
      </FontScaleLimit>
      {isOwn ? <SenderActions alert={alert} /> : <RecipientActions alert={alert} />}
    </Sheet>
  );
}
