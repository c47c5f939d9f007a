import type { ServerContext } from '../../context.ts';
import type { ParticipantRow } from '../../db/tables/events.ts';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { hasPermission, requireOrganiser, requireParticipant } from '../access/index.ts';
import { getAvatarUrl } from '../users/index.ts';
import { runWithEventLock } from './event-lock.ts';
import { deactivateParticipant } from './membership.ts';
import { findParticipant, selectParticipants, type ParticipantProfileRow } from './repository.ts';
import { participantCursorSchema, type Participant } from './schemas.ts';

function serializeParticipant(row: ParticipantProfileRow, viewer: ParticipantRow): Participant {
  const { paymentStatus, amountPaidMinor, avatarKey, ...publicFields } = row;
  const canSeePayment =
    row.userId === viewer.userId || hasPermission(viewer.role, 'managePayments');
  return {
    ...publicFields,
    ...(canSeePayment && { paymentStatus, amountPaidMinor }),
    avatarUrl: getAvatarUrl(avatarKey),
  };
}

async function loadParticipant(
  context: ServerContext,
  eventId: string,
  userId: string,
): Promise<ParticipantProfileRow> {
  const participant = await findParticipant(context.db, { eventId, userId });
  if (!participant) throw new NotFoundError('participant', userId);
  return participant;
}

export async function getOwnParticipant(
  context: ServerContext,
  callerId: string,
  eventId: string,
): Promise<Participant> {
  const participant = await loadParticipant(context, eventId, callerId);
  return serializeParticipant(participant, participant);
}

export async function listParticipants(
  context: ServerContext,
  callerId: string,
  eventId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Participant>> {
  const { participant: viewer } = await requireParticipant(context, eventId, callerId);
  const afterJoinIndex = decodeCursor(cursor, participantCursorSchema);
  const rows = await selectParticipants(context.db, eventId, limit + 1, afterJoinIndex);
  const items = rows.map((row) => serializeParticipant(row, viewer));
  return buildPage(items, limit, (item) => item.joinIndex);
}

function requireRemovableRole(target: ParticipantRow, actor: ParticipantRow): void {
  if (target.role === 'organiser') {
    throw new ForbiddenError('organiser_not_removable', 'the organiser cannot be removed');
  }
  if (target.role === 'coOrganiser' && !hasPermission(actor.role, 'changeRoles')) {
    throw new ForbiddenError('permission_denied', `role ${actor.role} cannot remove a coOrganiser`);
  }
}

export function removeParticipant(
  context: ServerContext,
  callerId: string,
  eventId: string,
  userId: string,
): Promise<void> {
  return runWithEventLock(context, eventId, async (context) => {
    const membership = await requireOrganiser(context, eventId, callerId, 'manageParticipants');
    const target = await loadParticipant(context, eventId, userId);
    if (target.status === 'removed') return;

    requireRemovableRole(target, membership.participant);
    if (target.amountPaidMinor > 0) {
      throw new ConflictError('refund_required', `amountPaidMinor is ${target.amountPaidMinor}`);
    }
    await deactivateParticipant(context, membership.event, target, callerId);
  });
}
