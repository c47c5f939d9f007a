import { z } from 'zod';

import { pushPlatform } from '../../db/tables/notifications.ts';

export const pushTokenInputSchema = z
  .object({
    token: z
      .string()
      .max(1024)
      .regex(/^[!-~]+$/, 'expected printable ASCII without spaces')
      .meta({ description: 'The APNs or FCM device token' }),
    platform: z.enum(pushPlatform.enumValues),
  })
  .meta({ id: 'PushTokenInput' });

const pushDataSchema = z
  .object({
    /** What happened, such as `message` or `sos`. */
    type: z.string(),
    /** The deep link that a tap opens, such as `/chats/<id>`. */
    path: z.string(),
  })
  .catchall(z.string());
export type PushData = z.infer<typeof pushDataSchema>;

export const pushJobSchema = z.object({
  userIds: z.array(z.string()),
  title: z.string(),
  body: z.string(),
  data: pushDataSchema,
  queuedAtMs: z.number(),
});
