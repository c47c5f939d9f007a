import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import type { ExpenseRow } from '../../db/tables/expenses.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ForbiddenError, IdConflictError, NotFoundError } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import {
  emitEventUpdate,
  findMembership,
  hasPermission,
  requireParticipant,
} from '../access/index.ts';
import { postSystemMessage } from '../chats/index.ts';
import { listExpenseEntries, reverseEntries } from './balances/ledger-entries.ts';
import { postLedgerEntries } from './balances/service.ts';
import {
  insertExpense,
  listExpenseRows,
  listParticipantIds,
  lockExpense,
  markExpenseDeleted,
} from './repository.ts';
import { expenseSortKeySchema, type ExpenseInput } from './schemas.ts';
import { validateExpense } from './validate-expense.ts';

/** Locks an expense that `userId` may change: as its author, as its payer or as an organiser. */
async function requireEditableExpense(
  context: ServerContext,
  expenseId: string,
  userId: string,
): Promise<{ event: EventRow; expense: ExpenseRow }> {
  const expense = await lockExpense(context.db, expenseId);
  const membership = expense && (await findMembership(context.db, expense.eventId, userId));
  if (!expense || membership?.participant.status !== 'active') {
    throw new NotFoundError('expense', expenseId);
  }

  const isOwnExpense = userId === expense.authorId || userId === expense.payerId;
  if (!isOwnExpense && !hasPermission(membership.participant.role, 'moderateContent')) {
    throw new ForbiddenError(
      'expense_not_editable',
      `only the author, the payer or an organiser can change expense ${expenseId}`,
    );
  }
  return { event: membership.event, expense };
}

async function publishExpenseChange(
  context: ServerContext,
  event: EventRow,
  userId: string,
  type: 'expenseAdded' | 'expenseDeleted',
  { id, title, amountMinor, currency }: ExpenseRow,
): Promise<void> {
  const payload = { type, expenseId: id, title, amountMinor, currency };
  await postSystemMessage(context, event, userId, payload);
  emitEventUpdate(context, event.id, 'expenses');
}

/** A replay by the same author in the same event returns the stored expense and changes nothing. */
export async function createExpense(
  context: ServerContext,
  authorId: string,
  eventId: string,
  input: ExpenseInput,
): Promise<ExpenseRow> {
  const { event } = await requireParticipant(context, eventId, authorId);
  validateExpense(input, await listParticipantIds(context.db, eventId));

  return runTransaction(context, async (context) => {
    const category = input.category ?? 'other';
    const expense = await insertExpense(context.db, { ...input, category, eventId, authorId });
    if (!expense) {
      const storedExpense = await lockExpense(context.db, input.id);
      const isReplay = storedExpense?.authorId === authorId && storedExpense.eventId === eventId;
      if (!isReplay) throw new IdConflictError(input.id);
      return storedExpense;
    }

    await postLedgerEntries(context, eventId, listExpenseEntries(expense));
    await publishExpenseChange(context, event, authorId, 'expenseAdded', expense);
    return expense;
  });
}

export async function listExpenses(
  context: ServerContext,
  userId: string,
  eventId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<ExpenseRow>> {
  await requireParticipant(context, eventId, userId);
  const after = decodeCursor(cursor, expenseSortKeySchema);
  const rows = await listExpenseRows(context.db, eventId, { after, rowCount: limit + 1 });
  return buildPage(rows, limit, ({ date, sequence }) => ({ date, sequence }));
}

export function deleteExpense(
  context: ServerContext,
  userId: string,
  expenseId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const { event, expense } = await requireEditableExpense(context, expenseId, userId);
    if (expense.deletedAt) return;

    await markExpenseDeleted(context.db, expenseId);
    await postLedgerEntries(context, event.id, reverseEntries(listExpenseEntries(expense)));
    await publishExpenseChange(context, event, userId, 'expenseDeleted', expense);
  });
}
