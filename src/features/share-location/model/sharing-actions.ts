import {
  deleteOwnTrail,
  getGetEventLocationsQueryKey,
  getGetEventTrailsQueryKey,
  invalidateQueries,
  type Event,
  type TrackingMode,
} from '@/shared/api';
import { outbox } from '@/shared/outbox';

import { offerBackgroundAccess, requestLocationAccess } from './location-access';
import { pingOperation } from './operations';
import { recordSharingChange } from './sharing-changes';
import {
  findSharing,
  getDefaultMode,
  listActiveSharing,
  loadSharingState,
  saveMotion,
  saveSharing,
  type EventSharing,
} from './sharing-store';
import { syncTracker } from './tracker';

async function loadEventSharing(event: Event): Promise<EventSharing> {
  await loadSharingState();
  const { id: eventId, title, endAt } = event;
  const defaults = { eventId, mode: getDefaultMode(event), startedAt: null, changedAtMs: 0 };
  return { ...defaults, ...findSharing(eventId), title, endAt, verifiedAtMs: Date.now() };
}

/** Resolves to false, with the switch still off, if location access is refused. */
export async function startSharing(event: Event): Promise<boolean> {
  if (!(await requestLocationAccess())) return false;
  await recordSharingChange(await loadEventSharing(event), true);
  await syncTracker();
  void offerBackgroundAccess();
  return true;
}

export async function stopSharing(event: Event): Promise<void> {
  await recordSharingChange(await loadEventSharing(event), false);
  await syncTracker();
}

export async function stopAllSharing(): Promise<void> {
  await Promise.all(listActiveSharing().map((sharing) => recordSharingChange(sharing, false)));
  await syncTracker();
}

export async function setTrackingMode(event: Event, mode: TrackingMode): Promise<void> {
  const sharing = { ...(await loadEventSharing(event)), mode };
  if (!sharing.startedAt) return saveSharing(sharing);
  await recordSharingChange(sharing, true);
  await syncTracker();
}

/** Needs a connection. */
export async function deleteTrail(eventId: string): Promise<void> {
  const queuedEntries = outbox
    .listEntries(pingOperation)
    .filter(({ payload }) => payload.eventId === eventId);
  await deleteOwnTrail(eventId);
  await outbox.discardEntries(queuedEntries.map((entry) => entry.id));
  saveMotion(eventId, null);
  await syncTracker();
  await invalidateQueries(
    getGetEventLocationsQueryKey(eventId),
    getGetEventTrailsQueryKey(eventId),
  );
}
