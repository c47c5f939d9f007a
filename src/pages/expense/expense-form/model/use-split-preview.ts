import { useWatch } from 'react-hook-form';

import { calculateSplits, type SplitResult, type SplitValues } from './calculate-splits';
import { calculateLedgerAmount } from './conversion';
import { useExpenseForm } from './form-context';

/** `currency` is that of the splits, which is the converted one if the expense is converted. */
export function useSplitPreview(): SplitValues & SplitResult {
  const [amountText, currency, conversion, splitMode, splitInputs] = useWatch({
    control: useExpenseForm().control,
    name: ['amountText', 'currency', 'conversion', 'splitMode', 'splitInputs'],
  });
  const values = { amountText, currency, conversion, splitMode, splitInputs };
  return {
    ...values,
    ...calculateSplits(values),
    currency: calculateLedgerAmount(values).currency,
  };
}
