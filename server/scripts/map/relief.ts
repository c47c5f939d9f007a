import { Compression, TileType } from 's2-pmtiles';
import sharp from 'sharp';

import type { Tileset } from './archive.ts';

/** The source is 10,800 pixels wide, about as wide as 32 tiles of this size. */
const TILE_SIZE = 320;
const MAX_ZOOM = 5;
const CHANNEL_COUNT = 3;

/** Converts an equirectangular image to square Web Mercator pixels, by interpolating its rows. */
async function projectImage(imagePath: string, size: number): Promise<Buffer> {
  const source = await sharp(imagePath).resize(size, size, { fit: 'fill' }).raw().toBuffer();
  const rowLength = size * CHANNEL_COUNT;
  const output = Buffer.alloc(size * rowLength);
  for (let row = 0; row < size; row++) {
    const latRadians = Math.atan(Math.sinh(Math.PI * (1 - (2 * (row + 0.5)) / size)));
    const sourceRow = (0.5 - latRadians / Math.PI) * size - 0.5;
    const sourceOffset = Math.floor(sourceRow) * rowLength;
    const fraction = sourceRow % 1;
    for (let index = 0; index < rowLength; index++) {
      const upper = source[sourceOffset + index]!;
      const lower = source[sourceOffset + rowLength + index]!;
      output[row * rowLength + index] = Math.round(upper + (lower - upper) * fraction);
    }
  }
  return output;
}

export async function createReliefTileset(imagePath: string): Promise<Tileset> {
  const images: Buffer[] = [];
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom++)
    images.push(await projectImage(imagePath, TILE_SIZE * 2 ** zoom));

  function renderTile(zoom: number, x: number, y: number): Promise<Buffer> {
    const size = TILE_SIZE * 2 ** zoom;
    return sharp(images[zoom], { raw: { width: size, height: size, channels: CHANNEL_COUNT } })
      .extract({ left: x * TILE_SIZE, top: y * TILE_SIZE, width: TILE_SIZE, height: TILE_SIZE })
      .jpeg({ quality: 70, mozjpeg: true })
      .toBuffer();
  }

  return {
    name: 'relief',
    tileType: TileType.Jpeg,
    compression: Compression.None,
    maxZoom: MAX_ZOOM,
    renderTile,
  };
}
