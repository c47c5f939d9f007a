import type { ServerContext } from '../../../context.ts';
import type { SettlementRow } from '../../../db/tables/expenses.ts';
import { formatMoney } from '../../../money.ts';
import { emitToUsers } from '../../../realtime/rooms.ts';
import { eventUpdateSocketEvent, type Membership } from '../../access/index.ts';
import { createPushService } from '../../notifications/index.ts';
import type { Parties } from './parties.ts';

function describeSettlement(settlement: SettlementRow, parties: Parties): string {
  const sender = parties.sender.displayName;
  const recipient = parties.recipient.displayName;
  const amount = formatMoney(settlement.amountMinor, settlement.currency);

  if (settlement.withdrawnAt) return `${amount} from ${sender} to ${recipient} was withdrawn`;
  return {
    proposed: `${recipient} requested ${amount} from ${sender}`,
    paid: `${sender} paid ${recipient} ${amount}. Please confirm that it arrived.`,
    confirmed: `${recipient} confirmed ${amount} from ${sender}`,
    disputed: `${recipient} hasn't received ${amount} from ${sender}`,
  }[settlement.status];
}

/** Pushes to each party but the actor. The event's owner stands in for one without an account. */
export async function notifyParties(
  context: ServerContext,
  { event, participant: actor }: Membership,
  settlement: SettlementRow,
  parties: Parties,
): Promise<void> {
  const partyList = Object.values(parties);

  // A removed participant is not in the event's room.
  const removedUserIds = partyList.filter((party) => party.isRemoved).map((party) => party.userId);
  emitToUsers(context, removedUserIds, eventUpdateSocketEvent, {
    eventId: event.id,
    resource: 'expenses',
  });

  const userIds = new Set(
    partyList.map((party) => (party.hasAccount ? party.userId : event.ownerId)),
  );
  userIds.delete(actor.userId);
  await createPushService(context).send(
    [...userIds],
    event.title,
    describeSettlement(settlement, parties),
    {
      type: 'settlement',
      path: `/events/${event.id}/settle-up`,
    },
  );
}
