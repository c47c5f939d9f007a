import {
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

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
  /** Keyed by push category. A missing category is on. */
  notificationSettings: jsonb().$type<Record<string, boolean>>().notNull().default({}),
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

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] })],
);
