import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDevice, type DatePickerProps } from '../../device';
import { formatTimeOfDay, formatWeekdayDate, getToday } from '../../lib/dates';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

const DEFAULT_TIME = '09:00';

interface DateTimeFieldProps
  extends FieldProps, Pick<DatePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  label: string;
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. No time zone conversion happens. */
  value: string | null;
  onChange(value: string): void;
  isDisabled?: boolean;
}

function clampDate(date: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { DatePicker } = getDevice();
  const isDate = mode === 'date';
  const initialValue = isDate
    ? clampDate(value || getToday(), minimumDate, maximumDate)
    : value || DEFAULT_TIME;
  const formatValue = isDate ? formatWeekdayDate : formatTimeOfDay;

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={isDate ? Calendar : Clock}
        value={value && formatValue(value)}
        placeholder={t(`dateTime.${mode}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          title={fieldProps.label}
          initialValue={initialValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}
