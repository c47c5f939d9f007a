import simplify from 'simplify-js';

import { METRES_PER_DEGREE, type Coordinates } from './geometry.ts';

/** The precision of an encoded polyline. */
const MIN_TOLERANCE_M = 1;
const MAX_TOLERANCE_M = 360 * METRES_PER_DEGREE;
/** Bounds the recursion depth and the quadratic worst case of Douglas-Peucker. */
const SECTION_LENGTH = 250;

/** Returns the points of `line` that keep its shape within `toleranceM`. `line` is not empty. */
export function simplifyLine<Point extends Coordinates>(
  line: Point[],
  toleranceM: number,
): Point[] {
  const lngScale = Math.cos((line[0]!.lat * Math.PI) / 180);
  const keptPoints = line.slice(0, 1);
  for (let startIndex = 0; startIndex < line.length - 1; startIndex += SECTION_LENGTH) {
    const section = line
      .slice(startIndex, startIndex + SECTION_LENGTH + 1)
      .map((point) => ({ x: point.lng * lngScale, y: point.lat, point }));
    // `simplify` returns a subset of the objects that it receives.
    const keptSection = simplify(section, toleranceM / METRES_PER_DEGREE) as typeof section;
    keptPoints.push(...keptSection.slice(1).map(({ point }) => point));
  }
  return keptPoints;
}

/** Doubles `toleranceM` until `lines` have at most `maxPointCount` points, or only their ends. */
export function simplifyLines<Point extends Coordinates>(
  lines: Point[][],
  maxPointCount: number,
  toleranceM = MIN_TOLERANCE_M,
): Point[][] {
  const pointCount = lines.reduce((sum, line) => sum + line.length, 0);
  if (pointCount <= maxPointCount || toleranceM > MAX_TOLERANCE_M) return lines;
  const simplifiedLines = lines.map((line) => simplifyLine(line, toleranceM));
  return simplifyLines(simplifiedLines, maxPointCount, toleranceM * 2);
}
