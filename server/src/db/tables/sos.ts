import { doublePrecision, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../columns.ts';
import { events } from './events.ts';
import { users } from './users.ts';

export const sosAlerts = pgTable(
  'sos_alerts',
  {
    id: uuid().primaryKey(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    at: instant().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    positionAt: instant(),
    /** The pinned system message. */
    messageId: uuid(),
    resolvedAt: instant(),
  },
  (table) => [index().on(table.eventId, table.resolvedAt), index().on(table.userId)],
);

/** "On my way" */
export const sosResponses = pgTable(
  'sos_responses',
  {
    sosId: uuid()
      .notNull()
      .references(() => sosAlerts.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    at: instant().notNull().default(NOW),
  },
  (table) => [primaryKey({ columns: [table.sosId, table.userId] }), index().on(table.userId)],
);

export type SosRow = typeof sosAlerts.$inferSelect;
