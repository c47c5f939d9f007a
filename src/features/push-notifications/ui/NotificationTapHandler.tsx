import { useLinkTo } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { getDevice } from '@/shared/device';
import { navigationRef } from '@/shared/navigation';

function isChatOnScreen(path: string | undefined): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Chat' && path === `/chats/${route.params.chatId}`;
}

/** Opens the screen of a tapped notification, and hides those of the chat that is on screen. */
export function NotificationTapHandler(): ReactNode {
  const linkTo = useLinkTo();

  useEffect(() => {
    const { notifications } = getDevice();
    notifications.setForegroundFilter((path) => !isChatOnScreen(path));
    return notifications.subscribeToTaps((path) => {
      try {
        linkTo(path);
      } catch {
        // A newer server can send a path that this version does not have. The app stays as it is.
      }
    });
  }, [linkTo]);

  return null;
}
