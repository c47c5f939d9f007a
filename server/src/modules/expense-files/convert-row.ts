import type { ExpenseRow, SettlementRow } from '../../db/tables/expenses.ts';
import { calculateTransfers } from '../expenses/index.ts';
import type { ImportRow } from './parsing/parse-file.ts';

type RowAmounts = Pick<ImportRow, 'currency' | 'costMinor' | 'netAmountsMinor'>;
type Payment = Pick<SettlementRow, 'fromId' | 'toId' | 'currency' | 'amountMinor'>;
type ExpenseAmounts = Pick<ExpenseRow, 'payerId' | 'currency' | 'amountMinor' | 'splits'>;

// In this file, `userIds` holds the user of each member column.

function listDebts({ currency, netAmountsMinor }: RowAmounts, userIds: string[]): Payment[] {
  return calculateTransfers(
    userIds.map((userId, index) => ({
      userId,
      currency,
      amountMinor: netAmountsMinor[index] ?? 0,
    })),
  );
}

/** In a payment row, the member with the positive amount is the sender. */
export function convertToPayments(row: RowAmounts, userIds: string[]): Payment[] {
  return listDebts(row, userIds).map((debt) => ({ ...debt, fromId: debt.toId, toId: debt.fromId }));
}

/**
 * Returns one expense per creditor. The part of the cost that nobody owes is divided among the
 * creditors as their own shares, so that the group total includes it.
 */
export function convertToExpenses(row: RowAmounts, userIds: string[]): ExpenseAmounts[] {
  const debts = listDebts(row, userIds);
  const creditorIds = [...new Set(debts.map((debt) => debt.toId))];
  const ownSharesMinor = Math.max(
    debts.reduce((rest, debt) => rest - debt.amountMinor, row.costMinor),
    0,
  );

  return creditorIds.map((payerId, index) => {
    const splits = [
      { userId: payerId, amountMinor: Math.ceil((ownSharesMinor - index) / creditorIds.length) },
      ...debts
        .filter((debt) => debt.toId === payerId)
        .map((debt) => ({ userId: debt.fromId, amountMinor: debt.amountMinor })),
    ].filter((split) => split.amountMinor > 0);
    const amountMinor = splits.reduce((sum, split) => sum + split.amountMinor, 0);
    return { payerId, currency: row.currency, amountMinor, splits };
  });
}
