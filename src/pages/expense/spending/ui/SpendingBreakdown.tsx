import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_ICONS, CurrencyChips, HeroAmount } from '@/entities/expense';
import type { CategorySpending } from '@/shared/api';
import { formatMoney } from '@/shared/lib/money';
import { Card, EmptyState, IconTile, ProgressBar, Text } from '@/shared/ui';

interface SpendingBreakdownProps {
  categories: CategorySpending[];
  eventCurrency: string;
}

function CategoryRow({
  spending,
  totalMinor,
}: {
  spending: CategorySpending;
  totalMinor: number;
}): ReactNode {
  const { t } = useTranslation('expense');
  const { category, amountMinor, currency, expenseCount } = spending;
  const name = t(`categories.${category}`);
  const fraction = amountMinor / totalMinor;

  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={CATEGORY_ICONS[category]} size={48} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text weight="semibold">{name}</Text>
          <Text weight="semibold" isTabular>
            {formatMoney(amountMinor, currency)}
          </Text>
        </View>
        <ProgressBar label={name} progress={fraction} />
        <Text variant="caption" color="foreground-muted">
          {t('spending.caption', { count: expenseCount, percent: Math.round(fraction * 100) })}
        </Text>
      </View>
    </View>
  );
}

export function SpendingBreakdown({
  categories,
  eventCurrency,
}: SpendingBreakdownProps): ReactNode {
  const { t } = useTranslation('expense');
  const [selectedCurrency, setSelectedCurrency] = useState(eventCurrency);
  const currencies = [...new Set(categories.map((spending) => spending.currency))].sort();
  const currency = currencies.includes(selectedCurrency) ? selectedCurrency : currencies[0];
  if (!currency) {
    return (
      <EmptyState
        illustration="expenses"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
      />
    );
  }

  const rows = categories.filter((spending) => spending.currency === currency);
  const totalMinor = rows.reduce((sum, spending) => sum + spending.amountMinor, 0);
  return (
    <>
      <Card variant="hero" padding="none" className="px-[18px] py-5">
        <HeroAmount label={t('spending.total')} amounts={[formatMoney(totalMinor, currency)]} />
      </Card>
      <CurrencyChips currencies={currencies} value={currency} onChange={setSelectedCurrency} />
      <View className="gap-5 pt-1">
        {rows.map((spending) => (
          <CategoryRow key={spending.category} spending={spending} totalMinor={totalMinor} />
        ))}
      </View>
    </>
  );
}
