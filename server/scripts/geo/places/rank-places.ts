import type { PlaceRow } from '../../../src/db/tables/places.ts';
import { foldText } from '../../../src/modules/geo/places/normalize-name.ts';
import { groupBy } from '../group-by.ts';
import { createPointIndex } from '../point-index.ts';
import type { SourcePlace } from './merge-extracts.ts';

/** Replaces a smaller or unknown population in the logarithmic scores. */
const MIN_POPULATION = 500;
const NAME_COUNT_WEIGHT = 1.2;
const SUBURB_PENALTY = 1;
/** Added to both name counts of the notability ratio, so that one extra name is not significant. */
const NOTABILITY_SMOOTHING = 4;

const MIN_CITY_POPULATION = 100_000;
const MAX_SUBURB_POPULATION_RATIO = 0.25;

export type RankedPlace = SourcePlace &
  Pick<PlaceRow, 'id' | 'importance' | 'notability' | 'isSuburb'>;

/** 6 km for 100,000 inhabitants, 14 km for a million and 33 km for ten million. */
export function estimateCityRadiusM(population: number): number {
  return 6000 * (population / MIN_CITY_POPULATION) ** 0.37;
}

function findSuburbs(places: SourcePlace[]): Set<SourcePlace> {
  const index = createPointIndex(places);
  const satelliteTowns = places
    .filter((city) => city.population >= MIN_CITY_POPULATION && !city.isCitySection)
    .flatMap((city) =>
      index
        .listWithin(city, estimateCityRadiusM(city.population))
        .map(({ point }) => point)
        .filter((town) => town.countryCode === city.countryCode)
        .filter((town) => town.population <= city.population * MAX_SUBURB_POPULATION_RATIO),
    );
  return new Set([...satelliteTowns, ...places.filter((place) => place.isCitySection)]);
}

/** A well-known place has names in many languages. */
function countNames(place: SourcePlace): number {
  return new Set([place.name, ...place.alternateNames].map(foldText)).size;
}

function getLogPopulation(place: SourcePlace): number {
  return Math.log10(Math.max(place.population, MIN_POPULATION));
}

/** Scores `places`, and returns them in order of importance with their rank as the id. */
export function rankPlaces(places: SourcePlace[]): RankedPlace[] {
  const suburbs = findSuburbs(places);
  const peerGroups = groupBy(
    places,
    (place) => `${place.countryCode}/${Math.floor(2 * getLogPopulation(place))}`,
  );

  return [...peerGroups.values()]
    .flatMap((peers) => {
      const nameCounts = peers.map(countNames);
      const medianNameCount = nameCounts.toSorted((a, b) => a - b)[Math.floor(peers.length / 2)]!;
      return peers.map((place, index) => {
        const nameCount = nameCounts[index]!;
        const isSuburb = suburbs.has(place);
        const importance =
          getLogPopulation(place) +
          NAME_COUNT_WEIGHT * Math.log10(nameCount) -
          (isSuburb ? SUBURB_PENALTY : 0);
        const notability = Math.log2(
          (nameCount + NOTABILITY_SMOOTHING) / (medianNameCount + NOTABILITY_SMOOTHING),
        );
        return { ...place, importance, notability, isSuburb };
      });
    })
    .sort((first, second) => second.importance - first.importance)
    .map((place, index) => ({ ...place, id: index + 1 }));
}
