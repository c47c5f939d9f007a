export interface Coordinates {
  lat: number;
  lng: number;
}

/** `[lng, lat]`, as in GeoJSON. */
export type Position = [number, number];

/** `[west, south, east, north]`, as in GeoJSON. */
export type BoundingBox = [number, number, number, number];

export const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

export function toCoordinates([lng, lat]: Position): Coordinates {
  return { lat, lng };
}

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Compares the latitudes first, which rejects most distant points without trigonometry. */
export function isWithinDistance(from: Coordinates, to: Coordinates, radiusM: number): boolean {
  return (
    Math.abs(to.lat - from.lat) * METRES_PER_DEGREE <= radiusM &&
    calculateDistanceM(from, to) <= radiusM
  );
}

/** Returns `[x, y, z]` in metres from the centre of the Earth. */
export function toCartesian({ lat, lng }: Coordinates): [number, number, number] {
  const axisDistanceM = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    axisDistanceM * Math.cos(lng * RADIANS_PER_DEGREE),
    axisDistanceM * Math.sin(lng * RADIANS_PER_DEGREE),
    EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}

/** The box around a circle. It does not wrap at the antimeridian. */
export function getBoundingBox({ lat, lng }: Coordinates, radiusM: number): BoundingBox {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lngRadius = Math.min(180, latRadius / Math.cos(lat * RADIANS_PER_DEGREE));
  return [lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius];
}

/** Linear in degrees, so it suits short segments only. */
export function interpolatePoint(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

export function listSegments<Point>(line: Point[]): [Point, Point][] {
  return line.slice(1).map((end, index) => [line[index]!, end]);
}

/** Inserts points so that no segment of `line` is longer than `maxSpacingM`. */
export function densifyLine(line: Coordinates[], maxSpacingM: number): Coordinates[] {
  const points = listSegments(line).flatMap(([start, end]) => {
    const stepCount = Math.ceil(calculateDistanceM(start, end) / maxSpacingM);
    return Array.from({ length: stepCount }, (_, step) =>
      interpolatePoint(start, end, step / stepCount),
    );
  });
  return [...points, ...line.slice(-1)];
}

/** Applies the even-odd rule to closed `rings`, so holes and multiple parts need no marking. */
export function isInsidePolygon({ lat, lng }: Coordinates, rings: Coordinates[][]): boolean {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1]!;
      const end = ring[index]!;
      if (start.lat > lat === end.lat > lat) continue;
      const crossing = interpolatePoint(start, end, (lat - start.lat) / (end.lat - start.lat));
      if (crossing.lng > lng) isInside = !isInside;
    }
  }
  return isInside;
}

export function calculateLengthM(line: Coordinates[]): number {
  let lengthM = 0;
  for (let index = 1; index < line.length; index++)
    lengthM += calculateDistanceM(line[index - 1]!, line[index]!);
  return lengthM;
}

/** A point on a line. `offset` is the index of its segment plus the fraction along that segment. */
export interface LinePoint {
  point: Coordinates;
  offset: number;
}

/** Returns the point of `line` that is nearest to `target`. `line` has at least two points. */
export function projectOntoLine(
  target: Coordinates,
  line: Coordinates[],
): LinePoint & { distanceM: number } {
  const { lat, lng } = target;
  const lngScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let nearest = { index: 0, fraction: 0, squaredDistance: Infinity };
  for (let index = 0; index < line.length - 1; index++) {
    const start = line[index]!;
    const end = line[index + 1]!;
    const targetX = (lng - start.lng) * lngScale;
    const targetY = lat - start.lat;
    const endX = (end.lng - start.lng) * lngScale;
    const endY = end.lat - start.lat;
    const projection = (targetX * endX + targetY * endY) / (endX ** 2 + endY ** 2 || 1);
    const fraction = Math.max(0, Math.min(1, projection));
    const squaredDistance = (targetX - endX * fraction) ** 2 + (targetY - endY * fraction) ** 2;
    if (squaredDistance < nearest.squaredDistance) nearest = { index, fraction, squaredDistance };
  }
  const { index, fraction } = nearest;
  const point = interpolatePoint(line[index]!, line[index + 1]!, fraction);
  return { point, offset: index + fraction, distanceM: calculateDistanceM(target, point) };
}

/** Returns the part of `line` from `start` to `end`, reversed if `end` comes first. */
export function sliceLine(line: Coordinates[], start: LinePoint, end: LinePoint): Coordinates[] {
  if (start.offset > end.offset) return sliceLine(line, end, start).reverse();
  return [
    start.point,
    ...line.slice(Math.floor(start.offset) + 1, Math.ceil(end.offset)),
    end.point,
  ];
}

export function getLineBoundingBox(line: Coordinates[]): BoundingBox {
  const lats = line.map(({ lat }) => lat);
  const lngs = line.map(({ lng }) => lng);
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}
