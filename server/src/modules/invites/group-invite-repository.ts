import { and, eq, gt, isNull } from 'drizzle-orm';

import { NOW } from '../../db/columns.ts';
import type { Database } from '../../db/connection.ts';
import { events, participants } from '../../db/tables/events.ts';
import { groupMembers } from '../../db/tables/groups.ts';
import { invites } from '../../db/tables/invites.ts';
import { users } from '../../db/tables/users.ts';
import type { ReceivedInvite } from './schemas.ts';

/** Returns the members of the group who have never been in the event. */
export async function selectInviteeIds(
  db: Database,
  groupId: string,
  eventId: string,
): Promise<string[]> {
  const rows = await db
    .select({ userId: groupMembers.userId })
    .from(groupMembers)
    .leftJoin(
      participants,
      and(eq(participants.eventId, eventId), eq(participants.userId, groupMembers.userId)),
    )
    .where(and(eq(groupMembers.groupId, groupId), isNull(participants.userId)));
  return rows.map((row) => row.userId);
}

/** Returns one invite per event, even if several groups of `userId` are invited. */
export function selectReceivedInvites(
  db: Database,
  userId: string,
  limit: number,
  afterEventId?: string,
): Promise<ReceivedInvite[]> {
  return db
    .selectDistinctOn([events.id], {
      eventId: events.id,
      title: events.title,
      type: events.type,
      startAt: events.startAt,
      endAt: events.endAt,
      timezone: events.timezone,
      token: invites.token,
      inviterName: users.displayName,
    })
    .from(groupMembers)
    .innerJoin(invites, eq(invites.targetGroupId, groupMembers.groupId))
    .innerJoin(events, eq(events.id, invites.eventId))
    .innerJoin(users, eq(users.id, invites.authorId))
    .leftJoin(
      participants,
      and(eq(participants.eventId, events.id), eq(participants.userId, userId)),
    )
    .where(
      and(
        eq(groupMembers.userId, userId),
        isNull(participants.userId),
        eq(invites.revoked, false),
        eq(events.status, 'published'),
        gt(events.endAt, NOW),
        afterEventId ? gt(events.id, afterEventId) : undefined,
      ),
    )
    .orderBy(events.id)
    .limit(limit);
}
