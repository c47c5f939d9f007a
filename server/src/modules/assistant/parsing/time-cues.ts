// Tells the start of an event from the other times in its text, by the words before each time.
import { buildGlobalPattern, buildPattern, RANGE_WORD, WEEKDAY } from './vocabulary.ts';

const START_CUE = String.raw`leav(?:es?|ing)|come(?! back| home)|depart\w*|start(?:ing)?|meet\w*|set(?:ting)? off|head(?:ing)? (?:out|off)|pick ?up|flag off|on the road|out the door|assembl\w+|report(?:ing)?`;
const END_CUE = String.raw`back|(?<!at |from |leave |leaving |my |our )home|return\w*|end(?:s|ing)?|finish\w*|done|know by|lmk|confirm|reply|rsvp|closes?|lands?|(?:sunrise|sunset) (?:is|at)|get off|check[ -]?out`;
const SHOW_WORD = 'game|match|gig|show|concert';
/** What a journey arrives for. For another event, these words give the start. */
const ARRIVAL_CUE = String.raw`reach\w*|arriv\w+|(?:be|get) (?:there|in|to)|there by|(?<=\bget .*)by|check[ -]?in|opens?|${SHOW_WORD}|kick ?off|flight|ferry|(?<!after )(?:breakfast|brunch|lunch|dinner|pub)(?=(?: in \w+)?(?: is| booked)? (?:at |by |around |for )?\d)|table|booking|reservation|wedding|ceremony|summit by|${RANGE_WORD} ?${WEEKDAY}(?= (?:afternoon|evening|night))`;

const EVENT_CUE_PATTERN = buildGlobalPattern`\b(?:(${START_CUE})|${END_CUE})\b`;
const JOURNEY_CUE_PATTERN = buildGlobalPattern`\b(?:(${START_CUE})|(?<!and )(?:${END_CUE})|${ARRIVAL_CUE})\b`;
const SHOW_PATTERN = buildPattern`\b(?:${SHOW_WORD})\b`;
/** A cue does not reach past the end of a clause or another time. */
const CUE_LIMIT_PATTERN = /[,;!?]|\. |\d ?[ap]m\b|:\d\d|(?<=back |home |ends |finish )\|{4,}/i;
const MAX_CUE_WORD_COUNT = 5;

type TimeRole = 'start' | 'unmarked' | 'other';

function getTimeRole({ input, index, 0: phrase }: RegExpExecArray, isJourney: boolean): TimeRole {
  const clause = input.slice(0, index).split(CUE_LIMIT_PATTERN).at(-1)!;
  const words = clause.trimEnd().split(' ').slice(-MAX_CUE_WORD_COUNT).join(' ');
  const expression = isJourney ? JOURNEY_CUE_PATTERN : EVENT_CUE_PATTERN;
  const cue = [...`${words} ${phrase}`.matchAll(expression)].at(-1);
  if (cue) return cue[1] ? 'start' : 'other';
  // In "to Toronto for the game, 7pm", the time is that of the game.
  const isShowTime = isJourney && /pm/i.test(phrase) && SHOW_PATTERN.test(input.slice(0, index));
  return isShowTime ? 'other' : 'unmarked';
}

/** Prefers the time after "leave" or "meet", and never returns one after "back" or "arrive". */
export function selectStartTime(
  matches: RegExpExecArray[],
  isJourney: boolean,
): RegExpExecArray | undefined {
  const findByRole = (role: TimeRole): RegExpExecArray | undefined =>
    matches.find((match) => getTimeRole(match, isJourney) === role);
  return findByRole('start') ?? findByRole('unmarked');
}
