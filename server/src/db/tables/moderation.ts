import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../columns.ts';
import { messages } from './chats.ts';
import { users } from './users.ts';

export const reportReason = pgEnum('report_reason', [
  'spam',
  'harassment',
  'inappropriate',
  'other',
]);
export const reportStatus = pgEnum('report_status', ['open', 'dismissed', 'messageRemoved']);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    reason: reportReason().notNull(),
    /** The message's text when it was reported, because its sender can still edit it. */
    messageText: text().notNull(),
    /** Staff may read this media while the report is open. */
    mediaKey: uuid(),
    status: reportStatus().notNull().default('open'),
    resolverId: uuid().references(() => users.id),
    createdAt: instant().notNull().default(NOW),
  },
  (table) => [
    uniqueIndex('reports_open_index')
      .on(table.messageId, table.reporterId)
      .where(sql`status = 'open'`),
    index().on(table.messageId),
    index().on(table.reporterId),
    index().on(table.mediaKey),
  ],
);
