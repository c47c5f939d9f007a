import type { CategorySpending, ExpenseCategory, Spending } from '@/shared/api';

export type SpendingScope = 'group' | 'own';

interface SpendingFilter {
  currency: string;
  scope: SpendingScope;
  /** YYYY-MM. Without it, all months are summed. */
  month?: string;
}

interface MonthTotal {
  month: string;
  amountMinor: number;
}

export interface CategoryTotal {
  category: ExpenseCategory;
  amountMinor: number;
  /** Its part of `totalMinor`, from 0 to 1. */
  fraction: number;
  /** Its rank in the group's whole spending, so that no filter changes its colour. */
  colorIndex: number;
}

export interface SpendingSummary extends SpendingFilter {
  totalMinor: number;
  months: MonthTotal[];
  /** Largest first, without those that have no amount. */
  categories: CategoryTotal[];
}

/** The result has no `month` if that of `filter` has no expenses in the currency. */
export function summarizeSpending(spending: Spending, filter: SpendingFilter): SpendingSummary {
  const { currency, scope } = filter;
  const hasCurrency = (row: CategorySpending): boolean => row.currency === currency;
  const getAmount = (row: CategorySpending): number =>
    scope === 'group' ? row.amountMinor : (row.shareMinor ?? 0);
  const sumAmounts = (rows: CategorySpending[]): number =>
    rows.reduce((sum, row) => sum + getAmount(row), 0);

  const allRows = spending.categories.filter(hasCurrency);
  const months = (spending.months ?? [])
    .map(({ month, categories }) => ({ month, rows: categories.filter(hasCurrency) }))
    .filter(({ rows }) => rows.length > 0);
  const selectedMonth = months.find(({ month }) => month === filter.month);
  const selectedRows = selectedMonth?.rows ?? allRows;
  const totalMinor = sumAmounts(selectedRows);

  return {
    currency,
    scope,
    month: selectedMonth?.month,
    totalMinor,
    months: months.map(({ month, rows }) => ({ month, amountMinor: sumAmounts(rows) })),
    categories: selectedRows
      .filter((row) => getAmount(row) > 0)
      .map((row) => ({
        category: row.category,
        amountMinor: getAmount(row),
        fraction: getAmount(row) / totalMinor,
        colorIndex: allRows.findIndex(({ category }) => category === row.category),
      }))
      .sort((first, second) => second.amountMinor - first.amountMinor),
  };
}
