import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventPhaseBadge, EventScreen, EventScreenFallback } from '@/entities/event';
import { useParticipants } from '@/entities/participant';
import { hasErrorStatus, useGetEvent } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { Banner, OfflineBanner } from '@/shared/ui';

import { DetailsSection } from './DetailsSection';
import { EventHighlights } from './EventHighlights';
import { EventMenu } from './EventMenu';
import { EventShortcuts } from './EventShortcuts';
import { ParticipantsSection } from './ParticipantsSection';
import { PublishBar } from './PublishBar';

export function EventDetailPage({ route }: PageProps<'EventDetail'>): ReactNode {
  const { t } = useTranslation('event');
  const eventQuery = useGetEvent(route.params.eventId);
  const participantsQuery = useParticipants(route.params.eventId);
  const event = eventQuery.data;
  if (!event || hasErrorStatus(eventQuery.error, 404)) {
    return <EventScreenFallback query={eventQuery} />;
  }

  const isDraft = event.status === 'draft';
  return (
    <EventScreen
      event={event}
      badge={<EventPhaseBadge event={event} />}
      headerActions={<EventMenu event={event} />}
      footer={isDraft && <PublishBar event={event} />}
      onRefresh={() => Promise.all([eventQuery.refetch(), participantsQuery.refetch()])}
    >
      <OfflineBanner />
      {isDraft && <Banner tone="primary" message={t('detail.draftNotice')} />}
      <EventShortcuts event={event} />
      <EventHighlights event={event} />
      <DetailsSection event={event} />
      <ParticipantsSection event={event} />
    </EventScreen>
  );
}
