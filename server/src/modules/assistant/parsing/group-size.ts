import { MAX_GROUP_SIZE } from '../schemas.ts';
import {
  buildGlobalPattern,
  buildPattern,
  buildWordPattern,
  joinAlternatives,
  joinWords,
} from './patterns.ts';
import type { Scanner } from './scanner.ts';
import {
  CLAUSE_END,
  DAY_OF_MONTH,
  HEAD_COUNT_UNIT,
  MONTH,
  NUMBER,
  parseNumber,
  QUANTITY_UNIT,
  WEEKDAY,
} from './vocabulary.ts';

const COMPANIONS = joinWords(`
  friend, friends, frnd, frnds, mate, mates, housemate, housemates, flatmate, flatmates, roommate,
  roommates, classmate, classmates, roomies, buddies, other, others, colleague, colleagues,
  co-worker, co-workers, cousin, cousins, kid, kids, toddler, toddlers, baby, babies, teen, teens,
  teenager, teenagers, child, children`);
/** These count the whole group, whereas "adults" and "kids" count a part. */
const WHOLE_GROUP = joinAlternatives(HEAD_COUNT_UNIT, joinWords('person, persons, heads, members'));
const PARTICIPANTS = joinWords(`
  folks, adult, adults, guest, guests, guys, girls, boys, lads, participants, attendees, delegates,
  students, beginners, riders, bikers, hikers, trekkers, travelers, travellers, engineers,
  developers, devs, staff, employees, volunteers, teachers, learners, trainees, players, ladies,
  women, men, seniors, writers, designers, artists, runners, cyclists, walkers, climbers, dancers,
  interns, personas, log`);
const PEOPLE = joinAlternatives(COMPANIONS, WHOLE_GROUP, PARTICIPANTS);
const PARTNER = joinWords(
  'wife, husband, partner, girlfriend, boyfriend, missus, fiance, fiancee, fiancé, fiancée',
);
const ABOUT = '(?:about |around )?';
const PLUS = '(?:and|plus|[+&])';
const NEXT_DETAIL = joinAlternatives(
  String.raw`(?:from|on|in|at|for|next|this|start\w*|tomorrow|${WEEKDAY})\b`,
  String.raw`to \D`, // "for 4 to Leeds", but not "for 4 to 6"
  String.raw`(?<!for \S+ )\d`, // "max 10 6 Feb", but not "for 6 30"
);
/** A number without a noun counts people only where its clause ends. */
const COUNT_END = `(?=${CLAUSE_END}| ${NEXT_DETAIL})`;
const NOT_AFTER_NUMBER_OR_MONTH = String.raw`(?<![\d/:.-]|${MONTH} )`;
/** The 30 of "Jan 30 kids tournament" is a day, but "6 Jan" and "in Jan" need none. */
const MONTH_WITHOUT_DAY = String.raw`(?<!\b(?:${DAY_OF_MONTH}|in|of|mid|early|late|end|next|this)[ -]?)\b${MONTH}`;
const NOT_IN_DATE = String.raw`(?<![/:]|\d\.|${MONTH_WITHOUT_DAY} \d?)`;

const SEATS = joinAlternatives(joinWords('seats, spots, slots, spaces, tickets'), 'places(?! to)');
const LIMIT_WORD = joinWords(`
  max, max of, maximum, maximum of, up-to, at most, no more than, limit, limit to, limit of,
  limited, limited to, cap, cap at, cap of, capped, capped at, capacity, capacity of, capacity is,
  room for`);
const LIMIT_SUFFIX = joinAlternatives(SEATS, String.raw`(?:${PEOPLE} )?max(?:imum)?(?! \d)`);
const CAPACITY_PATTERNS = [
  // "max 12", "up to 20 students"
  buildPattern`\b${LIMIT_WORD}[.:]? (${NUMBER})(?: (?:${PEOPLE}|${SEATS})\b|${COUNT_END})`,
  // "12 seats" and "12 people max", but not "visit 3 places"
  buildPattern`\b(?<!(?:visit|see|cover)\w* )(?:only )?(${NUMBER}) ${LIMIT_SUFFIX}\b`,
];

const GROUP_WORD = joinWords('group, party, team, family, class, cohort, crew, batch, gang, squad');
const TOTAL_PREFIX = joinWords(
  "we are, we're, we'll be, we will be, total, total of, head-count, head-count is",
);
const TOTAL_SUFFIX = joinWords('total, in total, altogether, in all, confirmed, coming, going');
const OTHER_UNIT = joinWords(
  'week, weeks, hour, hours, hrs, km, kms, miles, sessions, couples, families',
);
const NO_UNIT = String.raw`\b(?![:/.-]\d| ?(?:${QUANTITY_UNIT}|${OTHER_UNIT}|${MONTH}|${PEOPLE})\b)`;
const TOTAL_PATTERNS = [
  buildPattern`\b${GROUP_WORD} of ${ABOUT}(${NUMBER})\b(?: ${PEOPLE}\b)?`, // "a group of 8"
  buildPattern`\b${TOTAL_PREFIX}:? ${ABOUT}(${NUMBER})${NO_UNIT}`, // "we are 6"
  buildPattern`\b${NOT_AFTER_NUMBER_OR_MONTH}(\d\d?) ${TOTAL_SUFFIX}\b(?!:? \d)`, // "9 in total"
];

