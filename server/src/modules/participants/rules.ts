import type { EventRow, ParticipantRow } from '../../db/tables/events.ts';
import { ConflictError, ForbiddenError } from '../../http/errors.ts';
import { hasPermission } from '../access/index.ts';

export const MAX_PARTICIPANT_COUNT = 500;

export function getJoiningRole(eventType: EventRow['type']): ParticipantRow['role'] {
  return eventType === 'family' ? 'familyMember' : 'member';
}

export function getParticipantLimit(event: EventRow): number {
  return event.capacity ?? MAX_PARTICIPANT_COUNT;
}

export function requireRemovableRole(target: ParticipantRow, actor: ParticipantRow): void {
  if (target.role === 'organiser') {
    throw new ForbiddenError('organiser_not_removable', 'the organiser cannot be removed');
  }
  if (target.role === 'coOrganiser' && !hasPermission(actor.role, 'changeRoles')) {
    throw new ForbiddenError('permission_denied', `role ${actor.role} cannot remove a coOrganiser`);
  }
}

export function requireNotCancelled(event: EventRow): void {
  if (event.status === 'cancelled') {
    throw new ConflictError('event_cancelled', `event ${event.id} is cancelled`);
  }
}
