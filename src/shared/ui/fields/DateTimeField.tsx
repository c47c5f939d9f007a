import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDevice, type DatePickerProps } from '../../device';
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
  const defaultValue = isDate ? (minimumDate ?? dayjs().format('YYYY-MM-DD')) : DEFAULT_TIME;

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={isDate ? Calendar : Clock}
        value={value && isDate ? dayjs(value).format('ddd D MMM YYYY') : value}
        placeholder={t(`dateTime.${mode}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          title={fieldProps.label}
          initialValue={value || defaultValue}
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
