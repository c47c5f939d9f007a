import type { Balance, Transfer } from './schemas.ts';

export type NetBalance = Pick<Balance, 'userId' | 'currency' | 'amountMinor'>;

function findLargest(balances: NetBalance[]): NetBalance {
  return balances.reduce((largest, balance) =>
    Math.abs(balance.amountMinor) > Math.abs(largest.amountMinor) ? balance : largest,
  );
}

/** Moves as much as possible from `debtor` to `creditor`, and updates both balances. */
function applyTransfer(debtor: NetBalance, creditor: NetBalance): Transfer {
  const amountMinor = Math.min(-debtor.amountMinor, creditor.amountMinor);
  debtor.amountMinor += amountMinor;
  creditor.amountMinor -= amountMinor;
  return { fromId: debtor.userId, toId: creditor.userId, currency: debtor.currency, amountMinor };
}

function calculateCurrencyTransfers(balances: NetBalance[]): Transfer[] {
  const remainingBalances = balances.map((balance) => ({ ...balance }));
  const debtors = remainingBalances.filter((balance) => balance.amountMinor < 0);
  const creditors = remainingBalances.filter((balance) => balance.amountMinor > 0);
  const isOpen = (balance: NetBalance): boolean => balance.amountMinor !== 0;
  const transfers: Transfer[] = [];

  for (const debtor of debtors) {
    const creditor = creditors.find(({ amountMinor }) => amountMinor === -debtor.amountMinor);
    if (creditor) transfers.push(applyTransfer(debtor, creditor));
  }
  while (debtors.some(isOpen) && creditors.some(isOpen)) {
    transfers.push(applyTransfer(findLargest(debtors), findLargest(creditors)));
  }
  return transfers;
}

/**
 * Returns the transfers that clear `balances`. In each currency, equal and opposite balances are
 * matched first, then the largest debtor with the largest creditor. Ties follow the input order.
 */
export function calculateTransfers(balances: NetBalance[]): Transfer[] {
  const currencies = new Set(balances.map((balance) => balance.currency));
  return [...currencies].flatMap((currency) =>
    calculateCurrencyTransfers(balances.filter((balance) => balance.currency === currency)),
  );
}

/** Returns the balances that result if every one of `payments` is confirmed. */
export function applyPayments(balances: NetBalance[], payments: Transfer[]): NetBalance[] {
  const adjustments = payments.flatMap(({ fromId, toId, currency, amountMinor }) => [
    { userId: fromId, currency, amountMinor },
    { userId: toId, currency, amountMinor: -amountMinor },
  ]);

  const balancesByKey = new Map<string, NetBalance>();
  for (const { userId, currency, amountMinor } of [...balances, ...adjustments]) {
    const previousMinor = balancesByKey.get(userId + currency)?.amountMinor ?? 0;
    balancesByKey.set(userId + currency, {
      userId,
      currency,
      amountMinor: previousMinor + amountMinor,
    });
  }
  return [...balancesByKey.values()];
}
