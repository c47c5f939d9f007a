import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetEvent } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { Header, ListSkeleton, QueryState, Screen } from '@/shared/ui';

import { EventForm } from './EventForm';

function EditEventForm({ eventId, onSaved }: { eventId: string; onSaved(): void }): ReactNode {
  const { t } = useTranslation('event');
  const query = useGetEvent(eventId);
  if (query.data) return <EventForm event={query.data} onSaved={onSaved} />;

  return (
    <Screen isScrollable header={<Header variant="close" title={t('form.editTitle')} />}>
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

export function EventFormPage({ route, navigation }: PageProps<'EventForm'>): ReactNode {
  const eventId = route.params?.eventId;
  if (eventId) return <EditEventForm eventId={eventId} onSaved={() => navigation.goBack()} />;
  return <EventForm onSaved={({ id }) => navigation.replace('EventDetail', { eventId: id })} />;
}
