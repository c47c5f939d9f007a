import type { ExpenseFilter, LocalExpense } from '@/entities/expense';

/** An expense, or the calendar date that heads the expenses of one day. */
export type ListItem = LocalExpense | string;

/** Repeats the server's filter, for unsent expenses and for the cached list while offline. */
export function matchesFilter(
  expense: LocalExpense,
  { search = '', userId }: ExpenseFilter = {},
): boolean {
  const isInvolved =
    !userId ||
    expense.payerId === userId ||
    expense.splits.some((split) => split.userId === userId);
  return isInvolved && expense.title.toLowerCase().includes(search.toLowerCase());
}

/** Latest day first. The expenses of one day keep their order. */
export function buildListItems(expenses: LocalExpense[]): ListItem[] {
  return [...expenses]
    .sort((first, second) => Date.parse(second.date) - Date.parse(first.date))
    .flatMap((expense, index, sortedExpenses) =>
      sortedExpenses[index - 1]?.date === expense.date ? [expense] : [expense.date, expense],
    );
}
