import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

import { parse as parseCsv } from 'csv-parse/sync';
import Flatbush from 'flatbush';
import type { Feature } from 'geojson';

import { places, type PlaceRow } from '../../src/db/tables/places.ts';
import { getTableFilePath } from '../../src/modules/geo/places/table-files.ts';

const FIRST_LABEL_ZOOM = 2;
const LAST_LABEL_ZOOM = 11;
const TILE_SIZE = 512;
/** The least distance between two labelled towns, in screen points. */
const LABEL_SPACING = 58;
const MIN_CITY_POPULATION = 100_000;

type PlaceRecord = Record<keyof PlaceRow, string>;

interface Town {
  record: PlaceRecord;
  /** Web Mercator coordinates, with a world width of 1. */
  x: number;
  y: number;
  minZoom?: number;
}

/** In descending order of importance. */
function readTowns(): Town[] {
  const csv = brotliDecompressSync(readFileSync(getTableFilePath(places)));
  return parseCsv<PlaceRecord>(csv, { columns: true }).map((record) => ({
    record,
    x: Number(record.lng) / 360,
    y: Math.asinh(Math.tan((Number(record.lat) * Math.PI) / 180)) / (2 * Math.PI),
  }));
}

/** Keeps villages in empty regions off the map of a continent, and suburbs off that of a region. */
function isLabelCandidate({ importance, isSuburb }: PlaceRecord, zoom: number): boolean {
  return Number(importance) >= 8.6 - 0.8 * zoom && (isSuburb === 'f' || zoom >= 9);
}

/** Gives each town the first zoom at which no more important label is within LABEL_SPACING. */
function assignMinZooms(towns: Town[]): void {
  const spatialIndex = new Flatbush(towns.length);
  for (const { x, y } of towns) spatialIndex.add(x, y);
  spatialIndex.finish();
  const isLabelled = (townIndex: number): boolean => towns[townIndex]!.minZoom !== undefined;

  for (let zoom = FIRST_LABEL_ZOOM; zoom <= LAST_LABEL_ZOOM; zoom++) {
    const spacing = LABEL_SPACING / (TILE_SIZE * 2 ** zoom);
    for (const town of towns) {
      if (town.minZoom !== undefined || !isLabelCandidate(town.record, zoom)) continue;
      if (spatialIndex.neighbors(town.x, town.y, 1, spacing, isLabelled).length === 0)
        town.minZoom = zoom;
    }
  }
}

/** Reads the server's own place file, so that the map and the search spell names alike. */
export function readTownFeatures(): Feature[] {
  const towns = readTowns();
  assignMinZooms(towns);
  return towns
    .filter(({ minZoom }) => minZoom !== undefined)
    .map(({ record: { name, lat, lng, population }, minZoom }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [Number(lng), Number(lat)] },
      properties: { name, minZoom, isCity: Number(population) >= MIN_CITY_POPULATION },
    }));
}
