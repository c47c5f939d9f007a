import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetEvent, useGetSpending } from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import type { PageProps } from '@/shared/navigation';
import { Header, ListSkeleton, OfflineBanner, QueryState, Screen } from '@/shared/ui';

import { SpendingBreakdown } from './SpendingBreakdown';

export function SpendingPage({ route }: PageProps<'Spending'>): ReactNode {
  const { t } = useTranslation('expense');
  const eventQuery = useGetEvent(route.params.eventId);
  const spendingQuery = useGetSpending(route.params.eventId);
  const query = combineQueries({ event: eventQuery, spending: spendingQuery });

  return (
    <Screen
      isScrollable
      header={<Header title={t('spending.title')} subtitle={eventQuery.data?.title} />}
      onRefresh={query.refetch}
    >
      <OfflineBanner />
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {({ event, spending }) => (
          <SpendingBreakdown categories={spending.categories} eventCurrency={event.currency} />
        )}
      </QueryState>
    </Screen>
  );
}
