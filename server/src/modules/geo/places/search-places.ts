import type { ServerContext } from '../../../context.ts';
import type { Coordinates } from '../geometry.ts';
import { normalizePlaceName } from './normalize-name.ts';
import { removeWeakMatches } from './ranking.ts';
import { listPrefixMatches, listSimilarMatches, type PlaceMatch } from './search-repository.ts';
import { buildPhraseTerms, buildSearchTerms } from './search-terms.ts';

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
  let matches = await listPrefixMatches(db, { ...options, terms: buildSearchTerms(query) });
  if (matches.length === 0) {
    matches = await listSimilarMatches(db, { ...options, terms: buildPhraseTerms(query) });
  }
  return removeWeakMatches(matches);
}
