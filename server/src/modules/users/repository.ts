import { and, eq } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { getFirstRow } from '../../db/queries.ts';
import { participants } from '../../db/tables/events.ts';
import { users } from '../../db/tables/users.ts';

export type UserRow = typeof users.$inferSelect;
export type ContactField = 'email' | 'phone';

export async function getUserRow(db: Database, userId: string): Promise<UserRow> {
  return getFirstRow(await db.select().from(users).where(eq(users.id, userId)));
}

export async function lockUserRow(db: Database, userId: string): Promise<UserRow> {
  return getFirstRow(
    await db.select().from(users).where(eq(users.id, userId)).for('no key update'),
  );
}

export async function updateUserRow(
  db: Database,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  return getFirstRow(await db.update(users).set(changes).where(eq(users.id, userId)).returning());
}

export async function upsertUserByAddress(
  db: Database,
  field: ContactField,
  address: string,
): Promise<UserRow> {
  const rows = await db
    .insert(users)
    .values({ [field]: address })
    // The update changes nothing, but makes `returning` yield the existing row.
    .onConflictDoUpdate({ target: users[field], set: { [field]: address } })
    .returning();
  return getFirstRow(rows);
}

export async function listActiveEventIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .select({ eventId: participants.eventId })
    .from(participants)
    .where(and(eq(participants.userId, userId), eq(participants.status, 'active')));
  return rows.map((row) => row.eventId);
}
