import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LedgerList } from '@/entities/expense';
import { ConfirmedPaymentRow, PaymentCard } from '@/features/settle-payment';
import {
  getListSettlementsQueryKey,
  listSettlements,
  useGetSettlementPlan,
  usePagedQuery,
} from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import type { PageProps } from '@/shared/navigation';
import { useCurrentUserId } from '@/shared/session';
import {
  EmptyState,
  Header,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
  SectionHeader,
} from '@/shared/ui';

import { buildListItems, type ListItem } from '../model/list-items';

export function SettleUpPage({ route }: PageProps<'SettleUp'>): ReactNode {
  const { t } = useTranslation('expense');
  const { eventId } = route.params;
  const currentUserId = useCurrentUserId();
  const planQuery = useGetSettlementPlan(eventId);
  const settlementsQuery = usePagedQuery({
    queryKey: getListSettlementsQueryKey(eventId),
    fetchPage: (cursor, signal) => listSettlements(eventId, { cursor }, undefined, signal),
  });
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
      <OfflineBanner className="mx-4 mb-2" />
      <QueryState
        query={query}
        skeleton={<ListSkeleton rowCount={3} leadingShape="circle" className="px-4" />}
      >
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
