import type { EventRow, ParticipantRow } from '../../db/tables/events.ts';
import { ConflictError } from '../../http/errors.ts';

export const MAX_PARTICIPANT_COUNT = 500;

export function getJoiningRole(eventType: EventRow['type']): ParticipantRow['role'] {
  return eventType === 'family' ? 'familyMember' : 'member';
}

export function getParticipantLimit(event: EventRow): number {
  return event.capacity ?? MAX_PARTICIPANT_COUNT;
}

export function requireNotCancelled(event: EventRow): void {
  if (event.status === 'cancelled') {
    throw new ConflictError('event_cancelled', `event ${event.id} is cancelled`);
  }
}

/** A joinable draft could be a paid event that runs without a verified owner. */
export function requireNotDraft(event: EventRow): void {
  if (event.status === 'draft') {
    throw new ConflictError('event_not_published', `event ${event.id} has status draft`);
  }
}
