import Flatbush from 'flatbush';

import {
  calculateDistanceM,
  getBoundingBox,
  type Coordinates,
} from '../../src/modules/geo/geometry.ts';

export interface PointIndex<Point> {
  listWithin(center: Coordinates, radiusM: number): { point: Point; distanceM: number }[];
  /** Compares distances in degrees, which is an approximation away from the equator. */
  findNearest(center: Coordinates): Point | undefined;
}

export function createPointIndex<Point extends Coordinates>(points: Point[]): PointIndex<Point> {
  // Flatbush rejects an empty index.
  if (points.length === 0) return { listWithin: () => [], findNearest: () => undefined };

  const index = new Flatbush(points.length);
  for (const { lat, lng } of points) index.add(lng, lat);
  index.finish();

  return {
    listWithin: (center, radiusM) =>
      index
        .search(...getBoundingBox(center, radiusM))
        .map((pointIndex) => points[pointIndex]!)
        .map((point) => ({ point, distanceM: calculateDistanceM(center, point) }))
        .filter(({ distanceM }) => distanceM <= radiusM),
    findNearest: ({ lat, lng }) => points[index.neighbors(lng, lat, 1)[0]!],
  };
}
