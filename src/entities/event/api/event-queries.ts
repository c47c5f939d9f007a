import { replaceEqualDeep, type UseInfiniteQueryResult } from '@tanstack/react-query';

import {
  getGetEventQueryKey,
  getGetPlanQueryKey,
  getListEventsQueryKey,
  invalidateQueries,
  listEvents,
  queryClient,
  usePagedQuery,
  type ApiError,
  type Event,
  type EventListItem,
} from '@/shared/api';

/** Copies a list item to its `getEvent` query, so that every listed event opens offline. */
function cacheListedEvent(item: EventListItem): void {
  const { participantCount, participantPreviews, balances, distanceM, ...event } = item;
  // An updater that returns undefined skips the write, and with it the write to storage.
  queryClient.setQueryData(getGetEventQueryKey(event.id), (cachedEvent) =>
    replaceEqualDeep(cachedEvent, event) === cachedEvent ? undefined : event,
  );
}

export function useEvents(): UseInfiniteQueryResult<EventListItem[], ApiError> {
  return usePagedQuery({
    queryKey: getListEventsQueryKey(),
    async fetchPage(cursor, signal) {
      const page = await listEvents({ cursor }, undefined, signal);
      page.items.forEach(cacheListedEvent);
      return page;
    },
  });
}

/** Applies the response of a write to the cache, without waiting for its socket event. */
export function cacheSavedEvent(event: Event): void {
  queryClient.setQueryData(getGetEventQueryKey(event.id), event);
  void invalidateQueries(getListEventsQueryKey(), getGetPlanQueryKey(event.id));
}
