import { bigint, integer, pgTable, text, varchar } from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';

/** The newest one-time code of each address. */
export const signInCodes = pgTable('sign_in_codes', {
  /** A normalised email address or an E.164 phone number. */
  address: text().primaryKey(),
  codeHash: text().notNull(),
  salt: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

/** Counters in the layout that rate-limiter-flexible's PostgreSQL store requires. */
export const signInLimits = pgTable('sign_in_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  /** The end of the window, in milliseconds since the epoch. */
  expire: bigint({ mode: 'number' }),
});
