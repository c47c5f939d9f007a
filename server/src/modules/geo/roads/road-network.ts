import Flatbush from 'flatbush';
import createGraph, { type Graph } from 'ngraph.graph';

import { readCompressedJson } from '../data-files.ts';
import { calculateLengthM, getLineBoundingBox, type Coordinates } from '../geometry.ts';
import { decodePolyline } from '../polyline.ts';
import { isOverland, LAND_MASK_FILE_NAME, type LandMask } from './land-mask.ts';
import { estimateTravelCost, type RoadAttributes, type TravelCost } from './travel-model.ts';

export const ROADS_FILE_NAME = 'roads.json.br';

/** A two-way road between two junctions. Its polyline runs from `fromId` to `toId`. */
export interface StoredRoad extends RoadAttributes {
  fromId: number;
  toId: number;
  polyline: string;
  /** Equal for all roads that are connected to each other. */
  componentId: number;
}

export type Road = Omit<StoredRoad, 'componentId'> & TravelCost;

export interface RoadNetwork {
  graph: Graph<Coordinates, Road>;
  roads: StoredRoad[];
  /** The bounding boxes of `roads`. */
  roadIndex: Flatbush;
  landMask: LandMask;
}

let cachedNetwork: RoadNetwork | undefined;

function loadRoadNetwork(): RoadNetwork {
  const storedRoads = readCompressedJson<StoredRoad[]>(ROADS_FILE_NAME);
  const graph = createGraph<Coordinates, Road>({ multigraph: true });
  const roadIndex = new Flatbush(storedRoads.length);

  const roads = storedRoads.map((storedRoad) => {
    const line = decodePolyline(storedRoad.polyline);
    const road = Object.assign(storedRoad, estimateTravelCost(calculateLengthM(line), storedRoad));
    graph.addNode(road.fromId, line[0]);
    graph.addNode(road.toId, line.at(-1));
    graph.addLink(road.fromId, road.toId, road);
    roadIndex.add(...getLineBoundingBox(line));
    return road;
  });
  roadIndex.finish();
  return { graph, roads, roadIndex, landMask: readCompressedJson(LAND_MASK_FILE_NAME) };
}

/** Loads the network on the first call. */
export function getRoadNetwork(): RoadNetwork {
  return (cachedNetwork ??= loadRoadNetwork());
}

export function hasLandConnection(from: Coordinates, to: Coordinates): boolean {
  return isOverland(getRoadNetwork().landMask, from, to);
}
