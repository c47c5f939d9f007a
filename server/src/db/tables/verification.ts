import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../columns.ts';
import { users, verificationStatus } from './users.ts';

export const verificationRequests = pgTable(
  'verification_requests',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    legalName: text().notNull(),
    payoutNote: text().notNull(),
    /** The media behind this key is deleted with the decision. */
    documentKey: uuid().notNull(),
    status: verificationStatus().notNull().default('pending'),
    rejectionReason: text(),
    deciderId: uuid().references(() => users.id),
    createdAt: instant().notNull().default(NOW),
    decidedAt: instant(),
  },
  (table) => [index().on(table.userId), index().on(table.status, table.createdAt)],
);

export type VerificationRequestRow = typeof verificationRequests.$inferSelect;
