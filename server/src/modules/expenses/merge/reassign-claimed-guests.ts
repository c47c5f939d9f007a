import type { Database } from '../../../db/connection.ts';
import { reassignExpense, type ExpenseAssignment } from './reassign-expense.ts';
import { listClaims } from './repository.ts';

/**
 * Replaces each claimed guest in `expense` with their claimant, as the claim did in the stored
 * expenses. It runs a query only if `expense` names someone who is not in `participantIds`.
 */
export async function reassignClaimedGuests<Expense extends ExpenseAssignment>(
  db: Database,
  eventId: string,
  expense: Expense,
  participantIds: Pick<Set<string>, 'has'>,
): Promise<Expense> {
  const userIds = [expense.payerId, ...expense.splits.map((split) => split.userId)];
  const unknownUserIds = userIds.filter((userId) => !participantIds.has(userId));
  if (unknownUserIds.length === 0) return expense;

  const claims = await listClaims(db, eventId, unknownUserIds);
  return claims.reduce(
    (result, { guestId, claimantId }) => ({
      ...result,
      ...reassignExpense(result, guestId, claimantId),
    }),
    expense,
  );
}
