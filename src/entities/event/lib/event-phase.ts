import type { Event } from '@/shared/api';
import { dayjs } from '@/shared/lib/dates';

const MAX_LIVE_DURATION_DAYS = 30;

/** An event in progress is `live`, or `ongoing` if it is as long as a shared household. */
export type EventPhase = 'draft' | 'upcoming' | 'live' | 'ongoing' | 'ended' | 'cancelled';

/** Reads the end from the clock, because the `status` of a cached event can be outdated. */
export function getEventPhase({ status, startAt, endAt }: Event, nowMs: number): EventPhase {
  if (status !== 'published') return status;
  if (nowMs >= Date.parse(endAt)) return 'ended';
  if (nowMs < Date.parse(startAt)) return 'upcoming';
  return dayjs(endAt).diff(startAt, 'day') > MAX_LIVE_DURATION_DAYS ? 'ongoing' : 'live';
}
