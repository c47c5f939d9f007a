import { isOverland, type LandMask } from '../../../src/modules/geo/roads/land-mask.ts';
import { createPointIndex } from '../point-index.ts';
import type { NumberedRoad } from './number-nodes.ts';

const MAX_LINK_LENGTH_M = 50_000;

/** Links the disconnected parts of the network by their shortest overland gaps (Kruskal). */
export function joinComponents(
  roads: NumberedRoad[],
  landMask: LandMask,
): (NumberedRoad & { componentId: number })[] {
  const parentIds = new Map<number, number>();
  function findRootId(nodeId: number): number {
    let rootId = nodeId;
    while (parentIds.has(rootId)) rootId = parentIds.get(rootId)!;
    if (rootId !== nodeId) parentIds.set(nodeId, rootId);
    return rootId;
  }
  /** Returns false if the nodes were already connected. */
  function mergeComponents(firstId: number, secondId: number): boolean {
    const [firstRootId, secondRootId] = [findRootId(firstId), findRootId(secondId)];
    if (firstRootId === secondRootId) return false;
    parentIds.set(Math.max(firstRootId, secondRootId), Math.min(firstRootId, secondRootId));
    return true;
  }

  for (const { fromId, toId } of roads) mergeComponents(fromId, toId);
  const nodes = roads.flatMap(({ fromId, toId, line }) => [
    { ...line[0]!, id: fromId },
    { ...line.at(-1)!, id: toId },
  ]);
  const index = createPointIndex(nodes);
  const gaps = nodes.flatMap((from) =>
    index
      .listWithin(from, MAX_LINK_LENGTH_M)
      .filter(({ point }) => findRootId(point.id) > findRootId(from.id))
      .map(({ point, distanceM }) => ({ from, to: point, distanceM })),
  );

  const links: NumberedRoad[] = [];
  for (const { from, to } of gaps.sort((first, second) => first.distanceM - second.distanceM)) {
    if (isOverland(landMask, from, to) && mergeComponents(from.id, to.id)) {
      links.push({ roadClass: 'local', line: [from, to], fromId: from.id, toId: to.id });
    }
  }
  return [...roads, ...links].map((road) => ({ ...road, componentId: findRootId(road.fromId) }));
}
