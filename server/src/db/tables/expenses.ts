import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  foreignKey,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, NOW } from '../columns.ts';
import { events, participants } from './events.ts';
import { users } from './users.ts';

export interface Split {
  userId: string;
  amountMinor: number;
  /** The weight that was entered in `shares` mode. */
  shareCount?: number;
}

export const splitMode = pgEnum('split_mode', ['equal', 'exact', 'shares']);
export const expenseCategory = pgEnum('expense_category', [
  'food',
  'groceries',
  'lodging',
  'fuel',
  'transport',
  'tickets',
  'activities',
  'shopping',
  'home',
  'utilities',
  'health',
  'other',
]);

export const expenses = pgTable(
  'expenses',
  {
    id: uuid().primaryKey(),
    /** Insertion order. It orders the expenses of one date. */
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    payerId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    category: expenseCategory().notNull(),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    splitMode: splitMode().notNull(),
    splits: jsonb().$type<Split[]>().notNull(),
    date: date().notNull(),
    createdAt: instant().notNull().default(NOW),
    /** A deleted row is kept, so that a replayed create does not insert it again. */
    deletedAt: instant(),
  },
  (table) => [index('expenses_list_index').on(table.eventId, table.date, table.sequence)],
);

/** Running totals per person and currency, so that reading balances does not scan the expenses. */
export const ledgerTotals = pgTable(
  'ledger_totals',
  {
    eventId: uuid().notNull(),
    userId: uuid().notNull(),
    currency: text().notNull(),
    paidMinor: bigint({ mode: 'number' }).notNull(),
    shareMinor: bigint({ mode: 'number' }).notNull(),
    balanceMinor: bigint({ mode: 'number' })
      .notNull()
      .generatedAlwaysAs(sql`paid_minor - share_minor`),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.userId, table.currency] }),
    foreignKey({
      name: 'ledger_totals_participant_fk',
      columns: [table.eventId, table.userId],
      foreignColumns: [participants.eventId, participants.userId],
    }).onDelete('cascade'),
    index('ledger_totals_user_index').on(table.userId),
  ],
);

export type ExpenseRow = typeof expenses.$inferSelect;
