import { sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../../db/connection.ts';
import { MAX_TRIGRAM_PLACE_ID } from '../../../db/tables/places.ts';
import { EARTH_RADIUS_M, type Coordinates } from '../geometry.ts';
import {
  DISSIMILARITY_PENALTY,
  DISTANCE_PENALTY,
  MAX_PENALIZED_DISTANCE_M,
  MIN_PENALIZED_DISTANCE_M,
  PREFIX_PENALTY,
  SECONDARY_NAME_PENALTY,
  WORD_PREFIX_PENALTY,
} from './ranking.ts';
import type { SearchTerm } from './search-terms.ts';
import { TOWN_COLUMNS, type Town } from './town-repository.ts';

/** A short prefix matches many thousands of names. Only the most important ones are scored. */
const MAX_PREFIX_MATCH_COUNT = 500;
const MAX_CODE_POINT = '\u{10FFFF}';
/** One or two Latin letters are looked up in the smaller trigram index. */
const SHORT_PREFIX_PATTERN = /^[a-z]{1,2}$/;
const IS_IN_TRIGRAM_INDEX = sql`kind = 'primary' and place_id <= ${MAX_TRIGRAM_PLACE_ID}`;

export type PlaceMatch = Town & {
  score: number;
  /** Whether only the name of the place's region or country matched. */
  isAreaMatch: boolean;
};

interface MatchOptions {
  normalizedQuery: string;
  terms: SearchTerm[];
  near?: Coordinates;
  limit: number;
}

function buildDistancePenalty({ lat, lng }: Coordinates): SQL {
  const cosine = sql`sind(${lat}) * sind(lat) + cosd(${lat}) * cosd(lat) * cosd(lng - ${lng})`;
  const distanceM = sql`${EARTH_RADIUS_M} * acos(greatest(-1, least(1, ${cosine})))`;
  return sql`${DISTANCE_PENALTY} * log(
    greatest(1, least(${distanceM}, ${MAX_PENALIZED_DISTANCE_M}) / ${MIN_PENALIZED_DISTANCE_M})
  )`;
}

/** Ranks the matches of `terms` together with `inexactMatches` (place_id, kind, penalty). */
async function listRankedMatches(
  db: Database,
  { terms, near, limit }: MatchOptions,
  inexactMatches: SQL,
): Promise<PlaceMatch[]> {
  // Without `materialized` the planner starts parallel workers, which take longer than the query.
  const { rows } = await db.execute<PlaceMatch>(sql`
    with matches as materialized (
      select place_id, kind, penalty, "areaQuery" as area_query
      from json_to_recordset(${JSON.stringify(terms)})
        as terms (name text, "areaQuery" tsquery, penalty real)
      join place_names using (name)
      union all
      select *, null from (${inexactMatches}) as inexact_matches
    )
    select ${TOWN_COLUMNS}, bool_and(kind = 'area') as "isAreaMatch",
      importance
        - min(penalty + case kind when 'primary' then 0 else ${SECONDARY_NAME_PENALTY}::real end)
        - ${near ? buildDistancePenalty(near) : 0} as score
    from matches
    join places on places.id = place_id
    join admin_areas on admin_areas.id = admin_area_id
    where area_query is null or search_words @@ area_query
    group by places.id, admin_areas.id
    order by score desc, places.id
    limit ${limit}`);
  return rows;
}

/** Lists the places with a name that equals one of `terms` or starts with `normalizedQuery`. */
export function listPrefixMatches(db: Database, options: MatchOptions): Promise<PlaceMatch[]> {
  const prefix = options.normalizedQuery;
  // `~>~` and `~<~` compare bytes, as the prefix index does, whatever the database's collation.
  const hasPrefix = SHORT_PREFIX_PATTERN.test(prefix)
    ? sql`name like ${`${prefix}%`} and ${IS_IN_TRIGRAM_INDEX}`
    : sql`name ~>~ ${prefix} and name ~<~ ${prefix + MAX_CODE_POINT} and kind <> 'area'`;
  const penalty = sql`case when kind = 'primary' and starts_with(name, ${`${prefix} `})
    then ${WORD_PREFIX_PENALTY}::real else ${PREFIX_PENALTY}::real end`;
  return listRankedMatches(
    db,
    options,
    sql`select place_id, kind, ${penalty} from place_names
      where ${hasPrefix} order by place_id limit ${MAX_PREFIX_MATCH_COUNT}`,
  );
}

/** Lists the places with a name that equals one of `terms` or resembles `normalizedQuery`. */
export function listSimilarMatches(db: Database, options: MatchOptions): Promise<PlaceMatch[]> {
  const { normalizedQuery } = options;
  return listRankedMatches(
    db,
    options,
    sql`select place_id, kind, ${DISSIMILARITY_PENALTY} * (name <-> ${normalizedQuery})
      from place_names where name % ${normalizedQuery} and ${IS_IN_TRIGRAM_INDEX}`,
  );
}

/** Lists the places with a name that equals one of `terms` or has `normalizedQuery` as its first words. */
export function listWordMatches(db: Database, options: MatchOptions): Promise<PlaceMatch[]> {
  const prefix = `${options.normalizedQuery} `;
  // "LA" is not short for La Paz.
  const isArticle = SHORT_PREFIX_PATTERN.test(options.normalizedQuery);
  return listRankedMatches(
    db,
    options,
    sql`select place_id, kind, ${WORD_PREFIX_PENALTY}::real from place_names
      where name ~>~ ${prefix} and name ~<~ ${prefix + MAX_CODE_POINT} and kind = 'primary'
      order by place_id limit ${isArticle ? 0 : options.limit}`,
  );
}
