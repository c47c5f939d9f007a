import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LedgerList, useMyBalances, useWaitingSettlements } from '@/entities/expense';
import { useGetMyBalanceTotals } from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import {
  EmptyState,
  Header,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
  SectionHeader,
  Skeleton,
} from '@/shared/ui';

import { EventBalanceCard } from './EventBalanceCard';
import { RejectedExpenses } from './RejectedExpenses';
import { TotalsCard } from './TotalsCard';
import { WaitingSettlements } from './WaitingSettlements';

function TabSkeleton(): ReactNode {
  return (
    <View className="gap-2 px-4">
      <Skeleton shape="card" height={120} />
      <Skeleton width={96} height={18} className="mt-4" />
      <ListSkeleton rowCount={4} leadingSize={64} />
    </View>
  );
}

export function ExpensesTabPage(): ReactNode {
  const { t } = useTranslation('expense');
  const navigation = useNavigation();
  const eventsQuery = useMyBalances();
  const totalsQuery = useGetMyBalanceTotals();
  const query = combineQueries({
    events: eventsQuery,
    summary: totalsQuery,
    settlements: useWaitingSettlements(),
  });

  return (
    <Screen header={<Header variant="large" title={t('title')} />}>
      <OfflineBanner className="mx-4 mb-2" />
      <QueryState query={query} skeleton={<TabSkeleton />}>
        {({ events, summary, settlements }) => (
          <LedgerList
            pagedQuery={eventsQuery}
            onRefresh={query.refetch}
            data={events}
            renderItem={({ item }) => <EventBalanceCard item={item} />}
            keyExtractor={(item) => item.eventId}
            ListHeaderComponent={
              <View className="gap-5 pb-2.5">
                {events.length > 0 && <TotalsCard totals={summary.totals} />}
                <RejectedExpenses />
                <WaitingSettlements settlements={settlements} />
                {events.length > 0 && <SectionHeader title={t('tab.byEvent')} />}
              </View>
            }
            ListEmptyComponent={
              <EmptyState
                illustration="expenses"
                title={t('tab.emptyTitle')}
                message={t('tab.emptyMessage')}
                action={{
                  label: t('tab.emptyAction'),
                  onPress: () => navigation.navigate('EventForm', {}),
                }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
