import {
  calculateDistanceM,
  calculateLengthM,
  projectOntoLine,
  sliceLine,
  type Coordinates,
  type LinePoint,
} from '../geometry.ts';
import { decodePolyline, encodePolyline } from '../polyline.ts';
import { isOverland } from './land-mask.ts';
import type { Road, RoadNetwork, StoredRoad } from './road-network.ts';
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

export interface RouteNode {
  id: number;
  point: Coordinates;
}

/** A point on a road at which a route can join the network. */
interface Snap extends LinePoint, RouteNode {
  road: StoredRoad;
  line: Coordinates[];
}

function isInHighMountains({ reliefM }: RoadAttributes = UNKNOWN_ROAD): boolean {
  return reliefM >= HIGH_MOUNTAIN_RELIEF_M;
}

/** `endpoint.id` is negative, and the snaps take the ids below it. */
function listSnaps({ roads, roadIndex, landMask }: RoadNetwork, endpoint: RouteNode): Snap[] {
  const { lat, lng } = endpoint.point;
  const candidates = roadIndex
    .neighbors(lng, lat, NEARBY_ROAD_COUNT)
    .map((index) => {
      const road = roads[index]!;
      const line = decodePolyline(road.polyline);
      return { road, line, ...projectOntoLine(endpoint.point, line) };
    })
    .filter(({ distanceM }) => distanceM <= MAX_SNAP_DISTANCE_M)
    // A ferry is boarded only at its ends.
    .filter(
      ({ road, line, offset }) => road.roadClass !== 'ferry' || offset % (line.length - 1) === 0,
    )
    .sort((first, second) => first.distanceM - second.distanceM);

  const isReachable = ({ point }: LinePoint): boolean =>
    isOverland(landMask, endpoint.point, point);
  const nearest = candidates.find(isReachable);
  if (!nearest) return [];

  const maxDistanceM = isInHighMountains(nearest.road)
    ? nearest.distanceM + HIGH_MOUNTAIN_SNAP_MARGIN_M
    : nearest.distanceM * SNAP_DISTANCE_RATIO + SNAP_DISTANCE_MARGIN_M;
  return candidates
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .slice(candidates.indexOf(nearest))
    .slice(0, MAX_SNAP_COUNT)
    .filter(isReachable)
    .map((candidate, index) => ({ ...candidate, id: endpoint.id - 1 - index }));
}

function createRoad(
  fromId: number,
  toId: number,
  line: Coordinates[],
  attributes: RoadAttributes,
): Road {
  const cost = estimateTravelCost(calculateLengthM(line), attributes);
  return { ...attributes, fromId, toId, polyline: encodePolyline(line), ...cost };
}

function createLocalRoad(from: RouteNode, to: RouteNode, nearbyRoad = UNKNOWN_ROAD): Road {
  return createRoad(from.id, to.id, [from.point, to.point], { ...nearbyRoad, roadClass: 'local' });
}

function createPartialRoad(snap: Snap, end: LinePoint & RouteNode): Road {
  return createRoad(snap.id, end.id, sliceLine(snap.line, snap, end), snap.road);
}

function listSnapRoads(endpoint: RouteNode, snap: Snap): Road[] {
  const { road, line } = snap;
  return [
    createLocalRoad(endpoint, snap, road),
    createPartialRoad(snap, { id: road.fromId, point: line[0]!, offset: 0 }),
    createPartialRoad(snap, { id: road.toId, point: line.at(-1)!, offset: line.length - 1 }),
  ];
}

let lastEndpointId = 0;

/** Ids are never reused: a large Map slows down when one key is deleted and added repeatedly. */
export function createEndpoint({ lat, lng }: Coordinates): RouteNode {
  lastEndpointId -= MAX_SNAP_COUNT + 1;
  return { id: lastEndpointId, point: { lat, lng } };
}

/**
 * Builds the temporary nodes and roads that join two points to the network and to each other.
 * Returns undefined if they are not connected, which a search finds only after a whole continent.
 */
export function buildAccessRoads(
  network: RoadNetwork,
  origin: RouteNode,
  destination: RouteNode,
): { nodes: RouteNode[]; roads: Road[] } | undefined {
  const originSnaps = listSnaps(network, origin);
  const destinationSnaps = listSnaps(network, destination);
  const maxDirectDistanceM =
    isInHighMountains(originSnaps[0]?.road) || isInHighMountains(destinationSnaps[0]?.road)
      ? HIGH_MOUNTAIN_DIRECT_DISTANCE_M
      : MAX_DIRECT_DISTANCE_M;
  const hasDirectRoad =
    calculateDistanceM(origin.point, destination.point) <= maxDirectDistanceM &&
    isOverland(network.landMask, origin.point, destination.point);
  const hasSharedComponent = originSnaps.some((snap) =>
    destinationSnaps.some(({ road }) => road.componentId === snap.road.componentId),
  );
  if (!hasDirectRoad && !hasSharedComponent) return undefined;

  const roads = [
    ...originSnaps.flatMap((snap) => listSnapRoads(origin, snap)),
    ...destinationSnaps.flatMap((snap) => listSnapRoads(destination, snap)),
    ...originSnaps.flatMap((snap) =>
      destinationSnaps
        .filter(({ road }) => road === snap.road)
        .map((end) => createPartialRoad(snap, end)),
    ),
  ];
  if (hasDirectRoad) roads.push(createLocalRoad(origin, destination, originSnaps[0]?.road));
  return { nodes: [origin, destination, ...originSnaps, ...destinationSnaps], roads };
}
