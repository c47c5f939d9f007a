import { useWatch } from 'react-hook-form';

import { calculateSplits, type SplitResult, type SplitValues } from './calculate-splits';
import { useExpenseForm } from './form-context';

export function useSplitPreview(): SplitValues & SplitResult {
  const [amountText, currency, splitMode, splitInputs] = useWatch({
    control: useExpenseForm().control,
    name: ['amountText', 'currency', 'splitMode', 'splitInputs'],
  });
  const values = { amountText, currency, splitMode, splitInputs };
  return { ...values, ...calculateSplits(values) };
}
