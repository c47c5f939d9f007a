import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { EventType } from '@/shared/api';
import { formatTimeOfDay } from '@/shared/lib/dates';
import { Banner, Card, Icon, ListRow, Text } from '@/shared/ui';

import { createStopNumbering, type Itinerary } from '../lib/itinerary';
import { AgendaTimeline } from './AgendaTimeline';
import { DayChips } from './DayChips';
import { StopList } from './StopList';

interface PlanDaysProps {
  plan: Itinerary;
  type: EventType;
  dayIndex: number;
  onSelectDay(dayIndex: number): void;
}

/** The day chips, and the stops, agenda and notes of the selected day. */
export function PlanDays({ plan, type, dayIndex, onSelectDay }: PlanDaysProps): ReactNode {
  const { t } = useTranslation('plan');
  const day = plan.days[dayIndex];
  if (!day) return null;
  const agendaItems = plan.agenda.filter((item) => item.dayIndex === dayIndex);

  return (
    <View className="gap-2.5">
      <DayChips
        dates={plan.days.map(({ date }) => date)}
        selectedIndex={dayIndex}
        onSelect={onSelectDay}
      />
      {type === 'trek' && day.legs.length > 0 && (
        <Banner tone="neutral" icon={Compass} message={t('trekNotice')} />
      )}
      {day.stops.length > 0 && (
        <StopList day={day} getStopNumber={createStopNumbering(plan.days)} />
      )}
      {agendaItems.length > 0 && <AgendaTimeline items={agendaItems} />}
      {day.stops.length === 0 && agendaItems.length === 0 && (
        <Card padding="rows">
          <ListRow
            icon={Clock}
            title={t('startsAt', { time: formatTimeOfDay(day.startTime) })}
            subtitle={day.notes ? undefined : t('freeDay')}
          />
        </Card>
      )}
      {day.notes ? (
        <Card variant="surface" className="flex-row gap-3">
          <Icon icon={StickyNote} size={18} color="foreground-muted" />
          <Text variant="label" className="flex-1">
            {day.notes}
          </Text>
        </Card>
      ) : null}
    </View>
  );
}
