import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LedgerList, useSettlements } from '@/entities/expense';
import { ConfirmedPaymentRow, PaymentCard } from '@/features/settle-payment';
import { useGetSettlementPlan } from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import type { PageProps } from '@/shared/navigation';
import { useCurrentUserId } from '@/shared/session';
import {
  EmptyState,
  Header,
  OfflineBanner,
  QueryState,
  Screen,
  SectionHeader,
  Skeleton,
} from '@/shared/ui';

import { buildListItems, type ListItem } from '../model/list-items';

function PaymentsSkeleton(): ReactNode {
  return (
    <View className="gap-2.5 px-4">
      <Skeleton width={128} height={18} className="mb-1 mt-3" />
      <Skeleton shape="card" height={128} />
      <Skeleton shape="card" height={128} />
    </View>
  );
}

export function SettleUpPage({ route }: PageProps<'SettleUp'>): ReactNode {
  const { t } = useTranslation('expense');
  const { eventId } = route.params;
  const currentUserId = useCurrentUserId();
  const planQuery = useGetSettlementPlan(eventId);
  const settlementsQuery = useSettlements(eventId);
  const query = combineQueries({ plan: planQuery, settlements: settlementsQuery });

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'settled':
        return (
          <EmptyState
            illustration="settled"
            title={t('settleUp.emptyTitle')}
            message={t('settleUp.emptyMessage')}
          />
        );
      case 'heading':
        return <SectionHeader title={t(`settleUp.${item.key}`)} className="py-2.5" />;
      case 'open':
        return <PaymentCard payment={item.payment} />;
      case 'confirmed':
        return <ConfirmedPaymentRow settlement={item.settlement} />;
    }
  }

  return (
    <Screen header={<Header title={t('settleUp.title')} subtitle={planQuery.data?.eventTitle} />}>
      <OfflineBanner message={t('settleUp.offline')} className="mx-4 mb-2" />
      <QueryState query={query} skeleton={<PaymentsSkeleton />}>
        {({ plan, settlements }) => {
          const transfers = plan.transfers.map((transfer) => ({ ...transfer, eventId }));
          return (
            <LedgerList
              pagedQuery={settlementsQuery}
              onRefresh={query.refetch}
              data={buildListItems(transfers, settlements, currentUserId)}
              renderItem={renderItem}
              keyExtractor={(item) => item.key}
              getItemType={(item) => item.type}
            />
          );
        }}
      </QueryState>
    </Screen>
  );
}
