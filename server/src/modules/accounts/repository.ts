import { and, eq, getTableColumns, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../../db/connection.ts';
import { messages } from '../../db/tables/chats.ts';
import { participants } from '../../db/tables/events.ts';
import { expenses } from '../../db/tables/expenses.ts';
import { media } from '../../db/tables/media.ts';
import type { UserDataRule } from './user-data.ts';

const EXPORT_BATCH_SIZE = 2000;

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

function listPrimaryKeyColumns(table: PgTable): PgColumn[] {
  const { columns, primaryKeys } = getTableConfig(table);
  return primaryKeys[0]?.columns ?? columns.filter((column) => column.primary);
}

/** Pages by primary key, so that a slow client holds no database connection between batches. */
export async function* readUserRowBatches(
  db: Database,
  rule: UserDataRule,
  userId: string,
): AsyncGenerator<Record<string, unknown>[]> {
  const { column, omittedColumns = [] } = rule;
  const fields = Object.entries(getTableColumns(column.table)).filter(
    ([, field]) => !omittedColumns.includes(field),
  );
  const keyColumns = listPrimaryKeyColumns(column.table);

  let isAfterCursor: SQL | undefined;
  for (;;) {
    const rows = await db
      .select(Object.fromEntries(fields))
      .from(column.table)
      .where(and(matchUserRows(rule, userId), isAfterCursor))
      .orderBy(...keyColumns)
      .limit(EXPORT_BATCH_SIZE);
    if (rows.length > 0) yield rows;

    const cursorRow = rows[EXPORT_BATCH_SIZE - 1];
    if (!cursorRow) return;
    isAfterCursor = sql`${keyColumns} > ${keyColumns.map(({ name }) => cursorRow[name])}`;
  }
}

export async function deleteUserRows(
  db: Database,
  rule: UserDataRule,
  userId: string,
): Promise<void> {
  await db.delete(rule.column.table).where(matchUserRows(rule, userId));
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
