import { focusManager } from '@tanstack/react-query';

import { getServerTimeMs, hasUnsentSos, receivePing } from '@/entities/location';
import {
  getGetEventLocationsQueryKey,
  getGetEventTrailsQueryKey,
  invalidateQueries,
  subscribeToEventUpdates,
  subscribeToSocket,
} from '@/shared/api';
import { combineSubscriptions, type Unsubscribe } from '@/shared/lib/subscriptions';
import { outbox } from '@/shared/outbox';

import { verifySharing } from './sharing-changes';
import { findSharing, listActiveSharing } from './sharing-store';
import { syncTracker } from './tracker';

const EXPIRY_CHECK_INTERVAL_MS = 15_000;

async function refreshEvent(eventId: string): Promise<void> {
  void invalidateQueries(getGetEventLocationsQueryKey(eventId), getGetEventTrailsQueryKey(eventId));
  if (!findSharing(eventId)?.startedAt) return;
  await verifySharing(eventId);
  if (!findSharing(eventId)?.startedAt) await syncTracker();
}

function checkExpiry(): void {
  if (listActiveSharing().some(({ endAt }) => getServerTimeMs() >= Date.parse(endAt)))
    void syncTracker();
}

/** Resumes tracking after a restart, and keeps positions and switches current while the UI is mounted. */
export function startLocationSync(): Unsubscribe {
  void syncTracker();
  const expiryTimer = setInterval(checkExpiry, EXPIRY_CHECK_INTERVAL_MS);

  return combineSubscriptions(
    subscribeToSocket('location:ping', receivePing),
    subscribeToSocket('connect', () =>
      listActiveSharing().map(({ eventId }) => refreshEvent(eventId)),
    ),
    subscribeToEventUpdates('locations', refreshEvent),
    subscribeToEventUpdates('trails', (eventId) =>
      invalidateQueries(getGetEventTrailsQueryKey(eventId)),
    ),
    subscribeToEventUpdates('event', refreshEvent),
    focusManager.subscribe((isFocused) => isFocused && void syncTracker()),
    outbox.state.subscribe((state, previousState) => {
      if (hasUnsentSos(state) !== hasUnsentSos(previousState)) void syncTracker();
    }),
    () => clearInterval(expiryTimer),
    // This stops the updates after a sign-out. If only the UI has closed, they continue.
    () => void syncTracker(),
  );
}
