import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ForbiddenError, NotFoundError } from '../../http/errors.ts';
import { hasPermission } from '../access/index.ts';
import { deleteMedia } from '../media/index.ts';
import { requireMessageAccess } from './chat-access.ts';
import { findMessageChat } from './message-repository.ts';
import { reviseMessage } from './revise-message.ts';
import type { Message } from './schemas.ts';

const TOMBSTONE_CONTENT = {
  kind: 'text',
  body: '',
  payload: null,
  media: null,
  reactions: [],
} as const;

export async function editMessage(
  context: ServerContext,
  userId: string,
  messageId: string,
  body: string,
): Promise<Message> {
  const { chat, message } = await requireMessageAccess(context, messageId, userId);
  if (message.kind !== 'text' || message.senderId !== userId) {
    throw new ForbiddenError('message_not_editable', 'only its sender can edit a text message');
  }
  return reviseMessage(context, chat, messageId, (currentMessage) =>
    currentMessage.body === body ? {} : { body, editedAt: new Date().toISOString() },
  );
}

/**
 * Erases a message's content and media, with no access check. The row remains as a tombstone, so
 * that `afterRevision` reports it.
 */
export function eraseMessage(context: ServerContext, messageId: string): Promise<Message> {
  return runTransaction(context, async (context) => {
    const { chat, kind } = (await findMessageChat(context.db, messageId)) ?? {};
    if (!chat) throw new NotFoundError('message', messageId);
    // The media row is locked before the chat, in the same order as in a post.
    if (kind === 'media') await deleteMedia(context, [messageId]);
    const deletedAt = new Date().toISOString();
    return reviseMessage(context, chat, messageId, () => ({ ...TOMBSTONE_CONTENT, deletedAt }));
  });
}

export async function deleteMessage(
  context: ServerContext,
  userId: string,
  messageId: string,
): Promise<Message> {
  const { role, message } = await requireMessageAccess(context, messageId, userId);
  const isAllowed = message.senderId === userId || hasPermission(role, 'moderateContent');
  if (message.kind === 'system' || !isAllowed) {
    throw new ForbiddenError(
      'message_not_deletable',
      'only its sender or the organiser can delete a user message',
    );
  }
  return eraseMessage(context, messageId);
}
