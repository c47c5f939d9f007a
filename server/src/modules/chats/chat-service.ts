import { z } from 'zod';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { idSchema, instantInputSchema } from '../../http/schemas.ts';
import { emitToUsers } from '../../realtime/rooms.ts';
import { saveChatMute } from '../notifications/index.ts';
import { requireChatAccess } from './chat-access.ts';
import { findChat, findChats, insertChat, type ChatSortKey } from './chat-repository.ts';
import { advanceReadMarker } from './read-marker-repository.ts';
import type { Chat } from './schemas.ts';
import { chatUpdateSocketEvent } from './socket-events.ts';

const chatSortKeySchema = z.tuple([instantInputSchema, idSchema]);

/** Creates the main chat of an event that is already inserted. */
export function createEventChat(
  context: ServerContext,
  { id, eventId }: { id: string; eventId: string },
): Promise<void> {
  return insertChat(context.db, { id, eventId });
}

export async function listChats(
  context: ServerContext,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Chat>> {
  const before = decodeCursor(cursor, chatSortKeySchema);
  const chats = await findChats(context.db, userId, limit + 1, before);
  return buildPage(chats, limit, (chat): ChatSortKey => [chat.lastActivityAt, chat.id]);
}

export async function getChat(
  context: ServerContext,
  userId: string,
  chatId: string,
): Promise<Chat> {
  await requireChatAccess(context, chatId, userId);
  const chat = await findChat(context.db, chatId, userId);
  if (!chat) throw new NotFoundError('chat', chatId);
  return chat;
}

export async function markChatRead(
  context: ServerContext,
  userId: string,
  chatId: string,
  requestedSequence: number,
): Promise<void> {
  const { chat } = await requireChatAccess(context, chatId, userId);
  const sequence = Math.min(requestedSequence, chat.lastSequence);
  await runTransaction(context, ({ db }) => advanceReadMarker(db, { chatId, userId, sequence }));
  emitToUsers(context, [userId], chatUpdateSocketEvent, { chatId, readSequence: sequence });
}

/** A main chat and its side chats are muted together. */
export async function setChatMute(
  context: ServerContext,
  userId: string,
  chatId: string,
  isMuted: boolean,
): Promise<void> {
  const { chat } = await requireChatAccess(context, chatId, userId);
  await saveChatMute(context.db, { chatId: chat.parentChatId ?? chatId, userId, isMuted });
  emitToUsers(context, [userId], chatUpdateSocketEvent, { chatId, isMuted });
}
