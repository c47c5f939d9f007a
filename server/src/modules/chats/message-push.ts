import type { Caller } from '../../http/authentication.ts';
import type { Push } from '../notifications/index.ts';
import type { ChatAccess } from './chat-repository.ts';
import type { Message } from './schemas.ts';

function describeMessage(message: Message): string {
  const addLabel = (label: string, text: string): string => (text ? `${label} · ${text}` : label);
  switch (message.kind) {
    case 'media':
      return addLabel(message.media?.mime.startsWith('video/') ? 'Video' : 'Photo', message.body);
    case 'poll':
      return addLabel('Poll', message.payload.question);
    case 'checklist':
      return addLabel(
        'Checklist',
        message.body || message.payload.items.map((item) => item.text).join(', '),
      );
    case 'location':
      return addLabel(message.payload.isLive ? 'Live location' : 'Location', message.body);
    default:
      return message.body;
  }
}

/** Addresses `userIds`, except the sender. */
export function buildMessagePush(
  sender: Caller,
  { chat, title }: ChatAccess,
  message: Message,
  userIds: string[],
): Push {
  return {
    userIds: userIds.filter((userId) => userId !== sender.userId),
    title: chat.parentChatId ? `Side chat · ${title}` : title,
    body: `${sender.displayName}: ${describeMessage(message)}`,
    data: { type: 'message', path: `/chats/${chat.id}`, senderId: sender.userId },
  };
}
