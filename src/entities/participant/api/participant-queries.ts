import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import {
  getListParticipantsQueryKey,
  listParticipants,
  queryClient,
  type ApiError,
  type Participant,
} from '@/shared/api';

const PAGE_SIZE = 200;

/** The suffix separates the full list from the single page that the generated key is typed as. */
function getQueryKey(eventId: string): QueryKey {
  return [...getListParticipantsQueryKey(eventId), 'all'];
}

async function fetchAllParticipants(eventId: string, signal: AbortSignal): Promise<Participant[]> {
  const participants: Participant[] = [];
  let cursor: string | undefined;
  do {
    const page = await listParticipants(eventId, { limit: PAGE_SIZE, cursor }, undefined, signal);
    participants.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return participants;
}

/** Reads every participant of the event in join order, removed ones included. */
export function useParticipants(eventId: string): UseQueryResult<Participant[], ApiError> {
  return useQuery({
    queryKey: getQueryKey(eventId),
    queryFn: ({ signal }) => fetchAllParticipants(eventId, signal),
  });
}

/** Loads the participants for offline use, unless they are cached and not invalidated. */
export function prefetchParticipants(eventId: string): Promise<void> {
  return queryClient.prefetchQuery({
    queryKey: getQueryKey(eventId),
    queryFn: ({ signal }) => fetchAllParticipants(eventId, signal),
    staleTime: Infinity,
  });
}

export function findCachedParticipant(eventId: string, userId: string): Participant | undefined {
  return queryClient
    .getQueryData<Participant[]>(getQueryKey(eventId))
    ?.find((participant) => participant.userId === userId);
}
