// Removes what the writer rules out or takes back, so that no later step reads it as the plan.
import type { Scanner } from '../scanner.ts';
import { buildGlobalPattern, buildPattern, MONTH } from '../vocabulary.ts';
import { DATE_PHRASE, VALUE_PHRASES } from './value-phrases.ts';

const VALUE = `(?:${VALUE_PHRASES.join('|')})`;
const VALUE_PATTERNS = VALUE_PHRASES.map((phrase) => buildGlobalPattern`\b${phrase}\b`);
/** One word, or two if the first is a usual start of a place name. */
const NAME = String.raw`(?:(?:the|an?|new|san|santa|los|las|st|mt|mount|lake|port|fort|cape) )*[a-z\u00c0-\u024f-]+`;

const CORRECTION_WORD = String.raw`(?:no,? wait|wait,? no|actually,? no|no,? actually|(?:no,? )?sorry(?! (?:for|about|guys|all|to be))|oops|i meant?|scratch that|(?:actually,? )?make (?:that|it)(?! to | back)|(?:but )?now it'?s|but now|(?:changed?|moved|pushed|postponed|shifted|rescheduled) to)`;
const CORRECTION_PATTERN = buildGlobalPattern`\b(?:(?:${CORRECTION_WORD}|actually|nah|no(?=,? ${VALUE}\b)(?<=${VALUE}[ ,.]+no))\b[ ,.!-]*)+`;
const CORRECTION_END_PATTERN = buildPattern`[,;!?]|\. |\b(?:back|return\w*|till?|until)\b`;
const MAX_CORRECTION_LENGTH = 40;
/** "6 people, no wait 7" repeats only the number. */
const NUMBER_CORRECTION_PATTERN = buildGlobalPattern`\b\d+( ?(?:[ap]m|days|nights|people|ppl|pax|of us))?(?:[ ,.-]+(?:${CORRECTION_WORD}|actually|now(?: only| just)?))+,? (\d+(?::\d\d)?)(?= ?(?:$|[,;!]|\.(?!\d))| (?:from|in|on|with|now)\b)`;
/** "From Pune, sorry Mumbai" keeps its preposition. */
const NAME_CORRECTION_PATTERN = buildGlobalPattern`\b(from|to|in|near|via) (?!${VALUE}\b)${NAME}(?:[ ,.-]+${CORRECTION_WORD})+[ ,]+(?:\1 )?(?!(?:on |for )?${VALUE}\b|${CORRECTION_WORD}|(?:from|to|in) )(?=[a-z])`;

const NEGATION_WORD = String.raw`(?<!why |if |or )not(?! coming back| this \w+,? (?:but )?(?:the (?:one after|next|following)|next(?! ${DATE_PHRASE})))|no(?! (?:more|later|return|\d))|except|instead of|rather than|other than|avoid(?:ing)?|skip(?:ping)?|(?<!n'?t )forget|scrap|cancel|bypass(?:ing)?|without|any(?:where| ?day) but|(?:sick|bored|tired) of|(?:done|did|been to)(?= ${NAME} (?:already|before|last|twice))|already (?:done|did|been)|(?:do ?n'?t|do not) (?:want|wanna|fancy)|(?:can'?t|cannot|can not) (?:do|make)(?: it)?|(?:was|were) (?:going to|gonna|meant to|supposed to)(?= [^;]*\b(?:but|now)\b)|originally`;
const NEGATION_FILLER =
  '(?:to|be|do|go|going|drive|driving|stop|stopping|through|thru|via|on|in|from)';
const NEGATED_PATTERNS = [
  // "Not Friday", "avoid Gurgaon", "don't want to go through Ottawa"
  buildGlobalPattern`\b(?:${NEGATION_WORD})(?: ${NEGATION_FILLER})* (?:${VALUE}|\d\d?|${NAME})(?: n?or (?:${VALUE}|${NAME}))?\b`,
  // "I'm working Saturday"
  buildGlobalPattern`\b(?:busy|(?:i|he|she) works?|(?:i'?m|am|is|'s) (?:working|away)|raining|(?:no|not) (?:free|available))(?: on| till?| until)? ${DATE_PHRASE}\b`,
  // "Friday doesn't work", "Goa is off"
  buildGlobalPattern`\b(?:${VALUE}|${NAME})(?:'?s| is| was| got)? (?:does ?n'?t work|won'?t work|no good|cancell?ed|called off|not possible|fell through|(?<=is )(?:out|off)(?! (?:of|to|work)))\b`,
  // "Moved from the 16th to the 23rd"
  buildGlobalPattern`\b(?:moved|changed|pushed|postponed|shifted|rescheduled|switched) from (?:${VALUE}|${MONTH}|\d\d?|${NAME}) to\b`,
];

/** Each value that follows "no wait" or the like replaces the last earlier value of its kind. */
function removeCorrectedValues(scanner: Scanner): void {
  for (const { 0: marker, index } of scanner.text.matchAll(CORRECTION_PATTERN)) {
    const endIndex = index + marker.length;
    const [correction = ''] = scanner.text
      .slice(endIndex, endIndex + MAX_CORRECTION_LENGTH)
      .split(CORRECTION_END_PATTERN);
    for (const expression of VALUE_PATTERNS.filter((other) => correction.match(other))) {
      const earlier = [...scanner.text.slice(0, index).matchAll(expression)].at(-1);
      if (earlier) scanner.consumeRange(earlier.index, earlier.index + earlier[0].length);
    }
    scanner.consumeRange(index, index + marker.trimEnd().length);
  }
}

export function removeRetractions(scanner: Scanner): void {
  scanner.rewrite(NUMBER_CORRECTION_PATTERN, (_, unit = '', count) => `${count}${unit}`);
  scanner.rewrite(NAME_CORRECTION_PATTERN, (_, preposition) => `${preposition} `);
  removeCorrectedValues(scanner);
  for (const expression of NEGATED_PATTERNS) scanner.consumeAll(expression);
}
