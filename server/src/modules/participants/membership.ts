import type { ServerContext } from '../../context.ts';
import type { EventRow, ParticipantRow } from '../../db/tables/events.ts';
import { ConflictError } from '../../http/errors.ts';
import { emitToUsers, joinEventRoom, leaveEventRoom } from '../../realtime/rooms.ts';
import { emitEventUpdate, eventUpdateSocketEvent } from '../access/index.ts';
import { removeCallMember } from '../calls/index.ts';
import { postSystemMessage } from '../chats/index.ts';
import { endLocationSharing } from '../locations/index.ts';
import { buildCarriedOverPayment } from './payments/rules.ts';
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

/** The changed users also refetch the event, which holds their role, even outside its room. */
export function emitParticipantsUpdate(
  context: ServerContext,
  eventId: string,
  changedUserIds: string[],
): void {
  emitToUsers(context, changedUserIds, eventUpdateSocketEvent, { eventId, resource: 'event' });
  emitEventUpdate(context, eventId, 'participants');
}

export async function changeParticipant(
  context: ServerContext,
  participant: ParticipantRow,
  changes: Partial<ParticipantRow>,
): Promise<void> {
  await updateParticipant(context.db, participant, changes);
  emitParticipantsUpdate(context, participant.eventId, [participant.userId]);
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
  emitParticipantsUpdate(context, eventId, [userId]);
}

/** Restores a removed participant with their `joinIndex`, but without an organiser's rights. */
export async function reactivateParticipant(
  context: ServerContext,
  event: EventRow,
  participant: ParticipantRow,
): Promise<void> {
  await requireFreeCapacity(context, event);
  joinEventRoom(context, event.id, participant.userId);
  await changeParticipant(context, participant, {
    ...buildCarriedOverPayment(participant),
    role: participant.role === 'coOrganiser' ? getJoiningRole(event.type) : participant.role,
    status: 'active',
    hasLeft: false,
    removedAt: null,
  });
}

/** If `actorId` is the participant, they have left, and can rejoin by a link. */
export async function deactivateParticipant(
  context: ServerContext,
  event: EventRow,
  participant: ParticipantRow,
  actorId: string,
): Promise<void> {
  const { userId } = participant;
  // The order matters: the removed user receives the updates, but not the chat line.
  await changeParticipant(context, participant, {
    status: 'removed',
    hasLeft: actorId === userId,
    removedAt: new Date().toISOString(),
  });
  leaveEventRoom(context, event.id, userId);
  await endLocationSharing(context, event.id, userId);
  await removeCallMember(context, event, userId);
  await postSystemMessage(context, event, actorId, { type: 'participantRemoved', userId });
}

/** Switches between `member` and `familyMember` after a change of `event.type`. */
export async function applyJoiningRole(context: ServerContext, event: EventRow): Promise<void> {
  await updateJoiningRoles(context.db, event.id, getJoiningRole(event.type));
  emitEventUpdate(context, event.id, 'participants');
}
