import { join } from 'node:path';

import type { Geometry } from 'geojson';
import { read as readShapefile } from 'shapefile';

import {
  toCoordinates,
  type Coordinates,
  type Position,
} from '../../../src/modules/geo/geometry.ts';

export interface SourceFeature {
  /** The attributes as text, by lower-case name. A missing value is empty. */
  properties: Record<string, string>;
  /** The parts of a line, or the rings of a polygon. */
  lines: Coordinates[][];
}

function listLines(geometry: Geometry | null): number[][][] {
  switch (geometry?.type) {
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      return [];
  }
}

/** `layerPath` is relative to `naturalEarthDirectory`, such as `physical/ne_10m_lakes`. */
export async function readNaturalEarthLayer(
  naturalEarthDirectory: string,
  layerPath: string,
): Promise<SourceFeature[]> {
  const basePath = join(naturalEarthDirectory, layerPath);
  const { features } = await readShapefile(`${basePath}.shp`, `${basePath}.dbf`, {
    encoding: 'utf-8',
  });
  return features.map(({ properties, geometry }) => ({
    properties: Object.fromEntries(
      // The strings are padded with NUL characters.
      Object.entries(properties ?? {}).map(([name, value]) => [
        name.toLowerCase(),
        String(value ?? '').replaceAll('\0', ''),
      ]),
    ),
    lines: listLines(geometry).map((line) => (line as Position[]).map(toCoordinates)),
  }));
}
