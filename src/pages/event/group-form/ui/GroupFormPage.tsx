import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listActiveParticipants, useParticipants } from '@/entities/participant';
import { useGetGroup, type Contact } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { getCurrentUserId } from '@/shared/session';
import { Header, ListSkeleton, QueryState, Screen } from '@/shared/ui';

import { GroupForm } from './GroupForm';

function omitCurrentUser(people: Contact[]): Contact[] {
  return people.filter(({ userId }) => userId !== getCurrentUserId());
}

function FormFallback({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <Screen isScrollable header={<Header variant="close" />}>
      <QueryState query={query} skeleton={<ListSkeleton leadingShape="circle" />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

function EditGroupForm({ groupId }: { groupId: string }): ReactNode {
  const query = useGetGroup(groupId);
  if (!query.data) return <FormFallback query={query} />;
  return <GroupForm group={query.data} members={omitCurrentUser(query.data.members)} />;
}

function EventGroupForm({ eventId }: { eventId: string }): ReactNode {
  const query = useParticipants(eventId);
  if (!query.data) return <FormFallback query={query} />;
  const people = listActiveParticipants(query.data).filter(({ isPlaceholder }) => !isPlaceholder);
  return <GroupForm members={omitCurrentUser(people)} />;
}

export function GroupFormPage({ route }: PageProps<'GroupForm'>): ReactNode {
  const { groupId, eventId } = route.params ?? {};
  if (groupId) return <EditGroupForm groupId={groupId} />;
  if (eventId) return <EventGroupForm eventId={eventId} />;
  return <GroupForm members={[]} />;
}
