import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroAmount } from '@/entities/expense';
import type { BalanceTotal } from '@/shared/api';
import { formatMoney } from '@/shared/lib/money';
import { Card, Text } from '@/shared/ui';

export function TotalsCard({ totals }: { totals: BalanceTotal[] }): ReactNode {
  const { t } = useTranslation('expense');
  const figures = (['owed', 'owing'] as const)
    .map((side) => ({
      label: t(`balance.${side}`),
      amounts: totals
        .filter((total) => total[`${side}Minor`] > 0)
        .map((total) => formatMoney(total[`${side}Minor`], total.currency)),
    }))
    .filter((figure) => figure.amounts.length > 0);

  return (
    <Card
      variant="hero"
      padding="none"
      className="flex-row flex-wrap gap-x-4 gap-y-1 px-[18px] py-5"
    >
      {figures.length === 0 && (
        <HeroAmount label={t('balance.yours')} amounts={[t('balance.settled')]} />
      )}
      {figures.map((figure) => (
        <HeroAmount key={figure.label} {...figure} isCompact={totals.length > 1} />
      ))}
      <Text variant="label" color="on-hero-muted" className="w-full">
        {t('tab.acrossEvents')}
      </Text>
    </Card>
  );
}
