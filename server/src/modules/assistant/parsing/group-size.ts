import { MAX_GROUP_SIZE } from '../schemas.ts';
import type { Scanner } from './scanner.ts';
import { NUMBER, parseNumber, buildPattern } from './vocabulary.ts';

const COMPANIONS =
  '(?:friends?|frnds?|mates?|buddies|others?|colleagues?|co-?workers?|cousins?|kids?|teen(?:ager)?s?|child(?:ren)?)';
const SEATS = '(?:seats|spots|spaces|tickets|places(?! to))';
const PEOPLE = `(?:${COMPANIONS}|people|persons?|ppl|pax|folks|adults?|guests?|guys|girls|boys|lads|members|participants|attendees|delegates|students|beginners|riders|bikers|hikers|trekkers|travell?ers|engineers|developers|of us)`;
const PARTNER = '(?:wife|husband|partner|girlfriend|boyfriend)';
const LIMIT_WORD = String.raw`(?:max(?:imum)?\.?(?: of)?|up ?to|at most|no more than|limit(?:ed)?(?: to| of)?|capped at|capacity(?: of| is)?|room for)`;
/** A number without a noun counts people only where its clause ends. */
const CLAUSE_END = String.raw`(?= ?(?:$|[,;!|)]|\.(?!\d))| (?:from|on|in|at|next|this|starting|to \D))`;

const CAPACITY_PATTERN = buildPattern`\b${LIMIT_WORD}:? (${NUMBER})(?: (?:${PEOPLE}|${SEATS})\b|${CLAUSE_END})|(?<!(?:visit|see|cover)\w* )\b(?:only )?(${NUMBER}) (?:${SEATS}|(?:${PEOPLE} )?max(?:imum)?(?! \d))\b`;
const GROUP_PATTERN = buildPattern`\b(?:group|party|team|family|class|cohort|crew) of (?:about |around )?(${NUMBER})\b(?: ${PEOPLE}\b)?`;
const COUNT_PATTERN = buildPattern`\b(with (?:my )?|(?:me|myself)(?: and| \+| plus|,)? (?:my )?)?(${PARTNER}(?: and|,) (?:our |my )?)?(?:about |around )?(${NUMBER})[ -]?(?:of my )?(${PEOPLE}|couples)\b`;
const BARE_COUNT_PATTERN = buildPattern`\b(?:(?:for|we are|we're|we'll be) |(me ?(?:\+|plus|and) ?))(${NUMBER})${CLAUSE_END}`;
const IDIOM_GROUP_SIZES: [RegExp, number][] = [
  [
    buildPattern`\b(?:(?:with|me and) my ${PARTNER}(?! and)|my \w+ and (?:i|me)(?<!s and \w+))\b`,
    2,
  ],
  [buildPattern`\b(?:with|me and) my parents\b(?! and)`, 3],
  [buildPattern`\b(?:solo|alone|just me|by myself)\b`, 1],
];
const COMPANIONS_PATTERN = buildPattern`^${COMPANIONS}$`;

/** Adds up phrases such as "4 adults and 2 kids". "With 3 friends" includes the speaker. */
function sumHeadCounts(scanner: Scanner): number {
  const match = scanner.consume(COUNT_PATTERN);
  if (!match) return 0;
  const [, prefix = '', partner, count = '', noun = ''] = match;
  const includesSpeaker = /^with/i.test(prefix) ? COMPANIONS_PATTERN.test(noun) : prefix !== '';
  return (
    parseNumber(count) * (/couples/i.test(noun) ? 2 : 1) +
    (partner ? 2 : Number(includesSpeaker)) +
    sumHeadCounts(scanner)
  );
}

function readHeadCount(scanner: Scanner): number | undefined {
  const groupCount = scanner.consume(GROUP_PATTERN)?.[1];
  if (groupCount) return parseNumber(groupCount);
  const headCount = sumHeadCounts(scanner);
  if (headCount > 0) return headCount;
  const [, speaker, bareCount] = scanner.consume(BARE_COUNT_PATTERN) ?? [];
  if (bareCount) return parseNumber(bareCount) + (speaker ? 1 : 0);
  return IDIOM_GROUP_SIZES.find(([expression]) => scanner.consume(expression))?.[1];
}

function toValidCount(count: number | undefined): number | undefined {
  return count && count <= MAX_GROUP_SIZE ? count : undefined;
}

/** "9 people" is only a `groupSize`. A limit, such as "max 12" or "12 seats", is also a `capacity`. */
export function readGroupSize(scanner: Scanner): { groupSize?: number; capacity?: number } {
  const [, countAfterLimit, limitCount = countAfterLimit] = scanner.consume(CAPACITY_PATTERN) ?? [];
  const capacity = limitCount ? toValidCount(parseNumber(limitCount)) : undefined;
  return { capacity, groupSize: toValidCount(readHeadCount(scanner)) ?? capacity };
}
