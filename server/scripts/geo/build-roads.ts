import { encodePolyline } from '../../src/modules/geo/polyline.ts';
import { LAND_MASK_FILE_NAME } from '../../src/modules/geo/roads/land-mask.ts';
import { ROADS_FILE_NAME, type StoredRoad } from '../../src/modules/geo/roads/road-network.ts';
import { joinComponents } from './roads/join-components.ts';
import { connectRoadLines } from './roads/junctions.ts';
import { buildLandMask } from './roads/land-mask.ts';
import { numberNodes } from './roads/number-nodes.ts';
import { readRoadLines } from './roads/source-roads.ts';
import { createSurroundingsLookup } from './roads/surroundings.ts';
import { readElevationGrid } from './sources/elevation-grid.ts';
import { readDetailedPlaces } from './sources/geonames.ts';
import { readNaturalEarthLayer } from './sources/natural-earth.ts';
import { parseSourceDirectories } from './sources/source-directories.ts';
import { writeCompressedJson } from './write-compressed-json.ts';

const directories = parseSourceDirectories();
const land = await readNaturalEarthLayer(directories.naturalEarth, 'physical/ne_10m_land');
const lakes = await readNaturalEarthLayer(directories.naturalEarth, 'physical/ne_10m_lakes');
const landMask = buildLandMask([...land, ...lakes].flatMap(({ lines }) => lines));

const roadLines = connectRoadLines(await readRoadLines(directories.naturalEarth), landMask);
const roads = joinComponents(numberNodes(roadLines), landMask);

const getSurroundings = createSurroundingsLookup(
  await readDetailedPlaces(directories.geonames),
  await readElevationGrid(directories.etopo),
);
const storedRoads = roads.map(({ line, ...road }): StoredRoad => ({
  ...road,
  ...getSurroundings(line),
  polyline: encodePolyline(line),
}));

// The server's straight lines are longer than the gaps closed above, so glaciers also block them.
const glaciers = await readNaturalEarthLayer(
  directories.naturalEarth,
  'physical/ne_10m_glaciated_areas',
);
const iceFreeLandMask = buildLandMask(
  [...land, ...lakes, ...glaciers].flatMap(({ lines }) => lines),
);

await writeCompressedJson(LAND_MASK_FILE_NAME, iceFreeLandMask);
await writeCompressedJson(ROADS_FILE_NAME, storedRoads);
