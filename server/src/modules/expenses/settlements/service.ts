import type { ServerContext } from '../../../context.ts';
import type { SettlementRow } from '../../../db/tables/expenses.ts';
import { runTransaction } from '../../../db/transaction.ts';
import {
  ConflictError,
  ForbiddenError,
  IdConflictError,
  NotFoundError,
} from '../../../http/errors.ts';
import { lockEvent } from '../../access/index.ts';
import type { Membership } from '../../access/index.ts';
import { listSettlementEntries, reverseEntries } from '../balances/ledger-entries.ts';
import { findLedgerMember, requireLedgerMember } from '../ledger-access.ts';
import { postLedgerEntries } from '../post-ledger-entries.ts';
import { notifyParties } from './notify-parties.ts';
import { loadParties, serializeSettlement, type Parties } from './parties.ts';
import { findMatchingTransfer, listOpenTransfers } from './proposals.ts';
import {
  findSettlement,
  insertSettlement,
  listProposals,
  markWithdrawn,
  updateSettlementRow,
} from './repository.ts';
import { isUnpaid, listActorSides, listAllowedStatuses, type Side } from './rules.ts';
import type { Settlement, SettlementInput, SettlementStatus, SettlementUpdate } from './schemas.ts';

interface SettlementAccess extends Membership {
  parties: Parties;
  sides: Side[];
}

async function requireParty(
  context: ServerContext,
  membership: Membership,
  { fromId, toId }: Pick<SettlementRow, 'fromId' | 'toId'>,
): Promise<SettlementAccess> {
  const parties = await loadParties(context, { eventId: membership.event.id, fromId, toId });
  const sides = listActorSides(membership.participant, parties);
  if (sides.length === 0) {
    throw new ForbiddenError('permission_denied', 'the caller acts for neither fromId nor toId');
  }
  return { ...membership, parties, sides };
}

/** Reads the settlement again under the ledger's lock, since it can change before that is held. */
async function lockSettlement(
  context: ServerContext,
  settlementId: string,
  userId: string,
): Promise<{ settlement: SettlementRow; access: SettlementAccess }> {
  const eventId = (await findSettlement(context.db, settlementId))?.eventId;
  const membership = eventId && (await findLedgerMember(context, eventId, userId));
  if (!membership) throw new NotFoundError('settlement', settlementId);

  await lockEvent(context.db, eventId);
  const settlement = await findSettlement(context.db, settlementId);
  if (!settlement) throw new NotFoundError('settlement', settlementId);
  return { settlement, access: await requireParty(context, membership, settlement) };
}

function requireTransition(
  from: SettlementStatus | 'new',
  to: SettlementStatus,
  sides: Side[],
): void {
  if (!listAllowedStatuses(from, sides).includes(to)) {
    throw new ConflictError(
      'settlement_transition_invalid',
      `the ${sides.join(' and ')} cannot change a ${from} settlement to ${to}`,
    );
  }
}

/** A proposal, and any settlement by a removed participant, must follow the settle-up plan. */
async function requirePlannedTransfer(
  context: ServerContext,
  eventId: string,
  input: SettlementInput,
): Promise<void> {
  const isPlanned = findMatchingTransfer(await listOpenTransfers(context, eventId), input);
  const isDuplicate =
    input.status === 'proposed' &&
    findMatchingTransfer(await listProposals(context.db, eventId), input);
  if (!isPlanned || isDuplicate) {
    throw new ConflictError(
      'transfer_not_planned',
      `the settlement plan has no ${input.currency} transfer from ${input.fromId} to ${input.toId}`,
    );
  }
}

function serializeForCaller(settlement: SettlementRow, access: SettlementAccess): Settlement {
  const { event, participant, parties } = access;
  return serializeSettlement({ settlement, eventTitle: event.title, actor: participant }, parties);
}

export function createSettlement(
  context: ServerContext,
  authorId: string,
  eventId: string,
  input: SettlementInput,
): Promise<Settlement> {
  return runTransaction(context, async (context) => {
    const membership = await requireLedgerMember(context, eventId, authorId);
    await lockEvent(context.db, eventId);

    const storedSettlement = await findSettlement(context.db, input.id);
    if (storedSettlement?.authorId === authorId && storedSettlement.eventId === eventId) {
      const access = await requireParty(context, membership, storedSettlement);
      return serializeForCaller(storedSettlement, access);
    }

    const access = await requireParty(context, membership, input);
    requireTransition('new', input.status, access.sides);
    if (input.status === 'proposed' || membership.participant.status === 'removed') {
      await requirePlannedTransfer(context, eventId, input);
    }

    const settlement = await insertSettlement(context.db, { ...input, eventId, authorId });
    if (!settlement) throw new IdConflictError(input.id);
    await postLedgerEntries(context, eventId, listSettlementEntries(settlement));
    await notifyParties(context, access, settlement, access.parties);
    return serializeForCaller(settlement, access);
  });
}

/** A withdrawn proposal can still be marked paid or confirmed, because the money has moved. */
export function updateSettlement(
  context: ServerContext,
  userId: string,
  settlementId: string,
  update: SettlementUpdate,
): Promise<Settlement> {
  return runTransaction(context, async (context) => {
    const { settlement, access } = await lockSettlement(context, settlementId, userId);
    if (settlement.status === update.status) return serializeForCaller(settlement, access);
    requireTransition(settlement.status, update.status, access.sides);

    // The recipient confirms or disputes the amount that the sender stated, and cannot change it.
    const amountMinor = isUnpaid(settlement.status) ? update.amountMinor : undefined;
    const updatedSettlement = await updateSettlementRow(context.db, settlementId, {
      ...update,
      amountMinor,
    });
    await postLedgerEntries(context, settlement.eventId, [
      ...reverseEntries(listSettlementEntries(settlement)),
      ...listSettlementEntries(updatedSettlement),
    ]);
    await notifyParties(context, access, updatedSettlement, access.parties);
    return serializeForCaller(updatedSettlement, access);
  });
}

export function withdrawSettlement(
  context: ServerContext,
  userId: string,
  settlementId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    const { settlement, access } = await lockSettlement(context, settlementId, userId);
    if (settlement.withdrawnAt) return;
    if (!isUnpaid(settlement.status)) {
      throw new ConflictError(
        'settlement_transition_invalid',
        `a ${settlement.status} settlement cannot be withdrawn`,
      );
    }

    const withdrawnSettlement = await markWithdrawn(context.db, settlementId);
    await postLedgerEntries(context, settlement.eventId, []);
    await notifyParties(context, access, withdrawnSettlement, access.parties);
  });
}
