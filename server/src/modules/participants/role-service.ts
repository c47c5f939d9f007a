import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.ts';
import { emitEventUpdate } from '../access/index.ts';
import { postSystemMessage } from '../chats/index.ts';
import { createPushService } from '../notifications/index.ts';
import { runWithEventLock } from './event-lock.ts';
import { changeParticipant } from './membership.ts';
import { loadParticipant, requireTarget, type TargetKey } from './participant-target.ts';
import { isUserVerified, saveOwner, type ParticipantProfileRow } from './repository.ts';
import { getJoiningRole } from './rules.ts';
import type { RoleInput } from './schemas.ts';

function requireAssignable({ userId, status, role, isPlaceholder }: ParticipantProfileRow): void {
  if (status !== 'active') throw new NotFoundError('participant', userId);
  if (role === 'organiser') {
    throw new ConflictError(
      'handover_required',
      "the organiser's role changes only by an ownership transfer",
    );
  }
  if (isPlaceholder) {
    throw new ConflictError('participant_has_no_account', 'a placeholder can only be a guest');
  }
}

export function changeRole(
  context: ServerContext,
  callerId: string,
  key: TargetKey,
  input: RoleInput,
): Promise<void> {
  return runWithEventLock(context, key.id, async (context) => {
    const { event, target } = await requireTarget(context, callerId, key, 'changeRoles');
    requireAssignable(target);
    const isPromotion = input.role === 'coOrganiser';
    const isCoOrganiser = target.role === 'coOrganiser';
    if (isPromotion === isCoOrganiser) return;

    await changeParticipant(context, target, {
      role: isPromotion ? 'coOrganiser' : getJoiningRole(event.type),
    });
    await postSystemMessage(context, event, callerId, {
      type: isPromotion ? 'participantPromoted' : 'participantDemoted',
      userId: target.userId,
    });
  });
}

export async function requireVerifiedOwnerIfPaid(
  context: ServerContext,
  event: EventRow,
): Promise<void> {
  if (!event.isPaid || event.status !== 'published') return;
  if (!(await isUserVerified(context.db, event.ownerId))) {
    throw new ForbiddenError(
      'verification_required',
      'the owner of a published paid event must be verified',
    );
  }
}

/** Makes the current organiser a co-organiser. It must run inside `runWithEventLock`. */
export async function replaceOwner(
  context: ServerContext,
  event: EventRow,
  successorId: string,
): Promise<void> {
  const organiser = await loadParticipant(context, event.id, event.ownerId);
  const successor = await loadParticipant(context, event.id, successorId);
  requireAssignable(successor);

  await saveOwner(context.db, event.id, successorId);
  await changeParticipant(context, organiser, { role: 'coOrganiser' });
  await changeParticipant(context, successor, { role: 'organiser' });
  emitEventUpdate(context, event.id, 'event');
  await postSystemMessage(context, event, event.ownerId, {
    type: 'eventHandedOver',
    userId: successorId,
  });
}

export function transferOwnership(
  context: ServerContext,
  callerId: string,
  key: TargetKey,
): Promise<void> {
  return runWithEventLock(context, key.id, async (context) => {
    const { event, target } = await requireTarget(context, callerId, key, 'changeRoles');
    await requireVerifiedOwnerIfPaid(context, { ...event, ownerId: target.userId });
    await createPushService(context).send(
      [target.userId],
      event.title,
      "You're now the organiser.",
      {
        type: 'event',
        path: `/events/${event.id}`,
      },
    );
    await replaceOwner(context, event, target.userId);
  });
}
