import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addDays, countDaysBetween } from '@/shared/lib/dates';
import { DateTimeField, OptionSheet, SelectField } from '@/shared/ui';

import type { EventFormValues } from '../model/form-schema';
import { applyStartTime } from '../model/schedule';
import { formatTimezone, TIMEZONE_OPTIONS } from '../model/timezone-options';
import { FieldRow } from './FieldRow';
import { FormSection } from './FormSection';

export function ScheduleFields({ onTimezoneChosen }: { onTimezoneChosen(): void }): ReactNode {
  const { t } = useTranslation('event');
  const { control, getValues, setValue } = useFormContext<EventFormValues>();
  // The error of `endDate` depends on both times.
  const rules = { deps: 'endDate' } as const;
  const startDate = useController({ control, name: 'startDate' });
  const startTime = useController({ control, name: 'startTime', rules });
  const endDate = useController({ control, name: 'endDate' });
  const endTime = useController({ control, name: 'endTime', rules });
  const timezone = useController({ control, name: 'timezone' });
  const [isTimezoneSheetOpen, setIsTimezoneSheetOpen] = useState(false);

  /** Moves the end by the same number of days, so that the event keeps its length. */
  function moveStartDate(date: string): void {
    const dayOffset = countDaysBetween(startDate.field.value, date);
    startDate.field.onChange(date);
    endDate.field.onChange(addDays(endDate.field.value, dayOffset));
  }

  function moveStartTime(time: string): void {
    setValue('plan', applyStartTime(getValues(), time), { shouldDirty: true });
    startTime.field.onChange(time);
  }

  return (
    <FormSection title={t('form.when')}>
      <FieldRow layout="dateTime">
        <DateTimeField
          mode="date"
          label={t('form.startDate')}
          value={startDate.field.value}
          onChange={moveStartDate}
        />
        <DateTimeField
          mode="time"
          label={t('form.startTime')}
          value={startTime.field.value}
          onChange={moveStartTime}
        />
      </FieldRow>
      <FieldRow layout="dateTime">
        <DateTimeField
          mode="date"
          label={t('form.endDate')}
          value={endDate.field.value}
          minimumDate={startDate.field.value}
          onChange={endDate.field.onChange}
          error={endDate.fieldState.error?.message}
        />
        <DateTimeField
          mode="time"
          label={t('form.endTime')}
          value={endTime.field.value}
          onChange={endTime.field.onChange}
        />
      </FieldRow>
      <SelectField
        icon={Globe}
        label={t('form.timezone')}
        value={formatTimezone(timezone.field.value)}
        error={timezone.fieldState.error?.message}
        onPress={() => setIsTimezoneSheetOpen(true)}
      />
      <OptionSheet
        title={t('form.timezone')}
        searchLabel={t('form.timezoneSearch')}
        options={TIMEZONE_OPTIONS}
        value={timezone.field.value}
        isOpen={isTimezoneSheetOpen}
        onClose={() => setIsTimezoneSheetOpen(false)}
        onChange={(value) => {
          timezone.field.onChange(value);
          onTimezoneChosen();
        }}
      />
    </FormSection>
  );
}
