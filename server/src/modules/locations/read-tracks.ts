import { setImmediate } from 'node:timers/promises';

import type { Database } from '../../db/connection.ts';
import { listChunkKeys, readChunkTracks, type ChunkKey } from './chunk-repository.ts';
import type { TrackPoint } from './outliers.ts';

/** Bounds the pings in memory, and the time for which one batch blocks the event loop. */
const CHUNKS_PER_BATCH = 64;

export interface MemberTrack {
  userId: string;
  points: TrackPoint[];
}

/** Passes `chunks` and their pings to `handleBatch` in order, and reads one batch ahead. */
export async function forEachChunkBatch<Chunk extends ChunkKey>(
  db: Database,
  chunks: Chunk[],
  handleBatch: (batch: Chunk[], tracks: TrackPoint[][]) => Promise<void> | void,
): Promise<void> {
  let previousBatch: Promise<void> | undefined;
  for (let startIndex = 0; startIndex < chunks.length; startIndex += CHUNKS_PER_BATCH) {
    const batch = chunks.slice(startIndex, startIndex + CHUNKS_PER_BATCH);
    const [tracks] = await Promise.all([readChunkTracks(db, batch), previousBatch]);
    // `setImmediate` lets the next query reach PostgreSQL before `handleBatch` blocks the thread.
    previousBatch = setImmediate().then(() => handleBatch(batch, tracks));
  }
  await previousBatch;
}

/**
 * Maps the track of each active participant who has pings, in join order. Only one whole track is
 * in memory at a time, unless `mapTrack` keeps it.
 */
export async function mapMemberTracks<Result>(
  db: Database,
  eventId: string,
  mapTrack: (track: MemberTrack) => Result,
): Promise<Result[]> {
  const chunks = await listChunkKeys(db, eventId);
  const lastChunksByUserId = new Map(chunks.map((chunk) => [chunk.userId, chunk]));
  const results: Result[] = [];
  let points: TrackPoint[] = [];

  await forEachChunkBatch(db, chunks, (batch, tracks) => {
    for (const [index, chunk] of batch.entries()) {
      for (const point of tracks[index]!) points.push(point);
      if (chunk !== lastChunksByUserId.get(chunk.userId) || points.length === 0) continue;
      results.push(mapTrack({ userId: chunk.userId, points }));
      points = [];
    }
  });
  return results;
}
