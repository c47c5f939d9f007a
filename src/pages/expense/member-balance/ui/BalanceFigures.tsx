import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, getBalanceColor } from '@/entities/expense';
import type { Balance } from '@/shared/api';
import { formatSignedMoney } from '@/shared/lib/money';
import { Card, Divider, Text } from '@/shared/ui';

const ROW_CLASS_NAME = 'flex-row flex-wrap items-center justify-between gap-x-3';

/** The terms of one balance, which sum to it. */
export function BalanceFigures({ balance }: { balance: Balance }): ReactNode {
  const { t } = useTranslation('expense');
  const terms = [
    ['paid', balance.paidMinor],
    ['share', -balance.shareMinor],
    ['sent', balance.sentMinor],
    ['received', -balance.receivedMinor],
  ] as const;

  return (
    <Card className="gap-2.5">
      {terms.map(([name, amountMinor]) => (
        <View key={name} accessible className={ROW_CLASS_NAME}>
          <Text color="foreground-muted">{t(`memberBalance.${name}`)}</Text>
          <AmountText weight="medium">
            {formatSignedMoney(amountMinor, balance.currency)}
          </AmountText>
        </View>
      ))}
      <Divider />
      <View accessible className={ROW_CLASS_NAME}>
        <Text weight="semibold">{t('memberBalance.total', { currency: balance.currency })}</Text>
        <AmountText variant="title" color={getBalanceColor(balance.amountMinor)}>
          {formatSignedMoney(balance.amountMinor, balance.currency)}
        </AmountText>
      </View>
    </Card>
  );
}
