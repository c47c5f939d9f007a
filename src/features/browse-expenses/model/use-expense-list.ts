import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import {
  applyUnsentChanges,
  changeExpenseOperation,
  useExpensePages,
  type ExpenseFilter,
} from '@/entities/expense';
import { useOutboxEntries } from '@/shared/outbox';

import { buildListItems, matchesFilter, type ListItem } from './list-items';

export interface ExpenseListState {
  eventId: string;
  query: UseInfiniteQueryResult;
  items: ListItem[];
  /** The number of expenses with a change that the balances do not include. */
  unsentCount: number;
}

/** Until the server answers for `filter`, the event's cached list is filtered on the phone. */
export function useExpenseList(eventId: string, filter?: ExpenseFilter): ExpenseListState {
  const unfilteredQuery = useExpensePages(eventId);
  const query = useExpensePages(eventId, filter);
  const entries = useOutboxEntries(changeExpenseOperation).filter(
    ({ payload }) => payload.eventId === eventId,
  );
  const expenses = applyUnsentChanges(query.data ?? unfilteredQuery.data ?? [], entries);

  return {
    eventId,
    query,
    items: buildListItems(
      expenses.filter((expense) => !expense.isDeleted && matchesFilter(expense, filter)),
    ),
    unsentCount: expenses.filter((expense) => expense.unsentEntries.length > 0).length,
  };
}
