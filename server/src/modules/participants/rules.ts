import type { EventRow, ParticipantRow } from '../../db/tables/events.ts';

export const MAX_PARTICIPANT_COUNT = 500;

export function getJoiningRole(eventType: EventRow['type']): ParticipantRow['role'] {
  return eventType === 'family' ? 'familyMember' : 'member';
}

export function getParticipantLimit(event: EventRow): number {
  return event.capacity ?? MAX_PARTICIPANT_COUNT;
}
