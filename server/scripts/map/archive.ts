import { writeFile } from 'node:fs/promises';

import { tileIdToZxy, zxyToTileId } from 'pmtiles';
import { BufferWriter, S2PMTilesWriter, type Compression, type TileType } from 's2-pmtiles';

const HEADER_BOUNDS_OFFSET = 102;
/** West, south, east and north. */
const WORLD_BOUNDS = [-180, -85, 180, 85];

export interface Tileset {
  name: string;
  tileType: TileType;
  compression: Compression;
  maxZoom: number;
  /** Returns undefined for an empty tile. */
  renderTile(zoom: number, x: number, y: number): Promise<Uint8Array> | Uint8Array | undefined;
}

export async function writeArchive(outputPath: string, tileset: Tileset): Promise<void> {
  const output = new BufferWriter();
  const writer = new S2PMTilesWriter(output, tileset.tileType, tileset.compression);
  const tileCount = zxyToTileId(tileset.maxZoom + 1, 0, 0);
  for (let tileId = 0; tileId < tileCount; tileId++) {
    const coordinates = tileIdToZxy(tileId);
    const tile = await tileset.renderTile(...coordinates);
    if (tile) await writer.writeTileXYZ(...coordinates, tile);
  }
  await writer.commit({ name: tileset.name });

  // s2-pmtiles leaves the header's bounds at zero, and MapLibre loads no tile outside them.
  const archive = Buffer.from(output.commit());
  for (const [index, degrees] of WORLD_BOUNDS.entries()) {
    archive.writeInt32LE(degrees * 1e7, HEADER_BOUNDS_OFFSET + index * 4);
  }
  await writeFile(outputPath, archive);
}
