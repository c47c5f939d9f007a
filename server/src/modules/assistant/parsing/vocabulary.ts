// Sources of regular expressions, with the functions that read what they match.
import { joinAlternatives, joinWords } from './patterns.ts';

const DIGIT_WORDS = 'one two three four five six seven eight nine'.split(' ');
const TEEN_WORDS = 'thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const NUMBER_WORDS = ['zero', ...DIGIT_WORDS, 'ten', 'eleven', 'twelve', ...TEEN_WORDS];
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const WEEKDAY_PREFIXES = 'sun mon tue wed thu fri sat'.split(' ');
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

export const NUMBER = joinAlternatives(
  String.raw`\d{1,4}`,
  `${joinAlternatives(...TENS_WORDS)}(?:[ -]${joinAlternatives(...DIGIT_WORDS)})?`,
  ...NUMBER_WORDS.toReversed(),
  '(?:a )?couple(?: of)?',
  'a dozen',
);
export const WEEKDAY = joinWords(`
  sunday, monday, tuesday, wednesday, thursday, friday, saturday,
  sun, mon, tue, tues, wed, weds, thu, thur, thurs, fri, sat`);
export const MONTH = joinWords(`
  january, february, march, april, may, june, july, august, september, october, november, december,
  jan, feb, mar, apr, jun, jul, aug, sep, sept, oct, nov, dec`);
export const ORDINAL_SUFFIX = joinWords('st, nd, rd, th');
export const DAY_OF_MONTH = String.raw`\d{1,2}${ORDINAL_SUFFIX}?`;
export const DAY_PART = joinWords('morning, afternoon, evening, night');
export const RANGE_WORD = joinAlternatives('-', joinWords('to, til, till, until, through, thru'));
export const HEAD_COUNT_UNIT = joinWords('people, ppl, pax, of us');
/** A word that shows the number before it to be a time, a duration or a head count. */
export const QUANTITY_UNIT = joinAlternatives('[ap]m', 'days?', 'nights?', HEAD_COUNT_UNIT);
/** The end of the text, punctuation other than a decimal point, or a consumed phrase. */
export const CLAUSE_END = String.raw` ?(?:$|[,;!?|)]|\.(?!\d))`;
/** A word before the time at which the group meets or leaves. */
export const DEPARTURE_WORD = joinWords(`
  leave, leaves, leaving, depart, departs, departing, departure, start, starting, meet, meeting,
  set off, setting off, head out, heading out, head off, heading off, assemble, pick-up`);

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
