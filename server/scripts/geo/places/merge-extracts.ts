import { foldText } from '../../../src/modules/geo/places/normalize-name.ts';
import { groupBy } from '../group-by.ts';
import { createPointIndex, type PointIndex } from '../point-index.ts';
import type { CurrentPlace, DetailedPlace } from '../sources/geonames.ts';

/** The largest distances at which two records are taken to be the same place. */
const SAME_NAME_DISTANCE_M = 15_000;
const ALTERNATE_NAME_DISTANCE_M = 3000;
const ANY_NAME_DISTANCE_M = 50;

export type SourcePlace = CurrentPlace &
  Pick<
    DetailedPlace,
    'alternateNames' | 'population' | 'elevationM' | 'timezone' | 'isCitySection'
  >;

type LinkedPlace = DetailedPlace & { current?: CurrentPlace };

function findCurrentPlace(
  place: DetailedPlace,
  index: PointIndex<CurrentPlace>,
): CurrentPlace | undefined {
  const candidates = index
    .listWithin(place, SAME_NAME_DISTANCE_M)
    .filter(({ point }) => point.countryCode === place.countryCode)
    .sort((first, second) => first.distanceM - second.distanceM);
  const namesake = candidates.find(({ point }) => point.name === place.name);
  if (namesake) return namesake.point;

  const foldedNames = new Set([place.name, ...place.alternateNames].map(foldText));
  return candidates.find(
    ({ point, distanceM }) =>
      distanceM <= ANY_NAME_DISTANCE_M ||
      (distanceM <= ALTERNATE_NAME_DISTANCE_M && foldedNames.has(foldText(point.name))),
  )?.point;
}

/** A place without a current record takes the divisions of its nearest neighbour that has one. */
function updateRegionPlaces(regionPlaces: LinkedPlace[]): SourcePlace[] {
  const index = createPointIndex(regionPlaces.filter((place) => place.current));
  return regionPlaces.map((place) => {
    if (place.current) {
      return { ...place, ...place.current, alternateNames: [place.name, ...place.alternateNames] };
    }
    const neighbor = index.findNearest(place);
    const isSameDistrict = neighbor?.formerDistrictCode === place.formerDistrictCode;
    const { regionCode, region, district } = neighbor?.current ?? {};
    return { ...place, regionCode, region, district: isSameDistrict ? district : undefined };
  });
}

/** A place without a detailed record takes the time zone of its nearest neighbour in the region. */
function completeNewPlaces(newPlaces: CurrentPlace[], knownPlaces: SourcePlace[]): SourcePlace[] {
  const knownPlacesByRegion = groupBy(knownPlaces, getRegionKey);
  return [...groupBy(newPlaces, getRegionKey)].flatMap(([regionKey, regionPlaces]) => {
    const index = createPointIndex(knownPlacesByRegion.get(regionKey) ?? []);
    return regionPlaces.flatMap((place) => {
      const timezone = index.findNearest(place)?.timezone;
      if (!timezone) return [];
      return { ...place, alternateNames: [], population: 0, timezone, isCitySection: false };
    });
  });
}

export function getRegionKey({ countryCode, regionCode }: CurrentPlace): string {
  return `${countryCode}.${regionCode}`;
}

/** Combines the attributes of the older extract with the names and divisions of the recent one. */
export function mergeExtracts(
  detailedPlaces: DetailedPlace[],
  currentPlaces: CurrentPlace[],
): SourcePlace[] {
  const index = createPointIndex(currentPlaces);
  const linkedPlaces = detailedPlaces.map((place) => ({
    ...place,
    current: findCurrentPlace(place, index),
  }));
  // Of the older records that link to one current record, the most populous is kept.
  const placesByLink = new Map(
    linkedPlaces
      .toSorted((first, second) => first.population - second.population)
      .map((place) => [place.current ?? place, place]),
  );

  const formerRegions = groupBy(
    [...placesByLink.values()].filter((place) => place.isInhabited),
    (place) => `${place.countryCode}.${place.formerRegionCode}`,
  );
  const updatedPlaces = [...formerRegions.values()].flatMap(updateRegionPlaces);
  const newPlaces = currentPlaces.filter((place) => !placesByLink.has(place));
  return [...updatedPlaces, ...completeNewPlaces(newPlaces, updatedPlaces)];
}
