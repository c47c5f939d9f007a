import FlatQueue from 'flatqueue';

import { toCartesian, type Coordinates } from '../geometry.ts';
import type { RoadGraph } from './road-graph.ts';
import { calculateMinDurationS } from './travel-model.ts';

/** A node at which a path can start or end, at an extra cost of `durationS`. */
export interface Terminal {
  nodeId: number;
  durationS: number;
}

export interface Path {
  sourceId: number;
  steps: { edgeIndex: number; startNodeId: number }[];
  targetId: number;
}

const NO_PARENT_ID = -1;

/** A resumable search for fastest paths. `start` reuses its per-node buffers. */
export class PathSearch {
  readonly #graph: RoadGraph;
  readonly #durationsS: Float64Array;
  readonly #parentIds: Int32Array;
  readonly #parentEdgeIndexes: Uint32Array;
  readonly #queue = new FlatQueue<number>();
  #reachedIds: number[] = [];
  #goalPosition: [number, number, number] | undefined;

  constructor(graph: RoadGraph) {
    this.#graph = graph;
    this.#durationsS = new Float64Array(graph.nodeCount).fill(Infinity);
    this.#parentIds = new Int32Array(graph.nodeCount);
    this.#parentEdgeIndexes = new Uint32Array(graph.nodeCount);
  }

  /**
   * With a `goal` the search is A*, and all targets must lead to that point. Without one it is
   * Dijkstra's algorithm, and each `findPath` call can have other targets.
   */
  start(sources: Iterable<Terminal>, goal?: Coordinates): void {
    for (const nodeId of this.#reachedIds) this.#durationsS[nodeId] = Infinity;
    this.#reachedIds = [];
    this.#queue.clear();
    this.#goalPosition = goal && toCartesian(goal);
    for (const { nodeId, durationS } of sources) this.#enqueueNode(nodeId, durationS, NO_PARENT_ID);
  }

  /** Returns the fastest path to any of `targetsById`, if it takes less than `maxDurationS`. */
  findPath(targetsById: Map<number, Terminal>, maxDurationS: number): Path | undefined {
    let bestTargetId: number | undefined;
    let bestDurationS = maxDurationS;
    const evaluateTarget = ({ nodeId, durationS }: Terminal): void => {
      const totalDurationS = this.#durationsS[nodeId]! + durationS;
      if (totalDurationS >= bestDurationS) return;
      bestTargetId = nodeId;
      bestDurationS = totalDurationS;
    };

    // An earlier call can have reached these targets.
    targetsById.forEach(evaluateTarget);
    while (this.#queue.length > 0 && this.#queue.peekValue()! < bestDurationS) {
      const nodeId = this.#queue.pop()!;
      const target = targetsById.get(nodeId);
      if (target) evaluateTarget(target);
      this.#relaxArcs(nodeId);
    }
    return bestTargetId === undefined ? undefined : this.#tracePath(bestTargetId);
  }

  #relaxArcs(nodeId: number): void {
    const { arcOffsets, arcTargetIds, arcDurationsS, arcEdgeIndexes } = this.#graph;
    for (let arcIndex = arcOffsets[nodeId]!; arcIndex < arcOffsets[nodeId + 1]!; arcIndex++) {
      const neighborId = arcTargetIds[arcIndex]!;
      const durationS = this.#durationsS[nodeId]! + arcDurationsS[arcIndex]!;
      if (durationS >= this.#durationsS[neighborId]!) continue;
      this.#parentEdgeIndexes[neighborId] = arcEdgeIndexes[arcIndex]!;
      this.#enqueueNode(neighborId, durationS, nodeId);
    }
  }

  #enqueueNode(nodeId: number, durationS: number, parentId: number): void {
    this.#durationsS[nodeId] = durationS;
    this.#parentIds[nodeId] = parentId;
    this.#reachedIds.push(nodeId);
    this.#queue.push(nodeId, durationS + this.#estimateRemainingDurationS(nodeId));
  }

  /** A lower bound, because the chord to the goal is shorter than any road. */
  #estimateRemainingDurationS(nodeId: number): number {
    const goal = this.#goalPosition;
    if (!goal) return 0;
    const { positions } = this.#graph;
    const chordM = Math.sqrt(
      (positions[3 * nodeId]! - goal[0]) ** 2 +
        (positions[3 * nodeId + 1]! - goal[1]) ** 2 +
        (positions[3 * nodeId + 2]! - goal[2]) ** 2,
    );
    return calculateMinDurationS(chordM);
  }

  #tracePath(targetId: number): Path {
    const steps = [];
    let nodeId = targetId;
    while (this.#parentIds[nodeId] !== NO_PARENT_ID) {
      const startNodeId = this.#parentIds[nodeId]!;
      steps.push({ edgeIndex: this.#parentEdgeIndexes[nodeId]!, startNodeId });
      nodeId = startNodeId;
    }
    return { sourceId: nodeId, steps: steps.reverse(), targetId };
  }
}
