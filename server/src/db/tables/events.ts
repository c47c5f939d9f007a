import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Place } from '../../http/schemas.ts';
import { instant, NOW } from '../columns.ts';
import { users } from './users.ts';

export const eventType = pgEnum('event_type', ['trek', 'roadTrip', 'workshop', 'family', 'other']);
export const eventStatus = pgEnum('event_status', ['draft', 'published', 'ended', 'cancelled']);
export const participantRole = pgEnum('participant_role', [
  'organiser',
  'coOrganiser',
  'member',
  'guest',
  'familyMember',
]);
export const participantStatus = pgEnum('participant_status', ['active', 'removed']);
export const paymentStatus = pgEnum('payment_status', [
  'none',
  'paid',
  'refundPending',
  'refunded',
]);

export const events = pgTable('events', {
  id: uuid().primaryKey(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
  chatId: uuid().notNull(),
  title: text().notNull(),
  type: eventType().notNull(),
  startAt: instant().notNull(),
  endAt: instant().notNull(),
  timezone: text().notNull(),
  origin: jsonb().$type<Place>().notNull(),
  meetup: jsonb().$type<Place>(),
  isPaid: boolean().notNull(),
  priceMinor: bigint({ mode: 'number' }).notNull(),
  currency: text().notNull(),
  capacity: integer(),
  status: eventStatus().notNull(),
  createdAt: instant().notNull().default(NOW),
});

export const participants = pgTable(
  'participants',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Zero-based join order. It selects the member colour and orders split remainders. */
    joinIndex: integer().notNull(),
    role: participantRole().notNull(),
    status: participantStatus().notNull().default('active'),
    joinedVia: uuid(),
    paymentStatus: paymentStatus().notNull().default('none'),
    amountPaidMinor: bigint({ mode: 'number' }).notNull().default(0),
    /** Positive while `paymentStatus` is `refundPending` or `refunded`. */
    refundAmountMinor: bigint({ mode: 'number' }).notNull().default(0),
    /** With the status `removed`: whether the participant left by themselves. */
    hasLeft: boolean().notNull().default(false),
    joinedAt: instant().notNull().default(NOW),
    removedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.userId] }),
    index().on(table.userId),
    // The event list reads each event's first active participants from this index, without a sort.
    index('participants_active_index')
      .on(table.eventId, table.joinIndex, table.userId)
      .where(sql`status = 'active'`),
  ],
);

export type EventRow = typeof events.$inferSelect;
export type ParticipantRow = typeof participants.$inferSelect;
