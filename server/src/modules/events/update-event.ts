import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { ConflictError, ValidationError } from '../../http/errors.ts';
import { emitEventUpdate, listActiveUserIds, requireOrganiser } from '../access/index.ts';
import { postSystemMessage, type SystemPayload } from '../chats/index.ts';
import { endLocationSharing } from '../locations/index.ts';
import { createPushService } from '../notifications/index.ts';
import {
  applyJoiningRole,
  countActiveParticipants,
  listPaymentStatuses,
  requireNotCancelled,
  requireVerifiedOwnerIfPaid,
  runWithEventLock,
  startAllRefunds,
} from '../participants/index.ts';
import { updatePlan } from '../plans/index.ts';
import { saveEvent } from './repository.ts';
import { applyStatus, clearPriceIfFree, listChangedFields, validateEvent } from './rules.ts';
import type { Event, EventChanges } from './schemas.ts';
import { serializeEvent } from './service.ts';

async function validateCapacity(context: ServerContext, { id, capacity }: EventRow): Promise<void> {
  if (capacity === null) return;
  const participantCount = await countActiveParticipants(context.db, id);
  if (capacity < participantCount) {
    throw new ValidationError(
      'capacity_too_low',
      `capacity ${capacity} is below the participant count ${participantCount}`,
      { participantCount },
    );
  }
}

/** Recorded fees have no currency of their own, and only a paid event can refund them. */
async function validateFeeChange(
  context: ServerContext,
  previous: EventRow,
  event: EventRow,
): Promise<void> {
  const isCurrencyChanged = event.currency !== previous.currency;
  const isMadeFree = previous.isPaid && !event.isPaid;
  if (!isCurrencyChanged && !isMadeFree) return;

  const statuses = await listPaymentStatuses(context.db, event.id);
  const allowedStatuses = isCurrencyChanged ? ['none'] : ['none', 'refunded'];
  if (statuses.some((status) => !allowedStatuses.includes(status))) {
    throw new ConflictError(
      'fees_recorded',
      'isPaid and currency are fixed while fees are recorded',
    );
  }
}

async function validateChange(
  context: ServerContext,
  previous: EventRow,
  event: EventRow,
): Promise<void> {
  requireNotCancelled(previous);
  await requireVerifiedOwnerIfPaid(context, event);
  validateEvent(event);
  await validateCapacity(context, event);
  await validateFeeChange(context, previous, event);
}

async function applyCancellation(
  context: ServerContext,
  event: EventRow,
  callerId: string,
): Promise<void> {
  await startAllRefunds(context, event);
  await endLocationSharing(context, event.id);
  const userIds = await listActiveUserIds(context.db, event.id);
  await createPushService(context).send(
    userIds.filter((userId) => userId !== callerId),
    event.title,
    'The organiser has cancelled this event.',
    { type: 'event', path: `/events/${event.id}` },
  );
}

function describeChange(status: EventChanges['status'], fields: string[]): SystemPayload {
  if (status === 'cancelled') return { type: 'eventCancelled' };
  if (status === 'ended' && fields.includes('endAt')) return { type: 'eventEnded' };
  return { type: 'eventUpdated', fields };
}

export function updateEvent(
  context: ServerContext,
  callerId: string,
  eventId: string,
  { status, plan, ...changes }: EventChanges,
): Promise<Event> {
  const permission = status === 'cancelled' ? 'cancelEvent' : 'editEvent';
  return runWithEventLock(context, eventId, async (context) => {
    const membership = await requireOrganiser(context, eventId, callerId, permission);
    const { event: previous, participant } = membership;
    const event = applyStatus(clearPriceIfFree({ ...previous, ...changes }), status);
    const fields: string[] = listChangedFields(previous, event);
    if (fields.length > 0 || plan) await validateChange(context, previous, event);
    if (await updatePlan(context, previous, event, { ...changes, plan })) fields.push('plan');
    if (fields.length === 0) return serializeEvent(event, participant.role);

    await saveEvent(context.db, event);
    if (event.type !== previous.type) await applyJoiningRole(context, event);
    if (event.status === 'cancelled') await applyCancellation(context, event, callerId);
    if (previous.status !== 'draft') {
      await postSystemMessage(context, event, callerId, describeChange(status, fields));
    }
    emitEventUpdate(context, eventId, 'event');
    return serializeEvent(event, participant.role);
  });
}
