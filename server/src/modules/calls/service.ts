import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { Caller } from '../../http/authentication.ts';
import { ConflictError, IdConflictError, NotFoundError } from '../../http/errors.ts';
import { emitToUsers } from '../../realtime/rooms.ts';
import { listActiveUserIds, lockEvent, requireParticipant } from '../access/index.ts';
import { postSystemMessage } from '../chats/index.ts';
import { createPushService } from '../notifications/index.ts';
import { buildIceConfiguration } from './ice-configuration.ts';
import { publishMemberChange, removeCallMember, removeExpiredMembers } from './member-changes.ts';
import { findCall, insertCall, listMembers, saveHeartbeat, saveMember } from './repository.ts';
import { callSignalSocketEvent, type Call, type CallSignal, type JoinedCall } from './schemas.ts';

/** In a mesh, each phone sends its audio once per other member. */
const MAX_MEMBER_COUNT = 8;

function runWithCallLock<Result>(
  context: ServerContext,
  userId: string,
  eventId: string,
  action: (context: ServerContext, event: EventRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (context) => {
    await lockEvent(context.db, eventId);
    const { event } = await requireParticipant(context, eventId, userId);
    await removeExpiredMembers(context, event);
    return action(context, event);
  });
}

async function getJoinedCall(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<JoinedCall> {
  const call = await findCall(context.db, eventId);
  if (!call) throw new NotFoundError('call', eventId);
  return { call, iceConfiguration: buildIceConfiguration(context.config, userId, Date.now()) };
}

async function startCall(context: ServerContext, caller: Caller, event: EventRow): Promise<void> {
  await insertCall(context.db, event.id);
  const userIds = await listActiveUserIds(context.db, event.id);
  await createPushService(context).send(
    userIds.filter((userId) => userId !== caller.userId),
    event.title,
    `${caller.displayName} started a call. Tap to join.`,
    { type: 'call', path: `/events/${event.id}/call`, senderId: caller.userId },
  );
  await postSystemMessage(context, event, caller.userId, { type: 'callStarted' });
}

export async function getCurrentCall(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<{ call?: Call }> {
  await requireParticipant(context, eventId, userId);
  return { call: await findCall(context.db, eventId) };
}

export function joinCall(
  context: ServerContext,
  caller: Caller,
  eventId: string,
  memberId: string,
): Promise<JoinedCall> {
  const { userId, sessionId } = caller;
  return runWithCallLock(context, userId, eventId, async (context, event) => {
    const members = await listMembers(context.db, eventId);
    const otherMembers = members.filter((member) => member.userId !== userId);
    if (otherMembers.some(({ id }) => id === memberId)) throw new IdConflictError(memberId);
    if (otherMembers.length >= MAX_MEMBER_COUNT) {
      throw new ConflictError('call_full', `the call has its limit of ${MAX_MEMBER_COUNT} members`);
    }

    if (members.length === 0) await startCall(context, caller, event);
    await saveMember(context.db, { eventId, id: memberId, userId, sessionId });
    await publishMemberChange(context, eventId);
    return getJoinedCall(context, userId, eventId);
  });
}

export function recordHeartbeat(
  context: ServerContext,
  userId: string,
  eventId: string,
  { memberId, isMuted }: { memberId: string; isMuted: boolean },
): Promise<JoinedCall> {
  return runWithCallLock(context, userId, eventId, async (context) => {
    const members = await listMembers(context.db, eventId);
    const ownMember = members.find((member) => member.userId === userId);
    if (!ownMember) throw new NotFoundError('call_member', memberId);
    if (ownMember.id !== memberId) {
      throw new ConflictError('call_member_replaced', `a later join replaced member ${memberId}`);
    }

    await saveHeartbeat(context.db, ownMember, isMuted);
    if (ownMember.isMuted !== isMuted) await publishMemberChange(context, eventId);
    return getJoinedCall(context, userId, eventId);
  });
}

export function leaveCall(
  context: ServerContext,
  userId: string,
  eventId: string,
  memberId: string,
): Promise<void> {
  return runWithCallLock(context, userId, eventId, (context, event) =>
    removeCallMember(context, event, userId, memberId),
  );
}

/** A member is always an active participant, because a removal also deletes the member. */
export async function relaySignal(
  context: ServerContext,
  caller: Caller,
  signal: CallSignal,
): Promise<void> {
  const members = await listMembers(context.db, signal.eventId);
  const sender = members.find(({ id }) => id === signal.fromMemberId);
  if (sender?.sessionId !== caller.sessionId)
    throw new NotFoundError('call_member', signal.fromMemberId);
  const recipient = members.find(({ id }) => id === signal.toMemberId);
  if (!recipient) throw new NotFoundError('call_member', signal.toMemberId);

  emitToUsers(context, [recipient.userId], callSignalSocketEvent, signal);
}
