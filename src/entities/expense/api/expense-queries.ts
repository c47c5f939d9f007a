import type { InfiniteData } from '@tanstack/react-query';

import {
  getGetBalancesQueryKey,
  getGetMyBalanceTotalsQueryKey,
  getGetSettlementPlanQueryKey,
  getListEventsQueryKey,
  getListExpensesQueryKey,
  getListMyBalancesQueryKey,
  invalidateQueries,
  queryClient,
  type Expense,
  type ExpensePage,
} from '@/shared/api';

/** Refetches everything that shows an amount of the event. */
export function invalidateLedger(eventId: string): Promise<void> {
  return invalidateQueries(
    getListExpensesQueryKey(eventId),
    getGetBalancesQueryKey(eventId),
    getGetSettlementPlanQueryKey(eventId),
    getListMyBalancesQueryKey(),
    getGetMyBalanceTotalsQueryKey(),
    getListEventsQueryKey(),
  );
}

/** Keeps a sent expense in the cached list even if the connection drops before the refetch. */
export function cacheExpense(expense: Expense): void {
  queryClient.setQueriesData<InfiniteData<ExpensePage>>(
    { queryKey: getListExpensesQueryKey(expense.eventId) },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, pageIndex) => {
          const items = page.items.filter((item) => item.id !== expense.id);
          return {
            ...page,
            items: pageIndex === 0 && !expense.deletedAt ? [expense, ...items] : items,
          };
        }),
      },
  );
}
