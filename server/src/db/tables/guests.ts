import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { events } from './events.ts';
import { users } from './users.ts';

/** A placeholder user. The row outlives a claim, so that a used link is told from an unknown one. */
export const guests = pgTable(
  'guests',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    claimToken: text().notNull().unique('guests_claim_token_unique'),
    claimedById: uuid().references(() => users.id),
  },
  (table) => [index('guests_event_index').on(table.eventId)],
);

export type GuestRow = typeof guests.$inferSelect;
