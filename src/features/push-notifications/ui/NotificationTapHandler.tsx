import { useLinkBuilder } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { getDevice } from '@/shared/device';
import { navigationRef } from '@/shared/navigation';

function isChatOnScreen(path: string | undefined): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Chat' && path === `/chats/${route.params.chatId}`;
}

function isOtherChatOnScreen(path: string): boolean {
  const isChatRoute = navigationRef.getCurrentRoute()?.name === 'Chat';
  return isChatRoute && path.startsWith('/chats/') && !isChatOnScreen(path);
}

/** Opens the screen of a tapped notification, and hides those of the chat that is on screen. */
export function NotificationTapHandler(): ReactNode {
  const { buildAction } = useLinkBuilder();

  useEffect(() => {
    const { notifications } = getDevice();
    notifications.setForegroundFilter((path) => !isChatOnScreen(path));
    return notifications.subscribeToTaps((path) => {
      try {
        const action = buildAction(path);
        // NAVIGATE would reuse the open chat's screen, and drop its unfinished poll or edit.
        navigationRef.dispatch(isOtherChatOnScreen(path) ? { ...action, type: 'PUSH' } : action);
      } catch {
        // A newer server can send a path that this version does not have. The app stays as it is.
      }
    });
  }, [buildAction]);

  return null;
}
