import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventCover } from '@/entities/event';
import { formatBalance, getBalanceColor } from '@/entities/expense';
import type { MyEventBalance } from '@/shared/api';
import { Card, Icon, Text, useIsLargeText } from '@/shared/ui';

export function EventBalanceCard({ item }: { item: MyEventBalance }): ReactNode {
  const { t } = useTranslation('expense');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { eventId, title, type, isRemoved, balances } = item;
  const openBalances = balances.filter((balance) => balance.amountMinor !== 0);

  function getNote(): string | undefined {
    if (isRemoved) return t('tab.removed');
    if (balances.length === 0) return t('tab.noExpenses');
    return openBalances.length === 0 ? t('balance.settled') : undefined;
  }
  const note = getNote();

  return (
    <Card
      padding="none"
      onPress={() => navigation.navigate(isRemoved ? 'SettleUp' : 'Expenses', { eventId })}
      className="mb-2.5 flex-row items-center gap-3 p-2.5"
    >
      {!isLargeText && (
        <EventCover event={{ id: eventId, type }} className="h-16 w-16 rounded-control" />
      )}
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        {openBalances.map((balance) => (
          <Text
            key={balance.currency}
            variant="label"
            weight="semibold"
            color={getBalanceColor(balance.amountMinor)}
            isTabular
          >
            {formatBalance(balance)}
          </Text>
        ))}
        {note ? (
          <Text variant="label" color="foreground-muted">
            {note}
          </Text>
        ) : null}
      </View>
      <Icon icon={ChevronRight} color="foreground-subtle" />
    </Card>
  );
}
