import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../../db/connection.ts';
import { adminAreas, places, type AdminAreaRow, type PlaceRow } from '../../../db/tables/places.ts';
import {
  getBoundingBox,
  getLineBoundingBox,
  type BoundingBox,
  type Coordinates,
} from '../geometry.ts';

export type Town = { label: string } & Omit<PlaceRow, 'name' | 'adminAreaId'> &
  Omit<AdminAreaRow, 'id' | 'searchWords'>;

/** The columns of `Town`, from `places` joined with `admin_areas`. */
export const TOWN_COLUMNS = sql`places.id, places.name as label, district, region, country,
  country_code as "countryCode", lat, lng, timezone, population, importance, notability,
  is_suburb as "isSuburb", elevation_m as "elevationM", relief_m as "reliefM",
  coast_distance_km as "coastDistanceKm", lake_distance_km as "lakeDistanceKm",
  desert_distance_km as "desertDistanceKm"`;

const SELECT_TOWNS = sql`select ${TOWN_COLUMNS} from ${places}
  join ${adminAreas} on ${eq(adminAreas.id, places.adminAreaId)}`;

async function queryTowns(db: Database, query: SQL): Promise<Town[]> {
  return (await db.execute<Town>(query)).rows;
}

/** Orders by the distance in degrees, which approximates the real order. */
export function listNearestTowns(
  db: Database,
  { lat, lng }: Coordinates,
  limit: number,
): Promise<Town[]> {
  return queryTowns(
    db,
    sql`${SELECT_TOWNS} order by point(lng, lat) <-> point(${lng}, ${lat}) limit ${limit}`,
  );
}

export type Landscape = 'mountains' | 'hills' | 'coast' | 'lakes' | 'desert';

/** The thresholds are low, so that a flat country still has candidates; `bonus` ranks them. */
const LANDSCAPE_CRITERIA: Record<Landscape, { condition: SQL; bonus: SQL }> = {
  mountains: {
    condition: sql`relief_m >= 300`,
    bonus: sql`ln(relief_m + greatest(elevation_m, 0))`,
  },
  hills: { condition: sql`relief_m >= 150`, bonus: sql`ln(least(relief_m, 800))` },
  coast: { condition: sql`coast_distance_km <= 4`, bonus: sql`0` },
  lakes: { condition: sql`lake_distance_km <= 4`, bonus: sql`0` },
  desert: { condition: sql`desert_distance_km <= 10`, bonus: sql`0` },
};

export interface TownFilter {
  box?: BoundingBox;
  rings?: Coordinates[][];
  landscape?: Landscape;
  countryCode?: string;
  region?: string;
  /** Folded words that the town's district, region and country must contain. */
  areaWords?: string[];
}

function formatBox(box: BoundingBox): string {
  return box.join(',');
}

function buildRingsCondition(rings: Coordinates[][]): SQL {
  const polygons = rings.map((ring) => ring.flatMap(({ lat, lng }) => [lng, lat]).join(','));
  return sql`point(lng, lat) <@ ${formatBox(getLineBoundingBox(rings.flat()))}::box
    and point(lng, lat) <@ any(${sql.param(polygons)}::polygon[])`;
}

/** The `exists` runs once, and skips the scan of `places` if no area matches. */
function buildAreaCondition(areaWords: string[]): SQL {
  const isMatch = sql`search_words @@ ${areaWords.join(' & ')}::tsquery`;
  return sql`exists (select from admin_areas where ${isMatch}) and ${isMatch}`;
}

/** Lists the best-known towns that match `filter`, without suburbs. */
export function listTowns(db: Database, filter: TownFilter, limit: number): Promise<Town[]> {
  const { box, rings, landscape, countryCode, region, areaWords } = filter;
  const criteria = landscape && LANDSCAPE_CRITERIA[landscape];
  const condition = and(
    sql`not is_suburb`,
    box && sql`point(lng, lat) <@ ${formatBox(box)}::box`,
    rings && buildRingsCondition(rings),
    criteria?.condition,
    countryCode ? eq(adminAreas.countryCode, countryCode) : undefined,
    region ? eq(adminAreas.region, region) : undefined,
    areaWords && buildAreaCondition(areaWords),
  );
  return queryTowns(
    db,
    sql`${SELECT_TOWNS} where ${condition}
      order by importance / 2 + notability + 2 * ${criteria?.bonus ?? sql`0`} desc, places.id limit ${limit}`,
  );
}

/** Lists the `countPerPoint` most important towns around each of `points`, without suburbs. */
export function listTownsAround(
  db: Database,
  points: Coordinates[],
  radiusM: number,
  countPerPoint: number,
): Promise<Town[]> {
  const boxes = points.map((point) => formatBox(getBoundingBox(point, radiusM)));
  // `id + 0` keeps the planner from scanning the primary key in order.
  return queryTowns(
    db,
    sql`${SELECT_TOWNS} where places.id = any(array(
      select nearby.id from unnest(${sql.param(boxes)}::text[]) as boxes (bounds),
      lateral (
        select id from places where point(lng, lat) <@ bounds::box and not is_suburb
        order by id + 0 limit ${countPerPoint}
      ) as nearby
    )) order by places.id`,
  );
}

/** Lists the matches of each name inside its box. `nameIndex` is the index in `names`. */
export async function listTownsByName(
  db: Database,
  names: { name: string; box: BoundingBox }[],
): Promise<(Town & { nameIndex: number; isPrimaryName: boolean })[]> {
  const terms = names.map(({ name, box }, index) => ({ name, bounds: formatBox(box), index }));
  const { rows } = await db.execute<Town & { nameIndex: number; isPrimaryName: boolean }>(sql`
    select ${TOWN_COLUMNS}, terms.index as "nameIndex", kind = 'primary' as "isPrimaryName"
    from json_to_recordset(${JSON.stringify(terms)}) as terms (name text, bounds box, index int)
    join place_names using (name)
    join places on places.id = place_id
    join admin_areas on admin_areas.id = admin_area_id
    where kind <> 'area' and bounds @> point(lng, lat)`);
  return rows;
}
