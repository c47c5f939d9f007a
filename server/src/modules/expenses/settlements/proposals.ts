import type { ServerContext } from '../../../context.ts';
import { applyPayments, calculateTransfers } from '../balances/calculate-transfers.ts';
import { getLedgerState } from '../balances/repository.ts';
import type { Transfer } from '../balances/schemas.ts';
import { listProposals, replaceProposalAmounts } from './repository.ts';

function hasSameParties(first: Transfer, second: Transfer): boolean {
  return (
    first.fromId === second.fromId &&
    first.toId === second.toId &&
    first.currency === second.currency
  );
}

/** Finds the transfer with the same sender, recipient and currency as `target`. */
export function findMatchingTransfer(
  transfers: Transfer[],
  target: Transfer,
): Transfer | undefined {
  return transfers.find((transfer) => hasSameParties(transfer, target));
}

export function getUncoveredAmount(transfer: Transfer, settlements: Transfer[]): number {
  return settlements
    .filter((settlement) => hasSameParties(settlement, transfer))
    .reduce((restMinor, settlement) => restMinor - settlement.amountMinor, transfer.amountMinor);
}

export async function listOpenTransfers(
  context: ServerContext,
  eventId: string,
): Promise<Transfer[]> {
  const { balances, payments } = await getLedgerState(context.db, eventId);
  return calculateTransfers(applyPayments(balances, payments));
}

/** Gives each unpaid proposal the amount of its current transfer, or withdraws it if it has none. */
export async function refreshProposals(context: ServerContext, eventId: string): Promise<void> {
  const proposals = await listProposals(context.db, eventId);
  if (proposals.length === 0) return;

  const transfers = await listOpenTransfers(context, eventId);
  const replacements = proposals.map((proposal) => ({
    id: proposal.id,
    amountMinor: findMatchingTransfer(transfers, proposal)?.amountMinor,
  }));
  await replaceProposalAmounts(context.db, replacements);
}
