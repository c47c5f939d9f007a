import { useEffect } from 'react';

import { getDevice } from '@/shared/device';

import { useIsViewed } from './use-is-viewed';

/** Removes the chat's delivered notifications each time the user comes to view the chat. */
export function useNotificationDismissal(chatId: string): void {
  const isViewed = useIsViewed();

  useEffect(() => {
    if (!isViewed) return;
    getDevice()
      .notifications.dismissDelivered(`/chats/${chatId}`)
      .catch((error) => console.warn('failed to dismiss notifications', error));
  }, [isViewed, chatId]);
}
