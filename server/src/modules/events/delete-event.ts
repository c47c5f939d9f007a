import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { leaveEventRoom } from '../../realtime/rooms.ts';
import { emitEventUpdate, listActiveUserIds, requireOrganiser } from '../access/index.ts';
import { hasOpenBalance } from '../expenses/index.ts';
import { listPaymentStatuses } from '../participants/index.ts';
import { anonymizeGuests } from '../users/index.ts';
import { deleteEventRow, lockEventForDeletion } from './repository.ts';
import { getEventStatus } from './rules.ts';

/** A fee for an event that has not ended counts too: deleting it would leave the fee owed. */
async function hasOpenRefund(context: ServerContext, event: EventRow): Promise<boolean> {
  const statuses = await listPaymentStatuses(context.db, event.id);
  return (
    statuses.includes('refundPending') ||
    (statuses.includes('paid') && getEventStatus(event) !== 'ended')
  );
}

export function deleteEvent(
  context: ServerContext,
  callerId: string,
  eventId: string,
): Promise<void> {
  return runTransaction(context, async (context) => {
    await lockEventForDeletion(context.db, eventId);
    const { event } = await requireOrganiser(context, eventId, callerId, 'deleteEvent');
    if (await hasOpenBalance(context, eventId)) {
      throw new ConflictError('event_has_open_balance', 'a participant has a non-zero balance');
    }
    if (await hasOpenRefund(context, event)) {
      throw new ConflictError('event_has_open_refund', 'an entry fee has not been refunded');
    }

    const userIds = await listActiveUserIds(context.db, eventId);
    await anonymizeGuests(context.db, eventId);
    await deleteEventRow(context.db, eventId);
    emitEventUpdate(context, eventId, 'event');
    emitEventUpdate(context, eventId, 'participants');
    // The id can be used again, so its room must be empty.
    for (const userId of userIds) leaveEventRoom(context, eventId, userId);
  });
}
