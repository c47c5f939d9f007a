import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  foreignKey,
  index,
  integer,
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

export const repeatInterval = pgEnum('repeat_interval', ['week', 'month']);
export const settlementStatus = pgEnum('settlement_status', [
  'proposed',
  'paid',
  'confirmed',
  'disputed',
]);

/** The schedule of a repeating expense. Each occurrence is a copy of the latest one. */
export const recurrences = pgTable(
  'recurrences',
  {
    /** The id of the first expense. */
    id: uuid().primaryKey(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    interval: repeatInterval().notNull(),
    startDate: date().notNull(),
    occurrenceCount: integer().notNull(),
    nextDate: date().notNull(),
  },
  (table) => [
    index('recurrences_event_index').on(table.eventId),
    index('recurrences_due_index').on(table.nextDate),
  ],
);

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
    /** The amount before it was converted to `currency`. It is only displayed. */
    originalAmountMinor: bigint({ mode: 'number' }),
    originalCurrency: text(),
    splitMode: splitMode().notNull(),
    splits: jsonb().$type<Split[]>().notNull(),
    date: date().notNull(),
    receiptKey: uuid(),
    /** Remains after the recurrence is stopped, which deletes its row. */
    recurrenceId: uuid(),
    createdAt: instant().notNull().default(NOW),
    /** A deleted row is kept, so that a replayed create does not insert it again. */
    deletedAt: instant(),
  },
  (table) => [
    index('expenses_list_index').on(table.eventId, table.date, table.sequence),
    index('expenses_recurrence_index')
      .on(table.recurrenceId, table.sequence)
      .where(sql`recurrence_id is not null`),
  ],
);

export const settlements = pgTable(
  'settlements',
  {
    id: uuid().primaryKey(),
    sequence: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    fromId: uuid()
      .notNull()
      .references(() => users.id),
    toId: uuid()
      .notNull()
      .references(() => users.id),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    status: settlementStatus().notNull(),
    /** When the status last changed. */
    updatedAt: instant().notNull().default(NOW),
    /** A withdrawn row is kept, so that a replayed create does not insert it again. */
    withdrawnAt: instant(),
  },
  (table) => [
    index('settlements_event_index').on(table.eventId, table.status),
    index('settlements_open_index')
      .on(table.eventId)
      .where(sql`status <> 'confirmed' and withdrawn_at is null`),
  ],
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
    /** Confirmed settlements only. */
    sentMinor: bigint({ mode: 'number' }).notNull(),
    receivedMinor: bigint({ mode: 'number' }).notNull(),
    balanceMinor: bigint({ mode: 'number' })
      .notNull()
      .generatedAlwaysAs(sql`paid_minor - share_minor + sent_minor - received_minor`),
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
export type NewExpenseRow = typeof expenses.$inferInsert;
export type RecurrenceRow = typeof recurrences.$inferSelect;
export type SettlementRow = typeof settlements.$inferSelect;
export type NewSettlementRow = typeof settlements.$inferInsert;
