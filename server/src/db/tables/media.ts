import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant, NOW } from '../columns.ts';
import { events } from './events.ts';
import { users } from './users.ts';

export const mediaPurpose = pgEnum('media_purpose', ['avatar', 'message', 'receipt', 'idDocument']);

/**
 * - `pending`: created, and its content has not arrived.
 * - `stored`: its content is in the media store, and no record refers to it.
 * - `attached`: a profile, message, expense or verification request refers to it.
 * - `deleted`: cancelled or deleted. The row remains so that its key cannot be used again.
 */
export const mediaStatus = pgEnum('media_status', ['pending', 'stored', 'attached', 'deleted']);

export interface MediaProperties {
  width: number;
  height: number;
  thumbBase64: string;
  durationMs?: number;
  trimStartMs?: number;
  trimEndMs?: number;
}

/** Describes a stored object. */
export interface MediaMetadata extends MediaProperties {
  mime: string;
  bytes: number;
}

export const media = pgTable(
  'media',
  {
    /** The id of the upload. */
    key: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    purpose: mediaPurpose().notNull(),
    /** The row outlives its event, so that the clean-up job can find the object. */
    eventId: uuid().references(() => events.id, { onDelete: 'set null' }),
    status: mediaStatus().notNull().default('pending'),
    /** The chat in which a cancelled upload leaves its message. */
    chatId: uuid(),
    declaredMime: text().notNull(),
    /** The server has no video decoder, so the client declares a video's properties. */
    declaredProperties: jsonb().$type<MediaProperties>(),
    /** Each PUT writes to a new object key, so that concurrent requests cannot mix their bytes. */
    objectKey: uuid(),
    /** Set while the status is `stored` or `attached`. */
    metadata: jsonb().$type<MediaMetadata>(),
    updatedAt: instant().notNull().default(NOW),
  },
  (table) => [index().on(table.ownerId), index().on(table.eventId)],
);

export type MediaRow = typeof media.$inferSelect;
export type MediaPurpose = MediaRow['purpose'];
