import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventCover } from '@/entities/event';
import { getBalanceColor } from '@/entities/expense';
import type { ClaimPreview } from '@/shared/api';
import { formatMoney } from '@/shared/lib/money';
import { Banner, Card, Text } from '@/shared/ui';

export function ClaimSummary({ preview }: { preview: ClaimPreview }): ReactNode {
  const { t } = useTranslation('expense');
  const name = preview.guestName;
  const openBalances = preview.balances.filter((balance) => balance.amountMinor !== 0);

  return (
    <>
      <EventCover
        event={{ id: preview.eventId, type: preview.eventType }}
        className="h-44 rounded-card"
      />
      <View className="gap-1">
        <Text role="heading" variant="display">
          {t('claim.question', { name })}
        </Text>
        <Text color="foreground-muted">{t('claim.message', { title: preview.eventTitle })}</Text>
      </View>
      <Card>
        <Text variant="label" color="foreground-muted">
          {t('claim.balance', { name })}
        </Text>
        {openBalances.length === 0 && <Text variant="title">{t('balance.settled')}</Text>}
        {openBalances.map((balance) => (
          <Text
            key={balance.currency}
            variant="title"
            color={getBalanceColor(balance.amountMinor)}
            isTabular
          >
            {t(balance.amountMinor > 0 ? 'claim.owed' : 'claim.owing', {
              amount: formatMoney(Math.abs(balance.amountMinor), balance.currency),
            })}
          </Text>
        ))}
      </Card>
      <Banner message={t('claim.note', { name })} />
    </>
  );
}
