import type { PlaceSearchResult } from '@/shared/api';

/** Returns "Bavaria, Germany", after the district if `results` has a namesake in that region. */
export function formatResultArea(result: PlaceSearchResult, results: PlaceSearchResult[]): string {
  const { label, district, region, country } = result;
  const hasNamesake = results.some(
    (other) => other !== result && other.label === label && other.region === region,
  );
  return [hasNamesake && district, region !== label && region, country].filter(Boolean).join(', ');
}

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s,.-]+/)
    .filter(Boolean);
}

/** A shorter word may be the abbreviation of a state or country. */
const MIN_SPOT_WORD_LENGTH = 4;

/** Returns `query` if it names a spot in the town, as "Munich Central Station" does. */
export function suggestSpotLabel(query: string, result: PlaceSearchResult): string {
  const { label, district, region, country } = result;
  const queryWords = splitWords(query);
  const resultWords = splitWords([label, district, region, country].join(' '));
  const hasTownName = splitWords(label).every((word) => queryWords.includes(word));
  const hasSpotWord = queryWords.some(
    (word) =>
      word.length >= MIN_SPOT_WORD_LENGTH &&
      !resultWords.some((resultWord) => resultWord.startsWith(word)),
  );
  return hasTownName && hasSpotWord ? query.trim() : label;
}
