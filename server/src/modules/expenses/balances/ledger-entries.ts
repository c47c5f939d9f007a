import type { ExpenseRow } from '../../../db/tables/expenses.ts';

/** An amount to add to one running total of one person. */
export interface LedgerEntry {
  userId: string;
  currency: string;
  total: 'paid' | 'share';
  amountMinor: number;
}

export function listExpenseEntries(
  expense: Pick<ExpenseRow, 'payerId' | 'amountMinor' | 'currency' | 'splits'>,
): LedgerEntry[] {
  const { payerId, currency, splits } = expense;
  return [
    { userId: payerId, currency, total: 'paid', amountMinor: expense.amountMinor },
    ...splits.map(({ userId, amountMinor }): LedgerEntry => ({
      userId,
      currency,
      total: 'share',
      amountMinor,
    })),
  ];
}

export function reverseEntries(entries: LedgerEntry[]): LedgerEntry[] {
  return entries.map((entry) => ({ ...entry, amountMinor: -entry.amountMinor }));
}
