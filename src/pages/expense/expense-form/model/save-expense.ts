import { changeExpenseOperation, listRejectedEntries, type LocalExpense } from '@/entities/expense';
import type { ExpenseInput } from '@/shared/api';
import { outbox } from '@/shared/outbox';

import { getRateText } from './conversion';
import type { ExpenseFormValues } from './form-values';
import { setLastRate } from './last-rates';

interface SaveRequest {
  eventId: string;
  expense: ExpenseInput;
  values: ExpenseFormValues;
  /** The expense that the form edits. */
  original?: LocalExpense;
}

function serializeAmounts({ payerId, currency, splits }: ExpenseInput): string {
  return [
    payerId,
    currency,
    ...splits.map((split) => `${split.userId}:${split.amountMinor}`).sort(),
  ].join();
}

export function hasBalanceChange(original: ExpenseInput, expense: ExpenseInput): boolean {
  return serializeAmounts(original) !== serializeAmounts(expense);
}

/** An expense whose create was rejected does not exist on the server. */
export function isNewExpense(original: LocalExpense | undefined): boolean {
  return (
    !original || listRejectedEntries(original).some((entry) => entry.payload.action === 'create')
  );
}

/** Stores the new entry before it discards the rejected ones that it replaces. */
export async function saveExpense({
  eventId,
  expense,
  values,
  original,
}: SaveRequest): Promise<void> {
  const rejectedEntries = original ? listRejectedEntries(original) : [];
  await outbox.enqueue(changeExpenseOperation, {
    action: isNewExpense(original) ? 'create' : 'update',
    eventId,
    expense,
    receiptImage: values.receipt?.image,
  });
  await outbox.discardEntries(rejectedEntries.map((entry) => entry.id));

  if (expense.originalCurrency && values.conversion.source !== 'saved')
    setLastRate(expense.originalCurrency, expense.currency, getRateText(values));
}
