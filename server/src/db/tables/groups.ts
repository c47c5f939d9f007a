import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../columns.ts';
import { users } from './users.ts';

export const groups = pgTable(
  'groups',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [index().on(table.ownerId)],
);

/** Includes the owner. */
export const groupMembers = pgTable(
  'group_members',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.userId] }), index().on(table.userId)],
);

export type GroupRow = typeof groups.$inferSelect;
