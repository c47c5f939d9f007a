import { z } from 'zod';

import { idSchema } from '../../http/schemas.ts';
import type { SocketEvent } from '../../realtime/socket-events.ts';
import { messageSchema, type Message } from './schemas.ts';

export const newMessageSocketEvent: SocketEvent<Message> = {
  name: 'message:new',
  payload: messageSchema,
};

export const messageUpdateSocketEvent: SocketEvent<Message> = {
  name: 'message:update',
  payload: messageSchema,
};

/** Sent instead of `message:update` when the change is a vote. */
export const pollVoteSocketEvent: SocketEvent<Message> = {
  name: 'poll:vote',
  payload: messageSchema,
};

const chatUpdateSchema = z
  .object({ chatId: idSchema, readSequence: z.int().optional(), isMuted: z.boolean().optional() })
  .meta({ id: 'ChatUpdate' });

/** Gives a user's devices the field of the user's own chat state that a request has set. */
export const chatUpdateSocketEvent: SocketEvent<z.infer<typeof chatUpdateSchema>> = {
  name: 'chat:update',
  payload: chatUpdateSchema,
};
