import Calendar from 'lucide-react-native/icons/calendar';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceSheet } from '@/features/pick-place';
import type { Place } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { formatWeekdayDate, getToday } from '@/shared/lib/dates';
import { Chip } from '@/shared/ui';

interface PickerChipProps<Value> {
  /** The title of the picker that the chip opens. */
  title: string;
  value: Value | undefined;
  onChange(value: Value): void;
}

export function DateChip({ title, value, onChange }: PickerChipProps<string>): ReactNode {
  const { t } = useTranslation('planner');
  const [isOpen, setIsOpen] = useState(false);
  const { DatePicker } = getDevice();

  function confirmDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <Chip
        icon={Calendar}
        label={value ? formatWeekdayDate(value) : t('options.pickDate')}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode="date"
          title={title}
          initialValue={value ?? getToday()}
          minimumDate={getToday()}
          onCancel={() => setIsOpen(false)}
          onConfirm={confirmDate}
        />
      )}
    </>
  );
}

export function PlaceChip(props: PickerChipProps<Place> & { near?: Place }): ReactNode {
  const { t } = useTranslation('planner');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        icon={Search}
        label={props.value?.label ?? t('options.findPlace')}
        isSelected={props.value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <PlaceSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
