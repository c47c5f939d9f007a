import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RepeatInterval } from '@/shared/api';
import { ListRow, OptionSheet } from '@/shared/ui';

import { useExpenseField } from '../model/form-context';

const INTERVALS = ['never', ...Object.values(RepeatInterval)] as const;

export function RepeatRow(): ReactNode {
  const { t } = useTranslation('expense');
  const { value, onChange } = useExpenseField('repeatInterval');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={Repeat}
        title={t('repeat.title')}
        subtitle={t(`repeat.intervals.${value}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('repeat.title')}
        options={INTERVALS.map((interval) => ({
          value: interval,
          label: t(`repeat.intervals.${interval}`),
        }))}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
