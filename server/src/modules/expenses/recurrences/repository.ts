import { and, desc, eq, getTableColumns, gt, isNull, lte } from 'drizzle-orm';

import type { Database } from '../../../db/connection.ts';
import {
  expenses,
  recurrences,
  type ExpenseRow,
  type RecurrenceRow,
} from '../../../db/tables/expenses.ts';

export type Recurrence = RecurrenceRow & { latestExpense: ExpenseRow };

const recurrenceColumns = { ...getTableColumns(recurrences), latestExpense: expenses };
const isOccurrence = and(eq(expenses.recurrenceId, recurrences.id), isNull(expenses.deletedAt));

export async function saveRecurrence(db: Database, row: RecurrenceRow): Promise<void> {
  const { occurrenceCount, nextDate } = row;
  await db
    .insert(recurrences)
    .values(row)
    .onConflictDoUpdate({ target: recurrences.id, set: { occurrenceCount, nextDate } });
}

export async function deleteRecurrence(db: Database, id: string): Promise<void> {
  await db.delete(recurrences).where(eq(recurrences.id, id));
}

/** `latestExpense` is null if every occurrence is deleted. */
export async function findRecurrence(
  db: Database,
  id: string,
): Promise<(RecurrenceRow & { latestExpense: ExpenseRow | null }) | undefined> {
  const [row] = await db
    .select(recurrenceColumns)
    .from(recurrences)
    .leftJoin(expenses, isOccurrence)
    .where(eq(recurrences.id, id))
    .orderBy(desc(expenses.sequence))
    .limit(1);
  return row;
}

export function listRecurrenceRows(
  db: Database,
  eventId: string,
  { afterId, rowCount }: { afterId?: string; rowCount: number },
): Promise<Recurrence[]> {
  return db
    .selectDistinctOn([recurrences.id], recurrenceColumns)
    .from(recurrences)
    .innerJoin(expenses, isOccurrence)
    .where(and(eq(recurrences.eventId, eventId), afterId ? gt(recurrences.id, afterId) : undefined))
    .orderBy(recurrences.id, desc(expenses.sequence))
    .limit(rowCount);
}

export function listDueRecurrences(db: Database, today: string): Promise<RecurrenceRow[]> {
  return db.select().from(recurrences).where(lte(recurrences.nextDate, today));
}
