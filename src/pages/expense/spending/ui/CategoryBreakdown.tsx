import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, CATEGORY_ICONS } from '@/entities/expense';
import { formatMoney } from '@/shared/lib/money';
import { getMemberColor, Icon, ListRow, SectionHeader, Text } from '@/shared/ui';

import { formatPercent } from '../model/spending-text';
import type { CategoryTotal, SpendingSummary } from '../model/summarize-spending';

// The categories use the member palette, because this screen shows no people.

function ProportionBar({ categories }: { categories: CategoryTotal[] }): ReactNode {
  return (
    <View className="mb-2 mt-3 h-3.5 flex-row gap-0.5 overflow-hidden rounded-full">
      {categories.map(({ category, fraction, colorIndex }) => (
        <View
          key={category}
          className="min-w-1"
          style={{ flexGrow: fraction, backgroundColor: getMemberColor(colorIndex) }}
        />
      ))}
    </View>
  );
}

function CategoryRow({ total, currency }: { total: CategoryTotal; currency: string }): ReactNode {
  const { t } = useTranslation('expense');

  return (
    <ListRow
      leading={
        <View
          className="h-10 w-10 items-center justify-center rounded-control"
          style={{ backgroundColor: getMemberColor(total.colorIndex) }}
        >
          <Icon icon={CATEGORY_ICONS[total.category]} size={20} color="on-media" />
        </View>
      }
      title={t(`categories.${total.category}`)}
      subtitle={formatPercent(total.fraction)}
      detail={<AmountText>{formatMoney(total.amountMinor, currency)}</AmountText>}
    />
  );
}

export function CategoryBreakdown({ summary }: { summary: SpendingSummary }): ReactNode {
  const { t } = useTranslation('expense');
  const { categories, currency } = summary;
  if (categories.length === 0) {
    return (
      <Text color="foreground-muted" className="py-6 text-center">
        {t('spending.noShare')}
      </Text>
    );
  }

  return (
    <View className="pt-1">
      <SectionHeader title={t('spending.byCategory')} />
      <ProportionBar categories={categories} />
      {categories.map((total) => (
        <CategoryRow key={total.category} total={total} currency={currency} />
      ))}
    </View>
  );
}
