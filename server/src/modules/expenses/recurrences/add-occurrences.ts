import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../../context.ts';
import type { EventRow } from '../../../db/tables/events.ts';
import type { ExpenseRow, NewExpenseRow } from '../../../db/tables/expenses.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { listActiveUserIds } from '../../access/index.ts';
import { addLedgerRecords } from '../add-ledger-records.ts';
import { postExpenseMessage } from '../expense-message.ts';
import { lockLedger } from '../repository.ts';
import { endRecurrence } from './end-recurrence.ts';
import { deleteRecurrence, findRecurrence, saveRecurrence } from './repository.ts';
import { getCalendarDate, getNextDate, listDueDates } from './schedule.ts';

function copyExpense({ sequence, createdAt, ...fields }: ExpenseRow, date: string): NewExpenseRow {
  return { ...fields, id: randomUUID(), date, receiptKey: null };
}

/** A recurrence must not go on charging someone who has left. */
async function canRepeat(
  context: ServerContext,
  event: EventRow,
  expense: ExpenseRow,
): Promise<boolean> {
  const activeUserIds = new Set(await listActiveUserIds(context.db, event.id));
  const userIds = [expense.payerId, ...expense.splits.map((split) => split.userId)];
  return event.status !== 'cancelled' && userIds.every((userId) => activeUserIds.has(userId));
}

/**
 * Adds the occurrences that are due at `now` in the event's time zone. The schedule advances in
 * the same transaction and under the ledger's lock, so concurrent or repeated calls add each once.
 */
export function addDueOccurrences(
  context: ServerContext,
  { id, eventId }: { id: string; eventId: string },
  now: Date,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const event = await lockLedger(context.db, eventId);
    const recurrence = await findRecurrence(context.db, id);
    if (!event || !recurrence) return;

    const { latestExpense, ...schedule } = recurrence;
    const dates = listDueDates(schedule, getCalendarDate(now, event.timezone));
    if (dates.length === 0) return;
    if (!latestExpense) return deleteRecurrence(context.db, id);
    if (!(await canRepeat(context, event, latestExpense))) {
      return endRecurrence(context, event, latestExpense.payerId, { id, latestExpense });
    }

    schedule.occurrenceCount += dates.length;
    await saveRecurrence(context.db, { ...schedule, nextDate: getNextDate(schedule) });
    const expenses = dates.map((date) => copyExpense(latestExpense, date));
    await addLedgerRecords(context, eventId, { expenses, settlements: [] });
    for (const expense of expenses) {
      await postExpenseMessage(context, event, expense.payerId, 'expenseRepeated', expense);
    }
  });
}
