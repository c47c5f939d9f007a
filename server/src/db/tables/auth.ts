import {
  bigint,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';
import { users } from './users.ts';

export const socialProvider = pgEnum('social_provider', ['apple', 'google']);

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

export const signInNonces = pgTable('sign_in_nonces', {
  nonceHash: text().primaryKey(),
  expiresAt: instant().notNull(),
});

export const socialIdentities = pgTable(
  'social_identities',
  {
    provider: socialProvider().notNull(),
    /** The `sub` claim of the provider's ID tokens. */
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The provider's refresh token, kept only to revoke the grant. Only Apple's is stored. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);
