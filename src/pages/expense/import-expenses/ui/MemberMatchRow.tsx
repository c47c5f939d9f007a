import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeMember, getBalanceColor, MemberSheet } from '@/entities/expense';
import type { ImportBalance, Participant } from '@/shared/api';
import { formatSignedMoney } from '@/shared/lib/money';
import { Avatar, Chip, IconTile, Text, useIsLargeText } from '@/shared/ui';

import { NEW_GUEST } from '../model/member-mapping';

interface MemberMatchRowProps {
  /** The name in the file. */
  name: string;
  balances: ImportBalance[];
  participants: Participant[];
  value: string | undefined;
  onChange(value: string): void;
}

export function MemberMatchRow({
  name,
  balances,
  participants,
  value,
  onChange,
}: MemberMatchRowProps): ReactNode {
  const { t } = useTranslation('expense');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const members = participants.map(describeMember);
  const member = members.find(({ userId }) => userId === value);
  const label = member?.name ?? t('import.newGuest');

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 py-2">
      {member ? <Avatar {...member.avatar} /> : <IconTile icon={UserPlus} tone="neutral" />}
      <View accessible className="flex-1">
        <Text weight="semibold">{name}</Text>
        {balances.map(({ currency, amountMinor }) => (
          <Text
            key={currency}
            variant="label"
            weight="medium"
            color={getBalanceColor(amountMinor)}
            isTabular
          >
            {formatSignedMoney(amountMinor, currency)}
          </Text>
        ))}
      </View>
      <View className={isLargeText ? 'w-full items-start' : 'max-w-[45%]'}>
        <Chip
          label={label}
          aria-label={t('import.match', { name, member: label })}
          trailingIcon={ChevronDown}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <MemberSheet
        isOpen={isSheetOpen}
        title={t('import.matchTitle', { name })}
        members={members}
        extraOptions={[{ value: NEW_GUEST, label: t('import.newGuest'), icon: UserPlus }]}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
