import type { SharingChange } from '../../db/tables/locations.ts';

const MAX_CLOCK_SKEW_MS = 2 * 60_000;
const MAX_STORED_CHANGE_COUNT = 200;

export function getEarlierInstant(first: string, second: string): string {
  return first < second ? first : second;
}

/** Whether `at` is so far after `now` that the sender's clock must be wrong. */
export function isInFuture(at: string, now: string): boolean {
  return Date.parse(at) - Date.parse(now) > MAX_CLOCK_SKEW_MS;
}

/** The result does not depend on the order or the repetition of the calls. */
export function addSharingChange(changes: SharingChange[], change: SharingChange): SharingChange[] {
  return [
    ...changes.filter(({ at }) => at < change.at),
    change,
    ...changes.filter(({ at }) => at > change.at),
  ].slice(-MAX_STORED_CHANGE_COUNT);
}

/** Ends an open interval just before `at`, so that its whole backlog of pings stays valid. */
export function addSwitchOffBefore(changes: SharingChange[], at: string): SharingChange[] {
  const switchOffAt = new Date(Date.parse(at) - 1).toISOString();
  return addSharingChange(changes, { at: switchOffAt, isSharing: false });
}

export interface SharingInterval {
  startAt: string;
  /** Null while the switch is on. */
  endAt: string | null;
}

export function listSharingIntervals(changes: SharingChange[]): SharingInterval[] {
  const intervals: SharingInterval[] = [];
  for (const { at, isSharing } of changes) {
    const lastInterval = intervals.at(-1);
    const isOpen = lastInterval?.endAt === null;
    if (isSharing && !isOpen) intervals.push({ startAt: at, endAt: null });
    if (!isSharing && isOpen) lastInterval.endAt = at;
  }
  return intervals;
}

export function isWithinInterval(at: string, { startAt, endAt }: SharingInterval): boolean {
  return at >= startAt && (endAt === null || at <= endAt);
}
