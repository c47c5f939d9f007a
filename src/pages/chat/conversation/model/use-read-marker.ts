import { useEffect } from 'react';

import { countsAsUnread, readMarkerOperation } from '@/entities/message';
import type { Chat, Message } from '@/shared/api';
import { outbox } from '@/shared/outbox';
import { useCurrentUserId } from '@/shared/session';

import { useIsViewed } from './use-is-viewed';

/**
 * Moves the read marker past `messages` while the screen is focused and the app is active.
 * The user's own messages and system messages alone cause no request.
 */
export function useReadMarker(chat: Chat, messages: Message[] = []): void {
  const userId = useCurrentUserId();
  const isViewed = useIsViewed();

  const newMessages = messages.filter((message) => message.sequence > chat.readSequence);
  const hasUnread =
    chat.unreadCount > 0 || newMessages.some((message) => countsAsUnread(message, userId));
  const sequence = isViewed && hasUnread ? newMessages.at(-1)?.sequence : undefined;

  useEffect(() => {
    if (sequence === undefined) return;
    outbox
      .enqueue(readMarkerOperation, { chatId: chat.id, sequence })
      .catch((error) => console.warn('failed to store a read marker', error));
  }, [chat.id, sequence]);
}
