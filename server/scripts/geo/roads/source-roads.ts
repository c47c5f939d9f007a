import { projectOntoLine, type Coordinates } from '../../../src/modules/geo/geometry.ts';
import type { RoadClass } from '../../../src/modules/geo/roads/travel-model.ts';
import { simplifyLine } from '../simplify-line.ts';
import { readNaturalEarthLayer, type SourceFeature } from '../sources/natural-earth.ts';

const SIMPLIFICATION_TOLERANCE_DEGREES = 0.001;
/** Outside Europe and North America most roads have no type, and only their rank tells them apart. */
const MAX_MAIN_ROAD_SCALE_RANK = 6;

/** The source draws a road through the Darién Gap, where none exists. */
const DARIEN_GAP = { center: { lat: 7.8, lng: -77.3 }, radiusM: 50_000 };

export interface RoadLine {
  roadClass: RoadClass;
  line: Coordinates[];
}

function classifyRoad({
  featurecla,
  type = '',
  expressway,
  scalerank,
}: SourceFeature['properties']): RoadClass {
  if (featurecla === 'Ferry' || type.startsWith('Ferry')) return 'ferry';
  if (expressway === '1') return 'motorway';
  if (type === 'Track') return 'local';
  if (type === 'Unknown') return Number(scalerank) <= MAX_MAIN_ROAD_SCALE_RANK ? 'main' : 'minor';
  return type === 'Road' ? 'minor' : 'main';
}

export async function readRoadLines(naturalEarthDirectory: string): Promise<RoadLine[]> {
  const features = await readNaturalEarthLayer(naturalEarthDirectory, 'cultural/ne_10m_roads');
  return features
    .flatMap(({ properties, lines }) =>
      lines.map((line) => ({
        roadClass: classifyRoad(properties),
        line: simplifyLine(line, SIMPLIFICATION_TOLERANCE_DEGREES),
      })),
    )
    .filter(({ line }) => projectOntoLine(DARIEN_GAP.center, line).distanceM > DARIEN_GAP.radiusM);
}
