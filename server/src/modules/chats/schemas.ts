import { z } from 'zod';

import { messageState } from '../../db/tables/chats.ts';
import { eventType } from '../../db/tables/events.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { systemPayloadSchema } from './system-payload.ts';

const MAX_BODY_LENGTH = 4000;
const MAX_COUNTER_VALUE = 2 ** 31 - 1;

/** A sequence or a revision. */
export const counterSchema = z.int().min(0).max(MAX_COUNTER_VALUE);
const counterParamSchema = z.coerce.number().int().min(0).max(MAX_COUNTER_VALUE);
const bodySchema = createTextSchema(1, MAX_BODY_LENGTH);

/** Not validated, because a page of messages holds hundreds of ids from the database. */
const storedIdSchema = z.string().meta({ format: 'uuid' });

const messageFields = {
  id: storedIdSchema,
  chatId: storedIdSchema,
  senderId: storedIdSchema,
  sequence: z.int().describe('The position in the chat, from 1 and without gaps'),
  revision: z.int().describe("The chat's revision at this message's insert or last change"),
  body: z.string(),
  state: z.enum(messageState.enumValues).meta({ id: 'MessageState' }),
  isPinned: z.boolean(),
  sentAt: instantSchema,
  editedAt: instantSchema.nullable(),
  deletedAt: instantSchema.nullable(),
};

export const messageSchema = z
  .discriminatedUnion('kind', [
    z
      .object({ ...messageFields, kind: z.literal('text'), payload: z.null() })
      .meta({ id: 'TextMessage' }),
    z
      .object({ ...messageFields, kind: z.literal('system'), payload: systemPayloadSchema })
      .meta({ id: 'SystemMessage' }),
  ])
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const messageInputSchema = z
  .object({ id: idSchema, kind: z.literal('text'), body: bodySchema })
  .meta({ id: 'MessageInput' });
export type MessageInput = z.infer<typeof messageInputSchema>;

export const messageEditSchema = z.object({ body: bodySchema }).meta({ id: 'MessageEdit' });

export const messageQuerySchema = pageQuerySchema.extend({
  afterRevision: counterParamSchema.optional(),
  beforeSequence: counterParamSchema.optional(),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const messagePageSchema = z
  .object({
    items: z.array(messageSchema),
    nextCursor: z.string().nullable(),
    revision: z.int().describe('The `afterRevision` that returns every change after this page'),
  })
  .meta({ id: 'MessagePage' });
export type MessagePage = z.infer<typeof messagePageSchema>;

const chatPreviewSchema = z
  .object({
    message: messageSchema,
    senderName: z.string(),
    subjectName: z.string().nullable().describe("The display name of the payload's `userId`"),
  })
  .meta({ id: 'ChatPreview' });

export const chatSchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    parentChatId: idSchema.nullable(),
    title: z.string(),
    eventType: z.enum(eventType.enumValues),
    eventEndAt: instantSchema,
    lastSequence: z.int(),
    revision: z.int(),
    readSequence: z.int(),
    unreadCount: z.int(),
    lastActivityAt: instantSchema,
    preview: z.union([chatPreviewSchema, z.null()]),
  })
  .meta({ id: 'Chat' });
export type Chat = z.infer<typeof chatSchema>;

export const chatPageSchema = createPageSchema(chatSchema, 'ChatList');

export const readMarkerSchema = z.object({ sequence: counterSchema }).meta({ id: 'ReadMarker' });
