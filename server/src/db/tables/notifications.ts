import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { sessions, users } from './users.ts';

export const pushPlatform = pgEnum('push_platform', ['ios', 'android']);

/** A device's APNs or FCM token. It is deleted with its session, and so at sign-out. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    platform: pushPlatform().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.userId), index().on(table.sessionId)],
);
