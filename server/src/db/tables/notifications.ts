import { index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { sessions } from './users.ts';

export const pushPlatform = pgEnum('push_platform', ['ios', 'android']);

/** A device's APNs or FCM token. It is deleted with its session, and so at sign-out. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    platform: pushPlatform().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.sessionId)],
);
