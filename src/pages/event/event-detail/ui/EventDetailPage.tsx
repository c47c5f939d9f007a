import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventPhaseBadge, EventScreen, getEventPhase } from '@/entities/event';
import { PublishBar } from '@/features/publish-event';
import { TripHistoryButtons } from '@/features/review-trip';
import {
  getGetPlanQueryKey,
  getListParticipantsQueryKey,
  hasErrorStatus,
  invalidateQueries,
  useGetEvent,
} from '@/shared/api';
import { useNow } from '@/shared/lib/use-now';
import type { PageProps } from '@/shared/navigation';
import { Banner, OfflineBanner } from '@/shared/ui';

import { DetailsSection } from './DetailsSection';
import { DraftNotice } from './DraftNotice';
import { EventHighlights } from './EventHighlights';
import { EventMenu } from './EventMenu';
import { EventShortcuts } from './EventShortcuts';
import { Itinerary } from './Itinerary';
import { ParticipantsSection } from './ParticipantsSection';
import { UnavailableEvent } from './UnavailableEvent';

export function EventDetailPage({ route }: PageProps<'EventDetail'>): ReactNode {
  const { t } = useTranslation('event');
  const nowMs = useNow();
  const eventQuery = useGetEvent(route.params.eventId);
  const event = eventQuery.data;
  if (!event || hasErrorStatus(eventQuery.error, 404)) {
    return <UnavailableEvent eventId={route.params.eventId} query={eventQuery} />;
  }

  const isDraft = event.status === 'draft';
  return (
    <EventScreen
      event={event}
      badge={<EventPhaseBadge event={event} />}
      headerActions={<EventMenu event={event} />}
      footer={isDraft && <PublishBar event={event} />}
      onRefresh={() =>
        invalidateQueries(
          eventQuery.queryKey,
          getListParticipantsQueryKey(event.id),
          getGetPlanQueryKey(event.id),
        )
      }
    >
      <OfflineBanner message={t('offlineMessage')} />
      {isDraft && <DraftNotice event={event} />}
      {event.status === 'cancelled' && (
        <Banner tone="warning" message={t('detail.cancelledNotice')} />
      )}
      <EventShortcuts event={event} />
      {getEventPhase(event, nowMs) === 'ended' && <TripHistoryButtons eventId={event.id} />}
      <EventHighlights event={event} />
      <Itinerary event={event} />
      <DetailsSection event={event} />
      <ParticipantsSection event={event} />
    </EventScreen>
  );
}
