import type { ServerContext } from '../../context.ts';
import type { GuestRow } from '../../db/tables/guests.ts';
import { GoneError, NotFoundError } from '../../http/errors.ts';
import { emitToUsers, joinEventRoom } from '../../realtime/rooms.ts';
import { emitEventUpdate, eventUpdateSocketEvent, findMembership } from '../access/index.ts';
import { postSystemMessage } from '../chats/index.ts';
import { mergeLedgerMembers } from '../expenses/index.ts';
import { getOwnParticipant, runWithEventLock, type Participant } from '../participants/index.ts';
import { mergeParticipants } from './merge-participants.ts';
import {
  findClaimPreview,
  findGuestByToken,
  markGuestClaimed,
  saveParticipant,
} from './repository.ts';
import type { ClaimPreview } from './schemas.ts';

function createClaimUsedError(): GoneError {
  return new GoneError('claim_used', 'the claim link has already been used');
}

async function requireGuest(context: ServerContext, token: string): Promise<GuestRow> {
  const guest = await findGuestByToken(context.db, token);
  if (!guest) throw new NotFoundError('claim', 'with this token');
  return guest;
}

/** A new participant takes over the guest's join order, role, status and entry fee. */
async function transferGuest(
  context: ServerContext,
  guest: GuestRow,
  userId: string,
): Promise<void> {
  const { eventId } = guest;
  const guestMembership = await findMembership(context.db, eventId, guest.userId);
  if (!guestMembership) throw createClaimUsedError();

  const claimant = (await findMembership(context.db, eventId, userId))?.participant;
  const participant = claimant
    ? mergeParticipants(claimant, guestMembership.participant)
    : { ...guestMembership.participant, userId };
  await saveParticipant(context.db, participant);
  await mergeLedgerMembers(context, eventId, guest.userId, userId);
  await markGuestClaimed(context.db, guest, userId);

  if (participant.status === 'active') joinEventRoom(context, eventId, userId);
  emitToUsers(context, [userId], eventUpdateSocketEvent, { eventId, resource: 'event' });
  emitEventUpdate(context, eventId, 'participants');
  await postSystemMessage(context, guestMembership.event, userId, { type: 'guestClaimed' });
}

export async function previewClaim(context: ServerContext, token: string): Promise<ClaimPreview> {
  const preview = await findClaimPreview(context.db, await requireGuest(context, token));
  if (!preview) throw createClaimUsedError();
  return preview;
}

/** A replay by the claimant succeeds. Anyone else gets 410 once the link is used. */
export async function acceptClaim(
  context: ServerContext,
  userId: string,
  token: string,
): Promise<Participant> {
  const { eventId } = await requireGuest(context, token);
  return runWithEventLock(context, eventId, async (context) => {
    const guest = await requireGuest(context, token);
    if (guest.claimedById !== userId) await transferGuest(context, guest, userId);
    return getOwnParticipant(context, userId, eventId);
  });
}
