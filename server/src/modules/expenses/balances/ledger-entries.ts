import type { NewExpenseRow, SettlementRow } from '../../../db/tables/expenses.ts';

/** An amount to add to one running total of one person. */
export interface LedgerEntry {
  userId: string;
  currency: string;
  total: 'paid' | 'share' | 'sent' | 'received';
  amountMinor: number;
}

/** Empty if the expense is deleted. */
export function listExpenseEntries(
  expense: Pick<NewExpenseRow, 'payerId' | 'amountMinor' | 'currency' | 'splits' | 'deletedAt'>,
): LedgerEntry[] {
  const { payerId, currency, splits } = expense;
  if (expense.deletedAt) return [];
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

/** Empty unless the settlement is confirmed. */
export function listSettlementEntries(
  settlement: Pick<SettlementRow, 'fromId' | 'toId' | 'amountMinor' | 'currency' | 'status'>,
): LedgerEntry[] {
  const { fromId, toId, currency, amountMinor, status } = settlement;
  if (status !== 'confirmed') return [];
  return [
    { userId: fromId, currency, total: 'sent', amountMinor },
    { userId: toId, currency, total: 'received', amountMinor },
  ];
}

export function reverseEntries(entries: LedgerEntry[]): LedgerEntry[] {
  return entries.map((entry) => ({ ...entry, amountMinor: -entry.amountMinor }));
}

/** Returns one entry for each running total that `entries` change. */
export function sumEntries(entries: LedgerEntry[]): LedgerEntry[] {
  const sumsByKey = new Map<string, LedgerEntry>();
  for (const entry of entries) {
    const key = entry.userId + entry.currency + entry.total;
    const amountMinor = entry.amountMinor + (sumsByKey.get(key)?.amountMinor ?? 0);
    sumsByKey.set(key, { ...entry, amountMinor });
  }
  return [...sumsByKey.values()];
}
