import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberLookup } from '@/entities/expense';
import { ExpenseList, useExpenseList } from '@/features/browse-expenses';
import { useGetBalances, type Event, type Participant } from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import { useCurrentUserId } from '@/shared/session';
import { Banner, QueryState } from '@/shared/ui';

import { groupBalances } from '../model/group-balances';
import { BalanceHero } from './BalanceHero';
import { BalancesSection } from './BalancesSection';
import { EmptyLedger } from './EmptyLedger';
import { ExpensesSkeleton } from './ExpensesSkeleton';

interface LedgerOverviewProps {
  event: Event;
  participants: Participant[];
}

export function LedgerOverview({ event, participants }: LedgerOverviewProps): ReactNode {
  const { t } = useTranslation('expense');
  const currentUserId = useCurrentUserId();
  const getMember = useMemberLookup(participants);
  const list = useExpenseList(event.id);
  const balancesQuery = useGetBalances(event.id);
  const query = combineQueries({ expenses: list.query, balances: balancesQuery });
  const groups = groupBalances(balancesQuery.data?.balances ?? [], event.currency);

  const header = (
    <>
      <BalanceHero eventId={event.id} groups={groups} unsentCount={list.unsentCount} />
      <BalancesSection eventId={event.id} groups={groups} getMember={getMember} />
    </>
  );
  const unsentNote =
    list.unsentCount > 0 ? <Banner message={t('list.noBalancesYet')} /> : undefined;
  const content = (
    <ExpenseList
      list={list}
      getMember={getMember}
      subjectId={currentUserId}
      header={groups.length > 0 ? header : unsentNote}
      emptyState={<EmptyLedger event={event} />}
    />
  );

  // Unsent expenses are listed even if nothing else about the event's costs is cached.
  const data = list.unsentCount > 0 ? list.items : query.data;
  return (
    <QueryState query={{ ...query, data }} skeleton={<ExpensesSkeleton />}>
      {() => content}
    </QueryState>
  );
}
