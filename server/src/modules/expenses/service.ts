import type { ServerContext } from '../../context.ts';
import type { ExpenseRow } from '../../db/tables/expenses.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { requireParticipant } from '../access/index.ts';
import { requireVisibleExpense } from './ledger-access.ts';
import { listExpenseRows } from './repository.ts';
import { expenseSortKeySchema, type ExpenseQuery } from './schemas.ts';

export async function getExpense(
  context: ServerContext,
  userId: string,
  expenseId: string,
): Promise<ExpenseRow> {
  const { expense } = await requireVisibleExpense(context, expenseId, userId);
  return expense;
}

export async function listExpenses(
  context: ServerContext,
  userId: string,
  eventId: string,
  query: ExpenseQuery,
): Promise<Page<ExpenseRow>> {
  await requireParticipant(context, eventId, userId);
  const after = decodeCursor(query.cursor, expenseSortKeySchema);
  const rows = await listExpenseRows(context.db, eventId, { ...query, after });
  return buildPage(rows, query.limit, ({ date, sequence }) => ({ date, sequence }));
}
