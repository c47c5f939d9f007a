import type { ServerContext } from '../../context.ts';
import { defineBatchedTransaction } from '../../db/batched-transaction.ts';
import type { ExpenseRow, NewExpenseRow } from '../../db/tables/expenses.ts';
import { IdConflictError, NotFoundError, ValidationError } from '../../http/errors.ts';
import { lockEvent, requireParticipant } from '../access/index.ts';
import { postSystemMessages } from '../chats/index.ts';
import { attachMedia } from '../media/index.ts';
import { listExpenseEntries, sumEntries } from './balances/ledger-entries.ts';
import { insertAndReturnExpenses } from './bulk-repository.ts';
import { EXPENSE_DEFAULTS } from './expense-defaults.ts';
import { buildExpensePayload } from './expense-message.ts';
import { reassignClaimedGuests } from './merge/reassign-claimed-guests.ts';
import { postLedgerEntries } from './post-ledger-entries.ts';
import { startRecurrence } from './recurrences/service.ts';
import { findExpense, getStatusesByUserId } from './repository.ts';
import type { ExpenseInput } from './schemas.ts';
import { validateExpense } from './validate-expense.ts';

interface ExpenseRequest {
  authorId: string;
  input: ExpenseInput;
}

/** Adds every expense of `requests` in order, or throws if one is invalid or its id is in use. */
async function writeExpenses(
  context: ServerContext,
  eventId: string,
  requests: ExpenseRequest[],
): Promise<ExpenseRow[]> {
  const event = await lockEvent(context.db, eventId);
  // The validation needs every participant, so the access check uses the same query.
  const statusesByUserId = await getStatusesByUserId(context.db, eventId);
  if (!event || requests.some(({ authorId }) => statusesByUserId.get(authorId) !== 'active')) {
    throw new NotFoundError('event', eventId);
  }

  const newExpenses: NewExpenseRow[] = [];
  for (const { authorId, input } of requests) {
    const { repeatInterval, ...fields } = input;
    const expense = await reassignClaimedGuests(context.db, eventId, fields, statusesByUserId);
    validateExpense(expense, statusesByUserId);
    const recurrenceId = repeatInterval ? expense.id : null;
    newExpenses.push({ ...EXPENSE_DEFAULTS, ...expense, eventId, authorId, recurrenceId });
  }

  const expenses = await insertAndReturnExpenses(context.db, newExpenses);
  for (const [index, expense] of expenses.entries()) {
    const { receiptKey: key, authorId: ownerId } = expense;
    if (key) await attachMedia(context, { key, ownerId, purpose: 'receipt', eventId });
    const repeatInterval = requests[index]?.input.repeatInterval;
    if (repeatInterval) await startRecurrence(context, expense, repeatInterval);
  }
  await postLedgerEntries(context, eventId, sumEntries(expenses.flatMap(listExpenseEntries)));
  const messages = expenses.map((expense) => ({
    senderId: expense.authorId,
    payload: buildExpensePayload('expenseAdded', expense),
  }));
  await postSystemMessages(context, event, messages);
  return expenses;
}

const writeExpense = defineBatchedTransaction(writeExpenses);

/** A replay by the same author in the same event returns the stored expense and changes nothing. */
export async function createExpense(
  context: ServerContext,
  authorId: string,
  eventId: string,
  input: ExpenseInput,
): Promise<ExpenseRow> {
  try {
    return await writeExpense(context, eventId, { authorId, input });
  } catch (error) {
    // A reused id is looked up only after it has failed, which saves every other request a query.
    await requireParticipant(context, eventId, authorId);
    const storedExpense = await findExpense(context.db, input.id);
    if (!storedExpense) throw error;
    const isReplay = storedExpense.authorId === authorId && storedExpense.eventId === eventId;
    if (!isReplay) throw error instanceof ValidationError ? error : new IdConflictError(input.id);
    return storedExpense;
  }
}
