import { buildPattern, joinAlternatives, joinWords, restrictPhrase } from './patterns.ts';
import { MONTH, NUMBER, WEEKDAY } from './vocabulary.ts';

const FUNCTION_WORD = joinWords(`
  and, me, i, the, a, an, some, few, my, our, his, her, their, it, we, you, just, only, so, ok,
  hey, hi, for, with, to, from, in, at, on, is, are, will, know, up, then, next, this, tomorrow`);
const UNCOUNTABLE_MEMBER = joinWords(
  'family, team, gang, crew, group, everyone, co, children, people, dog',
);
const OTHER_WORD = `(?:${NUMBER}|${WEEKDAY}|${MONTH}|${FUNCTION_WORD}|${UNCOUNTABLE_MEMBER}|[a-z]+ing)`;
/** A word that ends in "s" can be a plural, so a list with one is not counted. */
const SINGULAR_WORD = String.raw`[a-z]*[a-rt-z]\b(?!')`;
/** "Anna", "my sister" or "my friend Tom". */
const PERSON = String.raw`(?:my (?:friend |mate |buddy )?)?(?!${OTHER_WORD}\b)${SINGULAR_WORD}`;
/** What follows an incomplete list. */
const MORE_PEOPLE = joinAlternatives(
  ',? (?:and|[&+]|plus|with) ', // "plus the kids"
  "'", // "and Tom's brothers"
  String.raw`(?: [a-z]+){0,2} (?:taking|bringing)\b`, // "are taking the kids"
);
const CLAUSE_START = String.raw`(?<=^|[.;!] |\b(?:just|only|its|it's) )`;
/** The "I" of "Tom and I are going", but not that of "dinner and I will cook". */
const SPEAKER = joinAlternatives(
  'me',
  restrictPhrase('i', { before: 'are|were|want|wanna' }),
  'i(?=,|$)',
);
const LIST_PATTERNS = [
  // "me, Austin and Charlotte"
  buildPattern`\bme(?:,? ${PERSON}){0,6},? (?:and|&) ${PERSON}(?!${MORE_PEOPLE})`,
  // "Mum, Dad and me"
  buildPattern`${CLAUSE_START}${PERSON}(?:, ${PERSON}| dad| m[ou]m){0,6} (?:and|&) ${SPEAKER}\b(?!${MORE_PEOPLE})`,
];

/** Counts a list of people that includes the speaker. */
export function countNamedPeople(text: string): number | undefined {
  const list = LIST_PATTERNS.map((expression) => expression.exec(text)?.[0]).find(Boolean);
  return list
    ?.replace(/\b(?:and|my(?: (?:friend|mate|buddy)(?= (?!and\b)))?)\b/gi, '')
    .match(/[a-z]+/gi)?.length;
}
