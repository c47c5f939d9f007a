import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createExpenseOperation } from '@/entities/expense';
import { getListExpensesQueryKey, listExpenses, usePagedQuery, type Expense } from '@/shared/api';
import { useOutboxEntries } from '@/shared/outbox';

import { buildListItems, type ListItem } from './list-items';

interface ExpenseList {
  query: UseInfiniteQueryResult<Expense[]>;
  items: ListItem[];
  unsentCount: number;
}

export function useExpenseList(eventId: string): ExpenseList {
  const query = usePagedQuery({
    queryKey: getListExpensesQueryKey(eventId),
    fetchPage: (cursor, signal) => listExpenses(eventId, { cursor }, undefined, signal),
  });
  const entries = useOutboxEntries(createExpenseOperation);

  const list = useMemo(() => {
    const expenses = query.data ?? [];
    // After a lost response, the server already lists an expense whose entry is still queued.
    const storedIds = new Set(expenses.map((expense) => expense.id));
    const unsentEntries = entries.filter(
      ({ payload }) => payload.eventId === eventId && !storedIds.has(payload.expense.id),
    );
    return { items: buildListItems(expenses, unsentEntries), unsentCount: unsentEntries.length };
  }, [query.data, entries, eventId]);

  return { query, ...list };
}
