import type { ServerContext } from '../context.ts';
import { runAfterCommit } from '../db/transaction.ts';
import type { SocketEvent } from './socket-events.ts';

// Inside a transaction, every operation in this file takes effect after the commit.

export const getEventRoom = (eventId: string): string => `event:${eventId}`;
export const getUserRoom = (userId: string): string => `user:${userId}`;
export const getSessionRoom = (sessionId: string): string => `session:${sessionId}`;

export function emitToEvent<Payload>(
  context: ServerContext,
  eventId: string,
  socketEvent: SocketEvent<Payload>,
  payload: NoInfer<Payload>,
): void {
  emitToRooms(context, [getEventRoom(eventId)], socketEvent, payload);
}

export function emitToUsers<Payload>(
  context: ServerContext,
  userIds: string[],
  socketEvent: SocketEvent<Payload>,
  payload: NoInfer<Payload>,
): void {
  emitToRooms(context, userIds.map(getUserRoom), socketEvent, payload);
}

function emitToRooms(
  context: ServerContext,
  rooms: string[],
  socketEvent: SocketEvent,
  payload: unknown,
): void {
  // Socket.IO broadcasts to every socket when the room list is empty.
  if (rooms.length === 0) return;
  const publicPayload = socketEvent.payload.parse(payload);
  runAfterCommit(context, () =>
    context.socketServer.to(rooms).emit(socketEvent.name, publicPayload),
  );
}

export function joinEventRoom(context: ServerContext, eventId: string, userId: string): void {
  runAfterCommit(context, () =>
    context.socketServer.in(getUserRoom(userId)).socketsJoin(getEventRoom(eventId)),
  );
}

export function leaveEventRoom(context: ServerContext, eventId: string, userId: string): void {
  runAfterCommit(context, () =>
    context.socketServer.in(getUserRoom(userId)).socketsLeave(getEventRoom(eventId)),
  );
}

export function disconnectSession(context: ServerContext, sessionId: string): void {
  runAfterCommit(context, () =>
    context.socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true),
  );
}
