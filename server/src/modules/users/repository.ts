import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import { NOW } from '../../db/columns.ts';
import type { Database } from '../../db/connection.ts';
import { getFirstRow } from '../../db/queries.ts';
import { participants } from '../../db/tables/events.ts';
import { guests } from '../../db/tables/guests.ts';
import { users } from '../../db/tables/users.ts';
import { NotFoundError } from '../../http/errors.ts';

export type UserRow = typeof users.$inferSelect;
export type ContactField = 'email' | 'phone';

function matchUndeletedUser(userId: string): SQL | undefined {
  return and(eq(users.id, userId), isNull(users.deletedAt));
}

/** The row is missing if the account was deleted after the request was authenticated. */
function requireUserRow([row]: UserRow[], userId: string): UserRow {
  if (!row) throw new NotFoundError('user', userId);
  return row;
}

export async function getUserRow(db: Database, userId: string): Promise<UserRow> {
  return getFirstRow(await db.select().from(users).where(eq(users.id, userId)));
}

export async function lockUserRow(db: Database, userId: string): Promise<UserRow> {
  const rows = await db.select().from(users).where(matchUndeletedUser(userId)).for('no key update');
  return requireUserRow(rows, userId);
}

export async function updateUserRow(
  db: Database,
  userId: string,
  changes: Partial<UserRow>,
): Promise<UserRow> {
  const rows = await db.update(users).set(changes).where(matchUndeletedUser(userId)).returning();
  return requireUserRow(rows, userId);
}

export async function insertUserRow(db: Database): Promise<UserRow> {
  return getFirstRow(await db.insert(users).values({}).returning());
}

export async function findUserByAddress(
  db: Database,
  field: ContactField,
  address: string,
): Promise<UserRow | undefined> {
  const [row] = await db.select().from(users).where(eq(users[field], address));
  return row;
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

/** The rows stay, because deleting one scans each table that refers to users without an index. */
export async function anonymizeGuests(db: Database, eventId: string): Promise<void> {
  const guestIds = db.select({ id: guests.userId }).from(guests).where(eq(guests.eventId, eventId));
  await db
    .update(users)
    .set({ displayName: '', deletedAt: NOW })
    .where(inArray(users.id, guestIds));
}

export async function listActiveEventIds(db: Database, userId: string): Promise<string[]> {
  const rows = await db
    .select({ eventId: participants.eventId })
    .from(participants)
    .where(and(eq(participants.userId, userId), eq(participants.status, 'active')));
  return rows.map((row) => row.eventId);
}
