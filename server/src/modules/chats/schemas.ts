import { z } from 'zod';

import { messageState } from '../../db/tables/chats.ts';
import { eventType } from '../../db/tables/events.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { createTextSchema, idSchema, instantSchema } from '../../http/schemas.ts';
import { mediaRefSchema } from '../media/index.ts';
import {
  checklistInputSchema,
  checklistSchema,
  locationPayloadSchema,
  MAX_LINE_LENGTH,
  pollInputSchema,
  pollSchema,
  reactionSchema,
  storedIdSchema,
} from './payload-schemas.ts';
import { systemPayloadSchema } from './system-payload.ts';

const MAX_BODY_LENGTH = 4000;
const MAX_COUNTER_VALUE = 2 ** 31 - 1;

/** A sequence or a revision. */
export const counterSchema = z.int().min(0).max(MAX_COUNTER_VALUE);
const counterParamSchema = z.coerce.number().int().min(0).max(MAX_COUNTER_VALUE);
const bodySchema = createTextSchema(1, MAX_BODY_LENGTH);
const optionalBodySchema = createTextSchema(0, MAX_BODY_LENGTH);

const messageFields = {
  id: storedIdSchema,
  chatId: storedIdSchema,
  senderId: storedIdSchema,
  sequence: z.int().describe('The position in the chat, from 1 and without gaps'),
  revision: z.int().describe("The chat's revision at this message's insert or last change"),
  body: z.string(),
  state: z.enum(messageState.enumValues).meta({ id: 'MessageState' }),
  reactions: z.array(reactionSchema),
  replyCount: z
    .int()
    .describe("The number of messages in the side chat that has this message's id"),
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
      .object({
        ...messageFields,
        kind: z.literal('media'),
        payload: z.null(),
        media: z.union([mediaRefSchema, z.null()]),
      })
      .meta({ id: 'MediaMessage' }),
    z
      .object({ ...messageFields, kind: z.literal('poll'), payload: pollSchema })
      .meta({ id: 'PollMessage' }),
    z
      .object({ ...messageFields, kind: z.literal('checklist'), payload: checklistSchema })
      .meta({ id: 'ChecklistMessage' }),
    z
      .object({ ...messageFields, kind: z.literal('location'), payload: locationPayloadSchema })
      .meta({ id: 'LocationMessage' }),
    z
      .object({ ...messageFields, kind: z.literal('system'), payload: systemPayloadSchema })
      .meta({ id: 'SystemMessage' }),
  ])
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

export const messageInputSchema = z
  .discriminatedUnion('kind', [
    z.object({ id: idSchema, kind: z.literal('text'), body: bodySchema }),
    z.object({
      id: idSchema.describe('The id of the finished upload'),
      kind: z.literal('media'),
      body: optionalBodySchema,
    }),
    z.object({
      id: idSchema,
      kind: z.literal('poll'),
      body: optionalBodySchema,
      payload: pollInputSchema,
    }),
    z.object({
      id: idSchema,
      kind: z.literal('checklist'),
      body: createTextSchema(0, MAX_LINE_LENGTH).describe('The title'),
      payload: checklistInputSchema,
    }),
    z.object({
      id: idSchema,
      kind: z.literal('location'),
      body: optionalBodySchema,
      payload: locationPayloadSchema,
    }),
  ])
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

export const messageListSchema = createPageSchema(messageSchema, 'MessageList');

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
    parentMessage: z.union([messageSchema, z.null()]),
    title: z.string().describe("The event's title"),
    eventType: z.enum(eventType.enumValues),
    eventEndAt: instantSchema,
    lastSequence: z.int(),
    revision: z.int(),
    readSequence: z.int(),
    unreadCount: z.int(),
    isMuted: z.boolean(),
    lastActivityAt: instantSchema,
    preview: z.union([chatPreviewSchema, z.null()]),
  })
  .meta({ id: 'Chat' });
export type Chat = z.infer<typeof chatSchema>;

export const chatPageSchema = createPageSchema(chatSchema, 'ChatList');

export const readMarkerSchema = z.object({ sequence: counterSchema }).meta({ id: 'ReadMarker' });

export const chatMuteSchema = z.object({ isMuted: z.boolean() }).meta({ id: 'ChatMute' });
