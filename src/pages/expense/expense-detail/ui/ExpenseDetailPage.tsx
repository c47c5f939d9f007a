import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
  Skeleton,
} from '@/shared/ui';

import { enqueueDelete, enqueueRestore } from '../model/change-deletion';
import { ExpenseSummary } from './ExpenseSummary';

/** An expense without an `authorId` is not sent yet, so it is the user's own. */
function canEditExpense(event: Event, expense: LocalExpense, userId: string): boolean {
  const { authorId = userId, payerId } = expense;
  return [authorId, payerId].includes(userId) || event.permissions.includes('moderateContent');
}

function DetailSkeleton(): ReactNode {
  return (
    <View className="gap-4">
      <Skeleton shape="card" width={56} height={56} className="self-center" />
      <Skeleton width={120} height={18} className="self-center" />
      <Skeleton width={160} height={36} className="self-center" />
      <Skeleton shape="card" height={62} />
      <ListSkeleton rowCount={4} leadingShape="circle" />
    </View>
  );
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
      <QueryState query={query} skeleton={<DetailSkeleton />}>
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
