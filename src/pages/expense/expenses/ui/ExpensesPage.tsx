import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useParticipants } from '@/entities/participant';
import { hasErrorStatus, useGetEvent } from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import type { PageProps } from '@/shared/navigation';
import { BottomBar, Button, Header, OfflineBanner, QueryState, Screen } from '@/shared/ui';

import { ExpenseList } from './ExpenseList';
import { ExpensesSkeleton } from './ExpensesSkeleton';

export function ExpensesPage({ route, navigation }: PageProps<'Expenses'>): ReactNode {
  const { t } = useTranslation('expense');
  const { eventId } = route.params;
  const eventQuery = useGetEvent(eventId);
  const query = combineQueries({ event: eventQuery, participants: useParticipants(eventId) });
  const canAddExpense = query.data !== undefined && !hasErrorStatus(query.error, 404);

  return (
    <Screen
      header={<Header title={t('title')} subtitle={query.data?.event.title} />}
      footer={
        canAddExpense && (
          <BottomBar>
            <Button
              label={t('add')}
              onPress={() => navigation.navigate('ExpenseForm', { eventId })}
            />
          </BottomBar>
        )
      }
    >
      <OfflineBanner className="mx-4 mb-2" />
      <QueryState query={query} skeleton={<ExpensesSkeleton />}>
        {(data) => <ExpenseList {...data} />}
      </QueryState>
    </Screen>
  );
}
