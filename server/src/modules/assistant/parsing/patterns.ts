// Builds regular expressions from short named sources.

const WORD_CHARACTER = String.raw`[\w\u00c0-\u024f]`;
const NOT_INSIDE_WORD = `(?!(?<=${WORD_CHARACTER})${WORD_CHARACTER})`;

/** A template tag for a case-insensitive expression. Its `\b` also treats "ü" as a letter. */
export function buildPattern(strings: TemplateStringsArray, ...sources: string[]): RegExp {
  const source = String.raw(strings, ...sources);
  return new RegExp(source.replaceAll(String.raw`\b`, NOT_INSIDE_WORD), 'i');
}

export function buildGlobalPattern(strings: TemplateStringsArray, ...sources: string[]): RegExp {
  return new RegExp(buildPattern(strings, ...sources), 'gi');
}

/** Returns a source that matches any of `sources`, and prefers the earlier ones. */
export function joinAlternatives(...sources: string[]): string {
  return `(?:${sources.join('|')})`;
}

/**
 * Returns a source that matches the longest entry of `list`, which is plain words between commas.
 * A hyphen is optional: "pick-up" also matches "pick up" and "pickup".
 */
export function joinWords(list: string): string {
  const words = list.split(',').map((word) => word.trim());
  words.sort((first, second) => second.length - first.length);
  return joinAlternatives(...words.map((word) => word.replaceAll('-', '[ -]?')));
}

/** Returns an expression that finds an entry of `list`, in the format of `joinWords`. */
export function buildWordPattern(list: string): RegExp {
  return buildPattern`\b${joinWords(list)}\b`;
}

/** Sources for the whole words on either side of a phrase, one space away from it. */
interface AdjacentWords {
  after?: string;
  notAfter?: string;
  before?: string;
  notBefore?: string;
}

/** Returns a source that matches `phrase` only beside the given words, which stay unmatched. */
export function restrictPhrase(
  phrase: string,
  { after, notAfter, before, notBefore }: AdjacentWords,
): string {
  return [
    after && String.raw`(?<=\b(?:${after}) )`,
    notAfter && String.raw`(?<!\b(?:${notAfter}) )`,
    `(?:${phrase})`,
    before && String.raw`(?= (?:${before})\b)`,
    notBefore && String.raw`(?! (?:${notBefore})\b)`,
  ].join('');
}
