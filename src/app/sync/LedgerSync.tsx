import type { ReactNode } from 'react';

import { useEvents } from '@/entities/event';
import { useExpensePages, useMyBalances } from '@/entities/expense';
import { useGetBalances, useGetMyBalanceTotals } from '@/shared/api';

const MAX_SYNCED_EVENT_COUNT = 3;

function EventLedgerSync({ eventId }: { eventId: string }): ReactNode {
  useExpensePages(eventId);
  useGetBalances(eventId);
  return null;
}

/**
 * Observes the queries of the Expenses tab and of the published events that end first, so that
 * they are cached and refetched on each change, whether or not their screens were opened.
 */
export function LedgerSync(): ReactNode {
  useMyBalances();
  useGetMyBalanceTotals();
  const { data: events = [] } = useEvents();

  return events
    .filter(({ status }) => status === 'published')
    .slice(-MAX_SYNCED_EVENT_COUNT)
    .map(({ id }) => <EventLedgerSync key={id} eventId={id} />);
}
