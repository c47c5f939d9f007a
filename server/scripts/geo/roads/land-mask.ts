import {
  interpolatePoint,
  listSegments,
  type Coordinates,
} from '../../../src/modules/geo/geometry.ts';
import { LAND_CELLS_PER_DEGREE, type LandMask } from '../../../src/modules/geo/roads/land-mask.ts';

/** Intersects each row with `rings`. A lake's ring inside a land ring makes a hole. */
export function buildLandMask(rings: Coordinates[][]): LandMask {
  const rows: LandMask = Array.from({ length: 180 * LAND_CELLS_PER_DEGREE + 1 }, () => []);
  for (const [start, end] of rings.flatMap(listSegments)) {
    const startRow = (start.lat + 90) * LAND_CELLS_PER_DEGREE;
    const endRow = (end.lat + 90) * LAND_CELLS_PER_DEGREE;
    for (let row = Math.ceil(Math.min(startRow, endRow)); row < Math.max(startRow, endRow); row++) {
      const { lng } = interpolatePoint(start, end, (row - startRow) / (endRow - startRow));
      rows[row]?.push(Math.round(lng * LAND_CELLS_PER_DEGREE));
    }
  }
  return rows.map((columns) => columns.sort((first, second) => first - second));
}
