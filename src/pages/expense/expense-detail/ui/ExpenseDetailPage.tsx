import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  confirmSettledChange,
  listRejectedEntries,
  useExpense,
  type LocalExpense,
} from '@/entities/expense';
import { useParticipants } from '@/entities/participant';
import { useGetBalances, useGetEvent, type Event } from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import type { PageProps } from '@/shared/navigation';
import { useCurrentUserId } from '@/shared/session';
import {
  BottomBar,
  Button,
  Header,
  IconButton,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
} from '@/shared/ui';

import { enqueueDelete, enqueueRestore } from '../model/change-deletion';
import { ExpenseSummary } from './ExpenseSummary';

/** An expense without an `authorId` is not sent yet, so it is the user's own. */
function canEditExpense(event: Event, expense: LocalExpense, userId: string): boolean {
  const { authorId = userId, payerId } = expense;
  return [authorId, payerId].includes(userId) || event.permissions.includes('moderateContent');
}

export function ExpenseDetailPage({ route, navigation }: PageProps<'ExpenseDetail'>): ReactNode {
  const { t } = useTranslation('expense');
  const { eventId, expenseId } = route.params;
  const currentUserId = useCurrentUserId();
  const eventQuery = useGetEvent(eventId);
  const balancesQuery = useGetBalances(eventId);
  const query = combineQueries({
    event: eventQuery,
    participants: useParticipants(eventId),
    expense: useExpense(eventId, expenseId),
  });
  const { event, expense } = query.data ?? {};
  const canEdit = event && expense ? canEditExpense(event, expense, currentUserId) : false;

  async function deleteExpense(): Promise<void> {
    if (!expense || !(await confirmSettledChange(expense, balancesQuery.data))) return;
    navigation.goBack();
    enqueueDelete(expense);
  }

  function renderFooter(): ReactNode {
    if (!expense || !canEdit || listRejectedEntries(expense).length > 0) return null;
    if (expense.isDeleted) {
      return (
        <BottomBar>
          <Button label={t('detail.restore')} onPress={() => enqueueRestore(expense)} />
        </BottomBar>
      );
    }
    return (
      <BottomBar className="flex-row">
        <IconButton
          variant="outline"
          color="danger"
          icon={Trash}
          label={t('detail.delete')}
          onPress={() => void deleteExpense()}
        />
        <Button
          label={t('form.editTitle')}
          onPress={() => navigation.navigate('ExpenseForm', { eventId, expenseId })}
          className="flex-1"
        />
      </BottomBar>
    );
  }

  return (
    <Screen
      isScrollable
      header={<Header title={t('detail.title')} subtitle={event?.title} />}
      footer={renderFooter()}
    >
      <OfflineBanner />
      <QueryState query={query} skeleton={<ListSkeleton leadingShape="circle" />}>
        {(data) => (
          <ExpenseSummary
            expense={data.expense}
            participants={data.participants}
            canEdit={canEdit}
          />
        )}
      </QueryState>
    </Screen>
  );
}
