/** For each currency, the sum of each member column. */
export type ColumnSums = Map<string, number[]>;

export function addToColumnSums(
  sumsByCurrency: ColumnSums,
  currency: string,
  amounts: number[],
): void {
  const sums = sumsByCurrency.get(currency);
  sumsByCurrency.set(
    currency,
    amounts.map((amount, index) => amount + (sums?.[index] ?? 0)),
  );
}
