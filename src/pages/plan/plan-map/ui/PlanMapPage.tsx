import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describePlan, PlanMapLayout } from '@/entities/plan';
import { hasErrorStatus, useGetEvent, useGetPlan } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { Header, ListSkeleton, QueryState, Screen, Skeleton, Text } from '@/shared/ui';

export function PlanMapPage({ route }: PageProps<'PlanMap'>): ReactNode {
  const { t } = useTranslation('plan');
  const eventQuery = useGetEvent(route.params.eventId);
  const planQuery = useGetPlan(route.params.eventId);
  const event = hasErrorStatus(eventQuery.error, 404) ? undefined : eventQuery.data;
  const plan = planQuery.data;

  if (!event || !plan) {
    return (
      <Screen header={<Header title={t('itinerary')} />}>
        <QueryState<unknown>
          query={event ? planQuery : eventQuery}
          skeleton={
            <View className="gap-4 px-4">
              <Skeleton shape="card" height={320} />
              <ListSkeleton rowCount={3} />
            </View>
          }
        >
          {() => null}
        </QueryState>
      </Screen>
    );
  }

  const heading = (
    <View className="gap-0.5">
      <Text role="heading" variant="section">
        {event.title}
      </Text>
      <Text variant="label" color="foreground-muted">
        {describePlan(plan, event.type)}
      </Text>
    </View>
  );
  return <PlanMapLayout plan={plan} type={event.type} heading={heading} />;
}
