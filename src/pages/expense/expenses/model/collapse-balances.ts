import type { Balance } from '@/shared/api';

export const COLLAPSED_ROW_COUNT = 6;

/** The first COLLAPSED_ROW_COUNT balances. That of `userId` replaces the last if it comes later. */
export function collapseBalances(balances: Balance[], userId: string): Balance[] {
  const ownBalance = balances
    .slice(COLLAPSED_ROW_COUNT)
    .find((balance) => balance.userId === userId);
  if (!ownBalance) return balances.slice(0, COLLAPSED_ROW_COUNT);
  return [...balances.slice(0, COLLAPSED_ROW_COUNT - 1), ownBalance];
}
