// A match's score is the place's importance minus these penalties. A penalty of 1 weighs as much
// as a tenfold difference in population.

/** The last words of the query were read as a region or country. */
export const QUALIFIER_PENALTY = 1;
/** The match is on an alternate name, or on the name of the place's region or country. */
export const SECONDARY_NAME_PENALTY = 1.5;
/** The query is the first words of the name, as "Frankfurt" is of "Frankfurt am Main". */
export const WORD_PREFIX_PENALTY = 0.8;
export const PREFIX_PENALTY = 2.5;
export const TYPO_PENALTY = 5;
/** Multiplied by the fraction of the query that differs from the name. */
export const DISSIMILARITY_PENALTY = 10;

/** Applies to each tenfold increase of the distance between the two bounds. */
export const DISTANCE_PENALTY = 1.4;
export const MIN_PENALIZED_DISTANCE_M = 20_000;
export const MAX_PENALIZED_DISTANCE_M = 3_000_000;

const MAX_SCORE_GAP = 4.5;

/** Removes the matches that score far below the best one. */
export function removeWeakMatches<Match extends { score: number }>(matches: Match[]): Match[] {
  const bestScore = Math.max(...matches.map((match) => match.score));
  return matches.filter((match) => bestScore - match.score <= MAX_SCORE_GAP);
}
