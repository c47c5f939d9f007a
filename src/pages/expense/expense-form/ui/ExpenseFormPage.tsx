import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
  const { eventId } = route.params;
  const eventQuery = useGetEvent(eventId);
  const query = combineQueries({ event: eventQuery, participants: useParticipants(eventId) });

  // The form is outside QueryState, so that a failed refetch never unmounts what was typed.
  if (query.data) return <ExpenseForm {...query.data} />;
  return (
    <Screen isScrollable header={<Header variant="close" title={t('add')} />}>
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
