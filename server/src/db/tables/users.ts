import { boolean, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { Place } from '../../http/schemas.ts';
import { instant, NOW } from '../columns.ts';

export const verificationStatus = pgEnum('verification_status', [
  'none',
  'pending',
  'verified',
  'rejected',
]);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Empty until the profile is complete. */
  displayName: text().notNull().default(''),
  avatarKey: uuid(),
  homeCity: text(),
  homePlace: jsonb().$type<Place>(),
  phone: text().unique(),
  email: text().unique(),
  verification: verificationStatus().notNull().default('none'),
  isStaff: boolean().notNull().default(false),
  /** A guest who was added by name and cannot sign in. */
  isPlaceholder: boolean().notNull().default(false),
  createdAt: instant().notNull().default(NOW),
  deletedAt: instant(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: instant().notNull().default(NOW),
    lastUsedAt: instant().notNull().default(NOW),
  },
  (table) => [index().on(table.userId)],
);
