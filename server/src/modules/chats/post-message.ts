import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../context.ts';
import { getFirstRow } from '../../db/queries.ts';
import type { EventRow } from '../../db/tables/events.ts';
import type { Caller } from '../../http/authentication.ts';
import { IdConflictError } from '../../http/errors.ts';
import { requireChatAccess } from './chat-access.ts';
import { findMessage } from './message-repository.ts';
import type { Message, MessageInput } from './schemas.ts';
import type { SystemPayload } from './system-payload.ts';
import { appendMessages, writeMessage } from './write-message.ts';

interface NewSystemMessage {
  senderId: string;
  payload: SystemPayload;
  isPinned?: boolean;
}

/** A replay of `input.id` returns the stored message, with no second socket event or push. */
export async function postMessage(
  context: ServerContext,
  sender: Caller,
  chatId: string,
  input: MessageInput,
): Promise<Message> {
  const access = await requireChatAccess(context, chatId, sender.userId);
  try {
    return await writeMessage(context, chatId, { sender, access, input });
  } catch (error) {
    // A reused id is looked up only after it has failed, which saves every other post a query.
    const storedMessage = await findMessage(context.db, input.id);
    if (!storedMessage) throw error;
    const isReplay = storedMessage.senderId === sender.userId && storedMessage.chatId === chatId;
    if (!isReplay) throw new IdConflictError(input.id);
    return storedMessage;
  }
}

/**
 * Reports an action of each `senderId` in the event's main chat. A system message sends no push and
 * is never counted as unread. This locks the chat until the commit, so call it late in the
 * transaction.
 */
export function postSystemMessages(
  context: ServerContext,
  event: Pick<EventRow, 'id' | 'chatId'>,
  messages: NewSystemMessage[],
): Promise<Message[]> {
  return appendMessages(
    context,
    { id: event.chatId, eventId: event.id },
    messages.map((message) => ({ id: randomUUID(), kind: 'system', body: '', ...message })),
  );
}

/** As `postSystemMessages`, for one message. */
export async function postSystemMessage(
  context: ServerContext,
  event: Pick<EventRow, 'id' | 'chatId'>,
  senderId: string,
  payload: SystemPayload,
  { isPinned }: { isPinned?: boolean } = {},
): Promise<Message> {
  return getFirstRow(await postSystemMessages(context, event, [{ senderId, payload, isPinned }]));
}
