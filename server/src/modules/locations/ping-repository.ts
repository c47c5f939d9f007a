import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/connection.ts';
import { definePreparedQuery } from '../../db/queries.ts';
import {
  locationPings,
  trailChunks,
  type MemberKey,
  type Ping,
} from '../../db/tables/locations.ts';
import { chunkDurationS } from './chunk-repository.ts';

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
