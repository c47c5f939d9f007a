import { z } from 'zod';

import type { ServerContext } from '../../context.ts';
import { ConflictError } from '../../http/errors.ts';
import { idSchema } from '../../http/schemas.ts';
import { defineJob, enqueueJob } from '../../jobs/define-job.ts';
import { findMembership } from '../access/index.ts';
import { getEventStatus } from '../events/index.ts';
import { deactivateParticipant, replaceOwner, runWithEventLock } from '../participants/index.ts';
import { listActiveEventIds } from '../users/index.ts';
import {
  cancelEventRows,
  deleteEventRows,
  findSuccessorId,
  lockOwnedEvents,
  type OwnedEvent,
} from './event-repository.ts';

const MAX_LISTED_EVENT_COUNT = 50;

function isOrganiserNeeded({
  event,
  hasSuccessor,
  hasPaidFee,
  hasPendingRefund,
}: OwnedEvent): boolean {
  const isOver = ['ended', 'cancelled'].includes(getEventStatus(event));
  return hasPendingRefund || (!isOver && (hasSuccessor || hasPaidFee));
}

function getEventIds(ownedEvents: OwnedEvent[]): string[] {
  return ownedEvents.map(({ event }) => event.id);
}

async function leaveEvent(context: ServerContext, eventId: string, userId: string): Promise<void> {
  const membership = await findMembership(context.db, eventId, userId);
  if (membership?.participant.status !== 'active') return;

  const { event, participant } = membership;
  if (event.ownerId === userId) {
    const successorId = await findSuccessorId(context.db, eventId);
    if (successorId) await replaceOwner(context, event, successorId);
    else await cancelEventRows(context.db, [eventId]);
  }
  await deactivateParticipant(context, event, participant, userId);
}

/** Each event has its own transaction, because a long lock on a chat would delay an SOS. */
export const leaveEventsJob = defineJob({
  name: 'leave_deleted_user_events',
  payload: z.object({ userId: idSchema }),
  async run(context, { userId }) {
    for (const eventId of await listActiveEventIds(context.db, userId)) {
      await runWithEventLock(context, eventId, (context) => leaveEvent(context, eventId, userId));
    }
  },
});

/**
 * Call it in the transaction that marks the user as deleted. Events without a successor close
 * here and not in the job, so that nobody joins one in between.
 */
export async function leaveAllEvents(context: ServerContext, userId: string): Promise<void> {
  const ownedEvents = await lockOwnedEvents(context.db, userId);
  const blockingEvents = ownedEvents.filter(isOrganiserNeeded).slice(0, MAX_LISTED_EVENT_COUNT);
  if (blockingEvents.length > 0) {
    throw new ConflictError(
      'handover_required',
      'the caller organises events that are not over or have a fee to refund',
      { events: blockingEvents.map(({ event: { id, title } }) => ({ id, title })) },
    );
  }

  const unsharedEvents = ownedEvents.filter(({ hasOtherParticipant }) => !hasOtherParticipant);
  const eventsWithoutSuccessor = ownedEvents.filter(({ hasSuccessor }) => !hasSuccessor);
  await deleteEventRows(context.db, getEventIds(unsharedEvents));
  await cancelEventRows(context.db, getEventIds(eventsWithoutSuccessor));
  await enqueueJob(context, leaveEventsJob, { userId });
}
