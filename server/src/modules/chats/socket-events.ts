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

/** Tells a user's devices that the user's own state of a chat, such as the read marker, changed. */
export const chatUpdateSocketEvent: SocketEvent<{ chatId: string }> = {
  name: 'chat:update',
  payload: z.object({ chatId: idSchema }).meta({ id: 'ChatUpdate' }),
};
