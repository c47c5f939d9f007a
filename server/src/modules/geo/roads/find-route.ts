import type { Coordinates } from '../geometry.ts';
import { decodePolyline } from '../polyline.ts';
import { findDirectDrive, getEndpoint, type Endpoint } from './access-roads.ts';
import { PathSearch, type Path } from './path-search.ts';
import { getRoadNetwork, type RoadNetwork } from './road-network.ts';
import { buildRoute, type Route, type RouteSection } from './route.ts';

/** `findRoute` is synchronous, so all its calls can share one set of buffers. */
let sharedSearch: PathSearch | undefined;

function listPathSections(
  { roads }: RoadNetwork,
  { sourceId, steps, targetId }: Path,
  origin: Endpoint,
  destination: Endpoint,
): RouteSection[] {
  const firstSections = origin.drivesByNodeId.get(sourceId)!.sections;
  const roadSections = steps.map(({ edgeIndex, startNodeId }) => {
    const road = roads[edgeIndex]!;
    const line = decodePolyline(road.polyline);
    return { road, line: road.fromId === startNodeId ? line : line.reverse() };
  });
  const lastSections = destination.drivesByNodeId
    .get(targetId)!
    .sections.map(({ road, line }) => ({ road, line: line.toReversed() }))
    .reverse();
  return [...firstSections, ...roadSections, ...lastSections];
}

/** `search` was started at `origin`. */
function findRouteWithSearch(
  network: RoadNetwork,
  search: PathSearch,
  origin: Endpoint,
  destination: Endpoint,
): Route | undefined {
  const directDrive = findDirectDrive(network, origin, destination);
  // Without this check, a search for an island would visit a whole continent.
  const hasSharedComponent = origin.snaps.some((snap) =>
    destination.snaps.some(({ road }) => road.componentId === snap.road.componentId),
  );
  const path =
    hasSharedComponent &&
    search.findPath(destination.drivesByNodeId, directDrive?.durationS ?? Infinity);
  if (path) return buildRoute(listPathSections(network, path, origin, destination));
  return directDrive && buildRoute(directDrive.sections);
}

/** Returns the fastest drive, or undefined if no road or ferry joins the points. */
export function findRoute(
  originPoint: Coordinates,
  destinationPoint: Coordinates,
): Route | undefined {
  const network = getRoadNetwork();
  const origin = getEndpoint(network, originPoint);
  sharedSearch ??= new PathSearch(network.graph);
  sharedSearch.start(origin.drivesByNodeId.values(), destinationPoint);
  return findRouteWithSearch(network, sharedSearch, origin, getEndpoint(network, destinationPoint));
}

/** Keyed by object identity: the steps of one plan continue the same search. */
const searchesByOrigin = new WeakMap<Coordinates, PathSearch>();

/** Returns `findRoute` bound to `originPoint`. One graph search serves all its destinations. */
export function createRouteFinder(
  originPoint: Coordinates,
): (destinationPoint: Coordinates) => Route | undefined {
  const network = getRoadNetwork();
  const origin = getEndpoint(network, originPoint);
  let search = searchesByOrigin.get(originPoint);
  if (!search) {
    search = new PathSearch(network.graph);
    search.start(origin.drivesByNodeId.values());
    searchesByOrigin.set(originPoint, search);
  }
  return (destinationPoint) =>
    findRouteWithSearch(network, search, origin, getEndpoint(network, destinationPoint));
}
