import { adminAreas, placeNames, places } from '../../src/db/tables/places.ts';
import { buildAdminAreas, getAdminAreaKey } from './places/admin-areas.ts';
import { getDisplayName } from './places/countries.ts';
import { createLandscapeLookup } from './places/landscape.ts';
import { mergeExtracts } from './places/merge-extracts.ts';
import { buildPlaceNames } from './places/place-names.ts';
import { rankPlaces } from './places/rank-places.ts';
import { writeTableFile } from './places/write-table-file.ts';
import { readCurrentPlaces, readDetailedPlaces } from './sources/geonames.ts';
import { parseSourceDirectories } from './sources/source-directories.ts';

/** About 100 m, which is finer than the definition of a town's centre. */
const COORDINATE_DECIMAL_COUNT = 3;
const SCORE_DECIMAL_COUNT = 1;

function roundNumber(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

const directories = parseSourceDirectories();
const detailedPlaces = await readDetailedPlaces(directories.geonames);
const currentPlaces = await readCurrentPlaces(directories.geonames);
const rankedPlaces = rankPlaces(mergeExtracts(detailedPlaces, currentPlaces));
const adminAreasByKey = buildAdminAreas(rankedPlaces);
const getLandscape = await createLandscapeLookup(directories);

const placeRows = rankedPlaces.map((place) => ({
  ...place,
  ...getLandscape(place),
  name: getDisplayName(place.name, place.countryCode),
  adminAreaId: adminAreasByKey.get(getAdminAreaKey(place))!.id,
  lat: roundNumber(place.lat, COORDINATE_DECIMAL_COUNT),
  lng: roundNumber(place.lng, COORDINATE_DECIMAL_COUNT),
  importance: roundNumber(place.importance, SCORE_DECIMAL_COUNT),
  notability: roundNumber(place.notability, SCORE_DECIMAL_COUNT),
}));

await writeTableFile(adminAreas, [...adminAreasByKey.values()]);
await writeTableFile(places, placeRows);
await writeTableFile(placeNames, buildPlaceNames(rankedPlaces));
