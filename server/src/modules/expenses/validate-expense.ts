import { ValidationError } from '../../http/errors.ts';
import type { ExpenseUpdate } from './schemas.ts';

/** Throws 422 unless the splits sum to the amount and everyone named is in `participantIds`. */
export function validateExpense(
  expense: ExpenseUpdate,
  participantIds: Pick<Set<string>, 'has'>,
): void {
  const { payerId, amountMinor, splits } = expense;

  const sumMinor = splits.reduce((sum, split) => sum + split.amountMinor, 0);
  if (sumMinor !== amountMinor) {
    throw new ValidationError(
      'splits_sum_mismatch',
      `splits sum to ${sumMinor}, expected amountMinor ${amountMinor}`,
      { sumMinor, amountMinor },
    );
  }

  if (Boolean(expense.originalAmountMinor) !== Boolean(expense.originalCurrency)) {
    throw new ValidationError(
      'invalid_input',
      'originalAmountMinor and originalCurrency must be set together',
    );
  }

  const userIds = splits.map((split) => split.userId);
  if (new Set(userIds).size !== userIds.length) {
    throw new ValidationError('split_user_duplicate', 'splits contain a userId more than once');
  }

  if (!participantIds.has(payerId)) {
    throw new ValidationError('payer_not_participant', `payerId ${payerId} is not a participant`);
  }

  const unknownUserId = userIds.find((userId) => !participantIds.has(userId));
  if (unknownUserId) {
    throw new ValidationError(
      'split_user_not_participant',
      `userId ${unknownUserId} in splits is not a participant`,
    );
  }
}
