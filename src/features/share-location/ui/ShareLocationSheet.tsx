import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isSharingOpen, useServerNow } from '@/entities/location';
import { useGetEvent, type Event, type LocationPayload } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { showErrorToast } from '@/shared/lib/run-request';
import { Banner, ListRow, Sheet, Spinner } from '@/shared/ui';

import { requestLocationAccess } from '../model/location-access';
import { startSharing } from '../model/sharing-actions';
import { describeSharingEnd } from '../model/sharing-end-text';
import { useIsLocationBlocked } from '../model/tracker-status';
import { LocationAccessNotice } from './LocationAccessNotice';

interface ShareLocationSheetProps {
  eventId: string;
  isOpen: boolean;
  onClose(): void;
  onSend(payload: LocationPayload): void;
}

/** A live message holds no coordinates, so that deleting a trail leaves none behind. */
async function prepareLivePayload(event: Event): Promise<LocationPayload | null> {
  return (await startSharing(event)) ? { lat: null, lng: null, isLive: true } : null;
}

async function preparePinPayload(): Promise<LocationPayload | null> {
  if (!(await requestLocationAccess())) return null;
  const position = await getDevice().location.getCurrentPosition();
  return position && { lat: position.lat, lng: position.lng, isLive: false };
}

function LocationOptions({ eventId, onClose, onSend }: ShareLocationSheetProps): ReactNode {
  const { t } = useTranslation('location');
  const { data: event } = useGetEvent(eventId);
  const nowMs = useServerNow();
  const isBlocked = useIsLocationBlocked();
  const { mutate, isPending, variables, data } = useMutation({
    mutationFn: (liveEvent: Event | null) =>
      liveEvent ? prepareLivePayload(liveEvent) : preparePinPayload(),
    onError: showErrorToast,
  });

  function sendLocation(liveEvent: Event | null): void {
    // This callback does not run after an unmount, so closing the sheet cancels the message.
    mutate(liveEvent, {
      onSuccess(payload) {
        if (!payload) return;
        onClose();
        onSend(payload);
      },
    });
  }

  return (
    <>
      <View>
        {event && isSharingOpen(event, nowMs) && (
          <ListRow
            icon={Navigation}
            title={t('message.shareLive')}
            subtitle={describeSharingEnd(event.endAt)}
            hasChevron={false}
            isDisabled={isPending}
            onPress={() => sendLocation(event)}
          />
        )}
        <ListRow
          icon={MapPin}
          title={t('message.sendCurrent')}
          subtitle={t('message.sendCurrentHint')}
          trailing={isPending && !variables && <Spinner />}
          hasChevron={false}
          isDisabled={isPending}
          onPress={() => sendLocation(null)}
        />
      </View>
      {data === null &&
        (isBlocked ? (
          <LocationAccessNotice onDismiss={onClose} />
        ) : (
          <Banner tone="danger" message={t('message.noPosition')} />
        ))}
    </>
  );
}

/** The composer's Location action. */
export function ShareLocationSheet(props: ShareLocationSheetProps): ReactNode {
  const { t } = useTranslation('location');
  return (
    <Sheet title={t('message.sheetTitle')} isOpen={props.isOpen} onClose={props.onClose}>
      <LocationOptions {...props} />
    </Sheet>
  );
}
