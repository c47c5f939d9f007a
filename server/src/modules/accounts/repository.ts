import { and, eq, getTableColumns, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { messages } from '../../db/tables/chats.ts';
import { events, participants, type ParticipantRow } from '../../db/tables/events.ts';
import { expenses } from '../../db/tables/expenses.ts';
import { media } from '../../db/tables/media.ts';
import { users } from '../../db/tables/users.ts';
import type { UserDataRule } from './user-data.ts';

export type OtherParticipant = ParticipantRow & { isPlaceholder: boolean };

/** Includes the events from which the user was removed. */
function matchUserEvents(eventIdColumn: PgColumn, userId: string): SQL {
  return sql`${eventIdColumn} in (select event_id from ${participants} where user_id = ${userId})`;
}

function matchUserRows(rule: UserDataRule, userId: string): SQL | undefined {
  return and(
    rule.eventIdColumn && matchUserEvents(rule.eventIdColumn, userId),
    rule.getCondition?.(userId) ?? eq(rule.column, userId),
  );
}

export function selectUserRows(
  db: Database,
  rule: UserDataRule,
  userId: string,
): Promise<Record<string, unknown>[]> {
  const { column, omittedColumns = [] } = rule;
  const fields = Object.entries(getTableColumns(column.table)).filter(
    ([, field]) => !omittedColumns.includes(field),
  );
  return db
    .select(Object.fromEntries(fields))
    .from(column.table)
    .where(matchUserRows(rule, userId));
}

export async function deleteUserRows(
  db: Database,
  rule: UserDataRule,
  userId: string,
): Promise<void> {
  await db.delete(rule.column.table).where(matchUserRows(rule, userId));
}

export function selectOtherParticipants(
  db: Database,
  eventId: string,
  userId: string,
): Promise<OtherParticipant[]> {
  return db
    .select({ ...getTableColumns(participants), isPlaceholder: users.isPlaceholder })
    .from(participants)
    .innerJoin(users, eq(users.id, participants.userId))
    .where(and(eq(participants.eventId, eventId), ne(participants.userId, userId)))
    .orderBy(participants.joinIndex);
}

export async function cancelEventRow(db: Database, eventId: string): Promise<void> {
  await db.update(events).set({ status: 'cancelled' }).where(eq(events.id, eventId));
}

export async function deleteEventRow(db: Database, eventId: string): Promise<void> {
  await db.delete(events).where(eq(events.id, eventId));
}

export async function listMediaAndLocationMessageIds(
  db: Database,
  userId: string,
): Promise<string[]> {
  const rows = await db
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.senderId, userId),
        inArray(messages.kind, ['media', 'location']),
        isNull(messages.deletedAt),
      ),
    );
  return rows.map((row) => row.id);
}

export async function detachReceipts(db: Database, userId: string): Promise<void> {
  const ownKeys = db.select({ key: media.key }).from(media).where(eq(media.ownerId, userId));
  await db
    .update(expenses)
    .set({ receiptKey: null })
    .where(and(matchUserEvents(expenses.eventId, userId), inArray(expenses.receiptKey, ownKeys)));
}
