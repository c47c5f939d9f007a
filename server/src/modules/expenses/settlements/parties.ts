import type { ServerContext } from '../../../context.ts';
import type { SettlementRow } from '../../../db/tables/expenses.ts';
import { ValidationError } from '../../../http/errors.ts';
import { getAvatarUrl } from '../../users/index.ts';
import { listPartyRows, type PartyRow, type VisibleSettlementRow } from './list-repository.ts';
import { isUnpaid, listActorSides, listAllowedStatuses, type Side } from './rules.ts';
import type { LedgerMember, Settlement } from './schemas.ts';

export type Parties = Record<Side, PartyRow & LedgerMember>;
type PartyIds = Pick<SettlementRow, 'eventId' | 'fromId' | 'toId'>;

/** Loads the people of all `transfers` in one query. The lookup throws 422 for a non-participant. */
export async function loadPartyLookup(
  context: ServerContext,
  transfers: PartyIds[],
): Promise<(transfer: PartyIds) => Parties> {
  const eventIds = new Set(transfers.map((transfer) => transfer.eventId));
  const userIds = new Set(transfers.flatMap((transfer) => [transfer.fromId, transfer.toId]));
  const rows = await listPartyRows(context.db, [...eventIds], [...userIds]);
  const rowsByKey = new Map(rows.map((row) => [row.eventId + row.userId, row]));

  function getParty(eventId: string, userId: string): Parties[Side] {
    const row = rowsByKey.get(eventId + userId);
    if (!row) {
      throw new ValidationError('party_not_participant', `user ${userId} is not a participant`);
    }
    return { ...row, avatarUrl: getAvatarUrl(row.avatarKey) };
  }

  return ({ eventId, fromId, toId }) => ({
    sender: getParty(eventId, fromId),
    recipient: getParty(eventId, toId),
  });
}

export async function loadParties(context: ServerContext, transfer: PartyIds): Promise<Parties> {
  const getParties = await loadPartyLookup(context, [transfer]);
  return getParties(transfer);
}

export function serializeSettlement(
  { settlement, eventTitle, actor }: VisibleSettlementRow,
  parties: Parties,
): Settlement {
  const sides = listActorSides(actor, parties);
  return {
    ...settlement,
    ...parties,
    eventTitle,
    allowedStatuses: listAllowedStatuses(settlement.status, sides),
    canWithdraw: sides.length > 0 && isUnpaid(settlement.status),
  };
}
