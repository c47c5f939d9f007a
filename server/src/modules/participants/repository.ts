import { and, eq, getTableColumns, gt, inArray, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { events, participants, type ParticipantRow } from '../../db/tables/events.ts';
import { users } from '../../db/tables/users.ts';

export interface ParticipantProfileRow extends ParticipantRow {
  displayName: string;
  avatarKey: string | null;
  isPlaceholder: boolean;
  accountDeletedAt: string | null;
}

type ParticipantKey = Pick<ParticipantRow, 'eventId' | 'userId'>;

const profileColumns = {
  ...getTableColumns(participants),
  displayName: users.displayName,
  avatarKey: users.avatarKey,
  isPlaceholder: users.isPlaceholder,
  accountDeletedAt: users.deletedAt,
};

const getListQuery = definePreparedQuery((db) =>
  db
    .select(profileColumns)
    .from(participants)
    .innerJoin(users, eq(users.id, participants.userId))
    .where(
      and(
        eq(participants.eventId, sql.placeholder('eventId')),
        gt(participants.joinIndex, sql.placeholder('afterJoinIndex')),
      ),
    )
    .orderBy(participants.joinIndex)
    .limit(sql.placeholder('limit'))
    .prepare('list_participants'),
);

export function selectParticipants(
  db: Database,
  eventId: string,
  limit: number,
  afterJoinIndex = -1,
): Promise<ParticipantProfileRow[]> {
  return getListQuery(db).execute({ eventId, limit, afterJoinIndex });
}

export async function findParticipant(
  db: Database,
  { eventId, userId }: ParticipantKey,
): Promise<ParticipantProfileRow | undefined> {
  const [participant] = await db
    .select(profileColumns)
    .from(participants)
    .innerJoin(users, eq(users.id, participants.userId))
    .where(and(eq(participants.eventId, eventId), eq(participants.userId, userId)));
  return participant;
}

export async function countActiveParticipants(db: Database, eventId: string): Promise<number> {
  return db.$count(
    participants,
    and(eq(participants.eventId, eventId), eq(participants.status, 'active')),
  );
}

/** Assigns the next `joinIndex`, which is unique only under the event's lock. */
export async function insertParticipant(
  db: Database,
  participant: Pick<ParticipantRow, 'eventId' | 'userId' | 'role' | 'joinedVia'>,
): Promise<void> {
  const nextJoinIndex = db
    .select({ value: sql`coalesce(max(${participants.joinIndex}) + 1, 0)` })
    .from(participants)
    .where(eq(participants.eventId, participant.eventId));
  await db.insert(participants).values({ ...participant, joinIndex: sql`${nextJoinIndex}` });
}

export async function updateParticipant(
  db: Database,
  { eventId, userId }: ParticipantKey,
  changes: Partial<ParticipantRow>,
): Promise<void> {
  await db
    .update(participants)
    .set(changes)
    .where(and(eq(participants.eventId, eventId), eq(participants.userId, userId)));
}

export async function updateJoiningRoles(
  db: Database,
  eventId: string,
  role: ParticipantRow['role'],
): Promise<void> {
  await db
    .update(participants)
    .set({ role })
    .where(
      and(
        eq(participants.eventId, eventId),
        inArray(participants.role, ['member', 'familyMember']),
      ),
    );
}

export async function saveOwner(db: Database, eventId: string, ownerId: string): Promise<void> {
  await db.update(events).set({ ownerId }).where(eq(events.id, eventId));
}

export async function isUserVerified(db: Database, userId: string): Promise<boolean> {
  return (
    (await db.$count(users, and(eq(users.id, userId), eq(users.verification, 'verified')))) > 0
  );
}
