import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { definePreparedQuery, getFirstRow } from '../../db/queries.ts';
import { participants } from '../../db/tables/events.ts';
import {
  memberLocations,
  type MemberKey,
  type MemberLocationRow,
} from '../../db/tables/locations.ts';
import { sessions } from '../../db/tables/users.ts';

const isMember = and(
  eq(memberLocations.eventId, sql.placeholder('eventId')),
  eq(memberLocations.userId, sql.placeholder('userId')),
);

const memberSessionColumns = {
  ...getTableColumns(memberLocations),
  isSignedOut: sql<boolean>`session_id is not null and not exists (select from ${sessions} where id = session_id)`,
};

const getLockQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(memberLocations)
    .where(isMember)
    .for('no key update')
    .prepare('lock_member_location'),
);

/** The row lock orders a member's pings, switch changes and trail deletion. */
export async function lockMember(
  db: Database,
  { eventId, userId }: MemberKey,
): Promise<MemberLocationRow | undefined> {
  const [member] = await getLockQuery(db).execute({ eventId, userId });
  return member;
}

export async function lockOrInsertMember(
  db: Database,
  key: MemberKey,
): Promise<MemberLocationRow & { isSignedOut: boolean }> {
  const target = [memberLocations.eventId, memberLocations.userId];
  return getFirstRow(
    await db
      .insert(memberLocations)
      .values(key)
      .onConflictDoUpdate({ target, set: key })
      .returning(memberSessionColumns),
  );
}

export async function updateMember(
  db: Database,
  { eventId, userId }: MemberKey,
  changes: Partial<MemberLocationRow>,
): Promise<void> {
  await db.update(memberLocations).set(changes).where(isMember).execute({ eventId, userId });
}

const getLatestPingUpdate = definePreparedQuery((db) =>
  db
    .update(memberLocations)
    .set({ latestPing: sql`${sql.placeholder('latestPing')}::jsonb` })
    .where(isMember)
    .prepare('update_latest_ping'),
);

export async function updateLatestPing(
  db: Database,
  { eventId, userId }: MemberKey,
  latestPing: NonNullable<MemberLocationRow['latestPing']>,
): Promise<void> {
  await getLatestPingUpdate(db).execute({
    eventId,
    userId,
    latestPing: JSON.stringify(latestPing),
  });
}

/** Makes a switch-off at `at` the last change of `userId`, or of every member of the event. */
export async function appendSwitchOff(
  db: Database,
  eventId: string,
  userId: string | undefined,
  at: string,
): Promise<void> {
  const change = sql`${JSON.stringify({ at, isSharing: false })}::jsonb`;
  const earlierChanges = sql`jsonb_path_query_array(${memberLocations.sharingChanges}, '$[*] ? (@.at < $at)', ${change})`;
  await db
    .update(memberLocations)
    .set({ sharingChanges: sql`${earlierChanges} || ${change}` })
    .where(
      and(
        eq(memberLocations.eventId, eventId),
        userId ? eq(memberLocations.userId, userId) : undefined,
      ),
    );
}

const getActiveMembersQuery = definePreparedQuery((db) =>
  db
    .select(memberSessionColumns)
    .from(memberLocations)
    .innerJoin(
      participants,
      and(
        eq(participants.eventId, memberLocations.eventId),
        eq(participants.userId, memberLocations.userId),
      ),
    )
    .where(
      and(
        eq(memberLocations.eventId, sql.placeholder('eventId')),
        eq(participants.status, 'active'),
      ),
    )
    .orderBy(participants.joinIndex)
    .prepare('list_member_locations'),
);

export function listActiveMembers(
  db: Database,
  eventId: string,
): Promise<(MemberLocationRow & { isSignedOut: boolean })[]> {
  return getActiveMembersQuery(db).execute({ eventId });
}
