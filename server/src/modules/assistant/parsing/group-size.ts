import type { Scanner } from './scanner.ts';
import { NUMBER, parseNumber, buildPattern } from './vocabulary.ts';

const COMPANIONS =
  '(?:friends?|mates?|buddies|others?|colleagues?|co-?workers?|cousins?|kids?|child(?:ren)?)';
const PEOPLE = `(?:${COMPANIONS}|people|persons?|ppl|pax|folks|adults?|guests?|guys|girls|members|participants|attendees|delegates|students|beginners|riders|bikers|hikers|trekkers|travell?ers|engineers|developers|seats|of us)`;

const GROUP_PATTERN = buildPattern`\b(?:group|party|team|family|class|cohort|crew) of (?:about |around )?(${NUMBER})\b(?: ${PEOPLE}\b)?`;
const COUNT_PATTERN = buildPattern`\b(with (?:my )?|(?:me|myself) (?:and|\+|plus) )?(?:about |around |up to )?(${NUMBER})[ -]?(?:of my )?(${PEOPLE}|couples)\b`;
const BARE_COUNT_PATTERN = buildPattern`\b(?:for|we are|we're|we'll be) (${NUMBER})(?= ?(?:$|[,;!|]|\.(?!\d))| (?:from|on|in|at|next|this|starting|to \D))`;
const PAIR_PATTERN = buildPattern`\b(?:(?:with|me and) my (?:wife|husband|partner|girlfriend|boyfriend)(?! and)|my \w+ and (?:i|me)(?<!s and \w+))\b`;
const SOLO_PATTERN = buildPattern`\b(?:solo|alone|just me|by myself)\b`;
const COMPANIONS_PATTERN = buildPattern`^${COMPANIONS}$`;

/** Adds up phrases such as "4 adults and 2 kids". "With 3 friends" includes the speaker. */
function sumHeadCounts(scanner: Scanner): number {
  const match = scanner.consume(COUNT_PATTERN);
  if (!match) return 0;
  const [, prefix = '', count = '', noun = ''] = match;
  const includesSpeaker = /^with/i.test(prefix) ? COMPANIONS_PATTERN.test(noun) : prefix !== '';
  return (
    parseNumber(count) * (/couples/i.test(noun) ? 2 : 1) +
    Number(includesSpeaker) +
    sumHeadCounts(scanner)
  );
}

export function readGroupSize(scanner: Scanner): number | undefined {
  const groupCount = scanner.consume(GROUP_PATTERN)?.[1];
  if (groupCount) return parseNumber(groupCount);
  const headCount = sumHeadCounts(scanner);
  if (headCount > 0) return headCount;
  const bareCount = scanner.consume(BARE_COUNT_PATTERN)?.[1];
  if (bareCount) return parseNumber(bareCount);
  if (scanner.consume(PAIR_PATTERN)) return 2;
  return scanner.consume(SOLO_PATTERN) ? 1 : undefined;
}
