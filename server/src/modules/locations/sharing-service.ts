import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { Caller } from '../../http/authentication.ts';
import { ConflictError } from '../../http/errors.ts';
import { emitEventUpdate, requireParticipant } from '../access/index.ts';
import {
  appendSwitchOff,
  listActiveMembers,
  lockOrInsertMember,
  updateMember,
} from './member-repository.ts';
import { buildMemberLocation } from './pin-rules.ts';
import { deletePingsBetween } from './ping-repository.ts';
import type { EventLocations, SharingInput } from './schemas.ts';
import { addSharingChange, addSwitchOffBefore, isInFuture } from './sharing-rules.ts';

export async function setLocationSharing(
  context: ServerContext,
  caller: Caller,
  eventId: string,
  input: SharingInput,
): Promise<void> {
  const { userId, sessionId } = caller;
  const { isSharing, mode } = input;
  const { event } = await requireParticipant(context, eventId, userId);
  const now = new Date().toISOString();
  const at = isInFuture(input.at, now) ? now : input.at;
  if (isSharing && (at >= event.endAt || event.status === 'cancelled')) {
    throw new ConflictError('sharing_unavailable', `event ${eventId} has ended or is cancelled`);
  }

  await runTransaction(context, async (context) => {
    const member = await lockOrInsertMember(context.db, { eventId, userId });
    // A sign-out ends the sharing without storing a change.
    const previousChanges = member.isSignedOut
      ? addSwitchOffBefore(member.sharingChanges, at)
      : member.sharingChanges;
    const sharingChanges = addSharingChange(previousChanges, { at, isSharing });
    const nextChange = sharingChanges.find((change) => change.at > at);
    await updateMember(
      context.db,
      member,
      nextChange ? { sharingChanges } : { sharingChanges, mode, sessionId },
    );
    // A late switch-off can arrive after pings that were recorded later, as from a second phone.
    if (!isSharing) await deletePingsBetween(context.db, member, input.at, nextChange?.at);
    emitEventUpdate(context, eventId, 'locations');
  });
}

/** Switches sharing off for `userId`, or for everyone in the event. It checks no access. */
export async function endLocationSharing(
  context: ServerContext,
  eventId: string,
  userId?: string,
): Promise<void> {
  await appendSwitchOff(context.db, eventId, userId, new Date().toISOString());
  emitEventUpdate(context, eventId, 'locations');
}

export async function getEventLocations(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<EventLocations> {
  const { event } = await requireParticipant(context, eventId, userId);
  const members = await listActiveMembers(context.db, eventId);
  const serverTime = new Date().toISOString();
  return {
    members: members.map((member) => buildMemberLocation(member, event, serverTime)),
    serverTime,
  };
}
