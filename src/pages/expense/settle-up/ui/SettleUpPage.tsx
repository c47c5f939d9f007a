import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMemberLookup } from '@/entities/expense';
import { useGetSettlementPlan, type SettlementPlan, type Transfer } from '@/shared/api';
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

import { TransferCard } from './TransferCard';

function TransferSections({ plan }: { plan: SettlementPlan }): ReactNode {
  const { t } = useTranslation('expense');
  const currentUserId = useCurrentUserId();
  const getMember = useMemberLookup(plan.members);
  const isOwnTransfer = ({ fromId, toId }: Transfer): boolean =>
    [fromId, toId].includes(currentUserId);
  const sections = [
    { title: t('settleUp.yours'), transfers: plan.transfers.filter(isOwnTransfer) },
    {
      title: t('settleUp.others'),
      transfers: plan.transfers.filter((item) => !isOwnTransfer(item)),
    },
  ].filter((section) => section.transfers.length > 0);

  if (sections.length === 0) {
    return (
      <EmptyState
        illustration="settled"
        title={t('settleUp.emptyTitle')}
        message={t('settleUp.emptyMessage')}
      />
    );
  }
  return sections.map(({ title, transfers }) => (
    <View key={title} className="gap-2.5">
      <SectionHeader title={title} />
      {transfers.map((transfer) => (
        <TransferCard
          key={transfer.fromId + transfer.toId + transfer.currency}
          transfer={transfer}
          getMember={getMember}
        />
      ))}
    </View>
  ));
}

export function SettleUpPage({ route }: PageProps<'SettleUp'>): ReactNode {
  const { t } = useTranslation('expense');
  const query = useGetSettlementPlan(route.params.eventId);

  return (
    <Screen
      isScrollable
      header={<Header title={t('settleUp.title')} subtitle={query.data?.eventTitle} />}
      onRefresh={query.refetch}
    >
      <OfflineBanner />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} leadingShape="circle" />}>
        {(plan) => <TransferSections plan={plan} />}
      </QueryState>
    </Screen>
  );
}
