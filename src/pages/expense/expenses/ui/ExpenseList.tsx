import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberLookup } from '@/entities/expense';
import { useGetBalances, type Event, type Participant } from '@/shared/api';
import { SCREEN_MARGIN } from '@/shared/config';
import { combineQueries } from '@/shared/lib/combine-queries';
import { formatRelativeDay } from '@/shared/lib/dates';
import {
  EmptyState,
  ListSkeleton,
  QueryState,
  SectionHeader,
  useRefreshControl,
} from '@/shared/ui';

import { groupBalances } from '../model/group-balances';
import type { ListItem } from '../model/list-items';
import { useExpenseList } from '../model/use-expense-list';
import { BalanceHero } from './BalanceHero';
import { BalancesSection } from './BalancesSection';
import { ExpenseRow } from './ExpenseRow';
import { ExpensesSkeleton } from './ExpensesSkeleton';

interface ExpenseListProps {
  event: Event;
  participants: Participant[];
}

export function ExpenseList({ event, participants }: ExpenseListProps): ReactNode {
  const { t } = useTranslation('expense');
  const getMember = useMemberLookup(participants);
  const { query: expensesQuery, items, unsentCount } = useExpenseList(event.id);
  const balancesQuery = useGetBalances(event.id);
  const query = combineQueries({ expenses: expensesQuery, balances: balancesQuery });
  const refreshControl = useRefreshControl(query.refetch);
  const groups = groupBalances(balancesQuery.data?.balances ?? [], event.currency);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'day') {
      return <SectionHeader title={formatRelativeDay(item.date)} className="pb-0.5 pt-4" />;
    }
    return <ExpenseRow item={item} payer={getMember(item.expense.payerId)} />;
  }

  // Unsent expenses are listed even if nothing else about the event's costs is cached.
  if (unsentCount === 0 && (!query.data || items.length === 0)) {
    return (
      <QueryState query={query} skeleton={<ExpensesSkeleton />}>
        {() => (
          <EmptyState
            illustration="expenses"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        )}
      </QueryState>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={() => {
        if (expensesQuery.hasNextPage) void expensesQuery.fetchNextPage({ cancelRefetch: false });
      }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN }}
      ListHeaderComponent={
        groups.length > 0 ? (
          <>
            <BalanceHero eventId={event.id} groups={groups} unsentCount={unsentCount} />
            <BalancesSection groups={groups} getMember={getMember} />
          </>
        ) : null
      }
      ListFooterComponent={expensesQuery.isFetchingNextPage ? <ListSkeleton rowCount={2} /> : null}
    />
  );
}
