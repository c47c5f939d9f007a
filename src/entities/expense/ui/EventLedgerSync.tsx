import type { ReactNode } from 'react';

import { useGetBalances, useGetSettlementPlan } from '@/shared/api';

import { useExpensePages, useSettlements } from '../api/expense-queries';

/** Observes the queries of an event's Expenses and Settle up screens, so that both open offline. */
export function EventLedgerSync({ eventId }: { eventId: string }): ReactNode {
  useExpensePages(eventId);
  useGetBalances(eventId);
  useGetSettlementPlan(eventId);
  useSettlements(eventId);
  return null;
}
