import type { ServerContext } from '../../../context.ts';
import type { Database } from '../../../db/connection.ts';
import { readCsv } from '../data-files.ts';
import { calculateDistanceM, getBoundingBox, type Coordinates } from '../geometry.ts';
import { normalizePlaceName } from '../places/normalize-name.ts';
import { listTownsByName, type Landscape, type Town } from '../places/town-repository.ts';
import { toRegionKey, type Region } from './region.ts';

const MAX_REGION_RADIUS_M = 450_000;
/** Of two towns with a listed name, one that has it as an alternate name must be this much closer. */
const ALTERNATE_NAME_HANDICAP_M = 150_000;

interface TouringRegion {
  /** The first is the display name. Several regions can share another, such as "Alps". */
  names: string[];
  keys: string[];
  /** For each of `names`, the town after "=", as in "Acadia=Bar Harbor". */
  targetTownNames: (string | undefined)[];
  landscapes: Landscape[];
  center: Coordinates;
  townNames: string[];
}

/** A town that travellers visit in a touring region. */
export interface Highlight {
  town: Town;
  region: TouringRegion;
  /** 0 for the best-known town of the region. */
  rank: number;
}

export function readTouringRegions(): TouringRegion[] {
  return readCsv<'names' | 'landscapes' | 'lat' | 'lng' | 'towns'>('touring-regions.csv').map(
    (row) => {
      const entries = row.names.split(';').map((entry) => entry.split('='));
      const names = entries.map(([name]) => name!);
      return {
        names,
        keys: names.map(toRegionKey),
        targetTownNames: entries.map(([, townName]) => townName),
        landscapes: row.landscapes.split(';').filter(Boolean) as Landscape[],
        center: { lat: Number(row.lat), lng: Number(row.lng) },
        townNames: row.towns.split(';'),
      };
    },
  );
}

async function loadHighlights(db: Database): Promise<Highlight[]> {
  const entries = readTouringRegions().flatMap((region) =>
    region.townNames.map((name, rank) => ({
      region,
      rank,
      name: normalizePlaceName(name),
      box: getBoundingBox(region.center, MAX_REGION_RADIUS_M),
    })),
  );
  const matches = await listTownsByName(db, entries);

  return entries.flatMap(({ region, rank }, index) => {
    const getCostM = (match: (typeof matches)[number]): number =>
      calculateDistanceM(region.center, match) +
      (match.isPrimaryName ? 0 : ALTERNATE_NAME_HANDICAP_M);
    const [town] = matches
      .filter(({ nameIndex }) => nameIndex === index)
      .sort((first, second) => getCostM(first) - getCostM(second));
    return town ? { town: { ...town, label: region.townNames[rank]! }, region, rank } : [];
  });
}

const highlightsByPool = new WeakMap<ServerContext['pool'], Highlight[]>();

/** Cached, because the places do not change while the server runs. */
export async function listHighlights({ db, pool }: ServerContext): Promise<Highlight[]> {
  const highlights = highlightsByPool.get(pool) ?? (await loadHighlights(db));
  highlightsByPool.set(pool, highlights);
  return highlights;
}

export async function findTouringRegion(
  context: ServerContext,
  name: string,
): Promise<Region | undefined> {
  const key = toRegionKey(name);
  const highlights = (await listHighlights(context)).filter(({ region }) =>
    region.keys.includes(key),
  );
  const region = highlights[0]?.region;
  if (!region) return undefined;

  const nameIndex = region.keys.indexOf(key);
  const listedName = region.names[nameIndex]!;
  const towns = highlights.map(({ town }) => town);
  const article = /^the /i.test(name) && !listedName.startsWith('the ') ? 'the ' : '';
  return {
    name: article + listedName,
    towns,
    targetTown: towns.find(({ label }) => label === region.targetTownNames[nameIndex]),
    isWellKnown: true,
  };
}