/** The parts of "me, my wife and our 2 kids" or "with about 5-6 close friends", in order. */
const COUNT_PARTS = [
  String.raw`(with (?:my )?|(?:me|myself)(?: and| \+| plus|,)? (?:my )?)?`, // "me, my"
  `(${PARTNER}(?: and|,) (?:our |my )?)?`, // "wife and our"
  ABOUT,
  String.raw`(?:${NOT_AFTER_NUMBER_OR_MONTH}(?:\d+ ?-|${NUMBER} (?:to|or)) ?)?`, // "5-"
  String.raw`${NOT_IN_DATE}(${NUMBER})(?: ?ish|\+| or so)?[ -]?`, // "6"
  `(?:${joinWords('of my, college, school, old, close, new, more')} )?`,
  `(${PEOPLE}|couples)`,
];
const COUNT_PATTERN = buildGlobalPattern`\b${COUNT_PARTS.join('')}\b`;
/** "For 4" or "me + 3". */
const BARE_COUNT_PATTERN = buildPattern`\b(?:(?:for|we are|we're|we'll be) |(me ?${PLUS} ?))(${NUMBER})${COUNT_END}`;
const WHOLE_GROUP_PATTERN = buildPattern`^${WHOLE_GROUP}$`;
const ADDITION_PATTERN = buildPattern`\b${PLUS} ?$`;

const COMPANION = joinWords(
  'baby, kid, child, toddler, friend, guide, driver, sister, brother, cousin, mum, mom, dad',
);
const ONE_PERSON = joinAlternatives(
  'me|myself',
  String.raw`i(?= are\b| want\b|,|$)`, // Not the "I" of "and I will drive"
  `(?:an?|my|our|one) (?:${COMPANION}|${PARTNER})`,
);
/** The person after the count in "3 friends and me" or "2 couples and a baby". */
const ONE_MORE_PATTERN = buildPattern`^,? ?${PLUS} ?${ONE_PERSON}\b(?! and|')`;
const RELATIVES = joinWords('partners, wives, husbands, parents, family, families');
const NON_PERSON = joinWords('dog, dogs, pup, gear, luggage, bikes');
/** People that the count leaves out and that have no number. */
const UNCOUNTED_PEOPLE = joinAlternatives(
  String.raw`(?:and|with|&) (?:the |our |their |my |some |a few )?(?:${COMPANIONS}|${RELATIVES}|me and)\b`, // "and the kids"
  String.raw`(?:plus |\+ ?)(?! |${NUMBER}\b|(?:\w+ )?${NON_PERSON}\b)`, // "plus Tom", but not "plus the dog"
);
const UNCOUNTED_SUFFIX_PATTERN = buildPattern`^,? ?${UNCOUNTED_PEOPLE}`;
/** The start of "my sister and 2 kids". */
const UNCOUNTED_PREFIX_PATTERN = buildPattern`\b(?:me,?|my|with)(?: [a-z|]+,?){1,2} ${PLUS} $`;
/** "We are going with 3 kids" does not count the adults. */
const CHILDREN_PATTERN = buildPattern`^with (?:my )?${NUMBER} (?:kids?|child(?:ren)?)$`;
const IDIOM_GROUP_SIZES: [RegExp, number][] = [
  [buildPattern`\b(?:with|me ${PLUS}) (?:my |the )?${PARTNER}\b(?!,? (?:and|&|kids))`, 2], // "with my wife"
  [buildPattern`\bmy \w*[a-rt-z] and (?:i|me)\b`, 2], // "my sister and I", but not "my sisters and I"
  [buildPattern`\b(?:with|me and) my parents\b(?! and)`, 3],
  [buildWordPattern('solo, alone, just me, by myself'), 1],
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

/** Consumes the first of `expressions` that matches, and returns the number in its group. */
function readNumber(scanner: Scanner, expressions: RegExp[]): number | undefined {
  for (const expression of expressions) {
    const match = scanner.consume(expression);
    if (match) return parseNumber(match[1]!);
  }
  return undefined;
}

function readHeadCount(scanner: Scanner): number | undefined {
  const total = readNumber(scanner, TOTAL_PATTERNS);
  const matches = scanner.consumeAll(COUNT_PATTERN);
  if (total) return total;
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
  const capacity = toValidCount(readNumber(scanner, CAPACITY_PATTERNS));
  return { capacity, groupSize: toValidCount(readHeadCount(scanner)) ?? capacity };
}
