import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroAmount } from '@/entities/expense';
import { formatMoney } from '@/shared/lib/money';
import { Button, Card } from '@/shared/ui';

import { formatMonth } from '../model/spending-text';
import type { SpendingSummary } from '../model/summarize-spending';
import { MonthChart } from './MonthChart';

interface SpendingHeroProps {
  summary: SpendingSummary;
  onSelectMonth(month: string | undefined): void;
}

export function SpendingHero({ summary, onSelectMonth }: SpendingHeroProps): ReactNode {
  const { t } = useTranslation('expense');
  const { month, scope, totalMinor, currency } = summary;

  return (
    <Card variant="hero" padding="none" className="gap-5 py-5">
      <View className="flex-row flex-wrap items-center gap-x-3 px-[18px]">
        <HeroAmount
          label={month ? formatMonth(month) : t(`spending.totals.${scope}`)}
          amounts={[formatMoney(totalMinor, currency)]}
        />
        {month ? (
          <Button
            variant="onHero"
            size="small"
            label={t('spending.allMonths')}
            onPress={() => onSelectMonth(undefined)}
          />
        ) : null}
      </View>
      {summary.months.length > 1 && <MonthChart summary={summary} onSelectMonth={onSelectMonth} />}
    </Card>
  );
}
