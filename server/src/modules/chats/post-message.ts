import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../context.ts';
import { runBatchedTransaction } from '../../db/batched-transaction.ts';
import type { EventRow } from '../../db/tables/events.ts';
import type { Caller } from '../../http/authentication.ts';
import { IdConflictError } from '../../http/errors.ts';
import { emitToEvent } from '../../realtime/rooms.ts';
import { requireChatAccess } from './chat-access.ts';
import { findUnmutedUserIds } from './chat-repository.ts';
import { buildMessageContent } from './message-content.ts';
import { sendMessagePush } from './message-push.ts';
import { findMessage, insertMessage, type NewMessage } from './message-repository.ts';
import { incrementReplyCount } from './revise-message.ts';
import type { Message, MessageInput } from './schemas.ts';
import { newMessageSocketEvent } from './socket-events.ts';
import type { SystemPayload } from './system-payload.ts';

export async function appendMessage(
  context: ServerContext,
  eventId: string,
  newMessage: NewMessage,
): Promise<Message> {
  const message = await insertMessage(context.db, newMessage);
  emitToEvent(context, eventId, newMessageSocketEvent, message);
  return message;
}

/** A replay of `input.id` returns the stored message, with no second socket event or push. */
export async function postMessage(
  context: ServerContext,
  caller: Caller,
  chatId: string,
  input: MessageInput,
): Promise<Message> {
  const senderId = caller.userId;
  const access = await requireChatAccess(context, chatId, senderId);
  const { eventId, parentChatId } = access.chat;
  // This is read before the transaction, to shorten the time for which the chat is locked.
  const unmutedUserIds = await findUnmutedUserIds(context.db, access.chat);
  // A media message locks its upload before the chat, as a cancellation does. A batch would not.
  const batchKey = input.kind === 'media' ? `upload:${input.id}` : `chat:${chatId}`;
  try {
    return await runBatchedTransaction(context, batchKey, async (context) => {
      const content = await buildMessageContent(context, eventId, senderId, input);
      const newMessage = { ...input, ...content, chatId, senderId };
      const message = await appendMessage(context, eventId, newMessage);
      if (parentChatId) await incrementReplyCount(context, { id: parentChatId, eventId }, chatId);
      await sendMessagePush(context, caller, access, message, unmutedUserIds);
      return message;
    });
  } catch (error) {
    // A reused id is looked up only after it has failed, which saves every other post a query.
    const storedMessage = await findMessage(context.db, input.id);
    if (!storedMessage) throw error;
    const isReplay = storedMessage.senderId === senderId && storedMessage.chatId === chatId;
    if (!isReplay) throw new IdConflictError(input.id);
    return storedMessage;
  }
}

/**
 * Reports an action of `senderId` in the event's main chat. It sends no push and is never counted
 * as unread. It locks the chat until the commit, so call it late in the transaction.
 */
export function postSystemMessage(
  context: ServerContext,
  event: Pick<EventRow, 'id' | 'chatId'>,
  senderId: string,
  payload: SystemPayload,
  { isPinned }: { isPinned?: boolean } = {},
): Promise<Message> {
  return appendMessage(context, event.id, {
    id: randomUUID(),
    chatId: event.chatId,
    senderId,
    kind: 'system',
    body: '',
    payload,
    isPinned,
  });
}
