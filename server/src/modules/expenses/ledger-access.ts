import type { ServerContext } from '../../context.ts';
import type { ExpenseRow } from '../../db/tables/expenses.ts';
import { NotFoundError } from '../../http/errors.ts';
import { findMembership, type Membership } from '../access/index.ts';
import { countUserTotals } from './balances/repository.ts';
import { findExpense } from './repository.ts';

/** Finds an active participant, or a removed one whom the ledger has ever counted. */
export async function findLedgerMember(
  context: ServerContext,
  eventId: string,
  userId: string,
): Promise<Membership | undefined> {
  const membership = await findMembership(context.db, eventId, userId);
  if (membership?.participant.status !== 'removed') return membership;
  return (await countUserTotals(context.db, eventId, userId)) > 0 ? membership : undefined;
}

export async function requireLedgerMember(
  context: ServerContext,
  eventId: string,
  userId: string,
): Promise<Membership> {
  const membership = await findLedgerMember(context, eventId, userId);
  if (!membership) throw new NotFoundError('event', eventId);
  return membership;
}

/** Throws 404 unless `userId` is an active participant of the expense's event. */
export async function requireVisibleExpense(
  context: ServerContext,
  expenseId: string,
  userId: string,
): Promise<Membership & { expense: ExpenseRow }> {
  const expense = await findExpense(context.db, expenseId);
  const membership = expense && (await findMembership(context.db, expense.eventId, userId));
  if (!expense || membership?.participant.status !== 'active') {
    throw new NotFoundError('expense', expenseId);
  }
  return { ...membership, expense };
}
