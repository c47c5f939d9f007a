import type { Node } from 'ngraph.graph';
import { aStar } from 'ngraph.path';

import { calculateDistanceM, type Coordinates } from '../geometry.ts';
import { decodePolyline } from '../polyline.ts';
import { buildAccessRoads, createEndpoint } from './access-roads.ts';
import { getRoadNetwork, type Road, type RoadNetwork } from './road-network.ts';
import { buildRoute, type Route, type RouteSection } from './route.ts';
import { calculateMinDurationS } from './travel-model.ts';

function getSection(graph: RoadNetwork['graph'], from: Node, to: Node): RouteSection {
  const road = [...(graph.getLinks(from.id) ?? [])]
    .filter((link) => link.fromId === to.id || link.toId === to.id)
    .map((link) => link.data)
    .reduce((fastest, other) => (other.durationS < fastest.durationS ? other : fastest));
  const line = decodePolyline(road.polyline);
  return { road, line: road.fromId === from.id ? line : line.reverse() };
}

/** Returns the fastest drive, or undefined if no road or ferry joins the points. */
export function findRoute(
  originPoint: Coordinates,
  destinationPoint: Coordinates,
): Route | undefined {
  const network = getRoadNetwork();
  const { graph } = network;
  const origin = createEndpoint(originPoint);
  const destination = createEndpoint(destinationPoint);
  const access = buildAccessRoads(network, origin, destination);
  if (!access) return undefined;

  // The search is synchronous, so no other request sees the temporary nodes.
  try {
    for (const { id, point } of access.nodes) graph.addNode(id, point);
    for (const road of access.roads) graph.addLink(road.fromId, road.toId, road);
    const path = aStar<Coordinates, Road>(graph, {
      distance: (_from, _to, link) => link.data.durationS,
      heuristic: (from, to) => calculateMinDurationS(calculateDistanceM(from.data, to.data)),
    })
      .find(origin.id, destination.id)
      .reverse();
    if (path.length === 0) return undefined;
    return buildRoute(path.slice(1).map((node, index) => getSection(graph, path[index]!, node)));
  } finally {
    for (const { id } of access.nodes) graph.removeNode(id);
  }
}
