import {
  hashKey,
  notifyManager,
  onlineManager,
  QueryClient,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { isTransientError } from './api-error';

/** Socket events and reconnects invalidate queries, so a screen need not refetch on each mount. */
const STALE_TIME_MS = 30_000;
const INVALIDATION_DELAY_MS = 500;

const pendingNotifications: (() => void)[] = [];
const invalidationTimersByKeyHash = new Map<string, ReturnType<typeof setTimeout>>();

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

async function invalidateAfterFetch({ promise, queryKey }: Query): Promise<void> {
  await Promise.allSettled([promise]);
  await queryClient.invalidateQueries({ queryKey, exact: true });
}

async function invalidateKey(queryKey: QueryKey): Promise<void> {
  // The library restarts neither a first fetch nor a prefetch, whose response can predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined || !query.isActive());
  await Promise.all([
    queryClient.invalidateQueries({ queryKey }),
    ...loadingQueries.map(invalidateAfterFetch),
  ]);
}

/** Refetches the mounted queries whose keys start with one of `queryKeys`, and marks the rest. */
export async function invalidateQueries(...queryKeys: QueryKey[]): Promise<void> {
  await Promise.all(queryKeys.map(invalidateKey));
}

export function invalidateAllQueries(): Promise<void> {
  return invalidateKey([]);
}

/** As `invalidateQueries`, throttled per key, so that a burst of socket events causes one request. */
export function scheduleInvalidation(...queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) {
    const keyHash = hashKey(queryKey);
    if (invalidationTimersByKeyHash.has(keyHash)) continue;
    const timer = setTimeout(() => {
      invalidationTimersByKeyHash.delete(keyHash);
      void invalidateKey(queryKey);
    }, INVALIDATION_DELAY_MS);
    invalidationTimersByKeyHash.set(keyHash, timer);
  }
}

export function cancelScheduledInvalidations(): void {
  invalidationTimersByKeyHash.forEach(clearTimeout);
  invalidationTimersByKeyHash.clear();
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
