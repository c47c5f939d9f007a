import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatBalance, HeroAmount, useSettlements } from '@/entities/expense';
import { formatMoney } from '@/shared/lib/money';
import { useCurrentUserId } from '@/shared/session';
import { Button, Card, Icon, Text } from '@/shared/ui';

import type { CurrencyGroup } from '../model/group-balances';

interface BalanceHeroProps {
  eventId: string;
  groups: CurrencyGroup[];
  /** The number of queued changes, which the balances do not include. */
  unsentCount: number;
}

/** Names something that the balances do not count yet. */
function PendingNote({ text }: { text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5 pt-1">
      <Icon icon={Clock} size={14} color="on-hero-muted" />
      <Text variant="label" color="on-hero-muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function BalanceHero({ eventId, groups, unsentCount }: BalanceHeroProps): ReactNode {
  const { t } = useTranslation('expense');
  const navigation = useNavigation();
  const currentUserId = useCurrentUserId();
  const { data: settlements = [] } = useSettlements(eventId);
  const unconfirmedCount = settlements.filter(
    ({ status, fromId, toId }) => status === 'paid' && [fromId, toId].includes(currentUserId),
  ).length;

  const openBalances = groups
    .flatMap((group) => group.balances)
    .filter((balance) => balance.amountMinor !== 0);
  const [mainBalance, ...otherBalances] = openBalances.filter(
    (balance) => balance.userId === currentUserId,
  );
  const groupTotal = groups
    .map((group) => formatMoney(group.totalMinor, group.currency))
    .join(' + ');

  return (
    <Card variant="hero" padding="none" className="gap-0.5 px-[18px] py-5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {mainBalance ? (
          <HeroAmount
            label={t(mainBalance.amountMinor > 0 ? 'balance.owed' : 'balance.owing')}
            amounts={[formatMoney(Math.abs(mainBalance.amountMinor), mainBalance.currency)]}
          />
        ) : (
          <HeroAmount label={t('balance.yours')} amounts={[t('balance.settled')]} />
        )}
        {(openBalances.length > 0 || unconfirmedCount > 0) && (
          <Button
            variant="onHero"
            size="small"
            label={t('settleUp.title')}
            onPress={() => navigation.navigate('SettleUp', { eventId })}
            className="self-end"
          />
        )}
      </View>
      {otherBalances.map((balance) => (
        <Text key={balance.currency} weight="semibold" color="on-hero" isTabular>
          {formatBalance(balance)}
        </Text>
      ))}
      <Text variant="label" color="on-hero-muted" isTabular>
        {t('list.groupTotal', { amount: groupTotal })}
      </Text>
      {unconfirmedCount > 0 && (
        <PendingNote text={t('list.unconfirmedCount', { count: unconfirmedCount })} />
      )}
      {unsentCount > 0 && <PendingNote text={t('list.unsentCount', { count: unsentCount })} />}
    </Card>
  );
}
