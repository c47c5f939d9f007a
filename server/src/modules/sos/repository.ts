import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNull,
  lt,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import { NOW } from '../../db/columns.ts';
import type { Database } from '../../db/connection.ts';
import { events, participants } from '../../db/tables/events.ts';
import { locationPings } from '../../db/tables/locations.ts';
import { sosAlerts, sosResponses, type SosRow } from '../../db/tables/sos.ts';
import { users } from '../../db/tables/users.ts';
import { limitToNow } from './rules.ts';
import type { Sos, SosPosition } from './schemas.ts';

export type StoredSos = Sos & SosRow;

const responders = sql<Sos['responders']>`(
  select coalesce(json_agg(
    json_build_object('userId', responder.id, 'displayName', responder.display_name) order by response.at
  ), '[]')
  from sos_responses response join users responder on responder.id = response.user_id
  where response.sos_id = ${sosAlerts.id}
)`;

function selectSos(db: Database, condition: SQL | undefined, limit: number): Promise<StoredSos[]> {
  return db
    .select({
      ...getTableColumns(sosAlerts),
      eventTitle: events.title,
      displayName: users.displayName,
      responders,
    })
    .from(sosAlerts)
    .innerJoin(events, eq(events.id, sosAlerts.eventId))
    .innerJoin(users, eq(users.id, sosAlerts.userId))
    .where(condition)
    .orderBy(desc(sosAlerts.at), desc(sosAlerts.id))
    .limit(limit);
}

const isUnresolved = (sosId: string): SQL | undefined =>
  and(eq(sosAlerts.id, sosId), isNull(sosAlerts.resolvedAt));

export async function findSos(db: Database, sosId: string): Promise<StoredSos | undefined> {
  const [sos] = await selectSos(db, eq(sosAlerts.id, sosId), 1);
  return sos;
}

export function listUnresolvedSos(
  db: Database,
  userId: string,
  limit: number,
  before?: [at: string, id: string],
): Promise<StoredSos[]> {
  const eventIds = db
    .select({ eventId: participants.eventId })
    .from(participants)
    .where(and(eq(participants.userId, userId), eq(participants.status, 'active')));
  const isBefore = before && sql`(${sosAlerts.at}, ${sosAlerts.id}) < (${before[0]}, ${before[1]})`;
  return selectSos(
    db,
    and(inArray(sosAlerts.eventId, eventIds), isNull(sosAlerts.resolvedAt), isBefore),
    limit,
  );
}

/** Returns false if the id is in use. */
export async function insertSos(
  db: Database,
  sos: typeof sosAlerts.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await db.insert(sosAlerts).values(sos).onConflictDoNothing();
  return rowCount === 1;
}

export async function setMessageId(db: Database, sosId: string, messageId: string): Promise<void> {
  await db.update(sosAlerts).set({ messageId }).where(eq(sosAlerts.id, sosId));
}

/** Ignores a position that is not newer than the stored one, and a resolved SOS. */
export async function updatePosition(
  db: Database,
  sosId: string,
  position: SosPosition,
): Promise<void> {
  const isNewer = or(isNull(sosAlerts.positionAt), lt(sosAlerts.positionAt, position.positionAt));
  await db
    .update(sosAlerts)
    .set(position)
    .where(and(isUnresolved(sosId), isNewer));
}

/** Returns false if it was already resolved. */
export async function markResolved(db: Database, sosId: string): Promise<boolean> {
  const { rowCount } = await db
    .update(sosAlerts)
    .set({ resolvedAt: NOW })
    .where(isUnresolved(sosId));
  return rowCount === 1;
}

/** Returns false if the user had already responded. */
export async function insertResponse(
  db: Database,
  sosId: string,
  userId: string,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(sosResponses)
    .values({ sosId, userId })
    .onConflictDoNothing();
  return rowCount === 1;
}

/** Skips a ping at 0,0, which comes from a GPS without a fix. */
export async function findLastSharedPosition(
  db: Database,
  eventId: string,
  userId: string,
): Promise<SosPosition | undefined> {
  const { lat, lng, accuracyM, at } = locationPings;
  const hasFix = or(ne(lat, 0), ne(lng, 0));
  const [position] = await db
    .select({ lat, lng, accuracyM, positionAt: at })
    .from(locationPings)
    .where(and(eq(locationPings.eventId, eventId), eq(locationPings.userId, userId), hasFix))
    .orderBy(desc(at))
    .limit(1);
  return position && { ...position, positionAt: limitToNow(position.positionAt) };
}

/** Erases the positions of the user's alerts. The alerts stay, so that an organiser can resolve them. */
export async function eraseSosPositions(db: Database, userId: string): Promise<void> {
  await db
    .update(sosAlerts)
    .set({ lat: null, lng: null, accuracyM: null, positionAt: null })
    .where(eq(sosAlerts.userId, userId));
}
