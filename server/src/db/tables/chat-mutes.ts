import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { chats } from './chats.ts';
import { users } from './users.ts';

export const chatMutes = pgTable(
  'chat_mutes',
  {
    chatId: uuid()
      .notNull()
      .references(() => chats.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.chatId, table.userId] }), index().on(table.userId)],
);
