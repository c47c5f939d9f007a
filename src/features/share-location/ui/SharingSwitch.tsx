import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Event } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { showErrorToast } from '@/shared/lib/run-request';
import { useOutboxEntries } from '@/shared/outbox';
import { Banner, FontScaleLimit, Switch, Text } from '@/shared/ui';

import { sharingOperation } from '../model/operations';
import { startSharing, stopSharing } from '../model/sharing-actions';
import { describeSharingEnd } from '../model/sharing-end-text';
import { useIsSharing } from '../model/sharing-store';
import { useIsLocationBlocked, useTrackerStatus } from '../model/tracker-status';
import { LocationAccessNotice } from './LocationAccessNotice';

/** With approximate location access, both systems report an accuracy of 2 km or more. */
const MIN_APPROXIMATE_ACCURACY_M = 1000;

interface SharingSwitchProps {
  event: Event;
  isSharingOnServer: boolean;
}

/** The event's sharing switch, with the notices for missing permissions. */
export function SharingSwitch({ event, isSharingOnServer }: SharingSwitchProps): ReactNode {
  const { t } = useTranslation('location');
  const isSharing = useIsSharing(event.id);
  const isBlocked = useIsLocationBlocked();
  const access = useTrackerStatus((status) => status.access);
  const wasAccessRequested = useTrackerStatus((status) => status.wasAccessRequested);
  const isApproximate = useTrackerStatus(
    ({ lastPosition }) => (lastPosition?.accuracyM ?? 0) >= MIN_APPROXIMATE_ACCURACY_M,
  );
  const hasUnsentChange = useOutboxEntries(sharingOperation).some(
    ({ payload }) => payload.eventId === event.id,
  );
  const [wasStartRefused, setWasStartRefused] = useState(false);
  const hasNotice = isBlocked && (isSharing || wasStartRefused);
  const offHint = t(isBlocked && wasAccessRequested && !hasNotice ? 'access.title' : 'sharing.off');
  const onTitle = t(isBlocked ? 'bar.paused' : 'sharing.on');

  useFocusEffect(
    useCallback(() => {
      useTrackerStatus.setState({ visibleSwitchEventId: event.id });
      return () => useTrackerStatus.setState({ visibleSwitchEventId: undefined });
    }, [event.id]),
  );

  async function changeSharing(isOn: boolean): Promise<void> {
    try {
      if (isOn) setWasStartRefused(!(await startSharing(event)));
      else await stopSharing(event);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <FontScaleLimit>
            <Text role="heading" variant="section">
              {isSharing ? onTitle : t('sharing.switchLabel')}
            </Text>
            <Text variant="label" color="foreground-muted">
              {isSharing ? describeSharingEnd(event.endAt) : offHint}
            </Text>
          </FontScaleLimit>
        </View>
        <Switch label={t('sharing.switchLabel')} value={isSharing} onChange={changeSharing} />
      </View>
      {hasNotice && (
        <LocationAccessNotice onDismiss={isSharing ? undefined : () => setWasStartRefused(false)} />
      )}
      {isSharing && access === 'foreground' && (
        <Banner
          tone="warning"
          message={t('access.backgroundHint')}
          action={{ label: t('access.allow'), onPress: () => void getDevice().openSettings() }}
        />
      )}
      {isSharing && isApproximate && (
        <Banner
          tone="warning"
          message={t('access.approximate')}
          action={{ label: t('access.settings'), onPress: () => void getDevice().openSettings() }}
        />
      )}
      {isSharingOnServer && !isSharing && !hasUnsentChange && (
        <Banner
          tone="primary"
          message={t('sharing.otherPhone')}
          action={{ label: t('bar.stop'), onPress: () => void changeSharing(false) }}
        />
      )}
    </>
  );
}
