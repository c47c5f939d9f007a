import { defineRoute } from '../../../http/define-route.ts';
import { notificationSettingsPatchSchema, notificationSettingsSchema } from './schemas.ts';
import { getNotificationSettings, updateNotificationSettings } from './service.ts';

export const notificationSettingsRoutes = [
  defineRoute({
    operationId: 'getNotificationSettings',
    summary: 'Get the categories of push that the caller receives',
    method: 'get',
    path: '/me/notification-settings',
    access: 'profile',
    response: notificationSettingsSchema,
    handle: ({ context, caller }) => getNotificationSettings(context, caller.userId),
  }),
  defineRoute({
    operationId: 'updateNotificationSettings',
    summary: 'Turn categories of push on or off',
    method: 'patch',
    path: '/me/notification-settings',
    access: 'profile',
    body: notificationSettingsPatchSchema,
    response: notificationSettingsSchema,
    handle: ({ context, caller, body }) => updateNotificationSettings(context, caller.userId, body),
  }),
];
