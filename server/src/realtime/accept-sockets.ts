import { and, eq } from 'drizzle-orm';
import type { Socket } from 'socket.io';

import type { ServerContext } from '../context.ts';
import { participants } from '../db/tables/events.ts';
import { authenticateToken, type Caller } from '../http/authentication.ts';
import { ApiError } from '../http/errors.ts';
import type { RequestLimiter } from '../http/rate-limit.ts';
import { parseInput } from '../http/validation.ts';
import { getEventRoom, getSessionRoom, getUserRoom } from './rooms.ts';
import type { SocketHandler } from './socket-events.ts';

interface SocketAccess {
  caller: Caller;
  rooms: string[];
}

async function loadSocketAccess(context: ServerContext, socket: Socket): Promise<SocketAccess> {
  const caller = await authenticateToken(context.db, socket.handshake.auth.token);
  const memberships = await context.db
    .select({ eventId: participants.eventId })
    .from(participants)
    .where(and(eq(participants.userId, caller.userId), eq(participants.status, 'active')));
  const eventRooms = memberships.map(({ eventId }) => getEventRoom(eventId));
  return {
    caller,
    rooms: [getUserRoom(caller.userId), getSessionRoom(caller.sessionId), ...eventRooms],
  };
}

/** Applies a join, removal or sign-out that committed between the handshake and the connection. */
async function reconcileRooms(context: ServerContext, socket: Socket): Promise<void> {
  const handshakeAccess: SocketAccess = socket.data;
  const { rooms } = await loadSocketAccess(context, socket);
  await socket.join(rooms.filter((room) => !handshakeAccess.rooms.includes(room)));
  for (const room of handshakeAccess.rooms) {
    if (!rooms.includes(room)) await socket.leave(room);
  }
}

function describeError(context: ServerContext, error: unknown): { code: string; message: string } {
  if (error instanceof ApiError) return { code: error.code, message: error.message };
  context.logger.error({ error }, 'socket operation failed');
  return { code: 'internal_error', message: 'the operation failed on the server' };
}

/** Authenticates each socket, joins it to its rooms and attaches `handlers`. */
export function acceptSockets(
  context: ServerContext,
  handlers: SocketHandler[],
  limitRequest: RequestLimiter,
): void {
  async function runHandler(
    handler: SocketHandler,
    caller: Caller,
    input: unknown,
  ): Promise<object> {
    try {
      await limitRequest(`socket:${caller.userId}`);
      await handler.handle(context, caller, parseInput(handler.payload, input));
      return {};
    } catch (error) {
      return { error: describeError(context, error) };
    }
  }

  context.socketServer.use((socket, next) => {
    loadSocketAccess(context, socket).then(
      (access) => {
        socket.data = access;
        next();
      },
      (error: unknown) => next(new Error(describeError(context, error).code)),
    );
  });

  context.socketServer.on('connection', (socket) => {
    const { caller, rooms }: SocketAccess = socket.data;
    // Joining before the client sees `connect` leaves no gap after its catch-up request.
    void socket.join(rooms);
    // Closing the transport makes the client reconnect and repeat the handshake.
    reconcileRooms(context, socket).catch(() => socket.conn.close());

    for (const handler of handlers) {
      socket.on(handler.name, async (input: unknown, acknowledge: unknown) => {
        const acknowledgement = await runHandler(handler, caller, input);
        if (typeof acknowledge === 'function') acknowledge(acknowledgement);
      });
    }
  });
}
