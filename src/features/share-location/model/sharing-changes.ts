import { fetchEventLocations, getServerTimeMs } from '@/entities/location';
import { ApiError, getEvent, hasErrorCode } from '@/shared/api';
import { outbox } from '@/shared/outbox';
import { getCurrentUserId } from '@/shared/session';

import { applyServerStop, sharingOperation } from './operations';
import {
  findSharing,
  saveMotion,
  saveSharing,
  updateSharing,
  type EventSharing,
} from './sharing-store';

/** Stores the switch and queues it for the server. */
export async function recordSharingChange(
  sharing: EventSharing,
  isSharing: boolean,
): Promise<void> {
  const { eventId, mode } = sharing;
  // The server orders changes by `at`, so it must increase even if the clock was set back.
  const changedAtMs = Math.max(getServerTimeMs(), sharing.changedAtMs + 1);
  const at = new Date(changedAtMs).toISOString();
  saveSharing({ ...sharing, changedAtMs, startedAt: isSharing ? (sharing.startedAt ?? at) : null });
  saveMotion(eventId, null);
  await outbox.enqueue(sharingOperation, { eventId, input: { isSharing, mode, at } });
}

/** Adopts a moved event end, a removal, a cancellation, or a switch-off from another phone. */
export async function verifySharing(eventId: string): Promise<void> {
  if (!findSharing(eventId)?.startedAt) return;
  updateSharing(eventId, { verifiedAtMs: Date.now() });
  try {
    const [{ title, endAt }, { members }] = await Promise.all([
      getEvent(eventId),
      fetchEventLocations(eventId),
    ]);
    updateSharing(eventId, { title, endAt });

    // An end before `startedAt` only means that the switch-on has not arrived yet.
    const ownLocation = members.find(({ userId }) => userId === getCurrentUserId());
    const endedAt = ownLocation?.isSharing ? undefined : ownLocation?.sharingEndTimes.at(-1);
    const startedAt = findSharing(eventId)?.startedAt;
    if (endedAt && startedAt && endedAt >= startedAt) applyServerStop(eventId);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (hasErrorCode(error, 'event_not_found')) applyServerStop(eventId);
  }
}
