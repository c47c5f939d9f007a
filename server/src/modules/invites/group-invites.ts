import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import type { InviteRow } from '../../db/tables/invites.ts';
import type { Caller } from '../../http/authentication.ts';
import { ForbiddenError } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { emitToUsers } from '../../realtime/rooms.ts';
import { eventUpdateSocketEvent } from '../access/index.ts';
import { findGroupOfMember } from '../groups/index.ts';
import { createPushService } from '../notifications/index.ts';
import { selectInviteeIds, selectReceivedInvites } from './group-invite-repository.ts';
import type { ReceivedInvite } from './schemas.ts';

export async function notifyGroup(
  context: ServerContext,
  inviter: Caller,
  event: EventRow,
  { groupId, token }: { groupId: string; token: string },
): Promise<void> {
  const userIds = await selectInviteeIds(context.db, groupId, event.id);
  emitToUsers(context, userIds, eventUpdateSocketEvent, { eventId: event.id, resource: 'invites' });
  await createPushService(context).send(
    userIds,
    event.title,
    `${inviter.displayName} invited you.`,
    {
      type: 'invite',
      path: `/join/${token}`,
      senderId: inviter.userId,
    },
  );
}

/** Throws 403 if the invite is for a group that `userId` is not in. */
export async function requireInvitee(
  context: ServerContext,
  { targetGroupId }: InviteRow,
  userId: string,
): Promise<void> {
  if (targetGroupId && !(await findGroupOfMember(context.db, targetGroupId, userId))) {
    throw new ForbiddenError('not_in_group', 'the caller is not a member of the invited group');
  }
}

export async function listReceivedInvites(
  context: ServerContext,
  callerId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<ReceivedInvite>> {
  const afterEventId = decodeCursor(cursor, idSchema);
  const rows = await selectReceivedInvites(context.db, callerId, limit + 1, afterEventId);
  return buildPage(rows, limit, (row) => row.eventId);
}
