import { z } from 'zod';

import { createTextSchema, latitudeSchema, longitudeSchema } from '../../http/schemas.ts';

const MAX_POLL_OPTION_COUNT = 20;
const MAX_CHECKLIST_ITEM_COUNT = 200;
export const MAX_LINE_LENGTH = 200;

const DUPLICATE_ID_MESSAGE = 'expected distinct ids';

/** Not validated, because a page of messages holds hundreds of ids from the database. */
export const storedIdSchema = z.string().meta({ format: 'uuid' });

/** The id of a poll option or a checklist item. It is unique within its message. */
export const itemIdSchema = z.string().regex(/^[\w-]{1,64}$/);
const itemInputSchema = z.object({ id: itemIdSchema, text: createTextSchema(1, MAX_LINE_LENGTH) });

function hasDistinctIds(items: { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

export const pollInputSchema = z
  .object({
    question: createTextSchema(1, MAX_LINE_LENGTH),
    options: z
      .array(itemInputSchema)
      .min(2)
      .max(MAX_POLL_OPTION_COUNT)
      .refine(hasDistinctIds, DUPLICATE_ID_MESSAGE),
    multi: z.boolean(),
  })
  .meta({ id: 'PollInput' });

export const pollSchema = z
  .object({
    question: z.string(),
    options: z.array(
      z
        .object({ id: z.string(), text: z.string(), voterIds: z.array(storedIdSchema) })
        .meta({ id: 'PollOption' }),
    ),
    multi: z.boolean(),
  })
  .meta({ id: 'Poll' });
export type Poll = z.infer<typeof pollSchema>;

export const voteSchema = z
  .object({ optionIds: z.array(itemIdSchema).max(MAX_POLL_OPTION_COUNT) })
  .meta({ id: 'Vote' });

export const checklistInputSchema = z
  .object({
    items: z
      .array(itemInputSchema.extend({ isDone: z.boolean().optional() }))
      .min(1)
      .max(MAX_CHECKLIST_ITEM_COUNT)
      .refine(hasDistinctIds, DUPLICATE_ID_MESSAGE),
  })
  .meta({ id: 'ChecklistInput' });

export const checklistSchema = z
  .object({
    items: z.array(
      z
        .object({ id: z.string(), text: z.string(), doneBy: storedIdSchema.optional() })
        .meta({ id: 'ChecklistItem' }),
    ),
  })
  .meta({ id: 'Checklist' });
export type Checklist = z.infer<typeof checklistSchema>;

export const checklistTickSchema = z.object({ isDone: z.boolean() }).meta({ id: 'ChecklistTick' });

export const locationPayloadSchema = z
  .object({ lat: latitudeSchema.nullable(), lng: longitudeSchema.nullable(), isLive: z.boolean() })
  .refine(
    ({ lat, lng, isLive }) => isLive || (lat !== null && lng !== null),
    'lat and lng are required unless isLive',
  )
  .meta({ id: 'LocationPayload' });

const reactionTypeSchema = z
  .enum(['like', 'love', 'laugh', 'celebrate', 'sad', 'dislike'])
  .meta({ id: 'ReactionType' });
export type ReactionType = z.infer<typeof reactionTypeSchema>;

export const reactionSchema = z
  .object({ userId: storedIdSchema, type: reactionTypeSchema })
  .meta({ id: 'Reaction' });

export const reactionInputSchema = z
  .object({ type: z.union([reactionTypeSchema, z.null()]) })
  .meta({ id: 'ReactionInput' });
