import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { Caller } from '../../http/authentication.ts';
import {
  ConflictError,
  ForbiddenError,
  IdConflictError,
  NotFoundError,
} from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { emitToEvent } from '../../realtime/rooms.ts';
import {
  emitEventUpdate,
  findMembership,
  hasPermission,
  requireParticipant,
  type Membership,
} from '../access/index.ts';
import { postSystemMessage, unpinMessage } from '../chats/index.ts';
import { sendRaisedPush, sendResolvedPush, sendResponsePush } from './pushes.ts';
import {
  findLastSharedPosition,
  findSos,
  insertResponse,
  insertSos,
  listUnresolvedSos,
  markResolved,
  setMessageId,
  updatePosition,
  type StoredSos,
} from './repository.ts';
import { getReportedPosition, limitToNow } from './rules.ts';
import {
  newSosSocketEvent,
  sosSortKeySchema,
  type Sos,
  type SosInput,
  type SosPosition,
} from './schemas.ts';

async function requireSos(context: ServerContext, sosId: string): Promise<StoredSos> {
  const sos = await findSos(context.db, sosId);
  if (!sos) throw new NotFoundError('sos', sosId);
  return sos;
}

async function requireSosAccess(
  context: ServerContext,
  sosId: string,
  userId: string,
): Promise<Membership & { sos: StoredSos }> {
  const sos = await requireSos(context, sosId);
  const membership = await findMembership(context.db, sos.eventId, userId);
  if (membership?.participant.status !== 'active') throw new NotFoundError('sos', sosId);
  return { ...membership, sos };
}

/** It is also accepted after the event's end, since people can still be out. */
export async function raiseSos(
  context: ServerContext,
  userId: string,
  eventId: string,
  input: SosInput,
): Promise<Sos> {
  const { event } = await requireParticipant(context, eventId, userId);
  const { id } = input;
  const at = limitToNow(input.at);
  const position =
    getReportedPosition(input) ?? (await findLastSharedPosition(context.db, eventId, userId));

  return runTransaction(context, async (context) => {
    const isNew = await insertSos(context.db, { id, eventId, userId, at, ...position });
    const sos = await requireSos(context, id);
    if (sos.userId !== userId || sos.eventId !== eventId) throw new IdConflictError(id);
    if (!isNew) return sos;

    emitToEvent(context, eventId, newSosSocketEvent, sos);
    await sendRaisedPush(context, sos, event.timezone);
    const message = await postSystemMessage(
      context,
      event,
      userId,
      { type: 'sosRaised', sosId: id, at },
      { isPinned: true },
    );
    await setMessageId(context.db, id, message.id);
    return sos;
  });
}

export async function updateSosPosition(
  context: ServerContext,
  userId: string,
  sosId: string,
  input: SosPosition,
): Promise<Sos> {
  const { sos } = await requireSosAccess(context, sosId, userId);
  if (sos.userId !== userId)
    throw new ForbiddenError(
      'permission_denied',
      'only the sender can update the position of an SOS',
    );

  const position = getReportedPosition({ ...input, at: sos.at });
  if (!position) return sos;
  await updatePosition(context.db, sosId, position);
  emitEventUpdate(context, sos.eventId, 'sos');
  return requireSos(context, sosId);
}

/** A repeated response, or one that arrives after the SOS is resolved, has no effect. */
export async function respondToSos(
  context: ServerContext,
  caller: Caller,
  sosId: string,
): Promise<Sos> {
  const { sos, event } = await requireSosAccess(context, sosId, caller.userId);
  if (sos.userId === caller.userId)
    throw new ConflictError('own_sos', 'the sender cannot respond to their own SOS');
  if (sos.resolvedAt) return sos;

  await runTransaction(context, async (context) => {
    if (!(await insertResponse(context.db, sosId, caller.userId))) return;
    emitEventUpdate(context, event.id, 'sos');
    await sendResponsePush(context, sos, caller);
    await postSystemMessage(context, event, caller.userId, {
      type: 'sosResponded',
      sosId,
      userId: sos.userId,
    });
  });
  return requireSos(context, sosId);
}

export async function resolveSos(
  context: ServerContext,
  caller: Caller,
  sosId: string,
): Promise<Sos> {
  const { sos, event, participant } = await requireSosAccess(context, sosId, caller.userId);
  if (sos.userId !== caller.userId && !hasPermission(participant.role, 'moderateContent')) {
    throw new ForbiddenError(
      'permission_denied',
      'only the sender or an organiser can resolve an SOS',
    );
  }

  await runTransaction(context, async (context) => {
    if (!(await markResolved(context.db, sosId))) return;
    emitEventUpdate(context, event.id, 'sos');
    await sendResolvedPush(context, sos, caller);
    if (sos.messageId) await unpinMessage(context, event, sos.messageId);
    await postSystemMessage(context, event, caller.userId, {
      type: 'sosResolved',
      sosId,
      userId: sos.userId,
    });
  });
  return requireSos(context, sosId);
}

export async function listOpenSos(
  context: ServerContext,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Sos>> {
  const rows = await listUnresolvedSos(
    context.db,
    userId,
    limit + 1,
    decodeCursor(cursor, sosSortKeySchema),
  );
  return buildPage(rows, limit, ({ at, id }) => [at, id]);
}
