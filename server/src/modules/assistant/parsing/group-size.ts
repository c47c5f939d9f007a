import { MAX_GROUP_SIZE } from '../schemas.ts';
import type { Scanner } from './scanner.ts';
import {
  buildGlobalPattern,
  buildPattern,
  DAY_OF_MONTH,
  MONTH,
  NUMBER,
  parseNumber,
  WEEKDAY,
} from './vocabulary.ts';

const COMPANIONS =
  '(?:friends?|frnds?|(?:house|flat|room|class)?mates?|roomies|buddies|others?|colleagues?|co-?workers?|cousins?|kids?|toddlers?|bab(?:y|ies)|teen(?:ager)?s?|child(?:ren)?)';
const SEATS = '(?:seats|spots|slots|spaces|tickets|places(?! to))';
const PEOPLE = `(?:${COMPANIONS}|people|persons?|ppl|pax|folks|adults?|guests?|guys|girls|boys|lads|members|participants|attendees|delegates|students|beginners|riders|bikers|hikers|trekkers|travell?ers|engineers|developers|devs|staff|employees|volunteers|teachers|learners|trainees|players|ladies|women|men|seniors|writers|designers|artists|runners|cyclists|walkers|climbers|dancers|interns|personas|log|heads|of us)`;
const PARTNER = '(?:wife|husband|partner|girlfriend|boyfriend|missus|fianc[eé]e?)';
const LIMIT_WORD = String.raw`(?:max(?:imum)?\.?(?: of)?|up ?to|at most|no more than|limit(?:ed)?(?: to| of)?|cap(?:ped)?(?: at| of)?|capacity(?: of| is)?|room for)`;
/** A number without a noun counts people only where its clause ends. */
const CLAUSE_END = String.raw`(?= ?(?:$|[,;!|)]|\.(?!\d))| (?:from|on|in|at|for|next|this|start|tomorrow|${WEEKDAY}\b|to \D|(?<!for \S+ )\d))`;
/** The 30 of "Jan 30 kids tournament" is a day, unless the month needs none. */
const NOT_IN_DATE = String.raw`(?<![/:]|\d\.|(?<!\b(?:${DAY_OF_MONTH}|in|of|mid|early|late|end|next|this)[ -]?)\b${MONTH} \d?)`;

