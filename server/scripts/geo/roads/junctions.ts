import Flatbush from 'flatbush';

import {
  getBoundingBox,
  getLineBoundingBox,
  interpolatePoint,
  listSegments,
  projectOntoLine,
  sliceLine,
  type Coordinates,
  type LinePoint,
} from '../../../src/modules/geo/geometry.ts';
import { isOverland, type LandMask } from '../../../src/modules/geo/roads/land-mask.ts';
import type { RoadLine } from './source-roads.ts';

/** An end this close to another road touches it. Any other end is a loose end. */
const TOUCH_DISTANCE_M = 200;
const MAX_GAP_M = 12_000;
const MAX_FERRY_GAP_M = 30_000;
const MAX_GAP_COUNT_PER_END = 3;

type Segment = [Coordinates, Coordinates];

/** Returns the fraction along each segment at which they cross. */
function findCrossing([a, b]: Segment, [c, d]: Segment): [number, number] | undefined {
  const determinant = (b.lng - a.lng) * (d.lat - c.lat) - (b.lat - a.lat) * (d.lng - c.lng);
  const first =
    ((c.lng - a.lng) * (d.lat - c.lat) - (c.lat - a.lat) * (d.lng - c.lng)) / determinant;
  const second =
    ((c.lng - a.lng) * (b.lat - a.lat) - (c.lat - a.lat) * (b.lng - a.lng)) / determinant;
  return first >= 0 && first <= 1 && second >= 0 && second <= 1 ? [first, second] : undefined;
}

/** A line with the points at which it is to be split. */
type SplitLine = RoadLine & { junctions: LinePoint[] };

function addCrossings(first: SplitLine, second: SplitLine): void {
  if (first.roadClass === 'ferry' || second.roadClass === 'ferry') return;
  const secondSegments = listSegments(second.line);
  for (const [firstIndex, firstSegment] of listSegments(first.line).entries()) {
    for (const [secondIndex, secondSegment] of secondSegments.entries()) {
      const fractions = findCrossing(firstSegment, secondSegment);
      if (!fractions) continue;
      const point = interpolatePoint(...firstSegment, fractions[0]);
      first.junctions.push({ point, offset: firstIndex + fractions[0] });
      second.junctions.push({ point, offset: secondIndex + fractions[1] });
    }
  }
}

/** Adds a junction to the roads that `end` touches or nearly reaches, and returns the links. */
function linkEnd(
  end: Coordinates,
  nearbyRoads: SplitLine[],
  maxGapM: number,
  landMask: LandMask,
): RoadLine[] {
  const projections = nearbyRoads
    .map((road) => ({ road, ...projectOntoLine(end, road.line) }))
    .sort((first, second) => first.distanceM - second.distanceM);
  const touches = projections.filter(({ distanceM }) => distanceM <= TOUCH_DISTANCE_M);
  const gaps = projections
    .filter(({ road, distanceM }) => road.roadClass !== 'ferry' && distanceM <= maxGapM)
    .filter(({ point }) => isOverland(landMask, end, point))
    .slice(0, MAX_GAP_COUNT_PER_END);
  const isLooseEnd = touches.every(({ road }) => road.roadClass === 'ferry');

  return [...touches, ...(isLooseEnd ? gaps : [])].map(({ road, point, offset }) => {
    road.junctions.push({ point, offset });
    return { roadClass: 'minor', line: [end, point] };
  });
}

function splitAtJunctions({ roadClass, line, junctions }: SplitLine): RoadLine[] {
  const cuts = [
    { point: line[0]!, offset: 0 },
    ...junctions.toSorted((first, second) => first.offset - second.offset),
    { point: line.at(-1)!, offset: line.length - 1 },
  ];
  return listSegments(cuts).map(([start, end]) => ({
    roadClass,
    line: sliceLine(line, start, end),
  }));
}

/** Splits the lines where they cross and closes small gaps, so that roads meet only at their ends. */
export function connectRoadLines(roadLines: RoadLine[], landMask: LandMask): RoadLine[] {
  const roads: SplitLine[] = roadLines.map((road) => ({ ...road, junctions: [] }));
  const index = new Flatbush(roads.length);
  for (const { line } of roads) index.add(...getLineBoundingBox(line));
  index.finish();

  const links = roads.flatMap((road, roadIndex) => {
    for (const otherIndex of index.search(...getLineBoundingBox(road.line))) {
      if (otherIndex > roadIndex) addCrossings(road, roads[otherIndex]!);
    }
    const maxGapM = road.roadClass === 'ferry' ? MAX_FERRY_GAP_M : MAX_GAP_M;
    return [road.line[0]!, road.line.at(-1)!].flatMap((end) => {
      const nearbyRoads = index
        .search(...getBoundingBox(end, maxGapM), (otherIndex) => otherIndex !== roadIndex)
        .map((otherIndex) => roads[otherIndex]!);
      return linkEnd(end, nearbyRoads, maxGapM, landMask);
    });
  });
  return [...roads.flatMap(splitAtJunctions), ...links];
}
