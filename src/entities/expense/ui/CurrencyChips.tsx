import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/shared/ui';

interface CurrencyChipsProps {
  currencies: string[];
  value: string | undefined;
  onChange(currency: string): void;
}

/** Renders nothing unless there is a choice. */
export function CurrencyChips({ currencies, value, onChange }: CurrencyChipsProps): ReactNode {
  const { t } = useTranslation('expense');
  if (currencies.length < 2) return null;

  return (
    <View
      role="radiogroup"
      aria-label={t('currency.title')}
      className="flex-row flex-wrap gap-x-2 py-1"
    >
      {currencies.map((currency) => (
        <Chip
          key={currency}
          label={currency}
          isSelected={currency === value}
          onPress={() => onChange(currency)}
        />
      ))}
    </View>
  );
}
