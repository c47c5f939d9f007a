import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';

import {
  getGetBalancesQueryKey,
  getGetMyBalanceTotalsQueryKey,
  getGetSettlementPlanQueryKey,
  getGetSpendingQueryKey,
  getListEventsQueryKey,
  getListExpensesQueryKey,
  getListMyBalancesQueryKey,
  getListRecurrencesQueryKey,
  getListSettlementsQueryKey,
  getListWaitingSettlementsQueryKey,
  invalidateQueries,
  listExpenses,
  listMyBalances,
  listRecurrences,
  listSettlements,
  listWaitingSettlements,
  queryClient,
  scheduleInvalidation,
  usePagedQuery,
  type Expense,
  type ExpensePage,
  type ListExpensesParams,
  type MyEventBalance,
  type Recurrence,
  type Settlement,
} from '@/shared/api';

export type ExpenseFilter = Pick<ListExpensesParams, 'search' | 'userId'>;

/** The prefix of the queries of single expenses. The generated key does not name the event. */
export function getExpenseDetailsKey(eventId: string): string[] {
  return ['expenseDetails', eventId];
}

export function useExpensePages(
  eventId: string,
  filter?: ExpenseFilter,
): UseInfiniteQueryResult<Expense[]> {
  return usePagedQuery({
    queryKey: getListExpensesQueryKey(eventId, filter),
    fetchPage: (cursor, signal) => listExpenses(eventId, { ...filter, cursor }, undefined, signal),
    isTransient: filter !== undefined,
  });
}

export function useMyBalances(): UseInfiniteQueryResult<MyEventBalance[]> {
  return usePagedQuery({
    queryKey: getListMyBalancesQueryKey(),
    fetchPage: (cursor, signal) => listMyBalances({ cursor }, undefined, signal),
  });
}

export function useRecurrences(eventId: string): UseInfiniteQueryResult<Recurrence[]> {
  return usePagedQuery({
    queryKey: getListRecurrencesQueryKey(eventId),
    fetchPage: (cursor, signal) => listRecurrences(eventId, { cursor }, undefined, signal),
  });
}

export function useSettlements(eventId: string): UseInfiniteQueryResult<Settlement[]> {
  return usePagedQuery({
    queryKey: getListSettlementsQueryKey(eventId),
    fetchPage: (cursor, signal) => listSettlements(eventId, { cursor }, undefined, signal),
  });
}

export function useWaitingSettlements(): UseInfiniteQueryResult<Settlement[]> {
  return usePagedQuery({
    queryKey: getListWaitingSettlementsQueryKey(),
    fetchPage: (cursor, signal) => listWaitingSettlements({ cursor }, undefined, signal),
  });
}

/** The keys of everything that shows an amount of the event. */
function listLedgerKeys(eventId: string): QueryKey[] {
  return [
    getListExpensesQueryKey(eventId),
    getGetBalancesQueryKey(eventId),
    getGetSettlementPlanQueryKey(eventId),
    getExpenseDetailsKey(eventId),
    getGetSpendingQueryKey(eventId),
    getListRecurrencesQueryKey(eventId),
    getListSettlementsQueryKey(eventId),
    getListWaitingSettlementsQueryKey(),
    getListMyBalancesQueryKey(),
    getGetMyBalanceTotalsQueryKey(),
    getListEventsQueryKey(),
  ];
}

export function invalidateLedger(eventId: string): Promise<void> {
  return invalidateQueries(...listLedgerKeys(eventId));
}

export function scheduleLedgerRefetch(eventId: string): void {
  scheduleInvalidation(...listLedgerKeys(eventId));
}

function upsertExpense(pages: ExpensePage[], expense: Expense): ExpensePage[] {
  const isListed = pages.some((page) => page.items.some((item) => item.id === expense.id));
  return pages.map((page, pageIndex) => {
    const items = page.items.map((item) => (item.id === expense.id ? expense : item));
    return { ...page, items: pageIndex === 0 && !isListed ? [expense, ...items] : items };
  });
}

function updateCachedPages(eventId: string, update: (pages: ExpensePage[]) => ExpensePage[]): void {
  queryClient.setQueriesData<InfiniteData<ExpensePage>>(
    { queryKey: getListExpensesQueryKey(eventId) },
    (data) => data && { ...data, pages: update(data.pages) },
  );
}

// These keep a sent change in the cached list even if the connection drops before the refetch.

export function cacheExpense(expense: Expense): void {
  updateCachedPages(expense.eventId, (pages) => upsertExpense(pages, expense));
}

export function removeCachedExpense(eventId: string, expenseId: string): void {
  updateCachedPages(eventId, (pages) =>
    pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== expenseId) })),
  );
}
