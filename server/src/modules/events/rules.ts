import { isDeepStrictEqual } from 'node:util';

import type { EventRow } from '../../db/tables/events.ts';
import { ConflictError, ValidationError } from '../../http/errors.ts';

export function listChangedFields(previous: EventRow, next: EventRow): (keyof EventRow)[] {
  const fields = Object.keys(previous) as (keyof EventRow)[];
  return fields.filter((field) => !isDeepStrictEqual(previous[field], next[field]));
}

/** `ended` is derived from `endAt` and not stored, so a later `endAt` reopens the event. */
export function getEventStatus(event: EventRow): EventRow['status'] {
  const hasEnded = event.status === 'published' && Date.now() >= Date.parse(event.endAt);
  return hasEnded ? 'ended' : event.status;
}

export function clearPriceIfFree(event: EventRow): EventRow {
  return event.isPaid ? event : { ...event, priceMinor: 0 };
}

/** Checks the rules that span several fields, on the event as it would be stored. */
export function validateEvent({ startAt, endAt, isPaid, priceMinor }: EventRow): void {
  if (endAt < startAt) {
    throw new ValidationError('end_before_start', `endAt ${endAt} is before startAt ${startAt}`);
  }
  if (isPaid && priceMinor === 0) {
    throw new ValidationError('price_required', 'priceMinor must be positive when isPaid is true');
  }
}

/** Returns `event` as it is stored after a request for `status`. */
export function applyStatus(event: EventRow, status: EventRow['status'] | undefined): EventRow {
  if (status === undefined || status === getEventStatus(event)) return event;
  if (status === 'draft') {
    throw new ConflictError('event_already_published', 'status cannot change back to draft');
  }
  if (status !== 'ended') return { ...event, status };

  const now = new Date().toISOString();
  if (event.status !== 'published' || now < event.startAt) {
    throw new ConflictError('event_not_started', 'only an event in progress can be ended');
  }
  return { ...event, endAt: now };
}
