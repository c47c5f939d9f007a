import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TextVariant } from '@/shared/config';
import { Text } from '@/shared/ui';

import { AmountText } from './AmountText';

interface HeroAmountProps {
  label: string;
  /** Formatted amounts, one per line. */
  amounts: string[];
  /** Uses the smallest type, for figures that share a row. */
  isCompact?: boolean;
}

/** A longer amount uses a smaller type, so that it fits on one line of a narrow phone. */
function selectVariant(amount: string): TextVariant {
  if (amount.length <= 9) return 'hero';
  return amount.length <= 12 ? 'display' : 'title';
}

/** A labelled figure on a hero card. */
export function HeroAmount({ label, amounts, isCompact }: HeroAmountProps): ReactNode {
  return (
    <View accessible className="max-w-full grow">
      <Text variant="label" color="on-hero-muted">
        {label}
      </Text>
      {amounts.map((amount) => (
        <AmountText
          key={amount}
          variant={isCompact ? 'title' : selectVariant(amount)}
          color="on-hero"
        >
          {amount}
        </AmountText>
      ))}
    </View>
  );
}
