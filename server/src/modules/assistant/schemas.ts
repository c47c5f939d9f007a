import { z } from 'zod';

import { eventType } from '../../db/tables/events.ts';
import {
  calendarDateSchema,
  createTextSchema,
  instantSchema,
  placeSchema,
  timeOfDaySchema,
  timezoneSchema,
} from '../../http/schemas.ts';
import { directionsSchema } from '../geo/index.ts';

export const MAX_DAY_COUNT = 30;
export const MAX_GROUP_SIZE = 500;
export const MAX_VIA_COUNT = 10;
export const MAX_SUBJECT_LENGTH = 200;
export const MAX_TITLE_LENGTH = 80;

function isLocale(tag: string): boolean {
  try {
    new Intl.Locale(tag);
    return true;
  } catch {
    return false;
  }
}

const planTypeSchema = z.enum(eventType.enumValues);
export type PlanType = z.infer<typeof planTypeSchema>;

const answersSchema = z
  .object({
    origin: placeSchema,
    destination: placeSchema,
    via: z
      .array(
        z.object({
          subject: createTextSchema(1, MAX_SUBJECT_LENGTH),
          place: placeSchema.optional(),
        }),
      )
      .max(MAX_VIA_COUNT)
      .describe("One entry for each question's subject. Without a place, the stop is left out."),
    startDate: calendarDateSchema,
    dayCount: z.int().min(1).max(MAX_DAY_COUNT),
    groupSize: z.int().min(1).max(MAX_GROUP_SIZE),
    isRoundTrip: z.boolean(),
  })
  .partial()
  .meta({ id: 'AssistantAnswers' });
export type Answers = z.infer<typeof answersSchema>;

export const assistantRequestSchema = z
  .object({
    text: createTextSchema(1, 1000),
    typeHint: planTypeSchema.optional(),
    referenceDate: calendarDateSchema.describe("Today's date on the user's phone"),
    timezone: timezoneSchema,
    locale: z
      .string()
      .max(64)
      .refine(isLocale, 'expected a BCP 47 language tag')
      .describe('A language tag. It decides whether 3/4 is in March.'),
    // An answer outranks the text. The group size is asked for only if `answers` is absent.
    answers: answersSchema.optional(),
  })
  .meta({ id: 'AssistantRequest' });
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;

const optionSchema = z
  .object({
    answers: answersSchema,
    area: z.string().optional().describe("The region and country of the option's place"),
    isHome: z.boolean().optional(),
  })
  .meta({ id: 'AssistantOption', description: "Choosing it merges `answers` into the request's" });
export type Option = z.infer<typeof optionSchema>;

const questionSchema = z
  .object({
    field: z.enum(['startDate', 'dayCount', 'origin', 'destination', 'via', 'groupSize']),
    reason: z.enum([
      'missing',
      'vague',
      'ambiguous',
      'past',
      'notFound',
      'noRoad',
      'nothingInReach',
      'tooFar',
      'tooFewDays',
      'tooManyDays',
    ]),
    subject: z.string().optional().describe('The phrase or place that the question is about'),
    minDayCount: z.int().optional().describe('The days needed, for tooFewDays and tooFar'),
    options: z.array(optionSchema),
  })
  .meta({ id: 'AssistantQuestion' });
export type Question = z.infer<typeof questionSchema>;

const capacitySchema = z.int().optional().describe('Set if the text limits the number of people');

const summarySchema = z
  .object({
    type: planTypeSchema,
    title: z.string(),
    timezone: z.string(),
    origin: placeSchema.optional(),
    startDate: z.iso.date().optional(),
    startTime: timeOfDaySchema.optional(),
    dayCount: z.int().optional(),
    groupSize: z.int().optional(),
    capacity: capacitySchema,
  })
  .meta({ id: 'AssistantSummary' });
export type Summary = z.infer<typeof summarySchema>;

const stopSchema = z
  .object({
    ...placeSchema.shape,
    kind: z.enum(['meetup', 'start', 'break', 'lunch', 'visit', 'overnight', 'finish', 'venue']),
    time: timeOfDaySchema.describe("The arrival, or the departure from a day's first stop"),
  })
  .meta({ id: 'DraftStop' });
export type DraftStop = z.infer<typeof stopSchema>;

const legSchema = z
  .object({ ...directionsSchema.shape, mode: z.enum(['drive', 'walk']) })
  .meta({ id: 'DraftLeg' });
export type DraftLeg = z.infer<typeof legSchema>;

const daySchema = z
  .object({
    dayIndex: z.int(),
    date: z.iso.date(),
    startTime: timeOfDaySchema,
    stops: z.array(stopSchema),
    legs: z.array(legSchema).describe('legs[i] joins stops[i] and stops[i + 1]'),
    notes: z.string(),
  })
  .meta({ id: 'DraftDay' });
export type DraftDay = z.infer<typeof daySchema>;

const agendaItemSchema = z
  .object({ dayIndex: z.int(), start: timeOfDaySchema, end: timeOfDaySchema, title: z.string() })
  .meta({ id: 'DraftAgendaItem' });
export type DraftAgendaItem = z.infer<typeof agendaItemSchema>;

const draftSchema = z
  .object({
    type: planTypeSchema,
    title: z.string(),
    startAt: instantSchema,
    endAt: instantSchema,
    timezone: z.string(),
    origin: placeSchema,
    meetup: placeSchema,
    destination: placeSchema.optional(),
    groupSize: z.int().optional(),
    capacity: capacitySchema,
    isRoundTrip: z.boolean().optional().describe('Set for a road trip'),
    distanceM: z.int(),
    durationS: z.int(),
    days: z.array(daySchema),
    agenda: z.array(agendaItemSchema),
    alternatives: z.array(optionSchema).describe('Other destinations that fit the request'),
  })
  .meta({ id: 'AssistantDraft' });
export type Draft = z.infer<typeof draftSchema>;

export const assistantResponseSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('questions'),
      questions: z.array(questionSchema),
      understood: summarySchema,
    }),
    z.object({ kind: z.literal('draft'), draft: draftSchema }),
  ])
  .meta({ id: 'AssistantResponse' });
export type AssistantResponse = z.infer<typeof assistantResponseSchema>;
