import { z } from 'zod';

import { createPageSchema } from '../../../http/pagination.ts';
import { idSchema } from '../../../http/schemas.ts';

const blockedUserSchema = z
  .object({ userId: idSchema, displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'BlockedUser' });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const blockedUserPageSchema = createPageSchema(blockedUserSchema, 'BlockedUserPage');
export const blockParamsSchema = z.object({ userId: idSchema });
