import { useRoute } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import type { UseFormSetValue } from 'react-hook-form';

import type { PageProps } from '@/shared/navigation';

import type { ExpenseFormValues } from './form-values';

/**
 * Fills in the form when Receipt Scan passes a result as a route parameter.
 * Returns whether that result has an amount.
 */
export function useScannedReceipt(setValue: UseFormSetValue<ExpenseFormValues>): boolean {
  const { receipt } = useRoute<PageProps<'ExpenseForm'>['route']>().params;

  useEffect(() => {
    if (!receipt?.image) return;
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('receipt', { key: randomUUID(), image: receipt.image }, options);
    if (receipt.amountText) setValue('amountText', receipt.amountText, options);
    if (receipt.date) setValue('date', receipt.date, options);
  }, [receipt, setValue]);

  return Boolean(receipt?.amountText);
}
