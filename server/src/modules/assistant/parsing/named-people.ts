import { buildPattern, MONTH, NUMBER, WEEKDAY } from './vocabulary.ts';

const OTHER_WORD = `(?:${NUMBER}|${WEEKDAY}|${MONTH}|and|me|i|the|an?|some|few|my|our|his|her|their|it|we|you|just|only|so|ok|hey|hi|for|with|to|from|in|at|on|is|are|will|know|up|then|next|this|tomorrow|family|team|gang|crew|group|everyone|co|children|people|dog|[a-z]+ing)`;
/** One person. A word that ends in "s" can be a plural, so a list with one is not counted. */
const PERSON = String.raw`(?:my (?:(?:friend|mate|buddy) )?)?(?!${OTHER_WORD}\b)[a-z]+(?<!s)\b(?!')`;
const LIST_END = String.raw`(?!,? (?:and|&|\+|plus|with) |'|(?: [a-z]+){0,2} (?:taking|bringing)\b)`;
const LIST_PATTERNS = [
  // "me, Austin and Charlotte"
  buildPattern`\bme(?:,? ${PERSON}){0,6},? (?:and|&) ${PERSON}${LIST_END}`,
  // "Mum, Dad and me", at the start of a clause
  buildPattern`(?<=^|[.;!] |\b(?:just|only|its|it's) )${PERSON}(?:, ${PERSON}| (?:dad|mum|mom)){0,6} (?:and|&) (?:me|i(?= (?:are|were|want|wanna)\b|,|$))\b${LIST_END}`,
];

/** Counts a list of people that includes the speaker. */
export function countNamedPeople(text: string): number | undefined {
  const list = LIST_PATTERNS.map((expression) => expression.exec(text)?.[0]).find(Boolean);
  return list
    ?.replace(/\b(?:and|my(?: (?:friend|mate|buddy)(?= (?!and\b)))?)\b/gi, '')
    .match(/[a-z]+/gi)?.length;
}
