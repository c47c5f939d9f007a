import type { ServerContext } from '../../src/context.ts';
import { memberLocations, type MemberKey, type Ping } from '../../src/db/tables/locations.ts';
import {
  calculateDistanceM,
  interpolatePoint,
  listSegments,
  type Coordinates,
} from '../../src/modules/geo/index.ts';
import { insertPings } from '../../src/modules/locations/index.ts';

export interface Waypoint extends Coordinates {
  altitudeM: number;
}

/** Returns a point every `stepM` metres along `waypoints`. */
export function samplePath(waypoints: Waypoint[], stepM: number): Waypoint[] {
  const points: Waypoint[] = [];
  let offsetM = 0;
  for (const [start, end] of listSegments(waypoints)) {
    const lengthM = calculateDistanceM(start, end);
    for (; offsetM < lengthM; offsetM += stepM) {
      const fraction = offsetM / lengthM;
      const altitudeM = Math.round(start.altitudeM + (end.altitudeM - start.altitudeM) * fraction);
      points.push({ ...interpolatePoint(start, end, fraction), altitudeM });
    }
    offsetM -= lengthM;
  }
  return points;
}

/** Stores `pings` for a member who switched sharing on at the first of them. */
export async function seedTrack(
  context: ServerContext,
  member: MemberKey,
  pings: Ping[],
  isSharing: boolean,
): Promise<void> {
  const lastPing = pings.at(-1)!;
  await context.db.insert(memberLocations).values({
    ...member,
    mode: lastPing.mode,
    sharingChanges: [
      { at: pings[0]!.at, isSharing: true },
      { at: lastPing.at, isSharing },
    ],
    latestPing: { ...lastPing, receivedAt: lastPing.at },
  });
  await insertPings(context.db, member, pings);
}
