// The words and punctuation between the phrases that can name places, and the roles that they give.
import { GIVEN_NAME } from './informal/given-names.ts';
import {
  buildGlobalPattern,
  buildPattern,
  joinAlternatives,
  joinWords,
  restrictPhrase,
} from './patterns.ts';
import { JOURNEY_WORD, ROAD_TRIP_WORD, TREK_WORD, WORKSHOP_WORD } from './plan-type.ts';
import { CLAUSE_END } from './vocabulary.ts';

/**
 * `location` follows "in" or "around". `bare` has no preposition, as in "Tuscany road trip". `next`
 * follows "then" and `stop` precedes "on the way": both are often activities and not places.
 */
export type MentionRole =
  'origin' | 'destination' | 'via' | 'next' | 'stop' | 'location' | 'venue' | 'bare';

const SPEAKER_IS = joinWords("we're, we are, i'm, im, i am");
const HOME_VERB = joinWords(
  'start, starts, starting, begin, begins, beginning, based, live, land, landing',
);
const ORIGIN_WORD = joinAlternatives(
  `(?:${HOME_VERB}|${SPEAKER_IS}) (?:in|at)`,
  restrictPhrase('leave|leaving', { notBefore: 'for|drinks|party|do' }),
  joinWords(`
    from, ex, out of, depart, departs, departing, departure, fly into, flying into, pickup,
    starting`),
);
const DESTINATION_WORD = joinAlternatives(
  joinWords('to, toward, towards, into, leave for, leaving for, head for, heading for'),
  '(?:end|finish)(?:s|ing)? (?:in|at)',
);
const VIA_WORD = joinAlternatives(
  joinWords('via, through, thru, passing'),
  '(?:stops?|stopping|stopover|overnight)(?: off| over)? (?:in|at|by)',
);
const LOCATION_WORD = joinWords(`
  in, around, near, close to, outside, across, along, up, down, explore, exploring, visit,
  visiting, see, seeing, covering`);
const ROLE_WORDS: [MentionRole, string][] = [
  ['origin', ORIGIN_WORD],
  ['destination', DESTINATION_WORD],
  ['via', VIA_WORD],
  ['next', 'then'],
  ['stop', 'stop|halt'],
  ['location', LOCATION_WORD],
  ['venue', 'at'],
];
const ROLE_PATTERNS = ROLE_WORDS.map(
  ([role, words]) => [role, buildPattern`^(?:${words})$`] as const,
);

const STOP_WORD = joinWords(`
  circuit, with, for, on, over, by, but, because, so, where, when, between, til, till, until,
  during, every, this, next, only, instead, hey, hello, can you, can we, could you, could we,
  would you, help me, help us, please, maybe, sometime, how about, what about, we, we'd, we'll,
  we're, i, i'd, i'll, let's, lets, plan, planning, organise, organize, want, wanna, gonna, go,
  going, head, heading, start, returning, back, coming, reach, reaching, thinking, thinking of,
  thinking about, weekend, long weekend, holiday, vacation, camping, anyone, anybody`);
/** Words that end a place's name. */
const SEPARATOR_WORD = joinAlternatives(
  ...ROLE_WORDS.map(([, words]) => words),
  TREK_WORD,
  ROAD_TRIP_WORD,
  JOURNEY_WORD,
  WORKSHOP_WORD,
  STOP_WORD,
  restrictPhrase('of', { after: 'tour' }),
);
const SEPARATOR = joinAlternatives(
  String.raw`(?<![-'])\b${SEPARATOR_WORD}\b(?![-'])`, // Not the "on" of "Stow-on-the-Wold"
  String.raw`(?<!\b(?:st|ste|mt|ft|[a-z]))\.`, // Not the dot of "St. Paul"
  '[|;:!?()"]+',
  ' - ',
);
const SEPARATOR_PATTERN = buildPattern`(${SEPARATOR})`;

const INTENT_VERB = joinWords(
  'want, wants, like, love, need, plan, planning, hoping, looking, have, trying',
);
const PURPOSE_VERB = joinWords(`
  be, do, get, have, make, take, sort, discuss, decide, celebrate, watch, eat, catch, beat, talk,
  help, play, buy, bring, grab, pay, chill, relax, say, try, come, join, stay, check, pick, drop,
  meet, welcome, mark, unwind, recharge, escape, enjoy, swim, surf, ski, shop, camp, find, look,
  spend, attend, save, keep, show, surprise, return, sleep, rest, drink`);
const EXPENSE = joinWords('bill, bills, cost, costs, rent, fuel, petrol, gas');
/** Verbs that look like a destination, as Split and Settle do. */
const VERB_PATTERNS = [
  `${INTENT_VERB} to`, // "want to"
  `(?:to|and) ${PURPOSE_VERB}`, // "to celebrate"
  restrictPhrase('(?:to|and) (?:split|settle)', { before: `the|up|${EXPENSE}` }), // "to settle up"
  String.raw`split(?:ting)? (?:the |\|+ )?(?:${EXPENSE}|\d+ ways|equally|evenly)`, // "split 4 ways"
].map((phrase) => buildGlobalPattern`\b${phrase}\b`);

/** Up to two words that do not describe a journey, as "going" and "off to" do. */
const DESCRIPTION = String.raw`(?: (?!(?:\w+ing|to|at|for|off|based)\b)[\w|]+){0,2}`;
/** The "in" of "we are students in Heidelberg". */
const HOME_TOWN_PATTERN = buildPattern`\b(${SPEAKER_IS}${DESCRIPTION} (?:\|+|students?|friends|all|both)) in\b`;
/** The "round" of "hike round Keswick". */
const ROUND_PATTERN = buildPattern`\b(${TREK_WORD}|${ROAD_TRIP_WORD}|${JOURNEY_WORD}) round\b`;
const EVENT_WORD = joinAlternatives(WORKSHOP_WORD, joinWords('offsite, retreat, meetup, festival'));
/** In "dev conference Austin", the name is the town and not a person. */
const EVENT_TOWN_PATTERN = buildPattern`\b(${EVENT_WORD}) (${GIVEN_NAME})(?=${CLAUSE_END}| (?:on|from|for|with)\b)`;

/** Returns the phrases of `text` at the even indexes, and their separators at the odd ones. */
export function splitPhrases(text: string): string[] {
  return VERB_PATTERNS.reduce((remainder, expression) => remainder.replace(expression, ';'), text)
    .replace(HOME_TOWN_PATTERN, '$1 based in')
    .replace(ROUND_PATTERN, '$1 around')
    .replace(EVENT_TOWN_PATTERN, '$1 in $2')
    .split(SEPARATOR_PATTERN);
}

/** Returns the role of the phrase after `separator`. */
export function getRole(separator = ''): MentionRole {
  return ROLE_PATTERNS.find(([, expression]) => expression.test(separator))?.[0] ?? 'bare';
}
