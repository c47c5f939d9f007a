import { buildGlobalPattern, joinAlternatives, joinWords, restrictPhrase } from '../patterns.ts';
import type { Scanner } from '../scanner.ts';
import {
  CLAUSE_END,
  DAY_PART,
  DEPARTURE_WORD,
  MONTH,
  parseNumber,
  RANGE_WORD,
  WEEKDAY,
} from '../vocabulary.ts';

const HOUR_WORD = joinWords(
  'one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve',
);
const HOUR_12 = '(?:1[0-2]|0?[1-9])';
const HOUR_24 = String.raw`(?:[01]\d|2[0-3])`;
const HOUR = joinAlternatives(HOUR_12, HOUR_WORD);
/** These cannot be a month or another hour. */
const MINUTE = '(?:00|15|[2-5][05])';
const START_WORD = joinAlternatives(DEPARTURE_WORD, joinWords('starts, kick-off, door, doors'));
const HOUR_SUFFIX = joinWords('sharp, prompt, baje, onward, onwards');
const NEXT_DETAIL_WORD = joinWords(
  'tomorrow, tonight, today, on, in, at, from, for, with, next, this, so, then, back, latest, max',
);
/** The rest of "6, 13 and 20 March" or "6 to the 9th". */
const MORE_DAYS = String.raw` ?, ?\d+(?:,| and| ${MONTH})| (?:to|and) the \d`;
const WORD_AFTER_HOUR = `(?:${WEEKDAY}|${NEXT_DETAIL_WORD}|${HOUR_SUFFIX}|(?:to|and) [a-z]+)`;
/** Ends a number that is an hour, and neither a count nor the start of a date. */
const HOUR_END = String.raw`(?=${CLAUSE_END}| ${WORD_AFTER_HOUR}\b)(?!${MORE_DAYS})`;
const BARE_HOUR = `(1[0-2]|[1-9])${HOUR_END}`;
/** "A 9h drive" is a duration. */
const TRAVEL_WORD = joinWords('drive, walk, hike, ride');

interface ClockForm {
  phrases: string[];
  /** Receives the groups of a phrase, and returns a form that `readTimes` knows. */
  format(...groups: string[]): string;
}

const CLOCK_FORMS: ClockForm[] = [
  // "half 8", "quarter past six", "quarter to 7", "six thirty"
  { phrases: [`half (?:past )?(${HOUR})(?! day)`], format: (hour) => `${parseNumber(hour)}:30` },
  { phrases: [`quarter past (${HOUR})`], format: (hour) => `${parseNumber(hour)}:15` },
  { phrases: [`quarter to (${HOUR})`], format: (hour) => `${parseNumber(hour) - 1 || 12}:45` },
  { phrases: [`(${HOUR_WORD}) thirty`], format: (hour) => `${parseNumber(hour)}:30` },
  // "seven pm", "at seven"
  {
    phrases: [`(${HOUR_WORD})( ?(?:[ap]m|o'?clock|ish))`],
    format: (hour, suffix) => `${parseNumber(hour)}${suffix}`,
  },
  {
    phrases: [`(at|around|by) (${HOUR_WORD})${HOUR_END}`],
    format: (preposition, hour) => `${preposition} ${parseNumber(hour)}`,
  },
  // "7ish", "7:30 ish"
  {
    phrases: [`(?:at |around |about )?(?<![:.])(${HOUR})[ -]?ish`],
    format: (hour) => `at ${hour}`,
  },
  { phrases: [String.raw`(\d+(?: ?[ap]m)?|noon)[ -]?ish`], format: (clock) => clock },
  {
    phrases: [
      `(?<![/:.])(${HOUR_12}) ?(${MINUTE} ?[ap]m)`, // "6 30 am", "630am"
      restrictPhrase(`(${HOUR_12}) ?(${MINUTE})${HOUR_END}`, { after: `at|${START_WORD}` }), // "at 6 30"
      `(?<![/:.-])(${HOUR_24})(${MINUTE}) ?(?:hrs|hours|h)`, // "1830 hrs"
      String.raw`(?<![/:.-])(0\d)(${MINUTE})(?! \d{3})`, // "0600", unless it starts a phone number
      restrictPhrase(`(${HOUR_24})(${MINUTE})`, { after: `at|${START_WORD}|${WEEKDAY}` }), // "at 1830"
      // "7.30", which is a date after "on" or beside a third number
      restrictPhrase(String.raw`(?<![/.])(${HOUR_24}|\d)\.(${MINUTE})(?![./]\d)`, {
        notAfter: 'on',
      }),
    ],
    format: (hour, minute) => `${hour}:${minute}`,
  },
  {
    phrases: [
      String.raw`(?<![:.])(\d\d?) ?uhr`, // "19 uhr"
      restrictPhrase(String.raw`(?<![:.])([7-9]|1\d|2[0-3])hs?`, { notBefore: TRAVEL_WORD }), // "19h"
      // "at 6h". Elsewhere, so few hours are a duration.
      restrictPhrase(String.raw`(\d)hs?`, {
        after: `at|tomorrow|${WEEKDAY}|${START_WORD}`,
        notBefore: TRAVEL_WORD,
      }),
    ],
    format: (hour) => `${hour.padStart(2, '0')}:00`,
  },
  // "Friday midnight" is the end of that day.
  { phrases: [`(?<!${RANGE_WORD} ?)midnight`], format: () => '11:59pm' },
  // "7 for 7:30pm"
  {
    phrases: [
      restrictPhrase(String.raw`(?<![:./])(${HOUR_12}) for \1:30([ap]m)?`, { notAfter: MONTH }),
    ],
    format: (hour, meridiem = '') => `${hour}:00${meridiem}`,
  },
  // "7:30p", "at 7a"
  {
    phrases: [String.raw`((?:\d\d?:|at |${WEEKDAY} )\d\d?[ap])(?!\.m)`],
    format: (clock) => `${clock}m`,
  },
  {
    phrases: [
      restrictPhrase(`(?:by |about |before )?${BARE_HOUR}`, { after: START_WORD }), // "leave by 5"
      `(?:around|at about|from|say) ${BARE_HOUR}`, // "around 2"
      restrictPhrase(BARE_HOUR, { after: `by|${DAY_PART}|tonight|tomorrow` }), // "tomorrow 6"
      // "7 sharp", "6 in the morning"
      restrictPhrase(`(?<![:.])${BARE_HOUR}`, {
        notAfter: 'at',
        before: `${HOUR_SUFFIX}|in the ${DAY_PART}`,
      }),
    ],
    format: (hour) => `at ${hour}`,
  },
];
const CLOCK_RULES = CLOCK_FORMS.flatMap(({ phrases, format }) =>
  phrases.map((phrase) => ({ expression: buildGlobalPattern`\b${phrase}\b`, format })),
);

export function normalizeClocks(scanner: Scanner): void {
  for (const { expression, format } of CLOCK_RULES)
    scanner.rewrite(expression, (_, ...groups) => format(...groups));
}
