import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { participants } from '../../db/tables/events.ts';
import { trailChunks, type TrailChunkRow } from '../../db/tables/locations.ts';
import type { TrackPoint } from './outliers.ts';

const TRAIL_CHUNK_DURATION_MS = 3 * 60 * 60_000;

export const chunkDurationS = sql.raw(String(TRAIL_CHUNK_DURATION_MS / 1000));

export type ChunkKey = Pick<TrailChunkRow, 'eventId' | 'userId' | 'chunkIndex'>;

const PACKED_POINT_BYTES = 41;

/** Five big-endian doubles and a byte per ping, which PostgreSQL writes faster than any text. */
const packedTrack = sql`coalesce(string_agg(
  float8send(round(date_part('epoch', at) * 1000)) || float8send(lat) || float8send(lng)
    || float8send(accuracy_m) || float8send(coalesce(altitude_m, 'NaN')) || boolsend(mode = 'drive'),
  '' order by at
), '')`;

function unpackTrack(bytes: Buffer): TrackPoint[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const points: TrackPoint[] = [];
  for (let offset = 0; offset < bytes.length; offset += PACKED_POINT_BYTES) {
    const altitudeM = view.getFloat64(offset + 32);
    points.push({
      timeMs: view.getFloat64(offset),
      lat: view.getFloat64(offset + 8),
      lng: view.getFloat64(offset + 16),
      accuracyM: view.getFloat64(offset + 24),
      altitudeM: Number.isNaN(altitudeM) ? null : altitudeM,
      mode: view.getUint8(offset + 40) ? 'drive' : 'walk',
    });
  }
  return points;
}

const isActiveParticipant = and(
  eq(participants.eventId, trailChunks.eventId),
  eq(participants.userId, trailChunks.userId),
  eq(participants.status, 'active'),
);

/** The chunks of the event's active participants, by join order and then by time. */
export function listChunks(db: Database, eventId: string): Promise<TrailChunkRow[]> {
  return db
    .select(getTableColumns(trailChunks))
    .from(trailChunks)
    .innerJoin(participants, isActiveParticipant)
    .where(eq(trailChunks.eventId, eventId))
    .orderBy(participants.joinIndex, trailChunks.chunkIndex);
}

/** Like `listChunks`, without the cached segments. */
export function listChunkKeys(db: Database, eventId: string): Promise<ChunkKey[]> {
  const { userId, chunkIndex } = trailChunks;
  return db
    .select({ eventId: trailChunks.eventId, userId, chunkIndex })
    .from(trailChunks)
    .innerJoin(participants, isActiveParticipant)
    .where(eq(trailChunks.eventId, eventId))
    .orderBy(participants.joinIndex, chunkIndex);
}

/** Returns the pings of each chunk in time order, outliers included, in the order of `chunks`. */
export async function readChunkTracks(db: Database, chunks: ChunkKey[]): Promise<TrackPoint[][]> {
  const { rows } = await db.execute<{ points: Buffer }>(sql`
    select (
      select ${packedTrack} from location_pings
      where event_id = "eventId" and user_id = "userId"
        and at >= to_timestamp("chunkIndex" * ${chunkDurationS})
        and at < to_timestamp(("chunkIndex" + 1) * ${chunkDurationS})
    ) as points
    from rows from (
      json_to_recordset(${JSON.stringify(chunks)}::json) as ("eventId" uuid, "userId" uuid, "chunkIndex" bigint)
    ) with ordinality
    order by ordinality`);
  return rows.map(({ points }) => unpackTrack(points));
}

/** Skips a chunk that has changed since it was read, or that another transaction has locked. */
export async function saveChunkSegments(db: Database, chunks: TrailChunkRow[]): Promise<void> {
  await db.execute(sql`
    with unchanged as (
      select built.* from trail_chunks
      join jsonb_to_recordset(${JSON.stringify(chunks)}::jsonb) as built (
        "eventId" uuid, "userId" uuid, "chunkIndex" integer, revision uuid, segments jsonb
      ) on (event_id, user_id, chunk_index) = ("eventId", "userId", "chunkIndex")
      where trail_chunks.revision = built.revision
      for update of trail_chunks skip locked
    )
    update trail_chunks set segments = unchanged.segments from unchanged
    where (event_id, user_id, chunk_index) = ("eventId", "userId", "chunkIndex")`);
}
