import { and, eq, sql, type SQL } from 'drizzle-orm';

import { NOW } from '../../db/columns.ts';
import type { Database } from '../../db/connection.ts';
import { definePreparedQuery, getFirstRow } from '../../db/queries.ts';
import { callMembers, calls, type CallMemberRow } from '../../db/tables/calls.ts';
import { events, participants } from '../../db/tables/events.ts';
import { users } from '../../db/tables/users.ts';
import { getAvatarUrl } from '../users/index.ts';
import type { Call } from './schemas.ts';

const HEARTBEAT_TIMEOUT_S = 60;

const isExpired = sql`(${callMembers.sessionId} is null
  or ${callMembers.heartbeatAt} < now() - make_interval(secs => ${HEARTBEAT_TIMEOUT_S}))`;

const matchUser = (eventId: string, userId: string): SQL | undefined =>
  and(eq(callMembers.eventId, eventId), eq(callMembers.userId, userId));

/** Omits expired members, and a call that has no others. */
export async function findCall(db: Database, eventId: string): Promise<Call | undefined> {
  const rows = await db
    .select({
      call: { eventTitle: events.title, startedAt: calls.startedAt, revision: calls.revision },
      member: {
        id: callMembers.id,
        userId: callMembers.userId,
        isMuted: callMembers.isMuted,
        displayName: users.displayName,
        joinIndex: participants.joinIndex,
      },
      avatarKey: users.avatarKey,
    })
    .from(calls)
    .innerJoin(events, eq(events.id, calls.eventId))
    .innerJoin(callMembers, eq(callMembers.eventId, calls.eventId))
    .innerJoin(users, eq(users.id, callMembers.userId))
    .innerJoin(
      participants,
      and(eq(participants.eventId, calls.eventId), eq(participants.userId, users.id)),
    )
    .where(and(eq(calls.eventId, eventId), sql`not ${isExpired}`))
    .orderBy(callMembers.joinedAt, callMembers.id);
  const members = rows.map(({ member, avatarKey }) => ({
    ...member,
    avatarUrl: getAvatarUrl(avatarKey),
  }));
  return rows[0] && { ...rows[0].call, members };
}

const getMembersQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(callMembers)
    .where(eq(callMembers.eventId, sql.placeholder('eventId')))
    .prepare('list_call_members'),
);

export function listMembers(db: Database, eventId: string): Promise<CallMemberRow[]> {
  return getMembersQuery(db).execute({ eventId });
}

export async function listEventIdsWithExpiredMembers(db: Database): Promise<string[]> {
  const rows = await db
    .selectDistinct({ eventId: callMembers.eventId })
    .from(callMembers)
    .where(isExpired);
  return rows.map(({ eventId }) => eventId);
}

export async function insertCall(db: Database, eventId: string): Promise<void> {
  await db.insert(calls).values({ eventId });
}

export async function incrementRevision(db: Database, eventId: string): Promise<void> {
  await db
    .update(calls)
    .set({ revision: sql`${calls.revision} + 1` })
    .where(eq(calls.eventId, eventId));
}

export async function deleteCall(db: Database, eventId: string): Promise<{ startedAt: string }> {
  return getFirstRow(await db.delete(calls).where(eq(calls.eventId, eventId)).returning());
}

/** Replaces the user's earlier member, which belongs to another device or to a crashed app. */
export async function saveMember(
  db: Database,
  member: Pick<CallMemberRow, 'eventId' | 'id' | 'userId' | 'sessionId'>,
): Promise<void> {
  await db
    .insert(callMembers)
    .values(member)
    .onConflictDoUpdate({
      target: [callMembers.eventId, callMembers.userId],
      set: { ...member, isMuted: false, heartbeatAt: NOW },
    });
}

export async function saveHeartbeat(
  db: Database,
  { eventId, userId }: CallMemberRow,
  isMuted: boolean,
): Promise<void> {
  await db.update(callMembers).set({ isMuted, heartbeatAt: NOW }).where(matchUser(eventId, userId));
}

/** With `memberId`, a member that has since replaced it stays. Returns false if none was deleted. */
export async function deleteMember(
  db: Database,
  eventId: string,
  userId: string,
  memberId?: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(callMembers)
    .where(and(matchUser(eventId, userId), memberId ? eq(callMembers.id, memberId) : undefined));
  return rowCount === 1;
}

export function deleteExpiredMembers(db: Database, eventId: string): Promise<CallMemberRow[]> {
  return db
    .delete(callMembers)
    .where(and(eq(callMembers.eventId, eventId), isExpired))
    .returning();
}
