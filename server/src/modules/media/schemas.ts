import { z } from 'zod';

import { mediaPurpose } from '../../db/tables/media.ts';
import { idSchema } from '../../http/schemas.ts';
import { EVENT_PURPOSES, IMAGE_MIME_TYPES } from './rules.ts';

export const mediaRefSchema = z
  .object({
    key: idSchema,
    mime: z.string(),
    width: z.int(),
    height: z.int(),
    bytes: z.int(),
    thumbBase64: z.string().meta({ description: 'A JPEG, in at most 8,000 characters' }),
  })
  .meta({ id: 'MediaRef' });
export type MediaRef = z.infer<typeof mediaRefSchema>;

export const uploadInputSchema = z
  .object({
    id: idSchema,
    purpose: z.enum(mediaPurpose.enumValues).meta({ id: 'MediaPurpose' }),
    eventId: idSchema.optional(),
    mime: z.enum(IMAGE_MIME_TYPES),
    bytes: z.int().min(1),
  })
  .refine(({ purpose, eventId }) => EVENT_PURPOSES.includes(purpose) === (eventId !== undefined), {
    path: ['eventId'],
    message: `expected if and only if purpose is ${EVENT_PURPOSES.join(' or ')}`,
  })
  .meta({ id: 'UploadInput' });
export type UploadInput = z.infer<typeof uploadInputSchema>;

export const uploadSchema = z
  .object({
    id: idSchema,
    target: z.string().meta({ description: 'The path to PUT the content to' }),
    media: mediaRefSchema.optional(),
  })
  .meta({ id: 'Upload', description: '`media` is set if the content has already been stored' });
export type Upload = z.infer<typeof uploadSchema>;

export const mediaParamsSchema = z.object({ key: idSchema });

export const avatarInputSchema = z.object({ mediaKey: idSchema }).meta({ id: 'AvatarInput' });
