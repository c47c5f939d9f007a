import polyline from '@mapbox/polyline';
import { and, eq } from 'drizzle-orm';

import type { ServerContext } from '../../src/context.ts';
import { memberLocations, type Ping } from '../../src/db/tables/locations.ts';
import { findMembership } from '../../src/modules/access/index.ts';
import { findDirections, listSegments } from '../../src/modules/geo/index.ts';
import { recordPings } from '../../src/modules/locations/index.ts';
import demo from './demo.json' with { type: 'json' };
import { samplePath, seedTrack, type Waypoint } from './track-builder.ts';

const PING_INTERVAL_MS = 15_000;
const SPEED = 27;
const eventId = demo.events.roadTrip.id;

/** Munich, Rosenheim and Salzburg. */
const STOPS = [
  { lat: 48.1402, lng: 11.5586 },
  { lat: 47.856, lng: 12.122 },
  { lat: 47.799, lng: 13.044 },
];

/** `pingCount` sets how far a driver has come. One with `signalAgeMs` sends no further pings. */
const DRIVERS = [
  { userId: demo.users.jonas.id, pingCount: 265, batteryLevel: 0.64, signalAgeMs: 0 },
  { userId: demo.users.priya.id, pingCount: 65, batteryLevel: 0.14, signalAgeMs: 12 * 60_000 },
  { userId: demo.users.leo.id, pingCount: 125, batteryLevel: 0.91, signalAgeMs: 0 },
];

function buildRoad(): Waypoint[] {
  const line = listSegments(STOPS).flatMap(([origin, destination]) => {
    const directions = findDirections(origin, destination);
    return directions
      ? polyline.decode(directions.polyline).map(([lat, lng]) => ({ lat, lng }))
      : [origin, destination];
  });
  const waypoints = line.map((point, index) => ({
    ...point,
    altitudeM: 520 - (95 * index) / line.length,
  }));
  return samplePath(waypoints, (SPEED * PING_INTERVAL_MS) / 1000);
}

/** The drivers turn around at each end of the road. */
function buildPing(
  road: Waypoint[],
  pingIndex: number,
  timeMs: number,
  batteryLevel: number,
): Ping {
  const lastIndex = road.length - 1;
  const point = road[lastIndex - Math.abs(lastIndex - (pingIndex % (2 * lastIndex)))]!;
  const at = new Date(timeMs).toISOString();
  return {
    ...point,
    at,
    batteryLevel,
    accuracyM: 8,
    mode: 'drive',
    speed: SPEED,
    isStationary: false,
  };
}

/** Replaces the drivers' trails with ones that end now. Returns the drivers who are on the trip. */
export async function seedLiveTrip(context: ServerContext): Promise<typeof DRIVERS> {
  const road = buildRoad();
  const activeDrivers = [];
  for (const driver of DRIVERS) {
    const { userId, pingCount, batteryLevel, signalAgeMs } = driver;
    const membership = await findMembership(context.db, eventId, userId);
    if (
      membership?.participant.status !== 'active' ||
      Date.parse(membership.event.endAt) < Date.now()
    )
      continue;

    const startMs = Date.now() - signalAgeMs - (pingCount - 1) * PING_INTERVAL_MS;
    const pings = Array.from({ length: pingCount }, (_, index) =>
      buildPing(road, index, startMs + index * PING_INTERVAL_MS, batteryLevel),
    );
    await context.db
      .delete(memberLocations)
      .where(and(eq(memberLocations.eventId, eventId), eq(memberLocations.userId, userId)));
    await seedTrack(context, { eventId, userId }, pings, true);
    activeDrivers.push(driver);
  }
  return activeDrivers;
}

/** Moves the demo road trip's members until the process exits. */
export async function startLiveTrip(context: ServerContext): Promise<void> {
  const road = buildRoad();
  const movingDrivers = (await seedLiveTrip(context)).filter(
    ({ signalAgeMs }) => signalAgeMs === 0,
  );
  for (const { userId, pingCount, batteryLevel } of movingDrivers) {
    let pingIndex = pingCount;
    const timer = setInterval(() => {
      recordPings(context, userId, eventId, [
        buildPing(road, pingIndex++, Date.now(), batteryLevel),
      ]).catch((error: unknown) => {
        context.logger.warn({ error, userId }, 'stopped a demo driver');
        clearInterval(timer);
      });
    }, PING_INTERVAL_MS).unref();
  }
}
