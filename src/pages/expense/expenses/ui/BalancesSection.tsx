import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberLookup } from '@/entities/expense';
import { Chip, SectionHeader } from '@/shared/ui';

import type { CurrencyGroup } from '../model/group-balances';
import { BalanceRow } from './BalanceRow';

const COLLAPSED_ROW_COUNT = 6;

interface BalancesSectionProps {
  groups: CurrencyGroup[];
  getMember: MemberLookup;
}

export function BalancesSection({ groups, getMember }: BalancesSectionProps): ReactNode {
  const { t } = useTranslation('expense');
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const [isExpanded, setIsExpanded] = useState(false);

  const group = groups.find(({ currency }) => currency === selectedCurrency) ?? groups[0];
  const balances = group?.balances ?? [];
  const maxAmountMinor = Math.max(...balances.map((balance) => Math.abs(balance.amountMinor)));
  const toggleAction = {
    label: isExpanded ? t('list.showFewer') : t('list.showAll', { count: balances.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <View className="pt-5">
      <SectionHeader
        title={t('list.balances')}
        action={balances.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
        className="pb-1"
      />
      {groups.length > 1 && (
        <View
          role="radiogroup"
          aria-label={t('currency.title')}
          className="flex-row flex-wrap gap-x-2 py-1"
        >
          {groups.map(({ currency }) => (
            <Chip
              key={currency}
              label={currency}
              isSelected={currency === group?.currency}
              onPress={() => setSelectedCurrency(currency)}
            />
          ))}
        </View>
      )}
      {balances.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((balance) => (
        <BalanceRow
          key={balance.userId}
          member={getMember(balance.userId)}
          balance={balance}
          maxAmountMinor={maxAmountMinor}
        />
      ))}
    </View>
  );
}
