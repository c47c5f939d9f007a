import type { ServerContext } from '../../context.ts';
import { runBatchedTransaction } from '../../db/batched-transaction.ts';
import type { ExpenseRow } from '../../db/tables/expenses.ts';
import { IdConflictError, NotFoundError } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { requireParticipant } from '../access/index.ts';
import { attachMedia } from '../media/index.ts';
import { listExpenseEntries } from './balances/ledger-entries.ts';
import { EXPENSE_DEFAULTS } from './expense-defaults.ts';
import { postExpenseMessage } from './expense-message.ts';
import { requireVisibleExpense } from './ledger-access.ts';
import { reassignClaimedGuests } from './merge/reassign-claimed-guests.ts';
import { postLedgerEntries } from './post-ledger-entries.ts';
import { startRecurrence } from './recurrences/service.ts';
import {
  findExpense,
  getStatusesByUserId,
  insertExpense,
  listExpenseRows,
  lockLedger,
} from './repository.ts';
import { expenseSortKeySchema, type ExpenseInput, type ExpenseQuery } from './schemas.ts';
import { findExpenseError } from './validate-expense.ts';

/** A replay by the same author in the same event returns the stored expense and changes nothing. */
export function createExpense(
  context: ServerContext,
  authorId: string,
  eventId: string,
  { repeatInterval, ...requestedInput }: ExpenseInput,
): Promise<ExpenseRow> {
  const recurrenceId = repeatInterval ? requestedInput.id : null;

  return runBatchedTransaction(context, `ledger:${eventId}`, async (context) => {
    // The validation needs every participant, so the access check uses the same query.
    const event = await lockLedger(context.db, eventId);
    const statusesByUserId = await getStatusesByUserId(context.db, eventId);
    if (!event || statusesByUserId.get(authorId) !== 'active')
      throw new NotFoundError('event', eventId);

    const input = await reassignClaimedGuests(
      context.db,
      eventId,
      requestedInput,
      statusesByUserId,
    );
    const newExpense = { ...EXPENSE_DEFAULTS, ...input, eventId, authorId, recurrenceId };
    const error = findExpenseError(input, statusesByUserId);
    const expense = error ? undefined : await insertExpense(context.db, newExpense);
    if (!expense) {
      // A replay can have become invalid, for example if a guest in its splits was claimed since.
      const storedExpense = await findExpense(context.db, input.id);
      const isReplay = storedExpense?.authorId === authorId && storedExpense.eventId === eventId;
      if (!isReplay) throw error ?? new IdConflictError(input.id);
      return storedExpense;
    }

    const key = expense.receiptKey;
    if (key) await attachMedia(context, { key, ownerId: authorId, purpose: 'receipt', eventId });
    if (repeatInterval) await startRecurrence(context, expense, repeatInterval);
    await postLedgerEntries(context, eventId, listExpenseEntries(expense));
    await postExpenseMessage(context, event, authorId, 'expenseAdded', expense);
    return expense;
  });
}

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
