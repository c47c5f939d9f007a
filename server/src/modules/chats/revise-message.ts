import type { ServerContext } from '../../context.ts';
import type { ChatRow } from '../../db/tables/chats.ts';
import { runTransaction } from '../../db/transaction.ts';
import { ForbiddenError, NotFoundError } from '../../http/errors.ts';
import { emitToEvent } from '../../realtime/rooms.ts';
import { hasPermission } from '../access/index.ts';
import { requireMessageAccess } from './chat-access.ts';
import { findMessage, lockChat, updateMessage, type MessageChanges } from './message-repository.ts';
import type { Message } from './schemas.ts';
import { messageUpdateSocketEvent } from './socket-events.ts';

/**
 * Changes a message under its chat's row lock, so that concurrent changes build on each other.
 * `getChanges` receives the current message, and returns undefined to leave it as it is.
 */
export function reviseMessage(
  context: ServerContext,
  chat: Pick<ChatRow, 'id' | 'eventId'>,
  messageId: string,
  getChanges: (message: Message) => MessageChanges | undefined,
): Promise<Message> {
  return runTransaction(context, async (context) => {
    await lockChat(context.db, chat.id);
    const message = await findMessage(context.db, messageId);
    if (!message) throw new NotFoundError('message', messageId);

    const changes = getChanges(message);
    if (!changes) return message;
    const revisedMessage = await updateMessage(context.db, message, changes);
    emitToEvent(context, chat.eventId, messageUpdateSocketEvent, revisedMessage);
    return revisedMessage;
  });
}

/** A late edit does not restore a deleted message. */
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
  return reviseMessage(context, chat, messageId, (currentMessage) => {
    if (currentMessage.deletedAt || currentMessage.body === body) return undefined;
    return { body, editedAt: new Date().toISOString() };
  });
}

/** Erases the content. The row remains as a tombstone, so that `afterRevision` reports it. */
export async function deleteMessage(
  context: ServerContext,
  userId: string,
  messageId: string,
): Promise<Message> {
  const { chat, role, message } = await requireMessageAccess(context, messageId, userId);
  const isAllowed = message.senderId === userId || hasPermission(role, 'moderateContent');
  if (message.kind === 'system' || !isAllowed) {
    throw new ForbiddenError(
      'message_not_deletable',
      'only its sender or an organiser can delete a user message',
    );
  }
  return reviseMessage(context, chat, messageId, ({ deletedAt }) => {
    if (deletedAt) return undefined;
    return { kind: 'text', body: '', payload: null, deletedAt: new Date().toISOString() };
  });
}
