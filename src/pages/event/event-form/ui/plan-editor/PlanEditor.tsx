import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStopNumbering, DayChips } from '@/entities/plan';
import { requestSchemas, type EventType, type Place, type PlanInput } from '@/shared/api';
import { addDays, countDaysBetween, formatWeekdayDate } from '@/shared/lib/dates';
import {
  Banner,
  Button,
  confirmAction,
  DateTimeField,
  SectionHeader,
  showToast,
  Text,
  TextField,
} from '@/shared/ui';

import {
  buildPlanInput,
  changeStartTime,
  createNextDay,
  listEditableDays,
  removeItem,
  replaceItem,
  type EditableDay,
} from '../../model/plan-days';
import { FieldRow } from '../FieldRow';
import { AgendaEditor } from './AgendaEditor';
import { StopsEditor } from './StopsEditor';

const MAX_DAY_COUNT = requestSchemas.createEventBodyPlanDaysMax;

interface PlanEditorProps {
  value: PlanInput;
  onChange(plan: PlanInput): void;
  /** The current values of the form. */
  event: {
    type: EventType;
    origin: Place | null;
    startDate: string;
    startTime: string;
    endDate: string;
  };
}

export function PlanEditor({ value, onChange, event }: PlanEditorProps): ReactNode {
  const { t } = useTranslation(['plan', 'common']);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const days = listEditableDays(value);
  const dayIndex = Math.min(selectedIndex, days.length - 1);
  const day = days[dayIndex];
  const canMoveStart = event.type === 'workshop' && days[0]?.dayOffset === 0;
  const getDate = ({ dayOffset }: EditableDay): string => addDays(event.startDate, dayOffset);

  function changeDay(changes: Partial<EditableDay>): void {
    onChange(buildPlanInput(replaceItem(days, dayIndex, changes)));
  }

  function insertDay(otherDays: EditableDay[], newDay: EditableDay): void {
    const date = getDate(newDay);
    if (otherDays.map(getDate).includes(date))
      return showToast(t('editor.dateTaken', { date: formatWeekdayDate(date) }));
    if (otherDays.length >= MAX_DAY_COUNT)
      return showToast(t('editor.dayLimit', { count: MAX_DAY_COUNT }));
    onChange(buildPlanInput([...otherDays, newDay]));
    setSelectedIndex(otherDays.filter((other) => other.dayOffset < newDay.dayOffset).length);
  }

  async function removeDay({ stops, agenda, notes }: EditableDay): Promise<void> {
    const isEmpty = stops.length === 0 && agenda.length === 0 && !notes;
    const isConfirmed =
      isEmpty ||
      (await confirmAction({
        title: t('editor.removeDayTitle', { number: dayIndex + 1 }),
        message: t('editor.removeDayMessage'),
        confirmLabel: t('common:actions.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) onChange(buildPlanInput(removeItem(days, dayIndex)));
  }

  return (
    <View className="mt-3 gap-3">
      <SectionHeader
        title={t(event.type === 'workshop' ? 'agenda' : 'itinerary')}
        action={{
          label: t('editor.addDay'),
          icon: Plus,
          onPress: () => insertDay(days, createNextDay(days, event.startTime)),
        }}
      />
      {!day && (
        <Text variant="label" color="foreground-muted">
          {t('editor.intro')}
        </Text>
      )}
      {day && (
        <DayChips dates={days.map(getDate)} selectedIndex={dayIndex} onSelect={setSelectedIndex} />
      )}
      {day && (
        <Fragment key={day.dayOffset}>
          {getDate(day) > event.endDate && <Banner tone="warning" message={t('editor.afterEnd')} />}
          <FieldRow layout="dateTime">
            <DateTimeField
              mode="date"
              label={t('editor.date', { number: dayIndex + 1 })}
              value={getDate(day)}
              minimumDate={canMoveStart ? undefined : event.startDate}
              maximumDate={addDays(
                event.startDate,
                requestSchemas.createEventBodyPlanDaysItemDayOffsetMax,
              )}
              onChange={(date) =>
                insertDay(removeItem(days, dayIndex), {
                  ...day,
                  dayOffset: countDaysBetween(event.startDate, date),
                })
              }
            />
            <DateTimeField
              mode="time"
              label={t('editor.startTime')}
              value={day.startTime}
              onChange={(time) => changeDay(changeStartTime(day, time))}
            />
          </FieldRow>
          <StopsEditor
            day={day}
            near={event.origin}
            getStopNumber={createStopNumbering(days)}
            onChange={(stops) => changeDay({ stops })}
          />
          <AgendaEditor day={day} onChange={(agenda) => changeDay({ agenda })} />
          <TextField
            multiline
            label={t('editor.notes')}
            placeholder={t('editor.notesPlaceholder')}
            maxLength={requestSchemas.createEventBodyPlanDaysItemNotesMax}
            value={day.notes}
            onChangeText={(notes) => changeDay({ notes })}
          />
          <Button
            size="small"
            variant="dangerText"
            label={t('editor.removeDay')}
            onPress={() => void removeDay(day)}
            className="self-center"
          />
        </Fragment>
      )}
    </View>
  );
}
