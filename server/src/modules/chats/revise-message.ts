import { isDeepStrictEqual } from 'node:util';

import type { ServerContext } from '../../context.ts';
import type { ChatRow } from '../../db/tables/chats.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { runTransaction } from '../../db/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { emitToEvent } from '../../realtime/rooms.ts';
import type { SocketEvent } from '../../realtime/socket-events.ts';
import { findMessage, lockChat, updateMessage, type MessageChanges } from './message-repository.ts';
import type { Message } from './schemas.ts';
import { messageUpdateSocketEvent } from './socket-events.ts';

export type ChatReference = Pick<ChatRow, 'id' | 'eventId'>;

async function lockMessage(
  context: ServerContext,
  chatId: string,
  messageId: string,
): Promise<Message> {
  await lockChat(context.db, chatId);
  const message = await findMessage(context.db, messageId);
  if (!message) throw new NotFoundError('message', messageId);
  return message;
}

/**
 * Changes a message under its chat's row lock, so that concurrent changes build on each other.
 * A change without effect takes no revision, and a late change to a deleted message is ignored.
 */
export function reviseMessage(
  context: ServerContext,
  chat: ChatReference,
  messageId: string,
  getChanges: (message: Message) => MessageChanges,
  socketEvent: SocketEvent<Message> = messageUpdateSocketEvent,
): Promise<Message> {
  return runTransaction(context, async (context) => {
    const message = await lockMessage(context, chat.id, messageId);
    const changes = message.deletedAt ? {} : getChanges(message);
    if (isDeepStrictEqual({ ...message, ...changes }, message)) return message;

    const revisedMessage = await updateMessage(context.db, message, changes);
    emitToEvent(context, chat.eventId, socketEvent, revisedMessage);
    return revisedMessage;
  });
}

/** Also applies to a deleted message, whose side chat stays open. Call it in a transaction. */
export async function incrementReplyCount(
  context: ServerContext,
  chat: ChatReference,
  messageId: string,
  increment: number,
): Promise<void> {
  const message = await lockMessage(context, chat.id, messageId);
  const replyCount = message.replyCount + increment;
  const revisedMessage = await updateMessage(context.db, message, { replyCount });
  emitToEvent(context, chat.eventId, messageUpdateSocketEvent, revisedMessage);
}

export async function unpinMessage(
  context: ServerContext,
  event: Pick<EventRow, 'id' | 'chatId'>,
  messageId: string,
): Promise<void> {
  const chat = { id: event.chatId, eventId: event.id };
  await reviseMessage(context, chat, messageId, () => ({ isPinned: false }));
}
