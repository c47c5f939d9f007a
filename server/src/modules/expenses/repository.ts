import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import { NOW } from '../../db/columns.ts';
import type { Database } from '../../db/connection.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { participants } from '../../db/tables/events.ts';
import { expenses, type ExpenseRow } from '../../db/tables/expenses.ts';
import type { ExpenseSortKey } from './schemas.ts';

type NewExpense = Omit<ExpenseRow, 'sequence' | 'createdAt' | 'deletedAt'>;

const getParticipantIdsQuery = definePreparedQuery((db) =>
  db
    .select({ userId: participants.userId })
    .from(participants)
    .where(eq(participants.eventId, sql.placeholder('eventId')))
    .prepare('list_ledger_participant_ids'),
);

/** Includes removed participants, who remain part of the ledger. */
export async function listParticipantIds(db: Database, eventId: string): Promise<Set<string>> {
  const rows = await getParticipantIdsQuery(db).execute({ eventId });
  return new Set(rows.map((row) => row.userId));
}

const getInsertQuery = definePreparedQuery((db) =>
  db
    .insert(expenses)
    .values({
      id: sql.placeholder('id'),
      eventId: sql.placeholder('eventId'),
      authorId: sql.placeholder('authorId'),
      payerId: sql.placeholder('payerId'),
      title: sql.placeholder('title'),
      category: sql.placeholder('category'),
      amountMinor: sql.placeholder('amountMinor'),
      currency: sql.placeholder('currency'),
      splitMode: sql.placeholder('splitMode'),
      splits: sql.placeholder('splits'),
      date: sql.placeholder('date'),
    })
    .onConflictDoNothing()
    .returning()
    .prepare('insert_expense'),
);

/** Returns undefined if the id is already in use. */
export async function insertExpense(
  db: Database,
  expense: NewExpense,
): Promise<ExpenseRow | undefined> {
  const [row] = await getInsertQuery(db).execute(expense);
  return row;
}

/** Locks the row until the transaction ends. Also finds a deleted expense. */
export async function lockExpense(db: Database, id: string): Promise<ExpenseRow | undefined> {
  const [row] = await db.select().from(expenses).where(eq(expenses.id, id)).for('update');
  return row;
}

export async function markExpenseDeleted(db: Database, id: string): Promise<void> {
  await db.update(expenses).set({ deletedAt: NOW }).where(eq(expenses.id, id));
}

/** Newest first, starting after the sort key `after`. */
export function listExpenseRows(
  db: Database,
  eventId: string,
  { after, rowCount }: { after?: ExpenseSortKey; rowCount: number },
): Promise<ExpenseRow[]> {
  return db
    .select()
    .from(expenses)
    .where(
      and(
        eq(expenses.eventId, eventId),
        isNull(expenses.deletedAt),
        after && sql`(${expenses.date}, ${expenses.sequence}) < (${after.date}, ${after.sequence})`,
      ),
    )
    .orderBy(desc(expenses.date), desc(expenses.sequence))
    .limit(rowCount);
}
