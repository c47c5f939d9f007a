import type { ServerContext } from '../../../context.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../../http/pagination.ts';
import { getBalances } from '../balances/service.ts';
import { requireLedgerMember } from '../ledger-access.ts';
import { listVisibleSettlementRows, type SettlementScope } from './list-repository.ts';
import { loadPartyLookup, serializeSettlement } from './parties.ts';
import { getUncoveredAmount } from './proposals.ts';
import { listUnpaidSettlements } from './repository.ts';
import { listActorSides, listAllowedStatuses } from './rules.ts';
import { settlementSortKeySchema, type Settlement, type SettlementPlan } from './schemas.ts';

/** The transfers, less the amounts that a proposed or disputed settlement already stands for. */
export async function getSettlementPlan(
  context: ServerContext,
  userId: string,
  eventId: string,
): Promise<SettlementPlan> {
  const { event, participant } = await requireLedgerMember(context, eventId, userId);
  const { transfers } = await getBalances(context, userId, eventId);
  const unpaidSettlements = await listUnpaidSettlements(context.db, eventId);
  const newTransfers = transfers
    .map((transfer) => ({
      ...transfer,
      eventId,
      amountMinor: getUncoveredAmount(transfer, unpaidSettlements),
    }))
    .filter((transfer) => transfer.amountMinor > 0);
  const getParties = await loadPartyLookup(context, newTransfers);

  return {
    eventTitle: event.title,
    transfers: newTransfers.map((transfer) => {
      const parties = getParties(transfer);
      const allowedStatuses = listAllowedStatuses('new', listActorSides(participant, parties));
      return { ...transfer, ...parties, allowedStatuses };
    }),
  };
}

export async function listSettlements(
  context: ServerContext,
  userId: string,
  scope: SettlementScope,
  { limit, cursor }: PageQuery,
): Promise<Page<Settlement>> {
  if (scope !== 'waiting') await requireLedgerMember(context, scope.eventId, userId);
  const after = decodeCursor(cursor, settlementSortKeySchema);
  const rows = await listVisibleSettlementRows(context.db, userId, scope, {
    after,
    rowCount: limit + 1,
  });
  const { items, nextCursor } = buildPage(rows, limit, ({ settlement }) => ({
    isOpen: settlement.status !== 'confirmed',
    sequence: settlement.sequence,
  }));

  const getParties = await loadPartyLookup(
    context,
    items.map((row) => row.settlement),
  );
  return {
    items: items.map((row) => serializeSettlement(row, getParties(row.settlement))),
    nextCursor,
  };
}
