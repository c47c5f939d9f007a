import type { ServerContext } from '../../context.ts';
import { ForbiddenError, NotFoundError } from '../../http/errors.ts';
import { findMembership } from '../access/index.ts';
import { postSystemMessage } from '../chats/index.ts';
import {
  addParticipant,
  countActiveParticipants,
  getOwnParticipant,
  getParticipantLimit,
  reactivateParticipant,
  runWithEventLock,
  type Participant,
} from '../participants/index.ts';
import { loadPlan } from '../plans/index.ts';
import { requireInvitee } from './group-invites.ts';
import { findInviteByToken, type InviteWithEvent } from './repository.ts';
import { validateInvite } from './rules.ts';
import type { InvitePreview } from './schemas.ts';

async function requireValidInvite(context: ServerContext, token: string): Promise<InviteWithEvent> {
  const row = await findInviteByToken(context.db, token);
  if (!row) throw new NotFoundError('invite', token);
  validateInvite(row.invite, row.event);
  return row;
}

export async function previewInvite(context: ServerContext, token: string): Promise<InvitePreview> {
  const { event, organiserName } = await requireValidInvite(context, token);
  const participantCount = await countActiveParticipants(context.db, event.id);
  const plan = event.type === 'workshop' ? await loadPlan(context, event) : undefined;
  return {
    ...event,
    eventId: event.id,
    originLabel: event.origin.label,
    organiserName,
    participantCount,
    isFull: participantCount >= getParticipantLimit(event),
    sessionDates: plan?.days.map((day) => day.date),
    expiresAt: event.endAt,
  };
}

/** Idempotent: an active participant gets the stored row. */
export async function acceptInvite(
  context: ServerContext,
  callerId: string,
  token: string,
): Promise<Participant> {
  const { eventId } = (await requireValidInvite(context, token)).invite;

  return runWithEventLock(context, eventId, async (context) => {
    // The invite or the event can change while this transaction waits for the lock.
    const { invite, event } = await requireValidInvite(context, token);
    const participant = (await findMembership(context.db, eventId, callerId))?.participant;

    if (participant?.status !== 'active') {
      if (participant && !participant.hasLeft) {
        throw new ForbiddenError(
          'participant_removed',
          'a removed participant cannot use an invite',
        );
      }
      await requireInvitee(context, invite, callerId);

      if (participant) await reactivateParticipant(context, event, participant);
      else await addParticipant(context, event, { userId: callerId, joinedVia: invite.id });
      await postSystemMessage(context, event, callerId, { type: 'participantJoined' });
    }
    return getOwnParticipant(context, callerId, eventId);
  });
}
