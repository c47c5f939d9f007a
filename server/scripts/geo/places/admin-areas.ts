import type { AdminAreaRow } from '../../../src/db/tables/places.ts';
import { foldText } from '../../../src/modules/geo/places/normalize-name.ts';
import { getCountry, getDisplayName } from './countries.ts';
import type { SourcePlace } from './merge-extracts.ts';

/** Returns "NSW" for "New South Wales". */
export function getInitials(name: string): string {
  return name.replace(/\P{Lu}/gu, '');
}

export function getAdminAreaKey({ countryCode, region, district }: SourcePlace): string {
  return [countryCode, region, district].join('/');
}

function buildSearchWords(place: SourcePlace): string {
  const { countryCode, regionCode = '', region = '', district = '' } = place;
  const country = getCountry(countryCode);
  const names = [district, region, country.name, ...country.otherNames];
  // An alphabetic region code is a postal abbreviation, such as TX.
  const regionAbbreviation = /^[A-Z]+$/.test(regionCode) ? regionCode : getInitials(region);
  const abbreviations = [regionAbbreviation, countryCode, getInitials(country.name)];
  return [...new Set(foldText([...names, ...abbreviations].join(' ')).split(' '))].join(' ');
}

/** Returns the distinct admin areas of `places`, by `getAdminAreaKey`. */
export function buildAdminAreas(places: SourcePlace[]): Map<string, AdminAreaRow> {
  const placesByKey = new Map(places.map((place) => [getAdminAreaKey(place), place]));
  return new Map(
    [...placesByKey.keys()].sort().map((key, index) => {
      const place = placesByKey.get(key)!;
      const { countryCode, region, district } = place;
      const row = {
        id: index + 1,
        district: district ? getDisplayName(district, countryCode) : null,
        region: region ? getDisplayName(region, countryCode) : null,
        country: getCountry(countryCode).name,
        countryCode,
        searchWords: buildSearchWords(place),
      };
      return [key, row];
    }),
  );
}
