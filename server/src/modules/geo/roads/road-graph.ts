import { toCartesian, type Coordinates } from '../geometry.ts';

/** A two-way link between two nodes, whose ids are small non-negative integers. */
export interface Edge {
  fromId: number;
  toId: number;
  durationS: number;
}

/** Adjacency lists in compressed sparse row format. Each edge has one arc in each direction. */
export interface RoadGraph {
  nodeCount: number;
  /** The arcs of node `id` have the indexes from `arcOffsets[id]` up to `arcOffsets[id + 1]`. */
  arcOffsets: Uint32Array;
  arcTargetIds: Uint32Array;
  arcDurationsS: Float64Array;
  arcEdgeIndexes: Uint32Array;
  /** The Cartesian x, y and z of each node. */
  positions: Float64Array;
}

/** `nodePoints[id]` is the position of node `id`. */
export function buildRoadGraph(nodePoints: Coordinates[], edges: Edge[]): RoadGraph {
  const nodeCount = nodePoints.length;
  const positions = new Float64Array(3 * nodeCount);
  nodePoints.forEach((point, nodeId) => positions.set(toCartesian(point), 3 * nodeId));

  const arcOffsets = new Uint32Array(nodeCount + 1);
  for (const { fromId, toId } of edges) {
    arcOffsets[fromId + 1]!++;
    arcOffsets[toId + 1]!++;
  }
  for (let nodeId = 0; nodeId < nodeCount; nodeId++) arcOffsets[nodeId + 1]! += arcOffsets[nodeId]!;

  const arcTargetIds = new Uint32Array(2 * edges.length);
  const arcDurationsS = new Float64Array(2 * edges.length);
  const arcEdgeIndexes = new Uint32Array(2 * edges.length);
  const nextArcIndexes = arcOffsets.slice();
  const addArc = (fromId: number, toId: number, edgeIndex: number): void => {
    const arcIndex = nextArcIndexes[fromId]!++;
    arcTargetIds[arcIndex] = toId;
    arcDurationsS[arcIndex] = edges[edgeIndex]!.durationS;
    arcEdgeIndexes[arcIndex] = edgeIndex;
  };
  edges.forEach(({ fromId, toId }, edgeIndex) => {
    addArc(fromId, toId, edgeIndex);
    addArc(toId, fromId, edgeIndex);
  });

  return { nodeCount, arcOffsets, arcTargetIds, arcDurationsS, arcEdgeIndexes, positions };
}
