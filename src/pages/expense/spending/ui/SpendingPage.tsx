import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetEvent, useGetSpending } from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import type { PageProps } from '@/shared/navigation';
import { Header, ListSkeleton, OfflineBanner, QueryState, Screen, Skeleton } from '@/shared/ui';

import { SpendingBreakdown } from './SpendingBreakdown';

function SpendingSkeleton(): ReactNode {
  return (
    <View className="gap-4">
      <Skeleton shape="card" height={44} />
      <Skeleton shape="card" height={220} />
      <Skeleton width={112} height={18} />
      <ListSkeleton rowCount={4} />
    </View>
  );
}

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
      <QueryState query={query} skeleton={<SpendingSkeleton />}>
        {({ event, spending }) => <SpendingBreakdown spending={spending} event={event} />}
      </QueryState>
    </Screen>
  );
}
