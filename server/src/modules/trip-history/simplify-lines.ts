import simplify from 'simplify-js';

import type { Coordinates } from '../geo/index.ts';

/** About 1 m, the precision of an encoded polyline. */
const MIN_TOLERANCE_DEGREES = 0.00001;
const MAX_TOLERANCE_DEGREES = 360;
/** Bounds the recursion depth and the quadratic worst case of Douglas-Peucker. */
const SECTION_LENGTH = 250;

function simplifyLine(line: Coordinates[], toleranceDegrees: number): Coordinates[] {
  const lngScale = Math.cos((line[0]!.lat * Math.PI) / 180);
  const planePoints = line.map((point) => ({ x: point.lng * lngScale, y: point.lat, point }));
  const keptPoints = planePoints.slice(0, 1);
  for (let startIndex = 0; startIndex < line.length - 1; startIndex += SECTION_LENGTH) {
    const section = planePoints.slice(startIndex, startIndex + SECTION_LENGTH + 1);
    // `simplify` returns a subset of the objects that it receives.
    keptPoints.push(...(simplify(section, toleranceDegrees) as typeof section).slice(1));
  }
  return keptPoints.map(({ point }) => point);
}

/** Doubles the tolerance until `lines` have at most `maxPointCount` points, or only their ends. */
export function simplifyLines(
  lines: Coordinates[][],
  maxPointCount: number,
  toleranceDegrees = MIN_TOLERANCE_DEGREES,
): Coordinates[][] {
  const simplifiedLines = lines.map((line) => simplifyLine(line, toleranceDegrees));
  const pointCount = simplifiedLines.reduce((sum, line) => sum + line.length, 0);
  return pointCount <= maxPointCount || toleranceDegrees > MAX_TOLERANCE_DEGREES
    ? simplifiedLines
    : simplifyLines(simplifiedLines, maxPointCount, toleranceDegrees * 2);
}
