import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountText,
  CATEGORY_ICONS,
  formatSchedule,
  LedgerList,
  useRecurrences,
} from '@/entities/expense';
import { useGetEvent, type Recurrence } from '@/shared/api';
import { formatMoney } from '@/shared/lib/money';
import type { PageProps } from '@/shared/navigation';
import {
  Banner,
  EmptyState,
  Header,
  ListRow,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
} from '@/shared/ui';

export function RecurrencesPage({ route, navigation }: PageProps<'Recurrences'>): ReactNode {
  const { t } = useTranslation('expense');
  const { eventId } = route.params;
  const eventQuery = useGetEvent(eventId);
  const query = useRecurrences(eventId);

  function renderItem({ item }: { item: Recurrence }): ReactElement {
    const { id, category, title, amountMinor, currency } = item.latestExpense;
    return (
      <ListRow
        icon={CATEGORY_ICONS[category]}
        title={title}
        subtitle={formatSchedule(item)}
        detail={<AmountText>{formatMoney(amountMinor, currency)}</AmountText>}
        onPress={() => navigation.navigate('ExpenseDetail', { eventId, expenseId: id })}
      />
    );
  }

  return (
    <Screen header={<Header title={t('repeat.listTitle')} subtitle={eventQuery.data?.title} />}>
      <OfflineBanner className="mx-4 mb-2" />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} className="px-4" />}>
        {(recurrences) => (
          <LedgerList
            pagedQuery={query}
            onRefresh={query.refetch}
            data={[...recurrences].sort(
              (first, second) => Date.parse(first.nextDate) - Date.parse(second.nextDate),
            )}
            renderItem={renderItem}
            keyExtractor={(item) => item.id}
            ListHeaderComponent={
              recurrences.length > 0 ? <Banner message={t('repeat.note')} className="mb-2" /> : null
            }
            ListEmptyComponent={
              <EmptyState
                illustration="expenses"
                title={t('repeat.emptyTitle')}
                message={t('repeat.emptyMessage')}
                action={{
                  label: t('add'),
                  onPress: () => navigation.navigate('ExpenseForm', { eventId }),
                }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
