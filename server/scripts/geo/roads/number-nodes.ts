import type { Coordinates } from '../../../src/modules/geo/geometry.ts';
import { encodePolyline } from '../../../src/modules/geo/polyline.ts';
import { createPointIndex } from '../point-index.ts';
import type { RoadLine } from './source-roads.ts';

/** Road ends within this distance of each other become one node. */
const NODE_RADIUS_M = 300;

export type NumberedRoad = RoadLine & { fromId: number; toId: number };

/** Gives each road the ids of its two nodes, and removes loops and duplicates. */
export function numberNodes(roads: RoadLine[]): NumberedRoad[] {
  const ends = roads.flatMap(({ line }) => [line[0]!, line.at(-1)!]);
  const index = createPointIndex(ends);
  const nodesByEnd = new Map<Coordinates, { id: number; point: Coordinates }>();
  let nodeCount = 0;
  for (const end of ends) {
    if (nodesByEnd.has(end)) continue;
    const node = { id: nodeCount++, point: end };
    for (const { point } of index.listWithin(end, NODE_RADIUS_M)) {
      if (!nodesByEnd.has(point)) nodesByEnd.set(point, node);
    }
  }

  const roadsByPolyline = new Map<string, NumberedRoad>();
  for (const { roadClass, line: sourceLine } of roads) {
    const from = nodesByEnd.get(sourceLine[0]!)!;
    const to = nodesByEnd.get(sourceLine.at(-1)!)!;
    const line = [from.point, ...sourceLine.slice(1, -1), to.point];
    const key = encodePolyline(from.id < to.id ? line : line.toReversed());
    if (from === to || roadsByPolyline.has(key)) continue;
    roadsByPolyline.set(key, { roadClass, line, fromId: from.id, toId: to.id });
  }
  return [...roadsByPolyline.values()];
}
