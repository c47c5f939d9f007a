import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyChips } from '@/entities/expense';
import type { Event, Spending } from '@/shared/api';
import { EmptyState, SegmentedControl } from '@/shared/ui';

import { summarizeSpending, type SpendingScope } from '../model/summarize-spending';
import { CategoryBreakdown } from './CategoryBreakdown';
import { SpendingHero } from './SpendingHero';

const SCOPES: SpendingScope[] = ['group', 'own'];

interface SpendingBreakdownProps {
  spending: Spending;
  event: Event;
}

export function SpendingBreakdown({ spending, event }: SpendingBreakdownProps): ReactNode {
  const { t } = useTranslation('expense');
  const navigation = useNavigation();
  const [selectedCurrency, setSelectedCurrency] = useState(event.currency);
  const [scope, setScope] = useState<SpendingScope>('group');
  const [month, setMonth] = useState<string>();
  const currencies = [...new Set(spending.categories.map((row) => row.currency))].sort();
  const currency = currencies.includes(selectedCurrency) ? selectedCurrency : currencies[0];
  if (!currency) {
    return (
      <EmptyState
        illustration="expenses"
        title={t('list.emptyTitle')}
        message={t('spending.emptyMessage')}
        action={{
          label: t('add'),
          onPress: () => navigation.navigate('ExpenseForm', { eventId: event.id }),
        }}
      />
    );
  }

  const summary = summarizeSpending(spending, { currency, scope, month });
  const hasShares = spending.categories.some((row) => row.shareMinor !== undefined);
  return (
    <>
      {hasShares && (
        <SegmentedControl<SpendingScope>
          label={t('spending.title')}
          options={SCOPES.map((value) => ({ value, label: t(`spending.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
      <SpendingHero summary={summary} onSelectMonth={setMonth} />
      <CurrencyChips currencies={currencies} value={currency} onChange={setSelectedCurrency} />
      <CategoryBreakdown summary={summary} />
    </>
  );
}
