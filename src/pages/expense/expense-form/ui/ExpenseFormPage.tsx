import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useExpense } from '@/entities/expense';
import { useParticipants } from '@/entities/participant';
import { useGetEvent } from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import type { PageProps } from '@/shared/navigation';
import { Header, ListSkeleton, QueryState, Screen, Skeleton } from '@/shared/ui';

import { ExpenseForm } from './ExpenseForm';

function FormSkeleton(): ReactNode {
  return (
    <View className="gap-6 pt-4">
      <Skeleton width={180} height={48} className="self-center" />
      <Skeleton shape="card" height={124} />
      <ListSkeleton rowCount={4} leadingShape="circle" />
    </View>
  );
}

export function ExpenseFormPage({ route }: PageProps<'ExpenseForm'>): ReactNode {
  const { t } = useTranslation('expense');
  const { eventId, expenseId } = route.params;
  const eventQuery = useGetEvent(eventId);
  const expenseQuery = useExpense(eventId, expenseId);
  const queries = { event: eventQuery, participants: useParticipants(eventId) };
  const query = combineQueries(expenseId ? { ...queries, original: expenseQuery } : queries);

  // The form keeps the data that it opened with, so that no refetch can unmount what was typed.
  const [formProps, setFormProps] = useState<ComponentProps<typeof ExpenseForm>>();
  if (!formProps && query.data) setFormProps(query.data);
  if (formProps) return <ExpenseForm {...formProps} {...query.data} />;

  return (
    <Screen
      isScrollable
      header={<Header variant="close" title={t(expenseId ? 'form.editTitle' : 'add')} />}
    >
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
