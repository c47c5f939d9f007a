import Clock from 'lucide-react-native/icons/clock';
import MapIcon from 'lucide-react-native/icons/map';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openInMapsApp } from '@/entities/location';
import { useGetEvent } from '@/shared/api';
import { showErrorToast } from '@/shared/lib/run-request';
import { navigationRef } from '@/shared/navigation';
import { Banner, Button } from '@/shared/ui';

import { closeSosSheet } from '../model/alert-store';
import { callEmergencyServices, composeEmergencyText } from '../model/emergency-links';
import { confirmResolution, queueResponse } from '../model/sos-actions';
import type { SosAlert } from '../model/use-sos-alerts';

export function SenderActions({ alert: { id, position } }: { alert: SosAlert }): ReactNode {
  const { t } = useTranslation('sos');
  return (
    <View className="gap-2">
      <Button variant="danger" icon={Phone} label={t('call')} onPress={callEmergencyServices} />
      <Button
        variant="secondary"
        icon={MessageSquareText}
        label={t(position ? 'text' : 'textWithoutPosition')}
        onPress={() => composeEmergencyText(position)}
      />
      <Button
        variant="text"
        label={t('resolveOwn')}
        onPress={() => confirmResolution(id).catch(showErrorToast)}
      />
    </View>
  );
}

export function RecipientActions({
  alert: { id, eventId, userId, displayName, position, ownResponse },
}: {
  alert: SosAlert;
}): ReactNode {
  const { t } = useTranslation('sos');
  const canResolve = useGetEvent(eventId).data?.permissions.includes('moderateContent');

  function showOnMap(): void {
    closeSosSheet(id);
    navigationRef.navigate('LiveMap', { eventId, userId });
  }

  return (
    <View className="gap-2">
      {ownResponse === 'pending' && (
        <Banner tone="warning" icon={Clock} message={t('responsePending')} />
      )}
      {!ownResponse && (
        <Button label={t('respond')} onPress={() => queueResponse(id).catch(showErrorToast)} />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant={ownResponse ? 'primary' : 'secondary'}
          icon={MapIcon}
          label={t('showOnMap')}
          onPress={showOnMap}
          className="grow"
        />
        {position && (
          <Button
            variant="secondary"
            icon={Navigation}
            label={t('directions')}
            onPress={() => openInMapsApp(position, displayName)}
            className="grow"
          />
        )}
      </View>
      <View>
        <Button
          variant="dangerText"
          icon={Phone}
          label={t('call')}
          onPress={callEmergencyServices}
        />
        {canResolve && (
          <Button
            variant="text"
            label={t('resolve')}
            onPress={() => confirmResolution(id).catch(showErrorToast)}
          />
        )}
      </View>
    </View>
  );
}
