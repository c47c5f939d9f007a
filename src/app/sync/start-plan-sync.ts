import { matchQuery, type InfiniteData } from '@tanstack/react-query';

import {
  getGetImportedRouteQueryOptions,
  getGetPlanQueryKey,
  getGetPlanQueryOptions,
  getListEventsQueryKey,
  invalidateQueries,
  queryClient,
  subscribeToEventUpdates,
  type EventPage,
} from '@/shared/api';
import { combineSubscriptions, type Unsubscribe } from '@/shared/lib/subscriptions';

const MAX_PREFETCH_COUNT = 20;
/** The event list is refetched after each expense, and a plan only once it is invalidated. */
const PREFETCH_OPTIONS = { query: { staleTime: Infinity } };

/** The list is ordered by the latest end first, so the last open events are the most urgent. */
function prefetchPlans({ pages }: InfiniteData<EventPage>): void {
  const openEvents = pages
    .flatMap((page) => page.items)
    .filter(({ status }) => status === 'published' || status === 'draft');
  for (const { id } of openEvents.slice(-MAX_PREFETCH_COUNT).reverse()) {
    void queryClient.prefetchQuery(getGetPlanQueryOptions(id, PREFETCH_OPTIONS));
    void queryClient.prefetchQuery(getGetImportedRouteQueryOptions(id, PREFETCH_OPTIONS));
  }
}

/** Keeps the plans of current and upcoming events on the phone, whether opened or not. */
export function startPlanSync(): Unsubscribe {
  return combineSubscriptions(
    subscribeToEventUpdates('event', (eventId) => invalidateQueries(getGetPlanQueryKey(eventId))),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      if (matchQuery({ queryKey: getListEventsQueryKey() }, event.query))
        prefetchPlans(event.action.data);
    }),
  );
}
