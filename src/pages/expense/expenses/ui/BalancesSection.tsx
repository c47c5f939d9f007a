import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CurrencyChips, type MemberLookup } from '@/entities/expense';
import { useCurrentUserId } from '@/shared/session';
import { SectionHeader } from '@/shared/ui';

import { collapseBalances, COLLAPSED_ROW_COUNT } from '../model/collapse-balances';
import type { CurrencyGroup } from '../model/group-balances';
import { BalanceRow } from './BalanceRow';

interface BalancesSectionProps {
  eventId: string;
  groups: CurrencyGroup[];
  getMember: MemberLookup;
}

export function BalancesSection({ eventId, groups, getMember }: BalancesSectionProps): ReactNode {
  const { t } = useTranslation('expense');
  const navigation = useNavigation();
  const currentUserId = useCurrentUserId();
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
      <CurrencyChips
        currencies={groups.map(({ currency }) => currency)}
        value={group?.currency}
        onChange={setSelectedCurrency}
      />
      {(isExpanded ? balances : collapseBalances(balances, currentUserId)).map((balance) => (
        <BalanceRow
          key={balance.userId}
          member={getMember(balance.userId)}
          balance={balance}
          maxAmountMinor={maxAmountMinor}
          onPress={() => navigation.navigate('MemberBalance', { eventId, userId: balance.userId })}
        />
      ))}
    </View>
  );
}
