import { MINUTES_PER_DAY } from '../calendar.ts';
import { normalizeClocks } from './informal/clock-forms.ts';
import {
  buildGlobalPattern,
  buildPattern,
  joinAlternatives,
  joinWords,
  restrictPhrase,
} from './patterns.ts';
import type { Scanner } from './scanner.ts';
import { selectStartTime } from './time-cues.ts';
import {
  DAY_OF_MONTH,
  MONTH,
  NUMBER,
  ORDINAL_SUFFIX,
  parseNumber,
  RANGE_WORD,
  WEEKDAY,
} from './vocabulary.ts';

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;
const HALF_DAY_SESSION_HOURS = 4;
const DAY_PART_HOURS: Record<string, number> = {
  dawn: 5,
  sunrise: 5,
  'early morning': 6,
  morning: 9,
  'after breakfast': 9,
  noon: 12,
  midday: 12,
  afternoon: 14,
  'after lunch': 14,
  'after school': 16,
  sunset: 16,
  'after work': 18,
  'after office': 18,
  evening: 18,
  night: 20,
  tonight: 20,
};

const MERIDIEM = String.raw`(?: ?[ap]\.?m\b\.?)`;
const CLOCK = String.raw`(?:(?:[01]?\d|2[0-3])(?:[:.h][0-5]\d)?${MERIDIEM}?|noon|midnight)`;
const NOT_IN_NUMBER = String.raw`(?<![\w/:$€£₹]|\d[.-])`;
/** The month of "10-4 March", but not that of "10-4 March 6", which has a day of its own. */
const OWN_MONTH = String.raw`${MONTH}(?! ${DAY_OF_MONTH}\b(?! ?${RANGE_WORD} ?\d))`;
const OTHER_UNIT = joinAlternatives(
  `(?:of |in )?(?:${OWN_MONTH}|this month|next month)`,
  joinWords('day, days, night, nights, week, weeks, hour, hours, km, miles'),
);
const AFTER_EXPLICIT_CLOCK = String.raw`(?<=m\.?|:\d\d)`;
/** Ends a clock. A bare number must not be part of a date, a duration or a distance. */
const CLOCK_END = String.raw`(?![\w/]|[.:-]\d)(?:${AFTER_EXPLICIT_CLOCK}|(?![ -]${OTHER_UNIT}\b))`;
const BEFORE_EXPLICIT_CLOCK = String.raw`(?=noon|midnight|\d+(?::\d\d|${MERIDIEM}))`;
/** "March 10 to 14" and "on 4-22" are dates, but "6 March 10 to 4" ends in times. */
const NOT_AFTER_DATE_WORD = String.raw`(?<!\b(?:on|the) |(?<!${DAY_OF_MONTH} (?:of )?)\b${MONTH}[. -]{1,3})`;

const RANGE_START = `${NOT_IN_NUMBER}(?:${BEFORE_EXPLICIT_CLOCK}|${NOT_AFTER_DATE_WORD})${CLOCK}`;
const RANGE_SEPARATOR = String.raw` ?(?:${RANGE_WORD}|(?<=between \S+ )and) ?`;
/** "10 to 4" or "between 2 and 5pm". */
const RANGE_PATTERN = buildGlobalPattern`(?:\b(?:from|between) )?(${RANGE_START})${RANGE_SEPARATOR}(${CLOCK})${CLOCK_END}`;
const SINGLE_CLOCK = joinAlternatives(
  String.raw`(?=\d+(?:[:h]\d\d|(?:\.\d\d)?${MERIDIEM}| o'?clock))${CLOCK}`, // "19:30", "7.30pm", "7 o'clock"
  restrictPhrase(CLOCK, { after: 'at' }), // "at 7"
);
const TIME_PREFIX = joinWords('at, around, about, by, from');
const TIME_PATTERN = buildGlobalPattern`(?:\b${TIME_PREFIX} ?)?${NOT_IN_NUMBER}(${SINGLE_CLOCK})${CLOCK_END}(?: o'?clock)?`;
const END_PREFIX = joinAlternatives(
  joinWords('til, till, until'),
  restrictPhrase('by|at', { after: 'back|home|end[a-z]*|finish[a-z]*' }),
);
/** "Until 5pm" or "back by noon". */
const END_TIME_PATTERN = buildPattern`\b${END_PREFIX} ${BEFORE_EXPLICIT_CLOCK}(${CLOCK})`;
/** "For 2.5 hours", but not the travel time of "within 2 hours" or "a 3 hour drive". */
const HOUR_COUNT = restrictPhrase(
  String.raw`(?:for )?(\d+\.\d+|${NUMBER}|an)[ -]?(?:hours?|hrs?)`,
  {
    notAfter: 'within|under|than',
    notBefore: 'drives?|away',
  },
);
const LENGTH_PATTERN = buildPattern`(?<!\d\.)\b(?:${HOUR_COUNT}|half[ -](?:a )?day)\b`;

