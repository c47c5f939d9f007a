import Clock from 'lucide-react-native/icons/clock';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRecentTime } from '@/entities/location';
import { getErrorMessage } from '@/shared/i18n';
import { triggerHaptic } from '@/shared/lib/haptics';
import { Icon, Sheet, Text } from '@/shared/ui';

import { closeSosSheet, useSheetStates } from '../model/alert-store';
import { getAlertTitle } from '../model/alert-text';
import { useSosAlerts, type SosAlert } from '../model/use-sos-alerts';
import { RecipientActions, SenderActions } from './SosActions';
import { SosDetails } from './SosDetails';

function AlertHeading({ alert }: { alert: SosAlert }): ReactNode {
  const { t } = useTranslation('sos');
  const title = getAlertTitle(alert);
  const color = alert.unsentEntry ? 'warning' : 'on-danger';

  useEffect(() => {
    triggerHaptic('warning');
  }, [title]);

  return (
    <View
      className={`flex-row items-center gap-4 rounded-card p-4 ${alert.unsentEntry ? 'bg-warning-soft' : 'bg-danger'}`}
    >
      <Icon icon={alert.unsentEntry ? Clock : Siren} size={32} color={color} />
      <View className="flex-1">
        <Text role="alert" variant="title" color={color}>
          {title}
        </Text>
        <Text
          variant="label"
          weight="medium"
          color={color}
        >{`${t('raisedAt', { time: formatRecentTime(alert.at) })} · ${alert.eventTitle}`}</Text>
      </View>
    </View>
  );
}

function DeliveryNote({ alert: { unsentEntry } }: { alert: SosAlert }): ReactNode {
  const { t } = useTranslation('sos');
  return (
    <Text color="foreground-muted">
      {unsentEntry?.status === 'rejected'
        ? getErrorMessage(unsentEntry.error)
        : t(unsentEntry ? 'pendingMessage' : 'sentMessage')}
    </Text>
  );
}

/** Opens over any screen for another member's SOS, and for the user's own when it is raised. */
export function SosOverlay(): ReactNode {
  const { t } = useTranslation('sos');
  const sheetStates = useSheetStates();
  const alert = useSosAlerts().find(({ id, isOwn }) => sheetStates[id] ?? !isOwn);
  if (!alert) return null;

  return (
    <Sheet key={alert.id} isOpen title={t('name')} onClose={() => closeSosSheet(alert.id)}>
      <AlertHeading alert={alert} />
      {alert.isOwn && <DeliveryNote alert={alert} />}
      <SosDetails alert={alert} />
      {alert.isOwn ? <SenderActions alert={alert} /> : <RecipientActions alert={alert} />}
    </Sheet>
  );
}
