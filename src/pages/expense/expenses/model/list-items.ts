import type { ExpensePayload } from '@/entities/expense';
import type { ExpenseInput } from '@/shared/api';
import type { OutboxEntry } from '@/shared/outbox';

export interface ExpenseItem {
  type: 'expense';
  key: string;
  expense: ExpenseInput;
  /** Set while the server has not acknowledged the expense. */
  unsentEntry?: OutboxEntry;
}

export type ListItem = ExpenseItem | { type: 'day'; key: string; date: string };

/** Merges the server's expenses with the unsent ones, latest first, with a heading for each day. */
export function buildListItems(
  expenses: ExpenseInput[],
  unsentEntries: OutboxEntry<ExpensePayload>[],
): ListItem[] {
  const unsentItems = unsentEntries
    .map((unsentEntry) => ({ expense: unsentEntry.payload.expense, unsentEntry }))
    .reverse();

  return [...unsentItems, ...expenses.map((expense) => ({ expense }))]
    .sort((first, second) => Date.parse(second.expense.date) - Date.parse(first.expense.date))
    .flatMap((item, index, items): ListItem[] => {
      const { id, date } = item.expense;
      const expenseItem: ExpenseItem = { type: 'expense', key: id, ...item };
      const isFirstOfDay = items[index - 1]?.expense.date !== date;
      return isFirstOfDay ? [{ type: 'day', key: date, date }, expenseItem] : [expenseItem];
    });
}
