import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RepeatInterval } from '@/shared/api';
import { getToday } from '@/shared/lib/dates';
import { ListRow, OptionSheet } from '@/shared/ui';

import { countPastRepeats } from '../model/count-past-repeats';
import { useExpenseField, useExpenseForm } from '../model/form-context';

const INTERVALS = ['never', ...Object.values(RepeatInterval)] as const;

export function RepeatRow(): ReactNode {
  const { t } = useTranslation('expense');
  const { value, onChange } = useExpenseField('repeatInterval');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const date = useWatch({ control: useExpenseForm().control, name: 'date' });
  const count = value === 'never' ? 0 : countPastRepeats(date, value, getToday());
  const interval = t(`repeat.intervals.${value}`);

  return (
    <>
      <ListRow
        icon={Repeat}
        title={t('repeat.title')}
        subtitle={count > 0 ? t('repeat.withPast', { interval, count }) : interval}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('repeat.title')}
        options={INTERVALS.map((option) => ({
          value: option,
          label: t(`repeat.intervals.${option}`),
        }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
