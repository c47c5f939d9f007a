import { randomUUID } from 'node:crypto';

function createFakeNotifications() {
  const token = { token: randomUUID(), platform: 'ios' };
  let tapListener;
  let pendingTapPath;

  const notifications = {
    permission: 'granted',
    getPermission: async () => notifications.permission,
    requestPermission: jest.fn(async () => (notifications.permission = 'granted')),
    getToken: jest.fn(async () => token),
    revokeToken: jest.fn(async () => undefined),
    dismissDelivered: jest.fn(async () => undefined),
    subscribeToTokens: () => () => undefined,
    setForegroundFilter: jest.fn(),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingTapPath) listener(pendingTapPath);
      pendingTapPath = undefined;
      return () => (tapListener = undefined);
    },
    /** Before the app has started, this is the tap that launches it. */
    tapNotification(path) {
      if (tapListener) tapListener(path);
      else pendingTapPath = path;
    },
  };
  return notifications;
}

export function createFakeNotificationAdapters() {
  return { notifications: createFakeNotifications() };
}
