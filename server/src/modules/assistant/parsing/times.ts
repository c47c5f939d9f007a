import { MINUTES_PER_DAY } from '../calendar.ts';
import { normalizeClocks } from './informal/clock-forms.ts';
import type { Scanner } from './scanner.ts';
import { selectStartTime } from './time-cues.ts';
import {
  DAY_OF_MONTH,
  MONTH,
  NUMBER,
  parseNumber,
  buildGlobalPattern,
  buildPattern,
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
/** What follows a number that is part of a date, a duration or a distance. */
const NOT_A_TIME = String.raw`(?![\w/]|[.:-]\d|(?<!m\.?|:\d\d)[ -](?:(?:of |in )?(?:${MONTH}(?! ${DAY_OF_MONTH}\b(?! ?${RANGE_WORD} ?\d))|(?:this|next) month)|days?|nights?|weeks?|hours?|km|miles)\b)`;
/** "March 10 to 14" and "on 4-22" are dates, but "6 March 10 to 4" and "May 10am-2pm" end in times. */
const NOT_AFTER_DATE_WORD = String.raw`(?:(?=noon|\d+(?::\d\d|${MERIDIEM}))|(?<!\b(?:on|the) |(?<!${DAY_OF_MONTH} (?:of )?)\b${MONTH}[. -]+))`;

const RANGE_PATTERN = buildGlobalPattern`(?:\b(?:from|between) )?${NOT_IN_NUMBER}${NOT_AFTER_DATE_WORD}(${CLOCK}) ?(?:${RANGE_WORD}|(?<=between \S+ )and) ?(${CLOCK})${NOT_A_TIME}`;
const TIME_PATTERN = buildGlobalPattern`(?:\b(?:at|around|by|from) ?)?${NOT_IN_NUMBER}((?=\d+(?:[:h]\d\d|(?:\.\d\d)?${MERIDIEM}| o'?clock))${CLOCK}|(?<=\bat )${CLOCK})${NOT_A_TIME}(?: o'?clock)?`;
const END_TIME_PATTERN = buildPattern`\b(?:till?|until|(?<=\b(?:back|home|end\w*|finish\w*) )(?:by|at)) ((?=\d+(?::|${MERIDIEM})|noon|midnight)${CLOCK})`;
const LENGTH_PATTERN = buildPattern`(?<!within |under |than |\d\.)\b(?:for )?(\d+\.\d+|${NUMBER}|an)[ -]?(?:hours?|hrs?)\b(?! (?:drive|away))|\bhalf[ -](?:a )?day\b`;
const DAY_PART_PATTERN = buildGlobalPattern`(?<!good )\b(?!(?<=^)(?:morning|evening)(?:[,!]| all| guys| everyone| team| folks))(?:in the |at )?(dawn|sunrise|(?:early )?morning|(?<!${RANGE_WORD} ?)noon(?! ?${RANGE_WORD} ?\d)|midday|afternoon|after (?:work|office|school|lunch|breakfast)|evening|(?<=(?:${WEEKDAY}s?|${MONTH}|${MONTH} \d\d|\d(?:st|nd|rd|th)|tomorrow|at) )night|(?:night|sunset)(?= (?:trek|hike|walk|ride|drive)\b)(?<!${NUMBER}[ -]night))s?\b`;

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
