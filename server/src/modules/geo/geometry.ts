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
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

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
