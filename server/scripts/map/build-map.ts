// Builds the app's bundled map files in assets/map. docs/map.md lists the sources.
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs, promisify } from 'node:util';

import fontnik from 'fontnik';

import { writeArchive } from './archive.ts';
import { createBasemapTileset, renderGridTile } from './basemap.ts';
import { createReliefTileset } from './relief.ts';

/** Place names are romanised, and this range ends after the quotation marks that they use. */
const LAST_CODE_POINT = 0x201f;

function getOutputPath(fileName: string): string {
  return fileURLToPath(new URL(`../../../assets/map/${fileName}`, import.meta.url));
}

const { values } = parseArgs({
  options: {
    'natural-earth': { type: 'string' },
    relief: { type: 'string' },
    font: { type: 'string' },
  },
});
const { 'natural-earth': naturalEarthDirectory, relief: reliefPath, font: fontPath } = values;
if (!naturalEarthDirectory || !reliefPath || !fontPath) {
  throw new Error('expected --natural-earth with a directory, and --relief and --font with files');
}

const glyphs = await promisify(fontnik.range)({
  font: await readFile(fontPath),
  start: 0,
  end: LAST_CODE_POINT,
});
await writeFile(getOutputPath('glyphs.pbf'), glyphs);
await writeFile(getOutputPath('grid.pbf'), renderGridTile());
await writeArchive(
  getOutputPath('basemap.pmtiles'),
  await createBasemapTileset(naturalEarthDirectory),
);
await writeArchive(getOutputPath('relief.pmtiles'), await createReliefTileset(reliefPath));
