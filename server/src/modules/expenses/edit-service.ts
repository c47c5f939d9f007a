import { isDeepStrictEqual } from 'node:util';

import type { ServerContext } from '../../context.ts';
import type { ParticipantRow } from '../../db/tables/events.ts';
import type { ExpenseRow, NewExpenseRow } from '../../db/tables/expenses.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ConflictError, ForbiddenError } from '../../http/errors.ts';
import { hasPermission, lockEvent, type Membership } from '../access/index.ts';
import { attachMedia, deleteMedia, isMediaDeleted } from '../media/index.ts';
import { listExpenseEntries, reverseEntries } from './balances/ledger-entries.ts';
import { EXPENSE_DEFAULTS } from './expense-defaults.ts';
import { postExpenseMessage, type ExpenseMessageType } from './expense-message.ts';
import { requireVisibleExpense } from './ledger-access.ts';
import { reassignClaimedGuests } from './merge/reassign-claimed-guests.ts';
import { postLedgerEntries } from './post-ledger-entries.ts';
import { getStatusesByUserId, updateExpenseRow } from './repository.ts';
import type { ExpenseUpdate } from './schemas.ts';
import { validateExpense } from './validate-expense.ts';

type EditableExpense = Membership & { expense: ExpenseRow };

export function requireEditPermission({ userId, role }: ParticipantRow, expense: ExpenseRow): void {
  const isOwnExpense = userId === expense.authorId || userId === expense.payerId;
  if (!isOwnExpense && !hasPermission(role, 'moderateContent')) {
    throw new ForbiddenError(
      'expense_not_editable',
      `only the author, the payer or the organiser can change expense ${expense.id}`,
    );
  }
}

/** Reads the expense again under the ledger's lock, since it can change before the lock is held. */
async function lockEditableExpense(
  context: ServerContext,
  expenseId: string,
  userId: string,
): Promise<EditableExpense> {
  const { event } = await requireVisibleExpense(context, expenseId, userId);
  await lockEvent(context.db, event.id);
  const target = await requireVisibleExpense(context, expenseId, userId);
  requireEditPermission(target.participant, target.expense);
  return target;
}

async function saveChanges(
  context: ServerContext,
  { event, participant, expense }: EditableExpense,
  changes: Partial<NewExpenseRow>,
  messageType: ExpenseMessageType,
): Promise<ExpenseRow> {
  const updatedExpense = await updateExpenseRow(context.db, expense.id, changes);
  await postLedgerEntries(context, event.id, [
    ...reverseEntries(listExpenseEntries(expense)),
    ...listExpenseEntries(updatedExpense),
  ]);
  await postExpenseMessage(context, event, participant.userId, messageType, updatedExpense);
  return updatedExpense;
}

/** The last update to arrive wins. One that changes nothing, such as a replay, has no effect. */
export function updateExpense(
  context: ServerContext,
  userId: string,
  expenseId: string,
  requestedUpdate: ExpenseUpdate,
): Promise<ExpenseRow> {
  return runTransaction(context, async (context) => {
    const target = await lockEditableExpense(context, expenseId, userId);
    const { expense } = target;
    const { eventId } = expense;
    if (expense.deletedAt) {
      throw new ConflictError('expense_deleted', `expense ${expenseId} is deleted`);
    }
    const statusesByUserId = await getStatusesByUserId(context.db, eventId);
    const update = await reassignClaimedGuests(
      context.db,
      eventId,
      requestedUpdate,
      statusesByUserId,
    );
    validateExpense(update, statusesByUserId);

    const changes = { ...EXPENSE_DEFAULTS, ...update };
    // A late edit can name a receipt that another edit has since replaced or removed.
    if (changes.receiptKey && (await isMediaDeleted(context.db, changes.receiptKey, eventId))) {
      changes.receiptKey = expense.receiptKey;
    }
    if (isDeepStrictEqual({ ...expense, ...changes }, expense)) return expense;

    const key = changes.receiptKey;
    if (key !== expense.receiptKey) {
      if (key) await attachMedia(context, { key, ownerId: userId, purpose: 'receipt', eventId });
      if (expense.receiptKey) await deleteMedia(context, [expense.receiptKey]);
    }
    return saveChanges(context, target, changes, 'expenseUpdated');
  });
}

export function deleteExpense(
  context: ServerContext,
  userId: string,
  expenseId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const target = await lockEditableExpense(context, expenseId, userId);
    if (target.expense.deletedAt) return;
    await saveChanges(context, target, { deletedAt: new Date().toISOString() }, 'expenseDeleted');
  });
}

export function restoreExpense(
  context: ServerContext,
  userId: string,
  expenseId: string,
): Promise<ExpenseRow> {
  return runTransaction(context, async (context) => {
    const target = await lockEditableExpense(context, expenseId, userId);
    if (!target.expense.deletedAt) return target.expense;
    return saveChanges(context, target, { deletedAt: null }, 'expenseRestored');
  });
}
