import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventScreen, EventScreenFallback, useEvents } from '@/entities/event';
import {
  getListChatsQueryKey,
  getListEventsQueryKey,
  getListReceivedInvitesQueryKey,
  invalidateQueries,
  TRANSIENT_QUERY_OPTIONS,
  useAcceptInvite,
  usePreviewInvite,
} from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import type { PageProps } from '@/shared/navigation';
import { Badge, Banner, BottomBar, Button, OfflineBanner } from '@/shared/ui';

import { getRefusalCode } from '../model/refusal';
import { PreviewDetails } from './PreviewDetails';
import { RefusalScreen } from './RefusalScreen';

interface JoinPreviewProps {
  token: string;
  onOpenEvent(eventId: string): void;
}

function JoinPreview({ token, onOpenEvent }: JoinPreviewProps): ReactNode {
  const { t } = useTranslation('event');
  const eventsQuery = useEvents();
  const previewQuery = usePreviewInvite(token, { query: TRANSIENT_QUERY_OPTIONS });
  const { mutate, isPending, error } = useAcceptInvite({
    mutation: {
      onSuccess: () =>
        void invalidateQueries(
          getListEventsQueryKey(),
          getListChatsQueryKey(),
          getListReceivedInvitesQueryKey(),
        ),
    },
  });

  const preview = previewQuery.data;
  const refusalCode = getRefusalCode(previewQuery.error) ?? getRefusalCode(error);
  if (refusalCode) return <RefusalScreen code={refusalCode} />;
  if (!preview) return <EventScreenFallback query={previewQuery} />;

  const isParticipant = eventsQuery.data?.some((event) => event.id === preview.eventId);
  if (preview.isFull && isParticipant === false) return <RefusalScreen code="event_full" />;

  const openEvent = (): void => onOpenEvent(preview.eventId);
  const joinEvent = (): void => mutate({ token }, { onSuccess: openEvent });
  return (
    <EventScreen
      event={{ ...preview, id: preview.eventId }}
      badge={<Badge isSolid label={t(isParticipant ? 'join.alreadyJoined' : 'join.invited')} />}
      onRefresh={previewQuery.refetch}
      footer={
        <BottomBar>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t(isParticipant ? 'join.open' : 'join.join')}
            isLoading={isPending}
            onPress={isParticipant ? openEvent : joinEvent}
          />
        </BottomBar>
      }
    >
      <OfflineBanner message={t('join.offlineMessage')} />
      <PreviewDetails preview={preview} />
      <Banner icon={ShieldCheck} message={t('join.privacyNote')} />
    </EventScreen>
  );
}

export function JoinEventPage({ route, navigation }: PageProps<'JoinEvent'>): ReactNode {
  const { token } = route.params;
  // A second link reuses the open screen, so the key drops the state of the first one.
  return (
    <JoinPreview
      key={token}
      token={token}
      onOpenEvent={(eventId) => navigation.replace('EventDetail', { eventId })}
    />
  );
}
