// Tells people from the large towns and regions that share their names.
import { buildPattern, joinAlternatives, joinWords, restrictPhrase } from '../patterns.ts';
import { MONTH } from '../vocabulary.ts';

export const GIVEN_NAME = joinWords(`
  adelaide, alexandria, anand, augusta, aurora, austin, brooklyn, carolina, chad, charlotte,
  chelsea, cody, dakota, dallas, david, denver, devon, elizabeth, eugene, florence, gary, george,
  georgia, hamilton, helena, india, jackson, jasper, jordan, kent, kobe, lincoln, logan, lorraine,
  madison, mercedes, milan, nancy, nelson, orlando, paris, phoenix, preston, regina, sagar,
  salvador, santiago, savannah, siena, sofia, sydney, troy, tyler, valencia, victoria, virginia,
  warren`);
const GIVEN_NAME_PATTERN = buildPattern`^${GIVEN_NAME}$`;

const PREPOSITION = joinWords('to, from, in, at, via, near, around, through, then, leaving');
const PERSON_PREFIX = joinAlternatives(
  joinWords(`
    with, me, pick up, picking up, friend, cousin, sister, brother, aunt, uncle,
    led by, hosted by, taught by, run by`),
  restrictPhrase('for', { notAfter: `leave|leaving|head|heading|${PREPOSITION} [a-z]+` }),
);
/** Up to three earlier words of a list, none of them a plural: the "Max and" of "with Max and Sofia". */
const EARLIER_NAMES = String.raw`(?: (?!(?:${PREPOSITION}|the|my)\b)[a-z&]+(?<!s),?){0,3}`;
const INTRODUCED_NAME = restrictPhrase(GIVEN_NAME, {
  after: `${PERSON_PREFIX},?${EARLIER_NAMES}`,
  notBefore: 'to',
});
const PERSON_SUFFIX = joinAlternatives(
  joinWords('is in, is out, said, says, wants, will, can, cant, has, birthday, bday'),
  'is [a-z]+ing',
  '(?:[a-z]+ )?(?:and|&) (?:i|me)',
);
const VISIT_WORD = joinWords('see, seeing, visit, visiting, meet, meeting');

export const PERSON_PHRASES = [
  // "with Max and Sofia"
  `${INTRODUCED_NAME}(?!')`,
  // "Florence and I", "Austin is driving"
  restrictPhrase(`${GIVEN_NAME},?`, { notAfter: PREPOSITION, before: PERSON_SUFFIX }),
  // "see Charlotte in Denver"
  restrictPhrase(GIVEN_NAME, { after: VISIT_WORD, before: 'in', notBefore: `in ${MONTH}` }),
];

export function isGivenName(text: string): boolean {
  return GIVEN_NAME_PATTERN.test(text);
}
