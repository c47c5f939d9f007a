import { and, eq, exists, inArray, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm';

import { NOW } from '../../db/columns.ts';
import type { Database } from '../../db/connection.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { participants } from '../../db/tables/events.ts';
import {
  media,
  type MediaMetadata,
  type MediaPurpose,
  type MediaRow,
} from '../../db/tables/media.ts';
import { reports } from '../../db/tables/moderation.ts';
import { EVENT_PURPOSES } from './rules.ts';

/** An upload, and the use that it was created for. */
export interface MediaIdentity {
  key: string;
  ownerId: string;
  purpose: MediaPurpose;
  eventId?: string;
}

function matchIdentity({ key, ownerId, purpose, eventId }: MediaIdentity): SQL | undefined {
  return and(
    eq(media.key, key),
    eq(media.ownerId, ownerId),
    eq(media.purpose, purpose),
    eventId ? eq(media.eventId, eventId) : isNull(media.eventId),
  );
}

function listObjectKeys(rows: Pick<MediaRow, 'objectKey'>[]): string[] {
  return rows.flatMap((row) => row.objectKey ?? []);
}

/** A replay renews `updatedAt`. Resolves to undefined if the key has a different identity. */
export async function upsertMedia(
  db: Database,
  identity: MediaIdentity,
  declaration: Pick<typeof media.$inferInsert, 'chatId' | 'declaredMime' | 'declaredProperties'>,
): Promise<MediaRow | undefined> {
  const [row] = await db
    .insert(media)
    .values({ ...identity, ...declaration })
    .onConflictDoUpdate({
      target: media.key,
      set: { updatedAt: NOW },
      setWhere: matchIdentity(identity),
    })
    .returning();
  return row;
}

export async function findMedia(db: Database, key: string): Promise<MediaRow | undefined> {
  const [row] = await db.select().from(media).where(eq(media.key, key));
  return row;
}

export async function lockOwnedMedia(
  db: Database,
  key: string,
  ownerId: string,
): Promise<MediaRow | undefined> {
  const [row] = await db
    .select()
    .from(media)
    .where(and(eq(media.key, key), eq(media.ownerId, ownerId)))
    .for('update');
  return row;
}

const getMediaForReaderQuery = definePreparedQuery((db) =>
  db
    .select({
      purpose: media.purpose,
      objectKey: media.objectKey,
      metadata: media.metadata,
      isParticipant: sql<boolean>`${participants.userId} is not null`,
      isReported: exists(
        db
          .select({ id: reports.id })
          .from(reports)
          .where(and(eq(reports.mediaKey, media.key), eq(reports.status, 'open'))),
      ).mapWith(Boolean),
    })
    .from(media)
    .leftJoin(
      participants,
      and(
        eq(participants.eventId, media.eventId),
        eq(participants.userId, sql.placeholder('userId')),
        eq(participants.status, 'active'),
      ),
    )
    .where(eq(media.key, sql.placeholder('key')))
    .prepare('find_media_for_reader'),
);

type MediaForReader = Pick<MediaRow, 'purpose' | 'objectKey' | 'metadata'> & {
  isParticipant: boolean;
  isReported: boolean;
};

export async function findMediaForReader(
  db: Database,
  key: string,
  userId: string,
): Promise<MediaForReader | undefined> {
  const [row] = await getMediaForReaderQuery(db).execute({ key, userId });
  return row;
}

export async function setObjectKey(db: Database, key: string, objectKey: string): Promise<void> {
  await db.update(media).set({ objectKey, updatedAt: NOW }).where(eq(media.key, key));
}

/** Resolves to false if the upload was cancelled, or if a later PUT replaced `objectKey`. */
export async function markStored(
  db: Database,
  key: string,
  objectKey: string,
  metadata: MediaMetadata,
): Promise<boolean> {
  const { rowCount } = await db
    .update(media)
    .set({ status: 'stored', metadata, updatedAt: NOW })
    .where(and(eq(media.key, key), eq(media.objectKey, objectKey), eq(media.status, 'pending')));
  return rowCount === 1;
}

export async function markAttached(
  db: Database,
  identity: MediaIdentity,
): Promise<MediaMetadata | undefined> {
  const [row] = await db
    .update(media)
    .set({ status: 'attached', updatedAt: NOW })
    .where(and(matchIdentity(identity), inArray(media.status, ['stored', 'attached'])))
    .returning({ metadata: media.metadata });
  return row?.metadata ?? undefined;
}

export async function isMediaDeleted(db: Database, key: string, eventId: string): Promise<boolean> {
  const condition = and(
    eq(media.key, key),
    eq(media.eventId, eventId),
    eq(media.status, 'deleted'),
  );
  return (await db.$count(media, condition)) > 0;
}

async function markDeleted(db: Database, condition: SQL): Promise<string[]> {
  const rows = await db
    .update(media)
    .set({ status: 'deleted', metadata: null, declaredProperties: null, updatedAt: NOW })
    .where(and(condition, ne(media.status, 'deleted')))
    .returning({ objectKey: media.objectKey });
  return listObjectKeys(rows);
}

/** Resolves to the keys of the objects to delete. */
export function markDeletedByKeys(db: Database, keys: string[]): Promise<string[]> {
  return markDeleted(db, inArray(media.key, keys));
}

/** Resolves to the keys of the objects to delete. */
export function markDeletedByOwner(db: Database, ownerId: string): Promise<string[]> {
  return markDeleted(db, eq(media.ownerId, ownerId));
}

/**
 * Deletes the uploads that were last used before `expiredAt` and never attached, and the media of
 * deleted events. Resolves to the keys of the objects to delete.
 */
export async function deleteUnusedMedia(db: Database, expiredAt: string): Promise<string[]> {
  const isAbandoned = and(
    inArray(media.status, ['pending', 'stored']),
    lt(media.updatedAt, expiredAt),
  );
  const isEventDeleted = and(inArray(media.purpose, EVENT_PURPOSES), isNull(media.eventId));
  const rows = await db
    .delete(media)
    .where(or(isAbandoned, isEventDeleted))
    .returning({ objectKey: media.objectKey });
  return listObjectKeys(rows);
}
