import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../columns.ts';
import { events } from './events.ts';
import { groups } from './groups.ts';
import { users } from './users.ts';

/** `expiresAt` has no column: it is read from `events.endAt`, so that the two cannot differ. */
export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    /** The delete cascades, because null would open the invite to everyone. */
    targetGroupId: uuid().references(() => groups.id, { onDelete: 'cascade' }),
    token: text().notNull().unique(),
    revoked: boolean().notNull().default(false),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [
    index().on(table.eventId),
    index().on(table.authorId),
    index().on(table.targetGroupId),
  ],
);

export type InviteRow = typeof invites.$inferSelect;
