import type { PlaceNameRow } from '../../../src/db/tables/places.ts';
import { foldText, normalizePlaceName } from '../../../src/modules/geo/places/normalize-name.ts';
import { groupBy } from '../group-by.ts';
import { getInitials } from './admin-areas.ts';
import { getCountry } from './countries.ts';
import { getRegionKey } from './merge-extracts.ts';
import type { RankedPlace } from './rank-places.ts';

const PLACES_PER_AREA_NAME = 5;
// These thresholds keep the table small.
const MIN_IMPORTANCE_FOR_SUFFIXES = 4.3;
const MIN_IMPORTANCE_FOR_FOREIGN_SCRIPTS = 5.5;

function isSearchableName(name: string, place: RankedPlace): boolean {
  const isMachineTransliteration = /^[a-z][^A-Z]*$/.test(name);
  // The airport code GOA would otherwise make Genoa the best match for "Goa".
  const isAirportCode = /^[A-Z]{3}$/.test(name) && name !== getInitials(place.name);
  if (isMachineTransliteration || isAirportCode) return false;

  const isForeignScript =
    getCountry(place.countryCode).usesLatinScript && !/\p{Script=Latin}/u.test(name);
  return !isForeignScript || place.importance >= MIN_IMPORTANCE_FOR_FOREIGN_SCRIPTS;
}

/** Lists the suffixes that start at a capitalised word: "Tölz" for "Bad Tölz". */
function listNameSuffixes(name: string): string[] {
  return [...name.matchAll(/(?<=[ '’-])\p{Lu}\p{L}{3}/gu)].map(({ index }) => name.slice(index));
}

function buildOwnNames(place: RankedPlace): PlaceNameRow[] {
  // The folded form keeps "sankt" and "st", which an incomplete query does not expand.
  const primaryNames = new Set([normalizePlaceName(place.name), foldText(place.name)]);
  const alternateNames = [
    ...place.alternateNames.filter((name) => isSearchableName(name, place)),
    ...(place.importance >= MIN_IMPORTANCE_FOR_SUFFIXES ? listNameSuffixes(place.name) : []),
  ].map(normalizePlaceName);

  return [...new Set([...primaryNames, ...alternateNames])].filter(Boolean).map((name) => ({
    name,
    placeId: place.id,
    kind: primaryNames.has(name) ? 'primary' : 'alternate',
  }));
}

/** Points each area's names at its first places, unless one of those has the same name itself. */
function buildAreaNames(
  areas: Iterable<RankedPlace[]>,
  listAreaNames: (place: RankedPlace) => string[],
): PlaceNameRow[] {
  return [...areas].flatMap((areaPlaces) => {
    const topPlaces = areaPlaces.slice(0, PLACES_PER_AREA_NAME);
    const placeNames = new Set(topPlaces.map((place) => normalizePlaceName(place.name)));
    return [...new Set(topPlaces.flatMap(listAreaNames).map(normalizePlaceName))]
      .filter((name) => !placeNames.has(name))
      .flatMap((name) => topPlaces.map(({ id }) => ({ name, placeId: id, kind: 'area' as const })));
  });
}

/** `places` is in id order. The result is in name order, so a prefix scan reads adjacent pages. */
export function buildPlaceNames(places: RankedPlace[]): PlaceNameRow[] {
  const regions = groupBy(places, getRegionKey);
  const countries = groupBy(places, (place) => place.countryCode);
  return [
    ...places.flatMap(buildOwnNames),
    ...buildAreaNames(regions.values(), ({ region }) => (region ? [region] : [])),
    ...buildAreaNames(countries.values(), ({ countryCode }) => {
      const { name, otherNames } = getCountry(countryCode);
      return [name, ...otherNames];
    }),
  ].sort((first, second) => Number(first.name > second.name) - Number(first.name < second.name));
}
