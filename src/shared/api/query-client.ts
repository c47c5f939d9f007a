import { notifyManager, onlineManager, QueryClient, type QueryKey } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { isTransientError } from './api-error';

/** Socket events and reconnects invalidate queries, so a screen need not refetch on each mount. */
const STALE_TIME_MS = 30_000;

const pendingNotifications: (() => void)[] = [];

// The first timer runs every pending notification, so that a burst of results, such as an album's
// tiles, causes one render. React throws after 50 consecutive synchronous renders.
notifyManager.setScheduler((notify) => {
  pendingNotifications.push(notify);
  setTimeout(() => {
    for (const runNotification of pendingNotifications.splice(0)) runNotification();
  }, 0);
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: Infinity,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
    },
    // A write outside the outbox fails immediately when offline, so that its form can say so.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Query options for data that is not stored on the phone, such as search results. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: 0, meta: { isTransient: true } };

/** Refetches the mounted queries whose keys start with one of `queryKeys`, and marks the rest. */
export async function invalidateQueries(...queryKeys: QueryKey[]): Promise<void> {
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
