import type { Balance } from '@/shared/api';

export interface CurrencyGroup {
  currency: string;
  /** What the whole group has spent in this currency. */
  totalMinor: number;
  /** From the largest credit to the largest debt. */
  balances: Balance[];
}

/** Groups balances by currency, with `eventCurrency` first. */
export function groupBalances(balances: Balance[], eventCurrency: string): CurrencyGroup[] {
  const currencies = new Set([eventCurrency, ...balances.map((balance) => balance.currency)]);

  return [...currencies].flatMap((currency) => {
    const currencyBalances = balances.filter((balance) => balance.currency === currency);
    if (currencyBalances.length === 0) return [];
    return {
      currency,
      totalMinor: currencyBalances.reduce((sum, balance) => sum + balance.paidMinor, 0),
      balances: currencyBalances.sort((first, second) => second.amountMinor - first.amountMinor),
    };
  });
}
