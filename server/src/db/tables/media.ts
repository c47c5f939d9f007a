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

/** The properties of a stored object. */
export interface MediaMetadata {
  mime: string;
  bytes: number;
  width: number;
  height: number;
  thumbBase64: string;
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
    declaredMime: text().notNull(),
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
