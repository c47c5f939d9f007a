import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { getBoundingBox, type Coordinates } from '../../../src/modules/geo/geometry.ts';

const CELLS_PER_DEGREE = 12;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const ROW_COUNT = 180 * CELLS_PER_DEGREE + 1;
const BYTES_PER_CELL = 4;
const RELIEF_RADIUS_M = 20_000;

/** Elevations below sea level read as 0, so that the sea floor adds no relief. */
export interface ElevationGrid {
  getElevationM(point: Coordinates): number;
  /** The elevation range within RELIEF_RADIUS_M of `point`. */
  getReliefM(point: Coordinates): number;
}

const toColumn = (lng: number): number => Math.round(lng * CELLS_PER_DEGREE);
const toRow = (lat: number): number => Math.round((lat + 90) * CELLS_PER_DEGREE);

/**
 * Reads etopo5.cdf. The grid is the last variable of that NetCDF file: big-endian floats, in rows
 * from the south pole and columns eastward from Greenwich.
 */
export async function readElevationGrid(etopoDirectory: string): Promise<ElevationGrid> {
  const file = await readFile(join(etopoDirectory, 'etopo5.cdf'));
  const cells = file.subarray(-ROW_COUNT * COLUMN_COUNT * BYTES_PER_CELL);

  function readCell(row: number, column: number): number {
    const cellIndex = row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT);
    return Math.max(0, cells.readFloatBE(cellIndex * BYTES_PER_CELL));
  }

  return {
    getElevationM: ({ lat, lng }) => readCell(toRow(lat), toColumn(lng)),
    getReliefM(point) {
      const [west, south, east, north] = getBoundingBox(point, RELIEF_RADIUS_M);
      const elevationsM: number[] = [];
      for (let row = toRow(south); row <= toRow(north); row++) {
        for (let column = toColumn(west); column <= toColumn(east); column++) {
          elevationsM.push(readCell(row, column));
        }
      }
      return Math.max(...elevationsM) - Math.min(...elevationsM);
    },
  };
}
