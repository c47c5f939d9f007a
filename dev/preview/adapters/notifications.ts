import type { NotificationAdapters, NotificationPermission } from '@/shared/device';

const PERMISSION_KEY = 'device:notificationPermission';

/** The preview receives no pushes. The dev server lists them at /dev/pushes. */
export const previewNotificationAdapters: NotificationAdapters = {
  notifications: {
    getPermission: async () =>
      (localStorage.getItem(PERMISSION_KEY) ?? 'granted') as NotificationPermission,
    async requestPermission() {
      localStorage.removeItem(PERMISSION_KEY);
      return 'granted';
    },
    getToken: async () => ({ token: 'preview', platform: 'android' }),
    revokeToken: async () => undefined,
    dismissDelivered: async () => undefined,
    subscribeToTokens: () => () => undefined,
    subscribeToTaps: () => () => undefined,
    setForegroundFilter: () => undefined,
  },
};
