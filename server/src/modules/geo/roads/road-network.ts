import Flatbush from 'flatbush';

import { readCompressedJson } from '../data-files.ts';
import { calculateLengthM, getLineBoundingBox, type Coordinates } from '../geometry.ts';
import { decodePolyline } from '../polyline.ts';
import { isOverland, LAND_MASK_FILE_NAME, type LandMask } from './land-mask.ts';
import { buildRoadGraph, type Edge, type RoadGraph } from './road-graph.ts';
import { estimateTravelCost, type RoadAttributes } from './travel-model.ts';

export const ROADS_FILE_NAME = 'roads.json.br';

/** A two-way road between two junctions. Its polyline runs from `fromId` to `toId`. */
export interface StoredRoad extends RoadAttributes {
  fromId: number;
  toId: number;
  polyline: string;
  /** Equal for all roads that are connected to each other. */
  componentId: number;
}

export interface RoadNetwork {
  /** Its edges have the indexes of `roads`. */
  graph: RoadGraph;
  roads: StoredRoad[];
  /** The bounding boxes of `roads`. */
  roadIndex: Flatbush;
  landMask: LandMask;
}

let cachedNetwork: RoadNetwork | undefined;

function loadRoadNetwork(): RoadNetwork {
  const roads = readCompressedJson<StoredRoad[]>(ROADS_FILE_NAME);
  const roadIndex = new Flatbush(roads.length);
  const nodePoints: Coordinates[] = [];
  const edges: Edge[] = [];

  for (const road of roads) {
    const { fromId, toId } = road;
    const line = decodePolyline(road.polyline);
    const { durationS } = estimateTravelCost(calculateLengthM(line), road);
    nodePoints[fromId] = line[0]!;
    nodePoints[toId] = line.at(-1)!;
    edges.push({ fromId, toId, durationS });
    roadIndex.add(...getLineBoundingBox(line));
  }
  roadIndex.finish();
  const graph = buildRoadGraph(nodePoints, edges);
  return { graph, roads, roadIndex, landMask: readCompressedJson(LAND_MASK_FILE_NAME) };
}

/** Loads the network on the first call. */
export function getRoadNetwork(): RoadNetwork {
  return (cachedNetwork ??= loadRoadNetwork());
}

export function hasLandConnection(from: Coordinates, to: Coordinates): boolean {
  return isOverland(getRoadNetwork().landMask, from, to);
}
