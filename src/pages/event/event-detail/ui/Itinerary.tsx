import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTimezoneCity } from '@/entities/event';
import { PlanDays } from '@/entities/plan';
import { useGetPlan, type Event, type Plan } from '@/shared/api';
import { formatTime, getToday } from '@/shared/lib/dates';
import { Button, Card, ListRow, ListSkeleton, QueryState, SectionHeader, Text } from '@/shared/ui';

function SavedPlan({ event, plan }: { event: Event; plan: Plan }): ReactNode {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const [selectedDate, setSelectedDate] = useState(() => getToday(event.timezone));
  const dayIndex = Math.max(
    0,
    plan.days.findIndex((day) => day.date >= selectedDate),
  );
  const isOtherTimezone = formatTime(event.startAt, event.timezone) !== formatTime(event.startAt);

  return (
    <>
      {isOtherTimezone && (
        <Text variant="label" color="foreground-muted">
          {t('timezoneNote', { city: getTimezoneCity(event.timezone) })}
        </Text>
      )}
      <PlanDays
        plan={plan}
        type={event.type}
        dayIndex={dayIndex}
        onSelectDay={(index) => setSelectedDate(plan.days[index]!.date)}
      />
      {plan.days.some((day) => day.legs.length > 0) && (
        <Button
          variant="soft"
          icon={MapIcon}
          label={t('viewMap')}
          onPress={() => navigation.navigate('PlanMap', { eventId: event.id })}
        />
      )}
    </>
  );
}

export function Itinerary({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation(['plan', 'event']);
  const navigation = useNavigation();
  const planQuery = useGetPlan(event.id);
  const canEdit = event.permissions.includes('editEvent') && event.status !== 'cancelled';
  const dayCount = planQuery.data?.days.length;
  if (dayCount === 0 && (!canEdit || event.status === 'ended')) return null;

  function openEditor(): void {
    navigation.navigate('EventForm', { eventId: event.id, section: 'plan' });
  }

  return (
    <View className="gap-2.5">
      <SectionHeader
        title={t(event.type === 'workshop' ? 'agenda' : 'itinerary')}
        action={
          canEdit && dayCount
            ? { label: t('event:detail.editPlan'), onPress: openEditor }
            : undefined
        }
      />
      <QueryState isCompact query={planQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(plan) =>
          plan.days.length > 0 ? (
            <SavedPlan event={event} plan={plan} />
          ) : (
            <Card padding="rows">
              <ListRow
                icon={Route}
                title={t('empty.title')}
                subtitle={t('empty.message')}
                onPress={openEditor}
              />
            </Card>
          )
        }
      </QueryState>
    </View>
  );
}
