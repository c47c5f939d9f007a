import type { Scanner } from '../scanner.ts';
import { buildGlobalPattern, MONTH, parseNumber, RANGE_WORD, WEEKDAY } from '../vocabulary.ts';

const HOUR_WORD = 'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve';
const HOUR = `(?:1[0-2]|0?[1-9]|${HOUR_WORD})`;
/** These cannot be a month or another hour. */
const MINUTE = '(?:00|15|[2-5][05])';
const START_WORD = String.raw`(?:leav(?:es?|ing)|start(?:s|ing)?|meet(?:ing)?|depart\w*|set(?:ting)? off|head(?:ing)? (?:out|off)|kick ?off|doors?|assemble|pick ?up)`;
/** What follows a number that is an hour, and neither a count nor the start of a date. */
const HOUR_END = String.raw`(?= ?(?:$|[;!?|)]|\.(?!\d)|,(?! ?\d+(?:,| and| ${MONTH})))| (?:${WEEKDAY}|tomorrow|tonight|today|on|in|at|from|for|with|next|this|so|then|sharp|prompt|baje|onwards?|back|latest|max|(?:to|and) (?!the \d)[a-z]+)\b)`;

/** Each entry rewrites one way of typing a time to a form that `readTimes` knows. */
const CLOCK_FORMS: [RegExp, (...groups: string[]) => string][] = [
  // "half 8", "quarter past six", "quarter to 7"
  [buildGlobalPattern`\bhalf (?:past )?(${HOUR})\b(?! days?)`, (hour) => `${parseNumber(hour)}:30`],
  [buildGlobalPattern`\bquarter past (${HOUR})\b`, (hour) => `${parseNumber(hour)}:15`],
  [buildGlobalPattern`\bquarter to (${HOUR})\b`, (hour) => `${parseNumber(hour) - 1 || 12}:45`],
  // "six thirty", "at seven", "seven pm"
  [buildGlobalPattern`\b(${HOUR_WORD}) thirty\b`, (hour) => `${parseNumber(hour)}:30`],
  [
    buildGlobalPattern`\b(${HOUR_WORD})(?:(?= ?(?:[ap]m|o'?clock|ish)\b)|(?<=\b(?:at|around|by) [a-z]+)${HOUR_END})`,
    (hour) => `${parseNumber(hour)}`,
  ],
  // "7ish", "7:30 ish"
  [
    buildGlobalPattern`(?:\b(?:at|around|about) )?(?<![:.])\b(${HOUR})[ -]?ish\b`,
    (hour) => `at ${hour}`,
  ],
  [buildGlobalPattern`(\d(?: ?[ap]m)?|noon)[ -]?ish\b`, (clock) => clock],
  // "6 30 am", "630am", "at 6 30"
  [
    buildGlobalPattern`(?<![/:.])\b(1[0-2]|0?[1-9]) ?(${MINUTE})(?:(?= ?[ap]m\b)|(?<=\b(?:at|${START_WORD}) [\d ]+)${HOUR_END})`,
    (hour, minute) => `${hour}:${minute}`,
  ],
  // "0600", "1830 hrs", "at 1830"
  [
    buildGlobalPattern`(?<![/:.-])\b([01]\d|2[0-3])(${MINUTE})(?: ?(?:hrs|hours|h)\b|(?<=\b0\d+|\b(?:at|${START_WORD}|${WEEKDAY}) \d+)\b(?! \d{3}))`,
    (hour, minute) => `${hour}:${minute}`,
  ],
  // "19 uhr", "19h", "at 9h"
  [
    buildGlobalPattern`(?<![:.])\b(\d\d?)(?: ?uhr|(?<=1\d|2[0-3]|\b[7-9]|(?:at|tomorrow|${WEEKDAY}|${START_WORD}) \d)hs?)\b(?! (?:drive|walk|hike|ride))`,
    (hour) => `${hour.padStart(2, '0')}:00`,
  ],
  // "7.30", which is a date only after "on"
  [
    buildGlobalPattern`(?<![/.]|\bon )\b([01]?\d|2[0-3])\.(${MINUTE})\b(?![./]\d)`,
    (hour, minute) => `${hour}:${minute}`,
  ],
  // "Friday midnight" is the end of that day.
  [buildGlobalPattern`(?<!${RANGE_WORD} ?)\bmidnight\b`, () => '11:59pm'],
  // "7 for 7:30"
  [buildGlobalPattern`(?<![:./]|${MONTH} )\b(${HOUR}) for \1:30`, (hour) => `${hour}:00`],
  // "7:30p", "at 7a"
  [buildGlobalPattern`(?<=:\d|\b(?:at|${WEEKDAY}) \d?)(\d[ap])\b(?!\.m)`, (clock) => `${clock}m`],
  // "leave by 5", "around 2", "from 6", "7 sharp"
  [
    buildGlobalPattern`(?:(?<=\b${START_WORD} )(?:by |about |before |around )?|\b(?:around|from|say) |(?<=\b(?:by|morning|afternoon|evening|night|tonight|tomorrow) )|(?<!at |[:.\d])(?=\d+ (?:sharp|prompt|baje|onwards?|in the (?:morning|afternoon|evening))))(1[0-2]|[1-9])${HOUR_END}(?! ${RANGE_WORD} \d)`,
    (hour) => `at ${hour}`,
  ],
];

export function normalizeClocks(scanner: Scanner): void {
  for (const [expression, format] of CLOCK_FORMS)
    scanner.rewrite(expression, (_, ...groups) => format(...groups));
}
