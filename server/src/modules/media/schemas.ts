import { z } from 'zod';

import { mediaPurpose } from '../../db/tables/media.ts';
import { idSchema } from '../../http/schemas.ts';
import { EVENT_PURPOSES, IMAGE_MIME_TYPES, isVideoMime, VIDEO_MIME_TYPES } from './rules.ts';

const MAX_FRAME_BASE64_LENGTH = 500_000;

const edgeSchema = z.int().min(0).max(16_384);
const videoTimeSchema = z
  .int()
  .min(0)
  .max(24 * 60 * 60 * 1000);
const trimFields = {
  trimStartMs: videoTimeSchema.optional().describe('Where the sender cut the original video'),
  trimEndMs: videoTimeSchema.optional(),
};

export const mediaRefSchema = z
  .object({
    key: idSchema,
    mime: z.string(),
    width: z.int(),
    height: z.int(),
    bytes: z.int(),
    thumbBase64: z.string().meta({ description: 'A JPEG, in at most 8,000 characters' }),
    durationMs: videoTimeSchema.optional(),
    ...trimFields,
  })
  .meta({ id: 'MediaRef' });
export type MediaRef = z.infer<typeof mediaRefSchema>;

const videoPropertiesSchema = z
  .object({
    width: edgeSchema,
    height: edgeSchema,
    durationMs: videoTimeSchema,
    frameBase64: z.base64().max(MAX_FRAME_BASE64_LENGTH).describe('The image for the thumbnail'),
    ...trimFields,
  })
  .meta({ id: 'VideoProperties' });
export type VideoProperties = z.infer<typeof videoPropertiesSchema>;

export const uploadInputSchema = z
  .object({
    id: idSchema,
    purpose: z.enum(mediaPurpose.enumValues).meta({ id: 'MediaPurpose' }),
    eventId: idSchema.optional(),
    chatId: idSchema.optional().describe('The chat of the message, whose id is also `id`'),
    mime: z.enum([...IMAGE_MIME_TYPES, ...VIDEO_MIME_TYPES]),
    bytes: z.int().min(1),
    video: videoPropertiesSchema.optional(),
  })
  .refine(({ purpose, mime }) => purpose === 'message' || !isVideoMime(mime), {
    path: ['mime'],
    message: 'a video requires purpose message',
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
