import * as ExpoNotifications from 'expo-notifications';

import type {
  NotificationAdapters,
  NotificationPermission,
  Notifications,
  PushToken,
} from '@/shared/device';
import { i18n } from '@/shared/i18n';

function convertPermission(
  status: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function convertToken({ type, data }: ExpoNotifications.DevicePushToken): PushToken {
  return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
}

function getPath({ request }: ExpoNotifications.Notification): string | undefined {
  const path = request.content.data?.path;
  return typeof path === 'string' ? path : undefined;
}

/** A notification that FCM displayed has no data. Its identifier holds its tag, which is the path. */
function hasPath(notification: ExpoNotifications.Notification, path: string): boolean {
  const query = notification.request.identifier.split('?')[1];
  return (getPath(notification) ?? new URLSearchParams(query).get('tag')) === path;
}

/** The server names these channels. Android shows no permission prompt until one exists. */
async function createChannels(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync('default', {
    name: i18n.t('notification:channels.default'),
    importance: ExpoNotifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await ExpoNotifications.setNotificationChannelAsync('sos', {
    name: i18n.t('notification:channels.sos'),
    importance: ExpoNotifications.AndroidImportance.MAX,
    enableVibrate: true,
    audioAttributes: { usage: ExpoNotifications.AndroidAudioUsage.ALARM },
  });
}

const notifications: Notifications = {
  getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannels();
    return convertPermission(await ExpoNotifications.requestPermissionsAsync());
  },
  async getToken() {
    await createChannels();
    return convertToken(await ExpoNotifications.getDevicePushTokenAsync());
  },
  async revokeToken() {
    await ExpoNotifications.dismissAllNotificationsAsync();
    await ExpoNotifications.unregisterForNotificationsAsync();
  },
  async dismissDelivered(path) {
    const deliveredNotifications = await ExpoNotifications.getPresentedNotificationsAsync();
    await Promise.all(
      deliveredNotifications
        .filter((notification) => hasPath(notification, path))
        .map(({ request }) => ExpoNotifications.dismissNotificationAsync(request.identifier)),
    );
  },

  subscribeToTokens(listener) {
    const subscription = ExpoNotifications.addPushTokenListener((token) =>
      listener(convertToken(token)),
    );
    return () => subscription.remove();
  },
  subscribeToTaps(listener) {
    function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
      if (!response) return;
      ExpoNotifications.clearLastNotificationResponse();
      const path = getPath(response.notification);
      if (path) listener(path);
    }
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
  setForegroundFilter(shouldShow) {
    ExpoNotifications.setNotificationHandler({
      async handleNotification(notification) {
        const isShown = shouldShow(getPath(notification));
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
  },
};

export const nativeNotificationAdapters: NotificationAdapters = { notifications };
