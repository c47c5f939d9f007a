import * as ExpoNotifications from 'expo-notifications';

import { nativeNotificationAdapters } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidAudioUsage: {},
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'android', data: 'fcm-token' }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const { notifications } = nativeNotificationAdapters;
const NOTIFICATION = { request: { content: { data: { type: 'message', path: '/chats/1' } } } };

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (status, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await notifications.getPermission()).toBe(expected);
});

it("creates the server's two channels before it returns the device token", async () => {
  const token = await notifications.getToken();

  expect(token).toEqual({ token: 'fcm-token', platform: 'android' });
  const channelIds = ExpoNotifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(['default', 'sos']);
});

it('reports and clears the tap that launched the app', () => {
  const listener = jest.fn();
  ExpoNotifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('/chats/1');
  expect(ExpoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('hides a foreground notification that the filter refuses', async () => {
  notifications.setForegroundFilter((path) => path !== '/chats/1');

  const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification(NOTIFICATION)).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});

it('dismisses the delivered notifications whose data or FCM tag has the path', async () => {
  const fcmIdentifier = 'expo-notifications://foreign_notifications?tag=%2Fchats%2F1&id=0';
  ExpoNotifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: 'same-chat', content: { data: { path: '/chats/1' } } } },
    { request: { identifier: 'other-chat', content: { data: { path: '/chats/2' } } } },
    { request: { identifier: fcmIdentifier, content: { data: {} } } },
  ]);

  await notifications.dismissDelivered('/chats/1');

  expect(ExpoNotifications.dismissNotificationAsync.mock.calls).toEqual([
    ['same-chat'],
    [fcmIdentifier],
  ]);
});
