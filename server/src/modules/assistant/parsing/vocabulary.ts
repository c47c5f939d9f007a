// Sources of regular expressions, with the functions that read what they match.

const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const WEEKDAY_PREFIXES = 'sun mon tue wed thu fri sat'.split(' ');
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

export const NUMBER = String.raw`(?:\d{1,4}|(?:${TENS_WORDS.join('|')})(?:[ -](?:${NUMBER_WORDS.slice(1, 10).join('|')}))?|${NUMBER_WORDS.toReversed().join('|')}|(?:a )?couple(?: of)?|a dozen)`;
export const WEEKDAY =
  '(?:(?:sun|mon|tues|wednes|thurs|fri|satur)day|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)';
export const MONTH =
  '(?:january|february|march|april|may|june|july|august|september|october|november|december|jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec)';
export const DAY_OF_MONTH = String.raw`\d{1,2}(?:st|nd|rd|th)?`;
export const RANGE_WORD = '(?:-|to|till?|until|through|thru)';

/** A template tag for a case-insensitive expression. Its `\b` also treats "ü" as a letter. */
export function buildPattern(strings: TemplateStringsArray, ...sources: string[]): RegExp {
  const wordCharacter = String.raw`[\w\u00c0-\u024f]`;
  const boundary = `(?:(?<!${wordCharacter})|(?!${wordCharacter}))`;
  return new RegExp(String.raw(strings, ...sources).replaceAll(String.raw`\b`, boundary), 'i');
}

export function buildGlobalPattern(strings: TemplateStringsArray, ...sources: string[]): RegExp {
  return new RegExp(buildPattern(strings, ...sources), 'gi');
}

/** Also reads the articles "a" and "an" as 1. */
export function parseNumber(text: string): number {
  if (/^\d/.test(text)) return parseInt(text);
  if (/couple/i.test(text)) return 2;
  if (/dozen/i.test(text)) return 12;
  if (/^an?$/i.test(text)) return 1;
  return text
    .toLowerCase()
    .split(/[ -]/)
    .map((word) =>
      TENS_WORDS.includes(word) ? 20 + 10 * TENS_WORDS.indexOf(word) : NUMBER_WORDS.indexOf(word),
    )
    .reduce((sum, value) => sum + value);
}

export function parseWeekday(text: string): number {
  return WEEKDAY_PREFIXES.indexOf(text.slice(0, 3).toLowerCase());
}

/** Returns 1 for January. */
export function parseMonth(text: string): number {
  return MONTH_PREFIXES.indexOf(text.slice(0, 3).toLowerCase()) + 1;
}
