import {
  buildGlobalPattern,
  buildPattern,
  buildWordPattern,
  joinAlternatives,
  joinWords,
  restrictPhrase,
} from './patterns.ts';
import { MASK, type Scanner } from './scanner.ts';
import { DAY_OF_MONTH, MONTH, NUMBER, parseNumber, WEEKDAY } from './vocabulary.ts';

const UNIT_DAY_COUNTS: Record<string, number> = { d: 1, n: 1, w: 7, f: 14, m: 30 };
const METRES_PER_MILE = 1609;

const UNIT = String.raw`(?:(?:day|night|week|wk|fortnight|month)s?|(?<=\d)[dnw])`;
/** The "about 3-" of "about 3-4 days". */
const ESTIMATE = String.raw`(?:about |around )?(?:${NUMBER} ?(?:-|to|or) ?(?=\d))?`;
const COUNT = joinAlternatives(NUMBER, joinWords('a few, a, an, all, whole'), 'full(?= week)');
const AMOUNT = `(${COUNT})[ -]?(?:full |whole |nice )?(${UNIT})(?:[ -]long)?`;
/** "For about 3-4 full days". A digit can follow, as in "3d2n". */
const AMOUNT_PATTERN = buildPattern`\b(for |over )?${ESTIMATE}${AMOUNT}(?![a-z])`;
const IDIOM_DAY_COUNTS: [RegExp, number][] = [
  [buildWordPattern('week-long'), 7],
  [buildPattern`\bovernight(?:er)?\b(?! (?:in|at|stop))`, 2],
  [buildWordPattern('full-day, same-day, single-day, for the day'), 1],
  [buildPattern`\bday(?=[ -](?:trip|hike|trek|walk|ride|tour|out))`, 1],
];
/** The amount is a distance from another date, as in "in 3 days" or "two weeks after Easter". */
const OFFSET_PREFIX_PATTERN = buildPattern`\b(?:in|within|next|coming|last|past|every|(?:once|twice|times|kms?|miles)) $`;
const OFFSET_SUFFIX_PATTERN = buildPattern`^(?:'s?)? (?:time|ago|notice|later|after|before|from (?:now|today|tomm?orr?ow|tmrw?))\b`;
/** "A night out" and the rate in "3 hours a day", whose hours are already consumed. */
const NON_DURATION_PATTERN = buildGlobalPattern`\ba night(?= out\b)|(?<=\| )a day\b(?! (?:trip|hike|out))|\ball night\b`;
const STAY_SUFFIX_PATTERN = buildPattern`^ (?:in|at) (?!total\b|${MONTH}\b)[a-z]`;
const WEEKDAY_OFFSET_SUFFIX_PATTERN = buildPattern`^ (?:from|on) ${WEEKDAY}\b(?!,? \d)`;
/** "Chicago to Denver in 5 days" gives the length of the trip. */
const ROUTE_PREFIX_PATTERN = buildPattern`\bto (?!go|leave|start)[^|;,.]+ in $`;
/** So does "in 5 days" if the start has a date of its own. */
const FULL_DATE_PATTERN = buildPattern`\b(?:${DAY_OF_MONTH} ${MONTH}|${MONTH} ${DAY_OF_MONTH})\b`;
/** "3 afternoons", but not "2 evenings a week". */
const COUNTED_DAY_PART_PATTERN = buildPattern`(?<!${MONTH} |[\d/-])\b(${NUMBER}) (morning|afternoon|evening)s\b(?! a | per )`;
const REPETITION_PATTERN = buildPattern`\b(?:every|weekly|${WEEKDAY}s)\b`;
const DISTANCE_UNIT = joinWords(
  'k, km, kms, kilometre, kilometres, kilometer, kilometers, mi, mile, miles',
);
/** "15 km", but not "within 50 km" or "20 km a day". */
const DISTANCE = restrictPhrase(String.raw`(\d{1,4}(?:[.,]\d)?)[ -]?(${DISTANCE_UNIT})`, {
  notAfter: 'within|under',
  notBefore: 'a day|per day|away',
});
const DISTANCE_PATTERN = buildPattern`(?<![.,])\b${DISTANCE}\b`;

