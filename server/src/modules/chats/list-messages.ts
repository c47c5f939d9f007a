import type { ServerContext } from '../../context.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { requireChatAccess } from './chat-access.ts';
import {
  findMessagesAfterRevision,
  findMessagesBeforeSequence,
  findPinnedMessages,
} from './message-repository.ts';
import { counterSchema, type Message, type MessagePage, type MessageQuery } from './schemas.ts';

/**
 * Lists the history, newest first. With `afterRevision`, it lists the messages that were inserted
 * or changed after that revision instead, oldest change first.
 */
export async function listMessages(
  context: ServerContext,
  userId: string,
  chatId: string,
  { limit, cursor, afterRevision, beforeSequence }: MessageQuery,
): Promise<MessagePage> {
  // `chat.revision` is read before the messages, so they include every change up to it.
  const { chat } = await requireChatAccess(context, chatId, userId);
  const cursorValue = decodeCursor(cursor, counterSchema);

  if (afterRevision === undefined) {
    const endSequence = cursorValue ?? beforeSequence ?? chat.lastSequence + 1;
    const messages = await findMessagesBeforeSequence(context.db, chatId, endSequence, limit + 1);
    return { ...buildPage(messages, limit, ({ sequence }) => sequence), revision: chat.revision };
  }

  const startRevision = cursorValue ?? afterRevision;
  const messages = await findMessagesAfterRevision(context.db, chatId, startRevision, limit + 1);
  const page = buildPage(messages, limit, ({ revision }) => revision);
  return { ...page, revision: page.items.at(-1)?.revision ?? chat.revision };
}

export async function listPinnedMessages(
  context: ServerContext,
  userId: string,
  chatId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Message>> {
  const { chat } = await requireChatAccess(context, chatId, userId);
  const endSequence = decodeCursor(cursor, counterSchema) ?? chat.lastSequence + 1;
  const messages = await findPinnedMessages(context.db, chatId, endSequence, limit + 1);
  return buildPage(messages, limit, ({ sequence }) => sequence);
}
