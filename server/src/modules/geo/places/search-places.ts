import type { ServerContext } from '../../../context.ts';
import type { Coordinates } from '../geometry.ts';
import { normalizePlaceName } from './normalize-name.ts';
import { removeWeakMatches } from './ranking.ts';
import {
  listPrefixMatches,
  listSimilarMatches,
  listWordMatches,
  type PlaceMatch,
} from './search-repository.ts';
import { buildExactTerms, buildPhraseTerms, buildTypoTerms } from './search-terms.ts';

const MAX_RESULT_COUNT = 10;

/** Returns the best matches for a complete or partly typed name, preferring those close to `near`. */
export async function searchPlaces(
  { db }: ServerContext,
  query: string,
  near?: Coordinates,
): Promise<PlaceMatch[]> {
  const normalizedQuery = normalizePlaceName(query);
  if (!normalizedQuery) return [];

  const options = { normalizedQuery, near, limit: MAX_RESULT_COUNT };
  const terms = [...buildExactTerms(query), ...buildTypoTerms(query)];
  let matches = await listPrefixMatches(db, { ...options, terms });
  if (matches.length === 0) {
    matches = await listSimilarMatches(db, { ...options, terms: buildPhraseTerms(query) });
  }
  return removeWeakMatches(matches);
}

/** Lists the places that have the complete name `name`, allowing for a missing or extra space. */
export function listNamedPlaces(
  { db }: ServerContext,
  name: string,
  near?: Coordinates,
): Promise<PlaceMatch[]> {
  const normalizedQuery = normalizePlaceName(name);
  const spacingTerms = buildTypoTerms(name)
    .filter((term) => term.name.replaceAll(' ', '') === normalizedQuery.replaceAll(' ', ''))
    .map((term) => ({ ...term, penalty: 0 }));
  const terms = [...buildExactTerms(name), ...spacingTerms];
  return listWordMatches(db, { normalizedQuery, near, terms, limit: MAX_RESULT_COUNT });
}
