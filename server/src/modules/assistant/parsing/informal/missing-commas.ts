// A month between two numbers belongs to one of them. A comma separates it from the other.
import type { Scanner } from '../scanner.ts';
import { buildGlobalPattern, DAY_OF_MONTH, MONTH } from '../vocabulary.ts';

/** A number with a unit or a noun after it: "9.30am", "5-6 people". */
const QUANTITY = String.raw`\d+(?:(?: ?- ?| to )\d+)?(?:[:.]\d|ish| ?(?:[ap]m|people|ppl|pax|of us|adults|friends|cars|bikes|days?|nights?|kms?)\b)`;
/** A number that the words before it explain: "at 9", "max 10", "14:00". */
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
