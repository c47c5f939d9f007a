import type { Event } from '@/shared/api';

/** Sharing is also open before the start, for the way to the meeting point. */
export function isSharingOpen({ status, endAt }: Event, nowMs: number): boolean {
  return status !== 'cancelled' && status !== 'ended' && nowMs < Date.parse(endAt);
}
