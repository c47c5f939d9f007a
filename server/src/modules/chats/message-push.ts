import type { ServerContext } from '../../context.ts';
import type { Caller } from '../../http/authentication.ts';
import { listActiveUserIds } from '../access/index.ts';
import { createPushService } from '../notifications/index.ts';
import type { ChatAccess } from './chat-repository.ts';
import type { MessageInput } from './schemas.ts';

/** Notifies every active participant except the sender. */
export async function sendMessagePush(
  context: ServerContext,
  sender: Caller,
  { chat, title }: ChatAccess,
  message: MessageInput,
): Promise<void> {
  const userIds = await listActiveUserIds(context.db, chat.eventId);
  await createPushService(context).send(
    userIds.filter((userId) => userId !== sender.userId),
    title,
    `${sender.displayName}: ${message.body}`,
    { type: 'message', path: `/chats/${chat.id}` },
  );
}
