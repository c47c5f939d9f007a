import { foldText, normalizePlaceName } from './normalize-name.ts';
import { DISSIMILARITY_PENALTY, QUALIFIER_PENALTY, TYPO_PENALTY } from './ranking.ts';

const TYPO_ALPHABET = [...'abcdefghijklmnopqrstuvwxyz '];
/** A shorter name is one edit away from too many others; a longer one has too many variants. */
const TYPO_CANDIDATE_PATTERN = /^[a-z ]{4,24}$/;
const MIN_PHRASE_LENGTH = 3;

/** One interpretation of a query, which matches a place name exactly. */
export interface SearchTerm {
  name: string;
  /** A PostgreSQL `tsquery` that the place's admin area must match. */
  areaQuery?: string;
  penalty: number;
}

/** Requires every word of `areaText`. The last word matches as a prefix. */
function buildAreaQuery(areaText: string): string | undefined {
  const foldedText = foldText(areaText);
  return foldedText ? `${foldedText.replaceAll(' ', ' & ')}:*` : undefined;
}

/** Lists the strings that are one deletion, transposition, insertion or substitution away. */
function listTypoVariants(name: string): string[] {
  if (!TYPO_CANDIDATE_PATTERN.test(name)) return [];
  const variants = new Set<string>();
  for (let index = 0; index <= name.length; index++) {
    const head = name.slice(0, index);
    const tail = name.slice(index);
    variants.add(head + tail.slice(1));
    variants.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of TYPO_ALPHABET) {
      variants.add(head + letter + tail);
      variants.add(head + letter + tail.slice(1));
    }
  }
  variants.delete(name);
  return [...variants];
}

/** Interprets `query` as a name, and as a name followed by its area. */
export function buildExactTerms(query: string): SearchTerm[] {
  const words = foldText(query).split(' ');
  const qualifiedTerms = words.slice(1).map((_, index) => ({
    name: normalizePlaceName(words.slice(0, index + 1).join(' ')),
    areaQuery: buildAreaQuery(words.slice(index + 1).join(' ')),
    penalty: QUALIFIER_PENALTY,
  }));
  return [{ name: normalizePlaceName(query), penalty: 0 }, ...qualifiedTerms];
}

/** Interprets `query` as a name with one typo, optionally followed by a comma and its area. */
export function buildTypoTerms(query: string): SearchTerm[] {
  const [nameText = '', ...areaTexts] = query.split(',');
  const areaQuery = buildAreaQuery(areaTexts.join(' '));
  return listTypoVariants(normalizePlaceName(nameText)).map((name) => ({
    name,
    areaQuery,
    penalty: TYPO_PENALTY,
  }));
}

/** Lists each run of words in `query`, so that "Munich Central Station" finds Munich. */
export function buildPhraseTerms(query: string): SearchTerm[] {
  const normalizedQuery = normalizePlaceName(query);
  const words = normalizedQuery.split(' ');
  return words
    .flatMap((_, start) =>
      words.slice(start).map((_, offset) => words.slice(start, start + offset + 1).join(' ')),
    )
    .filter((name) => name.length >= MIN_PHRASE_LENGTH)
    .map((name) => ({
      name,
      penalty: DISSIMILARITY_PENALTY * (1 - name.length / normalizedQuery.length),
    }));
}
