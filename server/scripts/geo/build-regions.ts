import { encodePolyline } from '../../src/modules/geo/polyline.ts';
import {
  NATURAL_REGIONS_FILE_NAME,
  type NaturalRegion,
} from '../../src/modules/geo/regions/natural-regions.ts';
import { simplifyLine } from './simplify-line.ts';
import { readNaturalEarthLayer } from './sources/natural-earth.ts';
import { parseSourceDirectories } from './sources/source-directories.ts';
import { writeCompressedJson } from './write-compressed-json.ts';

const SIMPLIFICATION_TOLERANCE_DEGREES = 0.03;
const MIN_RING_POINT_COUNT = 4;

const { naturalEarth } = parseSourceDirectories();
const features = await readNaturalEarthLayer(
  naturalEarth,
  'physical/ne_10m_geography_regions_polys',
);
const regions = features
  .map(({ properties, lines }): NaturalRegion => ({
    name: properties.name_en ?? '',
    rings: lines
      .map((ring) => simplifyLine(ring, SIMPLIFICATION_TOLERANCE_DEGREES))
      .filter((ring) => ring.length >= MIN_RING_POINT_COUNT)
      .map(encodePolyline),
  }))
  .filter(({ name, rings }) => name && rings.length > 0);

await writeCompressedJson(NATURAL_REGIONS_FILE_NAME, regions);
