import type { ReactElement, ReactNode } from 'react';

import { invalidateLedger, LedgerList, type MemberLookup } from '@/entities/expense';
import { formatRelativeDay } from '@/shared/lib/dates';
import { SectionHeader } from '@/shared/ui';

import type { ListItem } from '../model/list-items';
import type { ExpenseListState } from '../model/use-expense-list';
import { ExpenseRow } from './ExpenseRow';

interface ExpenseListProps {
  list: ExpenseListState;
  getMember: MemberLookup;
  /** The person whose share each row states. */
  subjectId: string;
  header?: ReactElement;
  emptyState?: ReactElement;
}

export function ExpenseList({
  list,
  getMember,
  subjectId,
  header,
  emptyState,
}: ExpenseListProps): ReactNode {
  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (typeof item === 'string')
      return <SectionHeader title={formatRelativeDay(item)} className="pb-0.5 pt-4" />;
    return (
      <ExpenseRow expense={item} payer={getMember(item.payerId)} subject={getMember(subjectId)} />
    );
  }

  return (
    <LedgerList
      pagedQuery={list.query}
      onRefresh={() => invalidateLedger(list.eventId)}
      data={list.items}
      renderItem={renderItem}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
