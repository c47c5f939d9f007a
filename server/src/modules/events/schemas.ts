import { z } from 'zod';

import { eventStatus, eventType } from '../../db/tables/events.ts';
import { createPageSchema } from '../../http/pagination.ts';
import {
  amountMinorSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  placeSchema,
  timezoneSchema,
} from '../../http/schemas.ts';
import { PERMISSIONS } from '../access/index.ts';
import { currencyBalanceSchema } from '../expenses/index.ts';
import {
  MAX_PARTICIPANT_COUNT,
  participantPreviewSchema,
  roleSchema,
} from '../participants/index.ts';
import { planInputSchema } from '../plans/index.ts';

const eventTypeSchema = z.enum(eventType.enumValues).meta({ id: 'EventType' });
const eventStatusSchema = z.enum(eventStatus.enumValues).meta({ id: 'EventStatus' });
// `nullable()` on a named schema generates a client type that excludes null.
const meetupSchema = z.union([placeSchema, z.null()]);

const editableFieldsSchema = z.object({
  title: createTextSchema(1, 80),
  type: eventTypeSchema,
  startAt: instantInputSchema,
  endAt: instantInputSchema,
  timezone: timezoneSchema,
  origin: placeSchema,
  meetup: meetupSchema.optional(),
  isPaid: z.boolean(),
  priceMinor: amountMinorSchema,
  currency: currencySchema,
  capacity: z.int().min(1).max(MAX_PARTICIPANT_COUNT).nullish(),
  plan: planInputSchema.optional(),
});

export const eventInputSchema = editableFieldsSchema
  .extend({ id: idSchema, status: z.enum(['draft', 'published']) })
  .meta({ id: 'EventInput' });
export type EventInput = z.infer<typeof eventInputSchema>;

export const eventChangesSchema = editableFieldsSchema
  .extend({ status: eventStatusSchema })
  .partial()
  .meta({ id: 'EventChanges' });
export type EventChanges = z.infer<typeof eventChangesSchema>;

export const eventSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    chatId: idSchema,
    title: z.string(),
    type: eventTypeSchema,
    startAt: instantSchema,
    endAt: instantSchema,
    timezone: z.string(),
    origin: placeSchema,
    meetup: meetupSchema,
    isPaid: z.boolean(),
    priceMinor: amountMinorSchema,
    currency: z.string(),
    capacity: z.int().nullable(),
    status: eventStatusSchema,
    // The caller's own role and permissions.
    role: roleSchema,
    permissions: z.array(z.enum(PERMISSIONS).meta({ id: 'Permission' })),
  })
  .meta({ id: 'Event' });
export type Event = z.infer<typeof eventSchema>;

const eventListItemSchema = z
  .object({
    ...eventSchema.shape,
    distanceM: z.number().nullable().describe("The length of the plan's route"),
    participantCount: z.int(),
    participantPreviews: z.array(participantPreviewSchema),
    balances: z.array(currencyBalanceSchema).describe("The caller's balance in each currency"),
  })
  .meta({ id: 'EventListItem' });
export type EventListItem = z.infer<typeof eventListItemSchema>;

export const eventPageSchema = createPageSchema(eventListItemSchema, 'EventPage');

export const eventCursorSchema = z.object({ endAt: instantInputSchema, id: idSchema });
export type EventCursor = z.infer<typeof eventCursorSchema>;

export const calendarFileSchema = z
  .object({ fileName: z.string(), mimeType: z.string(), content: z.string() })
  .meta({ id: 'CalendarFile' });
export type CalendarFile = z.infer<typeof calendarFileSchema>;
