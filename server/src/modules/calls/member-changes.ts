import dayjs from 'dayjs';

import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { emitEventUpdate } from '../access/index.ts';
import { postSystemMessage } from '../chats/index.ts';
import {
  deleteCall,
  deleteExpiredMembers,
  deleteMember,
  incrementRevision,
  listMembers,
} from './repository.ts';

// These functions check no access, and must be called while the event's row is locked.

export async function publishMemberChange(context: ServerContext, eventId: string): Promise<void> {
  await incrementRevision(context.db, eventId);
  emitEventUpdate(context, eventId, 'call');
}

/** Ends the call if `userId` was its last member. */
async function publishDeparture(
  context: ServerContext,
  event: EventRow,
  userId: string,
  leftAt: string,
): Promise<void> {
  await publishMemberChange(context, event.id);
  if ((await listMembers(context.db, event.id)).length > 0) return;

  const { startedAt } = await deleteCall(context.db, event.id);
  const durationS = Math.max(0, dayjs(leftAt).diff(startedAt, 'second'));
  await postSystemMessage(context, event, userId, { type: 'callEnded', durationS });
}

export async function removeCallMember(
  context: ServerContext,
  event: EventRow,
  userId: string,
  memberId?: string,
): Promise<void> {
  if (await deleteMember(context.db, event.id, userId, memberId)) {
    await publishDeparture(context, event, userId, new Date().toISOString());
  }
}

/** An expired member counts as having left at their last heartbeat. */
export async function removeExpiredMembers(context: ServerContext, event: EventRow): Promise<void> {
  const members = await deleteExpiredMembers(context.db, event.id);
  const [lastMember] = members.sort((first, second) =>
    dayjs(second.heartbeatAt).diff(first.heartbeatAt),
  );
  if (lastMember) await publishDeparture(context, event, lastMember.userId, lastMember.heartbeatAt);
}
