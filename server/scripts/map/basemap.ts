import { join } from 'node:path';

import type { Feature } from 'geojson';
import GeoJSONVT, { type LegacyTile } from 'geojson-vt';
import { Compression, TileType } from 's2-pmtiles';
import { read as readShapefile } from 'shapefile';
import { fromGeojsonVt } from 'vt-pbf';

import type { Tileset } from './archive.ts';
import { readTownFeatures } from './towns.ts';

const MAX_ZOOM = 7;
const TILE_EXTENT = 4096;
const GRID_CELL_COUNT = 10;

type Layers = Record<string, Feature[]>;

/** Natural Earth's rank, from 0 for the most prominent features to about 10. */
function getScaleRank(feature: Feature): number {
  return Number(feature.properties?.scalerank ?? 0);
}

/** Most roads outside Europe and North America have the type Unknown, so their rank decides. */
function isMajorRoad(road: Feature): boolean {
  const { type, expressway } = road.properties as { type: string; expressway: number };
  return (
    expressway === 1 ||
    type.startsWith('Major') ||
    (type.startsWith('Unknown') && getScaleRank(road) <= 6)
  );
}

/** Replaces the attributes with a `minZoom` that follows the scale rank, from `firstZoom` on. */
function assignMinZooms(features: Feature[], firstZoom: number): Feature[] {
  return features.map((feature) => ({
    ...feature,
    properties: { minZoom: Math.max(firstZoom, getScaleRank(feature) - 3) },
  }));
}

async function readLayers(naturalEarthDirectory: string): Promise<Layers> {
  async function readFeatures(layerPath: string): Promise<Feature[]> {
    const { features } = await readShapefile(join(naturalEarthDirectory, `${layerPath}.shp`));
    return features;
  }

  const roads = (await readFeatures('cultural/ne_10m_roads')).filter(
    ({ properties }) => ![properties?.featurecla, properties?.type].join().includes('Ferry'),
  );
  const ocean = (await readFeatures('physical/ne_10m_ocean')).map((feature) => ({
    ...feature,
    properties: {},
  }));
  return {
    water: assignMinZooms([...ocean, ...(await readFeatures('physical/ne_10m_lakes'))], 0),
    rivers: assignMinZooms(await readFeatures('physical/ne_10m_rivers_lake_centerlines'), 3),
    urban: assignMinZooms(await readFeatures('cultural/ne_10m_urban_areas'), 6),
    major_roads: assignMinZooms(roads.filter(isMajorRoad), 4),
    minor_roads: assignMinZooms(
      roads.filter((road) => !isMajorRoad(road)),
      6,
    ),
    towns: readTownFeatures(),
  };
}

function indexLayers(layers: Layers, zoom: number): [string, GeoJSONVT][] {
  return Object.entries(layers).map(([name, allFeatures]) => {
    // Tiles of the last zoom also serve every deeper one.
    const features = allFeatures.filter(
      ({ properties }) => zoom === MAX_ZOOM || properties?.minZoom <= zoom,
    );
    const tolerance = zoom === MAX_ZOOM && name !== 'urban' ? 3 : 8;
    return [name, new GeoJSONVT({ type: 'FeatureCollection', features }, { tolerance })];
  });
}

export async function createBasemapTileset(naturalEarthDirectory: string): Promise<Tileset> {
  const layers = await readLayers(naturalEarthDirectory);
  let indexedZoom = -1;
  let layerIndexes: [string, GeoJSONVT][] = [];

  function renderTile(zoom: number, x: number, y: number): Uint8Array | undefined {
    if (zoom !== indexedZoom) layerIndexes = indexLayers(layers, zoom);
    indexedZoom = zoom;

    const tileLayers: Record<string, LegacyTile> = {};
    for (const [name, layerIndex] of layerIndexes) {
      const tile = layerIndex.getTile(zoom, x, y);
      if (tile?.features.length) tileLayers[name] = tile;
    }
    return Object.keys(tileLayers).length > 0
      ? fromGeojsonVt(tileLayers, { version: 2 })
      : undefined;
  }

  return {
    name: 'basemap',
    tileType: TileType.Pbf,
    compression: Compression.Gzip,
    maxZoom: MAX_ZOOM,
    renderTile,
  };
}

/** One vector tile of evenly spaced lines, which repeats without a seam. */
export function renderGridTile(): Uint8Array {
  const geometry: [number, number][][] = [];
  for (let cellIndex = 0; cellIndex < GRID_CELL_COUNT; cellIndex++) {
    const offset = Math.round(((cellIndex + 0.5) * TILE_EXTENT) / GRID_CELL_COUNT);
    geometry.push(
      [
        [offset, 0],
        [offset, TILE_EXTENT],
      ],
      [
        [0, offset],
        [TILE_EXTENT, offset],
      ],
    );
  }
  return fromGeojsonVt({ grid: { features: [{ type: 2, geometry, tags: {} }] } }, { version: 2 });
}
