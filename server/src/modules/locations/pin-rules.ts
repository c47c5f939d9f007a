import type { EventRow } from '../../db/tables/events.ts';
import type {
  MemberKey,
  MemberLocationRow,
  Ping,
  SharingChange,
} from '../../db/tables/locations.ts';
import { isAccurate } from './outliers.ts';
import type { LocationPing, MemberLocation } from './schemas.ts';
import { getEarlierInstant, isInFuture, listSharingIntervals } from './sharing-rules.ts';

const ACCURATE_PIN_LIFETIME_MS = 5 * 60_000;
const MAX_END_TIME_COUNT = 20;

type LatestPing = NonNullable<MemberLocationRow['latestPing']>;

/** When the member started sharing, or undefined unless the member is sharing at `now`. */
export function getSharingStart(
  changes: SharingChange[],
  event: EventRow,
  now: string,
): string | undefined {
  const interval = listSharingIntervals(changes).at(-1);
  const isEventOpen = event.status !== 'cancelled' && now < event.endAt;
  return isEventOpen && interval?.endAt === null ? interval.startAt : undefined;
}

function canReplacePin(pin: LatestPing, ping: Ping, now: string): boolean {
  // A pin with a future `at` would otherwise block every ping from a corrected clock.
  const isClockCorrected = isInFuture(pin.at, pin.receivedAt) && !isInFuture(ping.at, now);
  const elapsedMs = Date.parse(ping.at) - Date.parse(isClockCorrected ? pin.receivedAt : pin.at);
  if (elapsedMs <= 0) return false;
  return isAccurate(ping) || !isAccurate(pin) || elapsedMs > ACCURATE_PIN_LIFETIME_MS;
}

/** Returns the ping that the pin shows after `pings`, which is `pin` itself if none moves it. */
export function advancePin(pin: LatestPing | null, pings: Ping[], now: string): LatestPing | null {
  return pings
    .toSorted((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .reduce(
      (pin, ping) => (!pin || canReplacePin(pin, ping, now) ? { ...ping, receivedAt: now } : pin),
      pin,
    );
}

/** Its `at` is never in the future, so that clients can order and age it. */
export function buildLocationPing({ eventId, userId }: MemberKey, pin: LatestPing): LocationPing {
  return { ...pin, eventId, userId, at: getEarlierInstant(pin.at, pin.receivedAt) };
}

export function buildMemberLocation(
  member: MemberLocationRow & { isSignedOut: boolean },
  event: EventRow,
  now: string,
): MemberLocation {
  const { userId, mode, sharingChanges, latestPing, isSignedOut } = member;
  const startAt = isSignedOut ? undefined : getSharingStart(sharingChanges, event, now);
  const isSharing = startAt !== undefined;
  const ping = latestPing && buildLocationPing(member, latestPing);

  const sharingEndTimes = listSharingIntervals(sharingChanges).flatMap((interval) => {
    if (interval.endAt === null && isSharing) return [];
    const lastActivityAt = ping && ping.at > interval.startAt ? ping.at : interval.startAt;
    const implicitEndAt = isSignedOut ? lastActivityAt : now;
    return getEarlierInstant(interval.endAt ?? implicitEndAt, event.endAt);
  });
  return {
    userId,
    mode,
    isSharing,
    sharingEndTimes: sharingEndTimes.slice(-MAX_END_TIME_COUNT),
    lastPingAt: ping?.at ?? null,
    position: isSharing && latestPing && latestPing.at >= startAt ? ping : null,
  };
}
