import type { ReactNode } from 'react';

import { useEvents } from '@/entities/event';
import { EventLedgerSync, useMyBalances } from '@/entities/expense';
import { useGetMyBalanceTotals } from '@/shared/api';

const MAX_SYNCED_EVENT_COUNT = 3;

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