function isDateOffset(text: string, match: RegExpExecArray): boolean {
  const [phrase, preposition, , unit = ''] = match;
  if (preposition) return false;
  const prefix = text.slice(0, match.index);
  const suffix = text.slice(match.index + phrase.length);
  if (OFFSET_SUFFIX_PATTERN.test(suffix)) return true;
  if (/^w/i.test(unit) && WEEKDAY_OFFSET_SUFFIX_PATTERN.test(suffix)) return true;
  const isTripLength =
    /^d/i.test(unit) &&
    ![prefix, suffix].some((part) => AMOUNT_PATTERN.test(part)) &&
    (ROUTE_PREFIX_PATTERN.test(prefix) || (/ in $/i.test(prefix) && FULL_DATE_PATTERN.test(text)));
  return OFFSET_PREFIX_PATTERN.test(prefix) && !isTripLength;
}

/** Rewrites "3 afternoons" as a duration and a time of day, unless the sessions repeat. */
export function separateCountedDayParts(scanner: Scanner): void {
  if (REPETITION_PATTERN.test(scanner.text)) return;
  scanner.rewrite(COUNTED_DAY_PART_PATTERN, (_, count, dayPart) => `${count} days ${dayPart}`);
}

/** Reads "4 days", "3 nights", "a week" or "2N/3D" as a number of days. */
export function readDayCount(scanner: Scanner): number | undefined {
  scanner.rewrite(
    /(?<!in )\b(48|72)[ -]?(?:h|hrs?|hours?)\b/i,
    (_, hours) => `${Number(hours) / 24} days`,
  );
  scanner.rewrite(/\b(?:a )?week and a half\b/i, () => '10 days');
  const text = scanner.text.replace(NON_DURATION_PATTERN, (phrase) => MASK.repeat(phrase.length));
  const amounts = [...text.matchAll(new RegExp(AMOUNT_PATTERN, 'gi'))].filter(
    (match) => !isDateOffset(text, match),
  );
  const dayCounts = amounts.map(({ 0: phrase, 2: amount = '', 3: unit = '', index }) => {
    scanner.consumeRange(index, index + phrase.length);
    const count = parseNumber(amount.replace(/a few/i, '3').replace(/all|whole|full/i, '1'));
    const unitLetter = unit.charAt(0).toLowerCase();
    return count * UNIT_DAY_COUNTS[unitLetter]! + (unitLetter === 'n' ? 1 : 0);
  });
  const isListOfStays =
    amounts.length > 1 &&
    amounts.every(({ 0: phrase, index }) =>
      STAY_SUFFIX_PATTERN.test(text.slice(index + phrase.length)),
    );
  if (isListOfStays) {
    // In "2 nights in Rome, 3 nights in Pisa", the last day of one stay is the first of the next.
    const nightStayCount = amounts.filter(({ 3: unit = '' }) => /^n/i.test(unit)).length;
    return dayCounts.reduce((sum, count) => sum + count) - Math.max(0, nightStayCount - 1);
  }
  // The others are parts of the whole, as in "5 days with 2 nights in Rome".
  if (dayCounts.length > 0) return Math.max(...dayCounts) || undefined;
  return IDIOM_DAY_COUNTS.find(([expression]) => scanner.consume(expression))?.[1];
}

export function readDistanceM(scanner: Scanner): number | undefined {
  const [, amount, unit = ''] = scanner.consume(DISTANCE_PATTERN) ?? [];
  return (
    Number(amount?.replace(',', '.')) * (/^m/i.test(unit) ? METRES_PER_MILE : 1000) || undefined
  );
}
