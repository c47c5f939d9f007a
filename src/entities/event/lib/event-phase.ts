import type { Event } from '@/shared/api';
import { dayjs } from '@/shared/lib/dates';

const MAX_LIVE_DURATION_DAYS = 30;
/** A longer workshop is a course, with days between its sessions on which nothing happens. */
const MAX_LIVE_WORKSHOP_DURATION_DAYS = 6;

/** An event in progress is `live`, or `ongoing` if it is as long as a course or a household. */
export type EventPhase = 'draft' | 'upcoming' | 'live' | 'ongoing' | 'ended' | 'cancelled';

/** Reads the end from the clock, because the `status` of a cached event can be outdated. */
export function getEventPhase({ type, status, startAt, endAt }: Event, nowMs: number): EventPhase {
  if (status !== 'published') return status;
  if (nowMs >= Date.parse(endAt)) return 'ended';
  if (nowMs < Date.parse(startAt)) return 'upcoming';
  const maxDayCount =
    type === 'workshop' ? MAX_LIVE_WORKSHOP_DURATION_DAYS : MAX_LIVE_DURATION_DAYS;
  return dayjs(endAt).diff(startAt, 'day') > maxDayCount ? 'ongoing' : 'live';
}

export function isEventOver(event: Event, nowMs: number): boolean {
  return ['ended', 'cancelled'].includes(getEventPhase(event, nowMs));
}
