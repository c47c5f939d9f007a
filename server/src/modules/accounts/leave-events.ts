import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { ConflictError } from '../../http/errors.ts';
import { findMembership } from '../access/index.ts';
import { getEventStatus } from '../events/index.ts';
import {
  deactivateParticipant,
  runWithEventLock,
  transferOwnership,
} from '../participants/index.ts';
import { listActiveEventIds } from '../users/index.ts';
import {
  cancelEventRow,
  deleteEventRow,
  selectOtherParticipants,
  type OtherParticipant,
} from './repository.ts';

/** Returns the first co-organiser, or else the first active participant who can sign in. */
function findSuccessor(others: OtherParticipant[]): OtherParticipant | undefined {
  const candidates = others.filter((other) => other.status === 'active' && !other.isPlaceholder);
  return candidates.find(({ role }) => role === 'coOrganiser') ?? candidates[0];
}

function isOrganiserNeeded(event: EventRow, others: OtherParticipant[]): boolean {
  const isOver = ['ended', 'cancelled'].includes(getEventStatus(event));
  const hasPendingRefund = others.some(({ paymentStatus }) => paymentStatus === 'refundPending');
  return hasPendingRefund || (!isOver && findSuccessor(others) !== undefined);
}

/** Returns the event, unchanged, if it still needs the user as its organiser. */
async function leaveEvent(
  context: ServerContext,
  eventId: string,
  userId: string,
): Promise<EventRow | undefined> {
  const membership = await findMembership(context.db, eventId, userId);
  if (membership?.participant.status !== 'active') return undefined;
  const { event, participant } = membership;
  const others = await selectOtherParticipants(context.db, eventId, userId);
  if (others.length === 0) {
    await deleteEventRow(context.db, eventId);
    return undefined;
  }

  if (event.ownerId === userId) {
    if (isOrganiserNeeded(event, others)) return event;
    const successor = findSuccessor(others);
    if (successor) await transferOwnership(context, event, successor.userId);
    else await cancelEventRow(context.db, eventId);
  }
  await deactivateParticipant(context, event, participant, userId);
  return undefined;
}

/** Call it in a transaction, so that a refusal also reverts the events that were already left. */
export async function leaveAllEvents(context: ServerContext, userId: string): Promise<void> {
  const blockingEvents: Pick<EventRow, 'id' | 'title'>[] = [];
  const eventIds = await listActiveEventIds(context.db, userId);
  // A fixed lock order prevents a deadlock between two deletions.
  for (const eventId of eventIds.sort()) {
    const event = await runWithEventLock(context, eventId, (context) =>
      leaveEvent(context, eventId, userId),
    );
    if (event) blockingEvents.push({ id: event.id, title: event.title });
  }

  if (blockingEvents.length > 0) {
    throw new ConflictError(
      'handover_required',
      'the caller organises events that are not over or have a pending refund',
      { events: blockingEvents },
    );
  }
}
