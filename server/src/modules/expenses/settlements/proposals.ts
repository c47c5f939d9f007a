import type { ServerContext } from '../../../context.ts';
import { applyPayments, calculateTransfers } from '../balances/calculate-transfers.ts';
import { getLedgerState } from '../balances/repository.ts';
import type { Transfer } from '../balances/schemas.ts';
import { listUnpaidSettlements, replaceProposalAmounts } from './repository.ts';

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

/** Gives each proposal the part of its transfer that no other settlement covers, or withdraws it. */
export async function refreshProposals(context: ServerContext, eventId: string): Promise<void> {
  const unpaidSettlements = await listUnpaidSettlements(context.db, eventId);
  const proposals = unpaidSettlements.filter(({ status }) => status === 'proposed');
  if (proposals.length === 0) return;

  const transfers = await listOpenTransfers(context, eventId);
  const disputedSettlements = unpaidSettlements.filter(({ status }) => status === 'disputed');
  const replacements = proposals.map((proposal) => {
    // A claim can leave two proposals with the same parties.
    const isDuplicate = findMatchingTransfer(proposals, proposal) !== proposal;
    const transfer = isDuplicate ? undefined : findMatchingTransfer(transfers, proposal);
    const amountMinor = transfer ? getUncoveredAmount(transfer, disputedSettlements) : 0;
    return { id: proposal.id, amountMinor: amountMinor > 0 ? amountMinor : undefined };
  });
  await replaceProposalAmounts(context.db, replacements);
}
