import { z } from 'zod';

import { instantSchema } from '../../http/schemas.ts';
import { notificationSettingsSchema, userSchema } from '../users/index.ts';

export const accountExportSchema = z
  .object({
    exportedAt: instantSchema,
    profile: userSchema,
    notificationSettings: notificationSettingsSchema,
    records: z
      .record(z.string(), z.array(z.unknown()))
      .describe('Stored rows, keyed by their kind.'),
  })
  .meta({ id: 'AccountExport' });
