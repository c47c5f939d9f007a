import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import { participants } from '../../db/tables/events.ts';
import {
  locationPings,
  trailChunks,
  type MemberKey,
  type Ping,
  type TrailChunkRow,
} from '../../db/tables/locations.ts';
import type { TrackPoint } from './outliers.ts';

const TRAIL_CHUNK_DURATION_MS = 3 * 60 * 60_000;

const chunkDurationS = sql.raw(String(TRAIL_CHUNK_DURATION_MS / 1000));

type PackedPoint = [
  timeMs: number,
  lat: number,
  lng: number,
  accuracyM: number,
  altitudeM: number | null,
  mode: Ping['mode'],
];

/** One JSON value per track parses several times faster than one row per ping. */
const packedTrack = sql<PackedPoint[]>`coalesce(json_agg(
  json_build_array(round(date_part('epoch', at) * 1000), lat, lng, accuracy_m, altitude_m, mode) order by at
), '[]')`;

function unpackTrack(points: PackedPoint[]): TrackPoint[] {
  return points.map(([timeMs, lat, lng, accuracyM, altitudeM, mode]) => ({
    timeMs,
    lat,
    lng,
    accuracyM,
    altitudeM,
    mode,
  }));
}

const getInsertQuery = definePreparedQuery((db) => {
  const inserted = db.$with('inserted', {}).as(sql`
    insert into location_pings (
      event_id, user_id, at, lat, lng, accuracy_m, speed, altitude_m, battery_level, mode, is_stationary
    )
    select ${sql.placeholder('eventId')}::uuid, ${sql.placeholder('userId')}::uuid, ping.*
    from json_to_recordset(${sql.placeholder('pings')}::json) as ping (
      at timestamptz, lat float8, lng float8, "accuracyM" float8, speed float8,
      "altitudeM" float8, "batteryLevel" float8, mode tracking_mode, "isStationary" boolean
    )
    on conflict do nothing
    returning event_id, user_id, at`);
  const invalidated = db.$with('invalidated', {}).as(sql`
    insert into trail_chunks (event_id, user_id, chunk_index)
    select distinct event_id, user_id, floor(date_part('epoch', at) / ${chunkDurationS}) from inserted
    on conflict (event_id, user_id, chunk_index)
    do update set revision = excluded.revision, segments = null`);
  return db
    .with(inserted, invalidated)
    .select({ count: sql<number>`count(*)::integer` })
    .from(sql`inserted`)
    .prepare('insert_pings');
});

/**
 * Stores the pings and invalidates their trail chunks. It checks no rule, and the member's
 * `member_locations` row must exist. Returns the number of pings that were not already stored.
 */
export async function insertPings(
  db: Database,
  { eventId, userId }: MemberKey,
  pings: Ping[],
): Promise<number> {
  const rows = await getInsertQuery(db).execute({ eventId, userId, pings: JSON.stringify(pings) });
  return rows[0]?.count ?? 0;
}

/** Every stored ping of the member in time order, outliers included. */
export async function readTrack(
  db: Database,
  { eventId, userId }: MemberKey,
): Promise<TrackPoint[]> {
  const [row] = await db
    .select({ points: packedTrack })
    .from(locationPings)
    .where(and(eq(locationPings.eventId, eventId), eq(locationPings.userId, userId)));
  return unpackTrack(row?.points ?? []);
}

/** Both bounds are exclusive. */
export async function deletePingsBetween(
  db: Database,
  { eventId, userId }: MemberKey,
  startAt: string,
  endAt = 'infinity',
): Promise<void> {
  await db.execute(sql`
    with deleted as (
      delete from location_pings
      where event_id = ${eventId} and user_id = ${userId} and at > ${startAt} and at < ${endAt}
      returning event_id, user_id, floor(date_part('epoch', at) / ${chunkDurationS})::integer
    )
    update trail_chunks set revision = default, segments = null
    where (event_id, user_id, chunk_index) in (select * from deleted)`);
}

export async function deleteTrack(db: Database, { eventId, userId }: MemberKey): Promise<void> {
  for (const table of [locationPings, trailChunks]) {
    await db.delete(table).where(and(eq(table.eventId, eventId), eq(table.userId, userId)));
  }
}

/** The chunks of the event's active participants, by join order and then by time. */
export function listChunks(db: Database, eventId: string): Promise<TrailChunkRow[]> {
  return db
    .select(getTableColumns(trailChunks))
    .from(trailChunks)
    .innerJoin(
      participants,
      and(
        eq(participants.eventId, trailChunks.eventId),
        eq(participants.userId, trailChunks.userId),
      ),
    )
    .where(and(eq(trailChunks.eventId, eventId), eq(participants.status, 'active')))
    .orderBy(participants.joinIndex, trailChunks.chunkIndex);
}

/** Returns the track of each chunk, in the order of `chunks`. */
export async function readChunkTracks(
  db: Database,
  chunks: TrailChunkRow[],
): Promise<TrackPoint[][]> {
  const { rows } = await db.execute<{ points: PackedPoint[] }>(sql`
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
