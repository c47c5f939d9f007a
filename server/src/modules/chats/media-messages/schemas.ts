import { z } from 'zod';

import { createPageSchema } from '../../../http/pagination.ts';
import { idSchema, instantInputSchema, instantSchema } from '../../../http/schemas.ts';
import { mediaRefSchema } from '../../media/index.ts';

const albumItemSchema = z
  .object({
    id: idSchema.describe('The id of the message'),
    senderId: idSchema,
    body: z.string(),
    sentAt: instantSchema,
    media: mediaRefSchema,
  })
  .meta({ id: 'AlbumItem' });
export type AlbumItem = z.infer<typeof albumItemSchema>;

export const albumPageSchema = createPageSchema(albumItemSchema, 'AlbumItemList');

export const albumCursorSchema = z.object({ sentAt: instantInputSchema, id: idSchema });
export type AlbumCursor = z.infer<typeof albumCursorSchema>;
