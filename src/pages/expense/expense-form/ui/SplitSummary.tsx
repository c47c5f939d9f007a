import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMoney } from '@/shared/lib/money';
import { Icon, Text } from '@/shared/ui';

import { sumSplits } from '../model/allocate-splits';
import { useSplitPreview } from '../model/use-split-preview';

/** Sits above the save button, so that it stays visible with a long list or an open keyboard. */
export function SplitSummary(): ReactNode {
  const { t } = useTranslation('expense');
  const { isSubmitted } = useFormState();
  const { currency, splits, errorMessage } = useSplitPreview();
  const sumMinor = sumSplits(splits);
  if (!errorMessage && sumMinor === 0) return null;

  const errorColor = isSubmitted ? 'danger' : 'warning';
  const color = errorMessage ? errorColor : 'primary';
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon icon={errorMessage ? CircleAlert : Check} size={16} color={color} />
      <Text aria-live="polite" variant="label" weight="semibold" color={color} className="shrink">
        {errorMessage ?? t('split.addsUp', { amount: formatMoney(sumMinor, currency) })}
      </Text>
    </View>
  );
}
