import type { ServerContext } from '../../context.ts';
import type { ParticipantRow } from '../../db/tables/events.ts';
import { ConflictError } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { hasPermission, requireParticipant } from '../access/index.ts';
import { postSystemMessage } from '../chats/index.ts';
import { getAvatarUrl } from '../users/index.ts';
import { runWithEventLock } from './event-lock.ts';
import { changeParticipant, deactivateParticipant, reactivateParticipant } from './membership.ts';
import { loadParticipant, requireTarget, type TargetKey } from './participant-target.ts';
import { selectParticipants, type ParticipantProfileRow } from './repository.ts';
import { requireNotCancelled } from './rules.ts';
import { participantCursorSchema, type Participant } from './schemas.ts';

function serializeParticipant(row: ParticipantProfileRow, viewer: ParticipantRow): Participant {
  const { paymentStatus, amountPaidMinor, refundAmountMinor, avatarKey, ...publicFields } = row;
  const canSeePayment =
    row.userId === viewer.userId || hasPermission(viewer.role, 'managePayments');
  return {
    ...publicFields,
    ...(canSeePayment && { paymentStatus, amountPaidMinor, refundAmountMinor }),
    avatarUrl: getAvatarUrl(avatarKey),
  };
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

/** A paid fee stays on record, so that an organiser can still refund it. */
async function leaveEvent(
  context: ServerContext,
  callerId: string,
  eventId: string,
): Promise<void> {
  const { event, participant } = await requireParticipant(context, eventId, callerId);
  if (participant.role === 'organiser') {
    throw new ConflictError(
      'handover_required',
      'the organiser must transfer ownership before leaving',
    );
  }
  await deactivateParticipant(context, event, participant, callerId);
}

export function removeParticipant(
  context: ServerContext,
  callerId: string,
  key: TargetKey,
): Promise<void> {
  return runWithEventLock(context, key.id, async (context) => {
    if (key.userId === callerId) return leaveEvent(context, callerId, key.id);

    const { event, target } = await requireTarget(context, callerId, key, 'manageParticipants');
    // Someone who left just before their removal must not be able to rejoin.
    if (target.status === 'removed') return changeParticipant(context, target, { hasLeft: false });

    if (target.paymentStatus === 'paid' || target.paymentStatus === 'refundPending') {
      throw new ConflictError('refund_required', `paymentStatus is ${target.paymentStatus}`);
    }
    await deactivateParticipant(context, event, target, callerId);
  });
}

export function readmitParticipant(
  context: ServerContext,
  callerId: string,
  key: TargetKey,
): Promise<void> {
  return runWithEventLock(context, key.id, async (context) => {
    const { event, target } = await requireTarget(context, callerId, key, 'manageParticipants');
    if (target.status === 'active') return;
    requireNotCancelled(event);
    if (target.hasLeft || target.accountDeletedAt) {
      throw new ConflictError(
        'participant_has_left',
        'a participant who left cannot be readmitted',
      );
    }

    await reactivateParticipant(context, event, target);
    await postSystemMessage(context, event, callerId, {
      type: 'participantReadmitted',
      userId: target.userId,
    });
  });
}
