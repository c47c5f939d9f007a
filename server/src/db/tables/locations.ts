import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';
import { events } from './events.ts';
import { users } from './users.ts';

export const trackingMode = pgEnum('tracking_mode', ['walk', 'drive']);

export interface SharingChange {
  at: string;
  isSharing: boolean;
}

export interface Ping {
  lat: number;
  lng: number;
  accuracyM: number;
  at: string;
  mode: (typeof trackingMode.enumValues)[number];
  speed: number | null;
  altitudeM: number | null;
  batteryLevel: number | null;
  isStationary: boolean;
}

/** A stretch of a trail as an encoded polyline, with the epoch milliseconds of its ends. */
export interface TrailSegment {
  polyline: string;
  startMs: number;
  endMs: number;
}

/** A member's sharing state. Deleting a row deletes the member's pings and trail. */
export const memberLocations = pgTable(
  'member_locations',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The history of the sharing switch, ordered by `at`. */
    sharingChanges: jsonb().$type<SharingChange[]>().notNull().default([]),
    mode: trackingMode().notNull().default('walk'),
    /** The session that shares. It has no foreign key: a missing session means a sign-out. */
    sessionId: uuid(),
    /** The ping that the member's pin shows. */
    latestPing: jsonb().$type<Ping & { receivedAt: string }>(),
    trailDeletedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)],
);

export const locationPings = pgTable(
  'location_pings',
  {
    eventId: uuid().notNull(),
    userId: uuid().notNull(),
    at: instant().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: doublePrecision().notNull(),
    speed: doublePrecision(),
    altitudeM: doublePrecision(),
    batteryLevel: doublePrecision(),
    mode: trackingMode().notNull(),
    isStationary: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.userId, table.at] }),
    foreignKey({
      name: 'location_pings_member_fk',
      columns: [table.eventId, table.userId],
      foreignColumns: [memberLocations.eventId, memberLocations.userId],
    }).onDelete('cascade'),
  ],
);

/** A cache of the simplified trail, by time span, so that a new ping invalidates little of it. */
export const trailChunks = pgTable(
  'trail_chunks',
  {
    eventId: uuid().notNull(),
    userId: uuid().notNull(),
    /** Epoch milliseconds divided by `TRAIL_CHUNK_DURATION_MS`. */
    chunkIndex: integer().notNull(),
    /** Replaced with each insert of pings, which also sets `segments` to null. */
    revision: uuid().notNull().defaultRandom(),
    segments: jsonb().$type<TrailSegment[]>(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.userId, table.chunkIndex] }),
    foreignKey({
      name: 'trail_chunks_member_fk',
      columns: [table.eventId, table.userId],
      foreignColumns: [memberLocations.eventId, memberLocations.userId],
    }).onDelete('cascade'),
  ],
);

export type MemberLocationRow = typeof memberLocations.$inferSelect;
export type TrailChunkRow = typeof trailChunks.$inferSelect;
export type MemberKey = Pick<MemberLocationRow, 'eventId' | 'userId'>;
