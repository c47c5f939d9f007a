import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../context.ts';
import type { EventRow, ParticipantRow } from '../../db/tables/events.ts';
import { runTransaction } from '../../db/transaction.ts';
import { IdConflictError } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { findMembership, getPermissions, requireParticipant } from '../access/index.ts';
import { createEventChat } from '../chats/index.ts';
import { addParticipant, requireVerifiedOwnerIfPaid } from '../participants/index.ts';
import { savePlan } from '../plans/index.ts';
import { getAvatarUrl } from '../users/index.ts';
import { selectEventList, type EventListRow } from './list-repository.ts';
import { insertEvent } from './repository.ts';
import { clearPriceIfFree, getEventStatus, validateEvent } from './rules.ts';
import { eventCursorSchema, type Event, type EventInput, type EventListItem } from './schemas.ts';

/** The fields are listed because a spread is the slowest step of the event list on Node 20. */
export function serializeEvent(event: EventRow, role: ParticipantRow['role']): Event {
  return {
    id: event.id,
    ownerId: event.ownerId,
    chatId: event.chatId,
    title: event.title,
    type: event.type,
    startAt: event.startAt,
    endAt: event.endAt,
    timezone: event.timezone,
    origin: event.origin,
    meetup: event.meetup,
    isPaid: event.isPaid,
    priceMinor: event.priceMinor,
    currency: event.currency,
    capacity: event.capacity,
    status: getEventStatus(event),
    role,
    permissions: getPermissions(role),
  };
}

function serializeListItem(row: EventListRow): EventListItem {
  return Object.assign(serializeEvent(row, row.role), {
    balances: row.balances,
    distanceM: row.distanceM,
    participantCount: row.participantCount,
    participantPreviews: row.participantPreviews.map(
      ({ userId, displayName, avatarKey, joinIndex }) => ({
        userId,
        displayName,
        avatarUrl: getAvatarUrl(avatarKey),
        joinIndex,
      }),
    ),
  });
}

export async function getEvent(
  context: ServerContext,
  callerId: string,
  eventId: string,
): Promise<Event> {
  const { event, participant } = await requireParticipant(context, eventId, callerId);
  return serializeEvent(event, participant.role);
}

export async function listEvents(
  context: ServerContext,
  callerId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<EventListItem>> {
  const sortKey = decodeCursor(cursor, eventCursorSchema);
  const rows = await selectEventList(context.db, callerId, limit + 1, sortKey);
  return buildPage(rows.map(serializeListItem), limit, ({ endAt, id }) => ({ endAt, id }));
}

async function getReplayedEvent(
  context: ServerContext,
  callerId: string,
  eventId: string,
): Promise<Event> {
  const membership = await findMembership(context.db, eventId, callerId);
  if (membership?.event.ownerId !== callerId) throw new IdConflictError(eventId);
  return serializeEvent(membership.event, membership.participant.role);
}

export function createEvent(
  context: ServerContext,
  callerId: string,
  { plan, ...input }: EventInput,
): Promise<Event> {
  const event = clearPriceIfFree({
    meetup: null,
    capacity: null,
    ...input,
    ownerId: callerId,
    chatId: randomUUID(),
    createdAt: new Date().toISOString(),
  });

  return runTransaction(context, async (context) => {
    await requireVerifiedOwnerIfPaid(context, event);
    validateEvent(event);
    const isInserted = await insertEvent(context.db, event);
    if (!isInserted) return getReplayedEvent(context, callerId, event.id);

    if (plan) await savePlan(context, event, plan);
    await createEventChat(context, { id: event.chatId, eventId: event.id });
    await addParticipant(context, event, { userId: callerId, role: 'organiser' });
    return serializeEvent(event, 'organiser');
  });
}
