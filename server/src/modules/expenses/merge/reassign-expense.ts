import type { ExpenseRow } from '../../../db/tables/expenses.ts';

export type ExpenseAssignment = Pick<ExpenseRow, 'payerId' | 'splitMode' | 'splits'>;

/**
 * Replaces `sourceId` with `targetId` as the payer and in the splits. If both have a split, the two
 * are added, and the mode becomes `exact`, so that a later edit does not reallocate the amounts.
 */
export function reassignExpense(
  expense: ExpenseAssignment,
  sourceId: string,
  targetId: string,
): ExpenseAssignment {
  const reassignId = (userId: string): string => (userId === sourceId ? targetId : userId);
  const payerId = reassignId(expense.payerId);
  const sourceSplit = expense.splits.find((split) => split.userId === sourceId);

  if (!sourceSplit || !expense.splits.some((split) => split.userId === targetId)) {
    const splits = expense.splits.map((split) => ({ ...split, userId: reassignId(split.userId) }));
    return { payerId, splitMode: expense.splitMode, splits };
  }

  const splits = expense.splits
    .filter((split) => split !== sourceSplit)
    .map(({ userId, amountMinor }) => ({
      userId,
      amountMinor: userId === targetId ? amountMinor + sourceSplit.amountMinor : amountMinor,
    }));
  return { payerId, splitMode: 'exact', splits };
}
