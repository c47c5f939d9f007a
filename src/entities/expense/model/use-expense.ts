import { skipToken, useQuery } from '@tanstack/react-query';

import { getExpense, TRANSIENT_QUERY_OPTIONS } from '@/shared/api';
import type { QueryResult } from '@/shared/lib/combine-queries';
import { useOutboxEntries } from '@/shared/outbox';

import { changeExpenseOperation } from '../api/expense-operations';
import { getExpenseDetailsKey, useExpensePages } from '../api/expense-queries';
import { applyUnsentChanges, type LocalExpense } from './local-expense';

/** Reads an expense from the event's list or the outbox, and otherwise requests it by itself. */
export function useExpense(
  eventId: string,
  expenseId: string | undefined,
): QueryResult<LocalExpense> {
  const listedExpense = useExpensePages(eventId).data?.find(({ id }) => id === expenseId);
  const entries = useOutboxEntries(changeExpenseOperation).filter(
    ({ payload }) => payload.expense.id === expenseId,
  );
  const isOnPhone = listedExpense !== undefined || entries.length > 0;
  const query = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: [...getExpenseDetailsKey(eventId), expenseId],
    queryFn:
      expenseId && !isOnPhone
        ? ({ signal }) => getExpense(expenseId, undefined, signal)
        : skipToken,
  });

  const storedExpense = listedExpense ?? query.data;
  const [data] = applyUnsentChanges(storedExpense ? [storedExpense] : [], entries);
  return { data, error: query.error, fetchStatus: query.fetchStatus, refetch: query.refetch };
}
