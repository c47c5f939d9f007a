import type { ServerContext } from '../../context.ts';
import { defineBatchedTransaction } from '../../db/batched-transaction.ts';
import { getFirstRow } from '../../db/queries.ts';
import type { Caller } from '../../http/authentication.ts';
import { emitToEvent } from '../../realtime/rooms.ts';
import { createPushService } from '../notifications/index.ts';
import { findUnmutedUserIds, type ChatAccess } from './chat-repository.ts';
import { buildMessageContent } from './message-content.ts';
import { buildMessagePush } from './message-push.ts';
import { insertMessages, type NewMessage } from './message-repository.ts';
import { incrementReplyCount, type ChatReference } from './revise-message.ts';
import type { Message, MessageInput } from './schemas.ts';
import { newMessageSocketEvent } from './socket-events.ts';

interface MessageRequest {
  sender: Caller;
  access: ChatAccess;
  input: MessageInput;
}

export async function appendMessages(
  context: ServerContext,
  chat: ChatReference,
  newMessages: NewMessage[],
): Promise<Message[]> {
  const messages = await insertMessages(context.db, chat.id, newMessages);
  for (const message of messages) {
    emitToEvent(context, chat.eventId, newMessageSocketEvent, message);
  }
  return messages;
}

/** Posts every message of `requests` in order, or throws if one is invalid or its id is in use. */
async function writeMessages(
  context: ServerContext,
  chatId: string,
  requests: MessageRequest[],
): Promise<Message[]> {
  const { chat } = getFirstRow(requests).access;
  const { eventId, parentChatId } = chat;
  const unmutedUserIds = await findUnmutedUserIds(context.db, chat);

  // This locks each upload before the chat, in the same order as a cancellation does.
  const newMessages: NewMessage[] = [];
  for (const { sender, input } of requests) {
    const content = await buildMessageContent(context, eventId, sender.userId, input);
    newMessages.push({ ...input, ...content, senderId: sender.userId });
  }

  const messages = await appendMessages(context, chat, newMessages);
  if (parentChatId) {
    await incrementReplyCount(context, { id: parentChatId, eventId }, chatId, messages.length);
  }
  const pushes = requests.map(({ sender, access }, index) =>
    buildMessagePush(sender, access, messages[index]!, unmutedUserIds),
  );
  await createPushService(context).sendBatch(pushes);
  return messages;
}

export const writeMessage = defineBatchedTransaction(writeMessages);
