import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../context.ts';
import type { EventRow, ParticipantRow } from '../../db/tables/events.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ForbiddenError, IdConflictError, ValidationError } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import {
  emitEventUpdate,
  findMembership,
  getPermissions,
  requireOrganiser,
  requireParticipant,
} from '../access/index.ts';
import { createEventChat, postSystemMessage } from '../chats/index.ts';
import {
  addParticipant,
  applyJoiningRole,
  countActiveParticipants,
  runWithEventLock,
} from '../participants/index.ts';
import { getAvatarUrl } from '../users/index.ts';
import { selectEventList, type EventListRow } from './list-repository.ts';
import { insertEvent, isUserVerified, saveEvent } from './repository.ts';
import {
  clearPriceIfFree,
  getEventStatus,
  listChangedFields,
  validateEvent,
  validateStatusChange,
} from './rules.ts';
import {
  eventCursorSchema,
  type Event,
  type EventChanges,
  type EventInput,
  type EventListItem,
} from './schemas.ts';

function serializeEvent(event: EventRow, role: ParticipantRow['role']): Event {
  return { ...event, status: getEventStatus(event), role, permissions: getPermissions(role) };
}

function serializeListItem(row: EventListRow): EventListItem {
  const { count, previews } = row.activeParticipants;
  return {
    ...serializeEvent(row.event, row.role),
    balances: row.balances,
    participantCount: count,
    participantPreviews: previews.map(({ avatarKey, ...preview }) => ({
      ...preview,
      avatarUrl: getAvatarUrl(avatarKey),
    })),
  };
}

async function requireVerifiedOwnerIfPaid(context: ServerContext, event: EventRow): Promise<void> {
  if (!event.isPaid || event.status !== 'published') return;
  if (!(await isUserVerified(context.db, event.ownerId))) {
    throw new ForbiddenError(
      'verification_required',
      'the owner of a published paid event must be verified',
    );
  }
}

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
  input: EventInput,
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

    await createEventChat(context, { id: event.chatId, eventId: event.id });
    await addParticipant(context, event, { userId: callerId, role: 'organiser' });
    return serializeEvent(event, 'organiser');
  });
}

export function updateEvent(
  context: ServerContext,
  callerId: string,
  eventId: string,
  changes: EventChanges,
): Promise<Event> {
  return runWithEventLock(context, eventId, async (context) => {
    const membership = await requireOrganiser(context, eventId, callerId, 'editEvent');
    const { event: previous, participant } = membership;
    const event = clearPriceIfFree({ ...previous, ...changes });
    const fields = listChangedFields(previous, event);
    if (fields.length === 0) return serializeEvent(event, participant.role);

    validateStatusChange(previous, event);
    await requireVerifiedOwnerIfPaid(context, event);
    validateEvent(event);
    await validateCapacity(context, event);

    await saveEvent(context.db, event);
    if (event.type !== previous.type) await applyJoiningRole(context, event);
    if (previous.status !== 'draft') {
      await postSystemMessage(context, event, callerId, { type: 'eventUpdated', fields });
    }
    emitEventUpdate(context, eventId, 'event');
    return serializeEvent(event, participant.role);
  });
}