const CAPACITY_PATTERN = buildPattern`\b${LIMIT_WORD}:? (${NUMBER})(?: (?:${PEOPLE}|${SEATS})\b|${CLAUSE_END})|(?<!(?:visit|see|cover)\w* )\b(?:only )?(${NUMBER}) (?:${SEATS}|(?:${PEOPLE} )?max(?:imum)?(?! \d))\b`;
const GROUP_PATTERN = buildPattern`\b(?:group|party|team|family|class|cohort|crew|batch|gang|squad) of (?:about |around )?(${NUMBER})\b(?: ${PEOPLE}\b)?`;
const COUNT_PATTERN = buildGlobalPattern`\b(with (?:my )?|(?:me|myself)(?: and| \+| plus|,)? (?:my )?)?(${PARTNER}(?: and|,) (?:our |my )?)?(?:about |around )?(?:(?<![\d/:.-]|${MONTH} )(?:\d+ ?-|${NUMBER} (?:to|or)) ?)?${NOT_IN_DATE}(${NUMBER})(?: ?ish|\+| or so)?[ -]?(?:of my |college |school |old |close |new |more )?(${PEOPLE}|couples)\b`;
const BARE_COUNT_PATTERN = buildPattern`\b(?:(?:for|we are|we're|we'll be) |(me ?(?:\+|plus|and) ?))(${NUMBER})${CLAUSE_END}`;
const TOTAL_PATTERN = buildPattern`\b(?:(?:we are|we're|we'll be|we will be|total(?: of)?|head ?count(?: is)?):? (?:about |around )?(${NUMBER})\b(?![:/.-]\d| ?(?:[ap]m|days?|nights?|weeks?|hours?|hrs|kms?|miles|sessions|${MONTH}|${PEOPLE}|couples|families)\b)|(?<![\d/:.-]|${MONTH} )(\d\d?) (?:in )?(?:total|altogether|in all|confirmed|coming|going)\b(?!:? \d))`;
/** These count the whole group, whereas "adults" and "kids" count a part. */
const WHOLE_GROUP_PATTERN = buildPattern`^(?:people|persons?|ppl|pax|heads|members|of us)$`;
const ADDITION_PATTERN = buildPattern`(?:\band|\bplus|[+&]) ?$`;
/** The person after the count in "3 friends and me" or "2 couples and a baby". */
const ONE_MORE_PATTERN = buildPattern`^,? ?(?:and|plus|[+&]) ?(?:me|myself|i(?= (?:are|want)\b|,|$)|(?:an?|my|our|one) (?:baby|kid|child|toddler|friend|guide|driver|sister|brother|cousin|m[ou]m|dad|${PARTNER}))\b(?! and|')`;
/** People that the count leaves out and that have no number, as in "4 adults plus the kids". */
const UNCOUNTED_SUFFIX_PATTERN = buildPattern`^,? ?(?:(?:and|with|&) (?:the |our |their |my |some |a few )?(?:${COMPANIONS}|partners|wives|husbands|parents|famil(?:y|ies)|me and)\b|(?:plus |\+ ?)(?! |${NUMBER}\b|(?:\w+ )?(?:dogs?|pup|gear|luggage|bikes)\b))`;
const UNCOUNTED_PREFIX_PATTERN = buildPattern`\b(?:me,?|my|with)(?: [a-z|]+,?){1,2} (?:and|plus|[+&]) $`;
/** "We are going with 3 kids" does not count the adults. */
const CHILDREN_PATTERN = buildPattern`^with (?:my )?${NUMBER} (?:kids?|child(?:ren)?)$`;
const IDIOM_GROUP_SIZES: [RegExp, number][] = [
  [
    buildPattern`\b(?:(?:with|me (?:and|[+&])) (?:my |the )?${PARTNER}(?!,? (?:and|&|kids))|my \w+ and (?:i|me)(?<!s and \w+))\b`,
    2,
  ],
  [buildPattern`\b(?:with|me and) my parents\b(?! and)`, 3],
  [buildPattern`\b(?:solo|alone|just me|by myself)\b`, 1],
];
const COMPANIONS_PATTERN = buildPattern`^${COMPANIONS}$`;

/** "With 3 friends" includes the speaker. */
function parseHeadCount([, prefix = '', partner, count = '', noun = '']: RegExpExecArray): number {
  const includesSpeaker = /^with/i.test(prefix) ? COMPANIONS_PATTERN.test(noun) : prefix !== '';
  return (
    parseNumber(count) * (/couples/i.test(noun) ? 2 : 1) + (partner ? 2 : Number(includesSpeaker))
  );
}

/**
 * Adds up "4 adults and 2 kids", but not "10 of us, 3 kids". Returns undefined for two different
 * totals or an incomplete count, so that the group size is asked for.
 */
function sumHeadCounts(matches: RegExpExecArray[]): number | undefined {
  const additions = matches
    .slice(1)
    .filter(({ input, index }) => ADDITION_PATTERN.test(input.slice(0, index)));
  const totals = matches.filter(
    (match) => WHOLE_GROUP_PATTERN.test(match[4]!) && !additions.includes(match),
  );
  if (new Set(totals.map(parseHeadCount)).size > 1) return undefined;
  const summands = totals[0] ? [totals[0], ...additions] : matches;
  const headCount = summands.reduce((sum, match) => sum + parseHeadCount(match), 0);

  const { input, index, 0: phrase } = summands.at(-1)!;
  const suffix = input.slice(index + phrase.length);
  if (ONE_MORE_PATTERN.test(suffix)) return headCount + 1;
  const isIncomplete =
    UNCOUNTED_SUFFIX_PATTERN.test(suffix) ||
    (summands.length === 1 && CHILDREN_PATTERN.test(phrase) && /\b(we|our|us)\b/i.test(input)) ||
    (!totals[0] && UNCOUNTED_PREFIX_PATTERN.test(input.slice(0, matches[0]!.index)));
  return isIncomplete ? undefined : headCount;
}

function readHeadCount(scanner: Scanner): number | undefined {
  const [, leadingTotal, total = leadingTotal] =
    scanner.consume(GROUP_PATTERN) ?? scanner.consume(TOTAL_PATTERN) ?? [];
  const matches = scanner.consumeAll(COUNT_PATTERN);
  if (total) return parseNumber(total);
  if (matches.length > 0) return sumHeadCounts(matches);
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
