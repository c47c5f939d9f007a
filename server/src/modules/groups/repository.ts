import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { groupMembers, groups, type GroupRow } from '../../db/tables/groups.ts';
import { users } from '../../db/tables/users.ts';
import { contactColumns, type ContactRow } from './contact-repository.ts';
import type { NameCursor } from './schemas.ts';

const MEMBER_PREVIEW_COUNT = 4;

interface GroupListRow {
  group: GroupRow;
  memberCount: number;
  memberPreviews: ContactRow[];
}

const memberCountColumn = sql<number>`(
  select count(*)::int from ${groupMembers} where group_id = ${groups.id}
)`;

const memberPreviewsColumn = sql<ContactRow[]>`(
  select json_agg(preview) from (
    select user_id as "userId", display_name as "displayName", avatar_key as "avatarKey"
    from ${groupMembers} join ${users} on ${users.id} = user_id
    where group_id = ${groups.id}
    order by display_name, user_id
    limit ${MEMBER_PREVIEW_COUNT}
  ) preview
)`;

export function selectGroups(
  db: Database,
  memberId: string,
  limit: number,
  cursor?: NameCursor,
): Promise<GroupListRow[]> {
  return db
    .select({ group: groups, memberCount: memberCountColumn, memberPreviews: memberPreviewsColumn })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupMembers.groupId))
    .where(
      and(
        eq(groupMembers.userId, memberId),
        cursor && sql`(${groups.name}, ${groups.id}) > (${cursor.name}, ${cursor.id})`,
      ),
    )
    .orderBy(groups.name, groups.id)
    .limit(limit);
}

/** Finds the group only if `memberId` is in it. */
export async function findGroupOfMember(
  db: Database,
  groupId: string,
  memberId: string,
): Promise<GroupRow | undefined> {
  const [row] = await db
    .select({ group: groups })
    .from(groupMembers)
    .innerJoin(groups, eq(groups.id, groupMembers.groupId))
    .where(and(eq(groupMembers.groupId, groupId), eq(groupMembers.userId, memberId)));
  return row?.group;
}

export function selectMembers(db: Database, groupId: string): Promise<ContactRow[]> {
  return db
    .select(contactColumns)
    .from(groupMembers)
    .innerJoin(users, eq(users.id, groupMembers.userId))
    .where(eq(groupMembers.groupId, groupId))
    .orderBy(users.displayName, users.id);
}

/** Returns false if `group.id` is in use. */
export async function insertGroup(
  db: Database,
  group: typeof groups.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await db.insert(groups).values(group).onConflictDoNothing();
  return rowCount === 1;
}

export async function lockGroup(db: Database, groupId: string): Promise<void> {
  await db
    .select({ id: groups.id })
    .from(groups)
    .where(eq(groups.id, groupId))
    .for('no key update');
}

export async function saveGroupName(db: Database, groupId: string, name: string): Promise<void> {
  await db.update(groups).set({ name }).where(eq(groups.id, groupId));
}

export async function deleteGroupRow(db: Database, groupId: string): Promise<void> {
  await db.delete(groups).where(eq(groups.id, groupId));
}

export async function insertMembers(
  db: Database,
  groupId: string,
  userIds: string[],
): Promise<void> {
  if (userIds.length === 0) return;
  const rows = userIds.map((userId) => ({ groupId, userId }));
  await db.insert(groupMembers).values(rows).onConflictDoNothing();
}

export async function deleteMembers(
  db: Database,
  groupId: string,
  userIds: string[],
): Promise<void> {
  await db
    .delete(groupMembers)
    .where(and(eq(groupMembers.groupId, groupId), inArray(groupMembers.userId, userIds)));
}
