import type { PlaceRow } from '../../../src/db/tables/places.ts';
import {
  densifyLine,
  isInsidePolygon,
  type Coordinates,
} from '../../../src/modules/geo/geometry.ts';
import { createPointIndex } from '../point-index.ts';
import { readElevationGrid } from '../sources/elevation-grid.ts';
import { readNaturalEarthLayer, type SourceFeature } from '../sources/natural-earth.ts';
import type { SourceDirectories } from '../sources/source-directories.ts';
import type { SourcePlace } from './merge-extracts.ts';

const MAX_DISTANCE_M = 50_000;
const OUTLINE_SPACING_M = 2000;
/** Natural Earth classes these as deserts, but they are farmland and scrub forest. */
const MISCLASSIFIED_DESERT_NAMES = ['PUNJAB', 'CAATINGAS'];

type Landscape = Pick<
  PlaceRow,
  'elevationM' | 'reliefM' | 'coastDistanceKm' | 'lakeDistanceKm' | 'desertDistanceKm'
>;

/** The returned function gives the distance to the nearest outline, or null past MAX_DISTANCE_M. */
function createDistanceLookup(features: SourceFeature[]): (point: Coordinates) => number | null {
  const index = createPointIndex(
    features.flatMap(({ lines }) => lines.flatMap((line) => densifyLine(line, OUTLINE_SPACING_M))),
  );
  return (point) => {
    const distancesM = index.listWithin(point, MAX_DISTANCE_M).map(({ distanceM }) => distanceM);
    return distancesM.length === 0 ? null : Math.round(Math.min(...distancesM) / 1000);
  };
}

export async function createLandscapeLookup(
  directories: SourceDirectories,
): Promise<(place: SourcePlace) => Landscape> {
  const readLayer = (name: string): Promise<SourceFeature[]> =>
    readNaturalEarthLayer(directories.naturalEarth, `physical/ne_10m_${name}`);
  const elevationGrid = await readElevationGrid(directories.etopo);
  const deserts = (await readLayer('geography_regions_polys')).filter(
    ({ properties: { featurecla, name = '' } }) =>
      featurecla === 'Desert' && !MISCLASSIFIED_DESERT_NAMES.includes(name),
  );
  const getCoastDistanceKm = createDistanceLookup(await readLayer('coastline'));
  const getLakeDistanceKm = createDistanceLookup(await readLayer('lakes'));
  const getDesertDistanceKm = createDistanceLookup(deserts);

  return (place) => ({
    elevationM: place.elevationM ?? elevationGrid.getElevationM(place),
    reliefM: elevationGrid.getReliefM(place),
    coastDistanceKm: getCoastDistanceKm(place),
    lakeDistanceKm: getLakeDistanceKm(place),
    desertDistanceKm: deserts.some(({ lines }) => isInsidePolygon(place, lines))
      ? 0
      : getDesertDistanceKm(place),
  });
}
