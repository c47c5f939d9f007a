import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPaidBy, MemberSheet, type MemberLookup } from '@/entities/expense';
import { getDevice } from '@/shared/device';
import { formatRelativeDay } from '@/shared/lib/dates';
import { Avatar, Chip, Icon, Text, Touchable } from '@/shared/ui';

import { useExpenseField, useExpenseForm } from '../model/form-context';

function PayerButton({ getMember }: { getMember: MemberLookup }): ReactNode {
  const { t } = useTranslation('expense');
  const { getValues } = useExpenseForm();
  const payerId = useExpenseField('payerId');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const payer = getMember(payerId.value);

  return (
    <>
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 max-w-full grow flex-row items-center"
      >
        <Avatar {...payer.avatar} />
        <Text weight="semibold" className="ml-3 mr-1 shrink">
          {formatPaidBy(payer)}
        </Text>
        <Icon icon={ChevronDown} size={16} color="foreground-subtle" />
      </Touchable>
      <MemberSheet
        isOpen={isSheetOpen}
        title={t('form.payer')}
        members={getValues('splitInputs').map(({ userId }) => getMember(userId))}
        value={payerId.value}
        onChange={payerId.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function DateChip(): ReactNode {
  const { t } = useTranslation('expense');
  const date = useExpenseField('date');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { DatePicker } = getDevice();
  const dateText = formatRelativeDay(date.value);

  return (
    <>
      <Chip
        icon={Calendar}
        label={dateText}
        aria-label={t('form.dateValue', { date: dateText })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title={t('form.date')}
          initialValue={date.value}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(pickedDate) => {
            setIsPickerOpen(false);
            date.onChange(pickedDate);
          }}
        />
      )}
    </>
  );
}

export function PayerAndDateRow({ getMember }: { getMember: MemberLookup }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-2 py-2">
      <PayerButton getMember={getMember} />
      <DateChip />
    </View>
  );
}
