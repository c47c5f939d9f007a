import { z } from 'zod';

/** Whether each category of push is sent. An SOS has no category, so it cannot be turned off. */
export const notificationSettingsSchema = z
  .object({ messages: z.boolean(), events: z.boolean(), expenses: z.boolean(), calls: z.boolean() })
  .meta({ id: 'NotificationSettings' });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
export type PushCategory = keyof NotificationSettings;

export const notificationSettingsPatchSchema = notificationSettingsSchema
  .partial()
  .meta({ id: 'NotificationSettingsPatch' });
