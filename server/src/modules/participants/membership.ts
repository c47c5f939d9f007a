import type { ServerContext } from '../../context.ts';
import type { EventRow, ParticipantRow } from '../../db/tables/events.ts';
import { ConflictError } from '../../http/errors.ts';
import { emitToUsers, joinEventRoom, leaveEventRoom } from '../../realtime/rooms.ts';
import { emitEventUpdate, eventUpdateSocketEvent } from '../access/index.ts';
import { postSystemMessage } from '../chats/index.ts';
import {
  countActiveParticipants,
  insertParticipant,
  updateJoiningRoles,
  updateParticipant,
} from './repository.ts';
import { getJoiningRole, getParticipantLimit } from './rules.ts';

// These functions check no access, and must be called inside `runWithEventLock`.

interface NewParticipant {
  userId: string;
  /** The default is the joining role of the event's type. */
  role?: ParticipantRow['role'];
  joinedVia?: string;
}

async function requireFreeCapacity(context: ServerContext, event: EventRow): Promise<void> {
  const limit = getParticipantLimit(event);
  if ((await countActiveParticipants(context.db, event.id)) >= limit) {
    throw new ConflictError('event_full', `the event has its limit of ${limit} participants`, {
      limit,
    });
  }
}

export async function addParticipant(
  context: ServerContext,
  event: EventRow,
  { userId, role = getJoiningRole(event.type), joinedVia }: NewParticipant,
): Promise<void> {
  await requireFreeCapacity(context, event);
  const eventId = event.id;
  await insertParticipant(context.db, { eventId, userId, role, joinedVia: joinedVia ?? null });

  joinEventRoom(context, eventId, userId);
  emitToUsers(context, [userId], eventUpdateSocketEvent, { eventId, resource: 'event' });
  emitEventUpdate(context, eventId, 'participants');
}

export async function deactivateParticipant(
  context: ServerContext,
  event: EventRow,
  participant: ParticipantRow,
  actorId: string,
): Promise<void> {
  const { eventId, userId } = participant;
  await updateParticipant(context.db, participant, {
    status: 'removed',
    removedAt: new Date().toISOString(),
  });

  // The order matters: the removed user receives both updates, but not the chat line.
  emitToUsers(context, [userId], eventUpdateSocketEvent, { eventId, resource: 'event' });
  emitEventUpdate(context, eventId, 'participants');
  leaveEventRoom(context, eventId, userId);
  await postSystemMessage(context, event, actorId, { type: 'participantRemoved', userId });
}

/** Switches between `member` and `familyMember` after a change of `event.type`. */
export async function applyJoiningRole(context: ServerContext, event: EventRow): Promise<void> {
  await updateJoiningRoles(context.db, event.id, getJoiningRole(event.type));
  emitEventUpdate(context, event.id, 'participants');
}
