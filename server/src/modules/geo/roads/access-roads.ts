import {
  calculateDistanceM,
  calculateLengthM,
  projectOntoLine,
  sliceLine,
  type Coordinates,
  type LinePoint,
} from '../geometry.ts';
import { decodePolyline } from '../polyline.ts';
import { isOverland } from './land-mask.ts';
import type { Terminal } from './path-search.ts';
import type { RoadNetwork, StoredRoad } from './road-network.ts';
import type { RouteSection } from './route.ts';
import { estimateTravelCost, type RoadAttributes } from './travel-model.ts';

const NEARBY_ROAD_COUNT = 14;
const MAX_SNAP_COUNT = 8;
const MAX_SNAP_DISTANCE_M = 150_000;
/** The nearest road can lead the wrong way, so roads up to this much farther are also tried. */
const SNAP_DISTANCE_RATIO = 1.6;
const SNAP_DISTANCE_MARGIN_M = 30_000;
/** Points this close are assumed to be joined by local roads that the data omits. */
const MAX_DIRECT_DISTANCE_M = 60_000;
/** In high mountains a straight line crosses ridges, so only short ones are assumed to be roads. */
const HIGH_MOUNTAIN_RELIEF_M = 1500;
const HIGH_MOUNTAIN_SNAP_MARGIN_M = 3000;
const HIGH_MOUNTAIN_DIRECT_DISTANCE_M = 10_000;
const UNKNOWN_ROAD: RoadAttributes = {
  roadClass: 'local',
  countryCode: '',
  reliefM: 0,
  urbanShare: 0,
};

/** A point on a road at which a route can join the network. */
interface Snap extends LinePoint {
  road: StoredRoad;
  line: Coordinates[];
}

interface Drive {
  sections: RouteSection[];
  durationS: number;
}

/** The start or end of a route. */
export interface Endpoint {
  point: Coordinates;
  /** From the nearest to the farthest. */
  snaps: Snap[];
  /** The fastest drive from `point` to each end of the roads of `snaps`. */
  drivesByNodeId: Map<number, Drive & Terminal>;
}

function isInHighMountains({ reliefM }: RoadAttributes = UNKNOWN_ROAD): boolean {
  return reliefM >= HIGH_MOUNTAIN_RELIEF_M;
}

function listSnaps({ roads, roadIndex, landMask }: RoadNetwork, target: Coordinates): Snap[] {
  const candidates = roadIndex
    .neighbors(target.lng, target.lat, NEARBY_ROAD_COUNT)
    .map((index) => {
      const road = roads[index]!;
      const line = decodePolyline(road.polyline);
      const { point, offset, distanceM } = projectOntoLine(target, line);
      return { road, line, point, offset, distanceM };
    })
    .filter(({ distanceM }) => distanceM <= MAX_SNAP_DISTANCE_M)
    // A ferry is boarded only at its ends.
    .filter(
      ({ road, line, offset }) => road.roadClass !== 'ferry' || offset % (line.length - 1) === 0,
    )
    .sort((first, second) => first.distanceM - second.distanceM);

  const isReachable = ({ point }: LinePoint): boolean => isOverland(landMask, target, point);
  const nearest = candidates.find(isReachable);
  if (!nearest) return [];

  const maxDistanceM = isInHighMountains(nearest.road)
    ? nearest.distanceM + HIGH_MOUNTAIN_SNAP_MARGIN_M
    : nearest.distanceM * SNAP_DISTANCE_RATIO + SNAP_DISTANCE_MARGIN_M;
  return candidates
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .slice(candidates.indexOf(nearest))
    .slice(0, MAX_SNAP_COUNT)
    .filter(isReachable);
}

function createDrive(sections: RouteSection[]): Drive {
  const durationS = sections.reduce(
    (sum, { road, line }) => sum + estimateTravelCost(calculateLengthM(line), road).durationS,
    0,
  );
  return { sections, durationS };
}

function createLocalSection(
  from: Coordinates,
  to: Coordinates,
  { countryCode, reliefM, urbanShare } = UNKNOWN_ROAD,
): RouteSection {
  return { road: { roadClass: 'local', countryCode, reliefM, urbanShare }, line: [from, to] };
}

function createPartialSection(snap: Snap, end: LinePoint): RouteSection {
  return { road: snap.road, line: sliceLine(snap.line, snap, end) };
}

function createEndpoint(network: RoadNetwork, point: Coordinates): Endpoint {
  const snaps = listSnaps(network, point);
  const drivesByNodeId: Endpoint['drivesByNodeId'] = new Map();
  for (const snap of snaps) {
    const { road, line } = snap;
    const junctions = [
      { nodeId: road.fromId, point: line[0]!, offset: 0 },
      { nodeId: road.toId, point: line.at(-1)!, offset: line.length - 1 },
    ];
    for (const junction of junctions) {
      const { nodeId } = junction;
      const { sections, durationS } = createDrive([
        createLocalSection(point, snap.point, road),
        createPartialSection(snap, junction),
      ]);
      if (durationS < (drivesByNodeId.get(nodeId)?.durationS ?? Infinity))
        drivesByNodeId.set(nodeId, { nodeId, sections, durationS });
    }
  }
  return { point, snaps, drivesByNodeId };
}

/** Keyed by object identity: a plan routes to the same stop objects many times. */
const endpointsByPoint = new WeakMap<Coordinates, Endpoint>();

/** Joins `point` to the network. `point` must not be mutated afterwards. */
export function getEndpoint(network: RoadNetwork, point: Coordinates): Endpoint {
  let endpoint = endpointsByPoint.get(point);
  if (!endpoint) {
    endpoint = createEndpoint(network, { lat: point.lat, lng: point.lng });
    endpointsByPoint.set(point, endpoint);
  }
  return endpoint;
}

/** Returns the fastest drive that passes no junction: along one road, or on local roads only. */
export function findDirectDrive(
  { landMask }: RoadNetwork,
  origin: Endpoint,
  destination: Endpoint,
): Drive | undefined {
  const drives = origin.snaps.flatMap((start) => {
    const end = destination.snaps.find(({ road }) => road === start.road);
    if (!end) return [];
    return createDrive([
      createLocalSection(origin.point, start.point, start.road),
      createPartialSection(start, end),
      createLocalSection(end.point, destination.point, end.road),
    ]);
  });

  const originRoad = origin.snaps[0]?.road;
  const maxLocalDistanceM =
    isInHighMountains(originRoad) || isInHighMountains(destination.snaps[0]?.road)
      ? HIGH_MOUNTAIN_DIRECT_DISTANCE_M
      : MAX_DIRECT_DISTANCE_M;
  if (
    calculateDistanceM(origin.point, destination.point) <= maxLocalDistanceM &&
    isOverland(landMask, origin.point, destination.point)
  )
    drives.push(createDrive([createLocalSection(origin.point, destination.point, originRoad)]));
  return drives.sort((first, second) => first.durationS - second.durationS)[0];
}