const DAY_BEFORE_NIGHT = String.raw`${WEEKDAY}s?|\d*${MONTH}|${MONTH} \d\d|\d+${ORDINAL_SUFFIX}|tomorrow|at`;
const OUTING = joinWords('trek, hike, walk, ride, drive');
const DAY_PART_PHRASE = joinAlternatives(
  joinWords(`
    dawn, sunrise, early morning, morning, midday, afternoon, evening,
    after work, after office, after school, after lunch, after breakfast`),
  String.raw`(?<!${RANGE_WORD} ?)noon(?! ?${RANGE_WORD} ?\d)`, // Not an end of "noon to 3"
  restrictPhrase('night', { after: DAY_BEFORE_NIGHT }), // "Friday night"
  restrictPhrase(`(?<!${NUMBER}[ -])night|sunset`, { before: OUTING }), // "night trek", but not "2 night trek"
);
const GREETING = '^(?:morning|evening)(?:[,!]| all| guys| everyone| team| folks)';
const DAY_PART_PATTERN = buildGlobalPattern`(?<!good )\b(?!${GREETING})(?:in the |at )?(${DAY_PART_PHRASE})s?\b`;

/** Minutes after midnight. An end on the next day is above MINUTES_PER_DAY. */
export interface Times {
  startMinutes?: number;
  endMinutes?: number;
  lengthMinutes?: number;
  /** The text says "morning", "afternoon" or the like. */
  isPartOfDay?: boolean;
}

/** Returns the earliest reading of `clock` that is not before `minMinutes`. */
function parseClock(clock: string, minMinutes: number): number {
  const text = clock.toLowerCase().replace('noon', '12pm').replace('midnight', '12am');
  const [hour = 0, minute = 0] = (text.match(/\d+/g) ?? []).map(Number);
  const meridiem = /[ap]/.exec(text)?.[0];
  if (meridiem) return (hour % 12) * 60 + minute + (meridiem === 'p' ? HALF_DAY_MINUTES : 0);

  const minutes = hour * 60 + minute;
  const isAmbiguous = hour <= 12 && !text.startsWith('0');
  return isAmbiguous && minutes < minMinutes ? minutes + HALF_DAY_MINUTES : minutes;
}

function parseRange(startClock: string, endClock: string, minStartMinutes: number): Times {
  const literalEndMinutes = parseClock(endClock, 0) || MINUTES_PER_DAY;
  // In "7-9pm" the start takes the last reading before the end.
  const hasExplicitEnd = /[a-z]\.?$/i.test(endClock);
  const startMinutes = parseClock(
    startClock,
    hasExplicitEnd ? literalEndMinutes - HALF_DAY_MINUTES : minStartMinutes,
  );
  const endMinutes = parseClock(endClock, startMinutes + 1);
  return {
    startMinutes,
    endMinutes: endMinutes > startMinutes ? endMinutes : parseClock(endClock, 0) + MINUTES_PER_DAY,
  };
}

function readLengthMinutes(scanner: Scanner): number | undefined {
  const match = scanner.consume(LENGTH_PATTERN);
  if (!match) return undefined;
  const hourCount = match[1] ? Number(match[1]) || parseNumber(match[1]) : HALF_DAY_SESSION_HOURS;
  const minutes = Math.round(hourCount * 60);
  return minutes > 0 && minutes < MINUTES_PER_DAY ? minutes : undefined;
}

/** An hour without am or pm is read as the first one from `earliestHour` on. */
export function readTimes(scanner: Scanner, earliestHour: number, isJourney: boolean): Times {
  normalizeClocks(scanner);
  const readStart = (expression: RegExp): RegExpExecArray | undefined =>
    selectStartTime(scanner.consumeAll(expression), isJourney);

  const dayPart = readStart(DAY_PART_PATTERN)?.[1] ?? /\btonight\b/i.exec(scanner.text)?.[0];
  const dayPartHour = DAY_PART_HOURS[dayPart?.toLowerCase() ?? ''];
  const minStartMinutes = (dayPartHour === undefined ? earliestHour : dayPartHour - 6) * 60;

  const range = readStart(RANGE_PATTERN);
  if (range) return parseRange(range[1]!, range[2]!, minStartMinutes);

  const endClock = scanner.consume(END_TIME_PATTERN)?.[1];
  const startClock = readStart(TIME_PATTERN)?.[1];
  if (startClock && endClock) return parseRange(startClock, endClock, minStartMinutes);

  return {
    startMinutes: startClock
      ? parseClock(startClock, minStartMinutes)
      : dayPartHour && dayPartHour * 60,
    lengthMinutes: readLengthMinutes(scanner),
    isPartOfDay: dayPart !== undefined,
  };
}
