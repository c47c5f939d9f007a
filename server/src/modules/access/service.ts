import type { ServerContext } from '../../context.ts';
import { ForbiddenError, NotFoundError } from '../../http/errors.ts';
import { hasPermission, type Permission } from './permissions.ts';
import { findMembership, type Membership } from './repository.ts';

/** Throws 404 unless `userId` is an active participant, so that the event's existence is hidden. */
export async function requireParticipant(
  context: ServerContext,
  eventId: string,
  userId: string,
): Promise<Membership> {
  const membership = await findMembership(context.db, eventId, userId);
  if (membership?.participant.status !== 'active') throw new NotFoundError('event', eventId);
  return membership;
}

/** As `requireParticipant`, and throws 403 unless the participant's role has `permission`. */
export async function requireOrganiser(
  context: ServerContext,
  eventId: string,
  userId: string,
  permission: Permission,
): Promise<Membership> {
  const membership = await requireParticipant(context, eventId, userId);
  const { role } = membership.participant;
  if (!hasPermission(role, permission)) {
    throw new ForbiddenError('permission_denied', `role ${role} lacks permission ${permission}`);
  }
  return membership;
}
