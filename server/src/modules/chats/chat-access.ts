import type { ServerContext } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { findChatAccess, type ChatAccess } from './chat-repository.ts';
import { findMessage } from './message-repository.ts';
import type { Message } from './schemas.ts';

/** Throws 404 unless `userId` is an active participant of the chat's event. */
export async function requireChatAccess(
  context: ServerContext,
  chatId: string,
  userId: string,
): Promise<ChatAccess> {
  const access = await findChatAccess(context.db, chatId, userId);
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
