import { and, desc, eq, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { definePreparedQuery, getFirstRow } from '../../db/queries.ts';
import { participants, type ParticipantRow } from '../../db/tables/events.ts';
import { expenses, type ExpenseRow, type NewExpenseRow } from '../../db/tables/expenses.ts';
import type { ExpenseQuery, ExpenseSortKey } from './schemas.ts';

const getParticipantsQuery = definePreparedQuery((db) =>
  db
    .select({ userId: participants.userId, status: participants.status })
    .from(participants)
    .where(eq(participants.eventId, sql.placeholder('eventId')))
    .prepare('list_participant_statuses'),
);

/** Includes removed participants, who remain part of the ledger. */
export async function getStatusesByUserId(
  db: Database,
  eventId: string,
): Promise<Map<string, ParticipantRow['status']>> {
  const rows = await getParticipantsQuery(db).execute({ eventId });
  return new Map(rows.map((row) => [row.userId, row.status]));
}

/** Also finds a deleted expense. */
export async function findExpense(db: Database, id: string): Promise<ExpenseRow | undefined> {
  const [row] = await db.select().from(expenses).where(eq(expenses.id, id));
  return row;
}

export async function updateExpenseRow(
  db: Database,
  id: string,
  changes: Partial<NewExpenseRow>,
): Promise<ExpenseRow> {
  return getFirstRow(await db.update(expenses).set(changes).where(eq(expenses.id, id)).returning());
}

export function matchExpensesOfUser(userId: string): SQL | undefined {
  return or(
    eq(expenses.payerId, userId),
    sql`${expenses.splits} @> ${JSON.stringify([{ userId }])}`,
  );
}

/** Returns `limit + 1` rows, newest first, starting after the sort key `after`. */
export function listExpenseRows(
  db: Database,
  eventId: string,
  { limit, search, userId, after }: ExpenseQuery & { after?: ExpenseSortKey },
): Promise<ExpenseRow[]> {
  return db
    .select()
    .from(expenses)
    .where(
      and(
        eq(expenses.eventId, eventId),
        isNull(expenses.deletedAt),
        search ? sql`strpos(lower(${expenses.title}), lower(${search})) > 0` : undefined,
        userId ? matchExpensesOfUser(userId) : undefined,
        after && sql`(${expenses.date}, ${expenses.sequence}) < (${after.date}, ${after.sequence})`,
      ),
    )
    .orderBy(desc(expenses.date), desc(expenses.sequence))
    .limit(limit + 1);
}
