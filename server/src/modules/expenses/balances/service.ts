import type { ServerContext } from '../../../context.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../../http/pagination.ts';
import { requireLedgerMember } from '../ledger-access.ts';
import { applyPayments, calculateTransfers } from './calculate-transfers.ts';
import {
  countOpenBalances,
  getLedgerState,
  listEventBalanceRows,
  sumUserBalances,
} from './repository.ts';
import {
  eventBalanceSortKeySchema,
  type BalanceTotal,
  type EventBalances,
  type MyEventBalance,
} from './schemas.ts';

/** A removed participant receives only their own balances and transfers. */
export async function getBalances(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<EventBalances> {
  const { balances, payments, lastSettledAt, isViewerActive } = await getLedgerState(
    context.db,
    eventId,
    userId,
  );
  const transfers = calculateTransfers(applyPayments(balances, payments));
  if (isViewerActive) {
    return { balances, transfers, lastSettledAt: lastSettledAt ?? undefined };
  }

  await requireLedgerMember(context, eventId, userId);
  return {
    balances: balances.filter((balance) => balance.userId === userId),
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
