// Removes what the writer rules out or takes back, so that no later step reads it as the plan.
import {
  buildGlobalPattern,
  buildPattern,
  joinAlternatives,
  joinWords,
  restrictPhrase,
} from '../patterns.ts';
import type { Scanner } from '../scanner.ts';
import { CLAUSE_END, QUANTITY_UNIT } from '../vocabulary.ts';
import { DATE_PHRASE, VALUE_PHRASES } from './value-phrases.ts';

const VALUE = joinAlternatives(...VALUE_PHRASES);
const VALUE_PATTERNS = VALUE_PHRASES.map((phrase) => buildGlobalPattern`\b${phrase}\b`);
const NAME_PREFIX = joinWords(
  'the, a, an, new, san, santa, los, las, st, mt, mount, lake, port, fort, cape',
);
/** "Goa" or "the Lake District". */
const NAME = String.raw`(?:${NAME_PREFIX} ){0,3}[a-z\u00c0-\u024f-]+`;
const RESCHEDULE_WORD = joinWords(
  'change, changed, moved, pushed, postponed, shifted, rescheduled, switched',
);

const CORRECTION_WORD = joinAlternatives(
  'no,? (?:wait|actually)',
  '(?:wait|actually),? no',
  restrictPhrase('(?:no,? )?sorry', { notBefore: 'for|about|guys|all|to be' }),
  restrictPhrase('(?:actually,? )?make (?:that|it)', { notBefore: 'to|back' }),
  "(?:but )?now it'?s",
  joinWords('oops, i mean, i meant, scratch that, but now'),
  `${RESCHEDULE_WORD} to`,
);
/** The "no" of "Saturday, no Sunday". */
const NO_BETWEEN_VALUES = String.raw`no(?=,? ${VALUE}\b)(?<=${VALUE}[ ,.]+no)`;
const CORRECTION_PATTERN = buildGlobalPattern`\b(?:(?:${CORRECTION_WORD}|actually|nah|${NO_BETWEEN_VALUES})\b[ ,.!-]*)+`;
const CORRECTION_END_PATTERN = buildPattern`[,;!?]|\. |\b(?:back|return\w*|till?|until)\b`;
const MAX_CORRECTION_LENGTH = 40;

const NUMBER_CORRECTION = `(?:[ ,.-]+(?:${CORRECTION_WORD}|actually|now only|now just|now)){1,3}`;
const NO_UNIT = String.raw`(?=${CLAUSE_END}| (?:from|in|on|with|now)\b)`;
/** "6 people, no wait 7" repeats only the number. */
const NUMBER_CORRECTION_PATTERN = buildGlobalPattern`\b\d+( ?${QUANTITY_UNIT})?${NUMBER_CORRECTION},? (\d+(?::\d\d)?)${NO_UNIT}`;

const CORRECTED_NAME = String.raw`(?!${VALUE}\b)${NAME}(?:[ ,.-]+${CORRECTION_WORD}){1,3}[ ,]+`;
const BEFORE_NAME = String.raw`(?=[a-z])(?!(?:on |for )?${VALUE}\b|${CORRECTION_WORD}|from |to |in )`;
/** "From Pune, sorry Mumbai" keeps its preposition, which the writer may also repeat. */
const NAME_CORRECTION_PATTERN = buildGlobalPattern`\b(from|to|in|near|via) ${CORRECTED_NAME}(?:\1 )?${BEFORE_NAME}`;

/** "Not this Friday but the one after" is a date of its own. */
const LATER_OCCURRENCE = `this [a-z]+,? (?:but )?(?:the (?:one after|next|following)|next(?! ${DATE_PHRASE}))`;
const NEGATION_WORD = joinAlternatives(
  restrictPhrase('not', { notAfter: 'why|if|or', notBefore: `coming back|${LATER_OCCURRENCE}` }),
  restrictPhrase('no', { notBefore: String.raw`more|later|return|\d\w*` }),
  restrictPhrase('forget', { notAfter: "don'?t" }),
  joinWords(`
    except, instead of, rather than, other than, avoid, avoiding, skip, skipping, scrap, cancel,
    bypass, bypassing, without, anywhere but, any-day but, sick of, bored of, tired of,
    already done, already did, already been, originally`),
  "(?:do ?n'?t|do not) (?:want|wanna|fancy)",
  "(?:can'?t|can ?not) (?:do|make)(?: it)?",
  restrictPhrase('done|did|been to', { before: `${NAME} (?:already|before|last|twice)` }),
  // "was going to be Friday but"
  restrictPhrase('(?:was|were) (?:going to|gonna|meant to|supposed to)', {
    before: String.raw`[^;]*\b(?:but|now)`,
  }),
);
const NEGATION_FILLER = joinWords(
  'to, be, do, go, going, drive, driving, stop, stopping, through, thru, via, on, in, from',
);
const UNAVAILABLE = joinAlternatives(
  joinWords('busy, raining, not free, not available, i work, he works, she works'),
  "(?:i'?m|am|is|'s) (?:working|away)",
);
const REJECTED = joinAlternatives(
  "(?:does ?n|won)'?t work",
  joinWords('no good, canceled, cancelled, called off, not possible, fell through'),
  restrictPhrase('out|off', { after: 'is', notBefore: 'of|to|work' }),
);
const NEGATED_PATTERNS = [
  // "Not Friday", "avoid Gurgaon", "don't want to go through Ottawa"
  buildGlobalPattern`\b${NEGATION_WORD}(?: ${NEGATION_FILLER})* (?:${VALUE}|\d\d?|${NAME})(?: n?or (?:${VALUE}|${NAME}))?\b`,
  // "I'm working Saturday"
  buildGlobalPattern`\b${UNAVAILABLE}(?: on| till?| until)? ${DATE_PHRASE}\b`,
  // "Friday doesn't work", "Goa is off"
  buildGlobalPattern`\b(?:${VALUE}|${NAME})(?:'?s| is| was| got)? ${REJECTED}\b`,
  // "Moved from the 16th to the 23rd"
  buildGlobalPattern`\b${RESCHEDULE_WORD} from (?:${VALUE}|\d\d?|${NAME}) to\b`,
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
