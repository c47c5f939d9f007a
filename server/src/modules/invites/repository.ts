import { and, desc, eq, getTableColumns, isNull, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { events, type EventRow } from '../../db/tables/events.ts';
import { groups } from '../../db/tables/groups.ts';
import { invites, type InviteRow } from '../../db/tables/invites.ts';
import { users } from '../../db/tables/users.ts';
import type { InviteCursor } from './schemas.ts';

export interface NamedInviteRow extends InviteRow {
  targetGroupName: string | null;
}

export interface InviteWithEvent {
  invite: InviteRow;
  event: EventRow;
  organiserName: string;
}

/** Returns undefined if `invite.id` is in use. */
export async function insertInvite(
  db: Database,
  invite: typeof invites.$inferInsert,
): Promise<InviteRow | undefined> {
  const [row] = await db.insert(invites).values(invite).onConflictDoNothing().returning();
  return row;
}

export async function findInvite(db: Database, inviteId: string): Promise<InviteRow | undefined> {
  const [row] = await db.select().from(invites).where(eq(invites.id, inviteId));
  return row;
}

export async function findInviteByToken(
  db: Database,
  token: string,
): Promise<InviteWithEvent | undefined> {
  const [row] = await db
    .select({ invite: invites, event: events, organiserName: users.displayName })
    .from(invites)
    .innerJoin(events, eq(events.id, invites.eventId))
    .innerJoin(users, eq(users.id, events.ownerId))
    .where(eq(invites.token, token));
  return row;
}

export function selectUnrevokedInvites(
  db: Database,
  { eventId, includesGroupInvites }: { eventId: string; includesGroupInvites: boolean },
  limit: number,
  cursor?: InviteCursor,
): Promise<NamedInviteRow[]> {
  return db
    .select({ ...getTableColumns(invites), targetGroupName: groups.name })
    .from(invites)
    .leftJoin(groups, eq(groups.id, invites.targetGroupId))
    .where(
      and(
        eq(invites.eventId, eventId),
        eq(invites.revoked, false),
        includesGroupInvites ? undefined : isNull(invites.targetGroupId),
        cursor && sql`(${invites.createdAt}, ${invites.id}) < (${cursor.createdAt}, ${cursor.id})`,
      ),
    )
    .orderBy(desc(invites.createdAt), desc(invites.id))
    .limit(limit);
}

export async function markInviteRevoked(db: Database, inviteId: string): Promise<void> {
  await db.update(invites).set({ revoked: true }).where(eq(invites.id, inviteId));
}
