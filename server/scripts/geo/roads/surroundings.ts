import { densifyLine, type Coordinates } from '../../../src/modules/geo/geometry.ts';
import type { RoadAttributes } from '../../../src/modules/geo/roads/travel-model.ts';
import { estimateCityRadiusM } from '../places/rank-places.ts';
import { createPointIndex } from '../point-index.ts';
import type { ElevationGrid } from '../sources/elevation-grid.ts';
import type { DetailedPlace } from '../sources/geonames.ts';

const SAMPLE_SPACING_M = 3000;
const MIN_LARGE_CITY_POPULATION = 400_000;
const MAX_CITY_RADIUS_M = 50_000;

function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function createSurroundingsLookup(
  places: DetailedPlace[],
  elevationGrid: ElevationGrid,
): (line: Coordinates[]) => Omit<RoadAttributes, 'roadClass'> {
  const placeIndex = createPointIndex(places);
  const cityIndex = createPointIndex(
    places.filter(({ population }) => population >= MIN_LARGE_CITY_POPULATION),
  );
  const isUrban = (sample: Coordinates): boolean =>
    cityIndex
      .listWithin(sample, MAX_CITY_RADIUS_M)
      .some(({ point, distanceM }) => distanceM <= estimateCityRadiusM(point.population));

  return (line) => {
    const samples = densifyLine(line, SAMPLE_SPACING_M);
    return {
      countryCode: placeIndex.findNearest(samples[Math.floor(samples.length / 2)]!)!.countryCode,
      reliefM: Math.round(calculateMean(samples.map((sample) => elevationGrid.getReliefM(sample)))),
      urbanShare: Number(calculateMean(samples.map(isUrban).map(Number)).toFixed(1)),
    };
  };
}
