import type { ServerContext } from '../../../context.ts';
import { NotFoundError, ValidationError } from '../../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../../http/pagination.ts';
import { findMembership, type Membership } from '../../access/index.ts';
import { calculateTransfers } from './calculate-transfers.ts';
import type { LedgerEntry } from './ledger-entries.ts';
import {
  addToLedgerTotals,
  countOpenBalances,
  listBalances,
  listEventBalanceRows,
  sumUserBalances,
} from './repository.ts';
import {
  eventBalanceSortKeySchema,
  type BalanceTotal,
  type EventBalances,
  type MyEventBalance,
} from './schemas.ts';

/** Keeps every sum in an event below 2^53, above which a JSON number is not an exact integer. */
const MAX_LEDGER_VOLUME_MINOR = 8 * 10 ** 15;

/** The only writer of the running totals. Call it once, in the transaction of the change. */
export async function postLedgerEntries(
  context: ServerContext,
  eventId: string,
  entries: LedgerEntry[],
): Promise<void> {
  const { previousVolumeMinor } = await addToLedgerTotals(context.db, eventId, entries);
  const addedVolumeMinor = entries
    .filter((entry) => entry.total === 'paid')
    .reduce((sum, entry) => sum + entry.amountMinor, 0);

  if (addedVolumeMinor > 0 && previousVolumeMinor + addedVolumeMinor > MAX_LEDGER_VOLUME_MINOR) {
    throw new ValidationError(
      'ledger_limit_exceeded',
      `the amounts of event ${eventId} would sum to more than ${MAX_LEDGER_VOLUME_MINOR} minor units`,
    );
  }
}

/** A removed participant receives only their own balances and transfers. */
export async function getBalances(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<Membership & EventBalances> {
  const membership = await findMembership(context.db, eventId, userId);
  if (!membership) throw new NotFoundError('event', eventId);

  const balances = await listBalances(context.db, eventId);
  const transfers = calculateTransfers(balances);
  if (membership.participant.status === 'active') return { ...membership, balances, transfers };

  const ownBalances = balances.filter((balance) => balance.userId === userId);
  if (ownBalances.length === 0) throw new NotFoundError('event', eventId);
  return {
    ...membership,
    balances: ownBalances,
    transfers: transfers.filter(({ fromId, toId }) => fromId === userId || toId === userId),
  };
}

export async function hasOpenBalance(context: ServerContext, eventId: string): Promise<boolean> {
  return (await countOpenBalances(context.db, eventId)) > 0;
}

export async function listMyBalances(
  context: ServerContext,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<MyEventBalance>> {
  const after = decodeCursor(cursor, eventBalanceSortKeySchema);
  const rows = await listEventBalanceRows(context.db, userId, { after, rowCount: limit + 1 });
  return buildPage(rows, limit, ({ isOpen, createdAt, eventId }) => ({
    isOpen,
    createdAt,
    eventId,
  }));
}

export async function getMyBalanceTotals(
  context: ServerContext,
  userId: string,
): Promise<{ totals: BalanceTotal[] }> {
  return { totals: await sumUserBalances(context.db, userId) };
}
