import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { convertToPlanInput } from '@/entities/plan';
import { useGetEvent, useGetPlan, type Event } from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import type { PageProps } from '@/shared/navigation';
import { Header, ListSkeleton, QueryState, Screen } from '@/shared/ui';

import { EventForm } from './EventForm';

interface EditEventFormProps {
  eventId: string;
  section?: 'plan';
  onSaved(): void;
}

function EditEventForm({ eventId, ...formProps }: EditEventFormProps): ReactNode {
  const { t } = useTranslation('event');
  const eventQuery = useGetEvent(eventId);
  const planQuery = useGetPlan(eventId);
  const query = combineQueries({ event: eventQuery, plan: planQuery });
  if (query.data) {
    const event = { ...query.data.event, plan: convertToPlanInput(query.data.plan) };
    return <EventForm event={event} {...formProps} />;
  }

  return (
    <Screen isScrollable header={<Header variant="close" title={t('form.editTitle')} />}>
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

export function EventFormPage({ route, navigation }: PageProps<'EventForm'>): ReactNode {
  const { eventId, draft, section } = route.params ?? {};

  /** Going back from the new event leads to the tabs, and not to the form or the planner. */
  function openCreatedEvent({ id }: Event): void {
    const detailRoute = {
      key: `EventDetail-${id}`,
      name: 'EventDetail' as const,
      params: { eventId: id },
    };
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), detailRoute],
      }),
    );
  }

  if (!eventId) return <EventForm draft={draft} onSaved={openCreatedEvent} />;
  return <EditEventForm eventId={eventId} section={section} onSaved={() => navigation.goBack()} />;
}
