import type { ServerContext } from '../../../context.ts';
import { normalizePlaceName } from '../places/normalize-name.ts';
import { listTowns, type Town } from '../places/town-repository.ts';
import { decodePolyline } from '../polyline.ts';
import { listNaturalRegions } from './natural-regions.ts';
import { toRegionKey, type Region } from './region.ts';
import { listHighlights } from './touring-regions.ts';

const TOWNS_PER_REGION = 80;
const DIVISION_WORD_PATTERN =
  /\b(county|district|province|provincia|region|state|prefecture|department|departement|canton|of|de|di|du)\b/g;

/** Returns the region or country called `name` that contains `town`. */
export async function getAdminRegion(
  context: ServerContext,
  name: string,
  town: Town,
): Promise<Region> {
  const region =
    town.region && normalizePlaceName(name).startsWith(normalizePlaceName(town.region))
      ? town.region
      : undefined;
  const towns = await listTowns(
    context.db,
    { countryCode: town.countryCode, region },
    TOWNS_PER_REGION,
  );
  const highlightTowns = (await listHighlights(context))
    .map((highlight) => highlight.town)
    .filter(
      (other) => other.countryCode === town.countryCode && (!region || other.region === region),
    );
  const townsById = new Map([town, ...towns, ...highlightTowns].map((other) => [other.id, other]));
  return { name: region ?? town.country, towns: [...townsById.values()], isWellKnown: true };
}

function toDivisionKey(name: string): string {
  return toRegionKey(name).replace(DIVISION_WORD_PATTERN, '').replace(/ +/g, ' ').trim();
}

/** Finds a natural feature such as "Andes", or a division by its short name, such as "Kerry". */
export async function findNaturalOrAdminRegion(
  { db }: ServerContext,
  name: string,
): Promise<Region | undefined> {
  const naturalRegions = listNaturalRegions(name);
  if (naturalRegions[0]) {
    const rings = naturalRegions.flatMap((region) => region.rings).map(decodePolyline);
    const towns = await listTowns(db, { rings }, TOWNS_PER_REGION);
    if (towns.length > 0) return { name: naturalRegions[0].name, towns, isWellKnown: false };
  }

  const key = toDivisionKey(name);
  if (!key) return undefined;
  const findDivisionName = ({ district, region }: Town): string | null | undefined =>
    [region, district].find((divisionName) => divisionName && toDivisionKey(divisionName) === key);
  const towns = (await listTowns(db, { areaWords: key.split(' ') }, TOWNS_PER_REGION)).filter(
    findDivisionName,
  );
  return towns[0] && { name: findDivisionName(towns[0])!, towns, isWellKnown: false };
}
