import { boolean, integer, pgTable, primaryKey, unique, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../columns.ts';
import { events } from './events.ts';
import { sessions, users } from './users.ts';

/** A row exists only while the call is in progress. */
export const calls = pgTable('calls', {
  eventId: uuid()
    .primaryKey()
    .references(() => events.id, { onDelete: 'cascade' }),
  startedAt: instant().notNull().default(NOW),
  revision: integer().notNull().default(0),
});

export const callMembers = pgTable(
  'call_members',
  {
    eventId: uuid()
      .notNull()
      .references(() => calls.eventId, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null after a sign-out, which expires the member. */
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    isMuted: boolean().notNull().default(false),
    joinedAt: instant().notNull().default(NOW),
    heartbeatAt: instant().notNull().default(NOW),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.id] }),
    unique('call_members_event_user_unique').on(table.eventId, table.userId),
  ],
);

export type CallMemberRow = typeof callMembers.$inferSelect;
