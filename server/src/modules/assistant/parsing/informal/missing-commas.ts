// A month between two numbers belongs to one of them. A comma separates it from the other.
import { buildGlobalPattern, joinAlternatives, joinWords } from '../patterns.ts';
import type { Scanner } from '../scanner.ts';
import { DAY_OF_MONTH, MONTH, QUANTITY_UNIT } from '../vocabulary.ts';

const UNIT = joinAlternatives(QUANTITY_UNIT, joinWords('adults, friends, cars, bikes, km, kms'));
/** A number with a unit or a noun after it: "9.30am", "5-6 people". */
const QUANTITY = String.raw`\d+(?:(?: ?- ?| to )\d+)?(?:[:.]\d|ish| ?${UNIT}\b)`;
/** A number that cannot be a day: "at 9", "max 10", "14:00". */
const EXPLAINED_NUMBER = String.raw`(?:(?:\b(?:at|max|half|we are)|\+) \d+|[:.]\d\d|\d{3}|\dish)`;

const COMMA_PATTERNS = [
  // "at 9 feb 6"
  buildGlobalPattern`(?<=${EXPLAINED_NUMBER}) (?=${MONTH} (?!${QUANTITY})${DAY_OF_MONTH}\b)`,
  // "6-8 feb 9.30am"
  buildGlobalPattern`(?<=\b${DAY_OF_MONTH} ${MONTH}) (?=${QUANTITY}|half )`,
];

export function insertMissingCommas(scanner: Scanner): void {
  for (const expression of COMMA_PATTERNS) scanner.rewrite(expression, () => ', ');
}
