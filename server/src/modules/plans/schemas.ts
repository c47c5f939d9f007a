import { z } from 'zod';

import { LEG_MODES, STOP_KINDS } from '../../db/tables/plans.ts';
import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  placeSchema,
  timeOfDaySchema,
} from '../../http/schemas.ts';
import { directionsSchema } from '../geo/index.ts';

const MAX_DAY_COUNT = 30;
const MAX_DAY_OFFSET = 3660;
const MAX_STOPS_PER_DAY = 15;
const MAX_AGENDA_ITEM_COUNT = 600;

const stopSchema = z
  .object({
    ...placeSchema.shape,
    kind: z.enum(STOP_KINDS).meta({ id: 'StopKind' }),
    time: timeOfDaySchema.nullable(),
  })
  .meta({ id: 'PlanStop' });

const dayInputSchema = z
  .object({
    dayOffset: z.int().min(0).max(MAX_DAY_OFFSET).describe("Days after the event's start date"),
    startTime: timeOfDaySchema,
    stops: z.array(stopSchema).max(MAX_STOPS_PER_DAY),
    notes: createTextSchema(0, 2000),
  })
  .meta({ id: 'PlanDayInput' });

const agendaItemInputSchema = z
  .object({
    dayIndex: z
      .int()
      .min(0)
      .max(MAX_DAY_COUNT - 1)
      .describe('An index in `days`'),
    start: timeOfDaySchema,
    end: timeOfDaySchema.describe('On the next day if it is before `start`'),
    title: createTextSchema(1, 200),
  })
  .meta({ id: 'AgendaItemInput' });

export const planInputSchema = z
  .object({
    days: z.array(dayInputSchema).max(MAX_DAY_COUNT).describe('In ascending order of dayOffset'),
    agenda: z.array(agendaItemInputSchema).max(MAX_AGENDA_ITEM_COUNT),
  })
  .meta({ id: 'PlanInput', description: "Times are on the clock of the event's time zone" });
export type PlanInput = z.infer<typeof planInputSchema>;

const legSchema = z
  .object({
    ...directionsSchema.shape,
    mode: z.enum(LEG_MODES).describe('`direct` is a straight line where no road joins the stops'),
    durationS: z.int().nullable(),
  })
  .meta({ id: 'PlanLeg' });

const daySchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    dayIndex: z.int(),
    date: calendarDateSchema,
    ...dayInputSchema.shape,
    legs: z.array(legSchema).describe('legs[i] joins stops[i] and stops[i + 1]'),
  })
  .meta({ id: 'PlanDay' });

const agendaItemSchema = z
  .object({ id: idSchema, eventId: idSchema, ...agendaItemInputSchema.shape })
  .meta({ id: 'AgendaItem' });

export const planSchema = z
  .object({ days: z.array(daySchema), agenda: z.array(agendaItemSchema) })
  .meta({ id: 'Plan' });
export type Plan = z.infer<typeof planSchema>;
