import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../../context.ts';
import { getCalendarDate } from '../../../dates.ts';
import type { ExpenseRow, NewExpenseRow } from '../../../db/tables/expenses.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { listActiveUserIds, lockEvent } from '../../access/index.ts';
import { addLedgerRecords } from '../add-ledger-records.ts';
import { postExpenseMessage } from '../expense-message.ts';
import { endRecurrence } from './end-recurrence.ts';
import { deleteRecurrence, findRecurrence, saveRecurrence } from './repository.ts';
import { getNextDate, listDueDates } from './schedule.ts';
import { findStopReason } from './stop-reason.ts';

function copyExpense({ sequence, createdAt, ...fields }: ExpenseRow, date: string): NewExpenseRow {
  return { ...fields, id: randomUUID(), date, receiptKey: null };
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
    const event = await lockEvent(context.db, eventId);
    const recurrence = await findRecurrence(context.db, id);
    if (!event || !recurrence) return;

    const { latestExpense, ...schedule } = recurrence;
    const dates = listDueDates(schedule, getCalendarDate(now, event.timezone));
    if (dates.length === 0) return;
    if (!latestExpense) return deleteRecurrence(context.db, id);
    if (
      findStopReason(event, latestExpense, new Set(await listActiveUserIds(context.db, eventId)))
    ) {
      return endRecurrence(context, event, latestExpense.payerId, { id, latestExpense });
    }

    schedule.occurrenceCount += dates.length;
    await saveRecurrence(context.db, { ...schedule, nextDate: getNextDate(schedule) });
    const expenses = dates.map((date) => copyExpense(latestExpense, date));
    await addLedgerRecords(context, eventId, [{ expenses, settlements: [] }]);
    for (const expense of expenses) {
      await postExpenseMessage(context, event, expense.payerId, 'expenseRepeated', expense);
    }
  });
}
