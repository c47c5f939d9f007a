import type { ServerContext } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { findChatAccess, insertChat, type ChatAccess } from './chat-repository.ts';
import { findMessage } from './message-repository.ts';
import type { Message } from './schemas.ts';

/** Each user message of a main chat has a side chat, whose row is inserted on first access. */
async function createSideChat(
  context: ServerContext,
  messageId: string,
  userId: string,
): Promise<ChatAccess | undefined> {
  const message = await findMessage(context.db, messageId);
  if (!message || message.kind === 'system') return undefined;
  const parentChat = (await findChatAccess(context.db, message.chatId, userId))?.chat;
  if (!parentChat || parentChat.parentChatId) return undefined;

  await insertChat(context.db, {
    id: messageId,
    eventId: parentChat.eventId,
    parentChatId: parentChat.id,
  });
  return findChatAccess(context.db, messageId, userId);
}

/** Throws 404 unless `userId` is an active participant of the chat's event. */
export async function requireChatAccess(
  context: ServerContext,
  chatId: string,
  userId: string,
): Promise<ChatAccess> {
  const access =
    (await findChatAccess(context.db, chatId, userId)) ??
    (await createSideChat(context, chatId, userId));
  if (!access) throw new NotFoundError('chat', chatId);
  return access;
}

/** Throws 404 unless `userId` can access the chat that holds the message. */
export async function requireMessageAccess(
  context: ServerContext,
  messageId: string,
  userId: string,
): Promise<ChatAccess & { message: Message }> {
  const message = await findMessage(context.db, messageId);
  const access = message && (await findChatAccess(context.db, message.chatId, userId));
  if (!access) throw new NotFoundError('message', messageId);
  return { ...access, message };
}
