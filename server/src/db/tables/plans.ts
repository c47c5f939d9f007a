import {
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Place } from '../../http/schemas.ts';
import { events } from './events.ts';

export const STOP_KINDS = [
  'meetup',
  'start',
  'break',
  'lunch',
  'visit',
  'overnight',
  'finish',
  'venue',
] as const;
export const LEG_MODES = ['drive', 'walk', 'direct'] as const;

export interface PlanStop extends Place {
  kind: (typeof STOP_KINDS)[number];
  time: string | null;
}

export interface PlanLeg {
  mode: (typeof LEG_MODES)[number];
  distanceM: number;
  durationS: number | null;
  polyline: string;
  hasFerry: boolean;
}

export const planDays = pgTable(
  'plan_days',
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    dayIndex: integer().notNull(),
    /** Days after the event's start date. The date is derived, so it moves with the event. */
    dayOffset: integer().notNull(),
    startTime: text().notNull(),
    notes: text().notNull(),
    stops: jsonb().$type<PlanStop[]>().notNull(),
    legs: jsonb().$type<PlanLeg[]>().notNull(),
    /** The sum over `legs`, so that the event list need not read their polylines. */
    distanceM: integer().notNull(),
  },
  (table) => [unique('plan_days_event_day_unique').on(table.eventId, table.dayIndex)],
);

export const agendaItems = pgTable(
  'agenda_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: uuid().notNull(),
    dayIndex: integer().notNull(),
    /** The index in the plan's agenda, which orders items with equal times. */
    itemIndex: integer().notNull(),
    start: text().notNull(),
    end: text().notNull(),
    title: text().notNull(),
  },
  (table) => [
    index().on(table.eventId, table.dayIndex),
    foreignKey({
      name: 'agenda_items_day_fk',
      columns: [table.eventId, table.dayIndex],
      foreignColumns: [planDays.eventId, planDays.dayIndex],
    }).onDelete('cascade'),
  ],
);

export type PlanDayRow = typeof planDays.$inferSelect;
export type AgendaItemRow = typeof agendaItems.$inferSelect;
