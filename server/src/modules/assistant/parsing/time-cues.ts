// Tells the start of an event from the other times in its text, by the words before each time.
import {
  buildGlobalPattern,
  buildPattern,
  joinAlternatives,
  joinWords,
  restrictPhrase,
} from './patterns.ts';
import { DEPARTURE_WORD, RANGE_WORD, WEEKDAY } from './vocabulary.ts';

const START_CUE = joinAlternatives(
  DEPARTURE_WORD,
  joinWords(
    'meets, meetup, flag off, on the road, out the door, assembly, assembling, report, reporting',
  ),
  restrictPhrase('come', { notBefore: 'back|home' }),
);
const END_CUE = joinAlternatives(
  joinWords(`
    back, return, returns, returning, end, ends, ending, finish, finishes, finished, finishing,
    done, know by, lmk, confirm, reply, rsvp, close, closes, land, lands, get off, check-out,
    sunrise is, sunrise at, sunset is, sunset at`),
  restrictPhrase('home', { notAfter: 'at|from|leave|leaving|my|y?our' }),
);
const SHOW_WORD = joinWords('game, match, gig, show, concert');
/** What follows the meal in "lunch in York at 1". */
const MEAL_TIME = String.raw`(?:in \w+ )?(?:is |booked )?(?:at |by |around |for )?\d\w*`;
/** What a journey arrives for. For another event, these words give the start. */
const ARRIVAL_CUE = joinAlternatives(
  SHOW_WORD,
  joinWords(`
    reach, reaches, reaching, arrive, arrives, arriving, arrival, be there, be in, get there,
    get in, get to, there by, check-in, open, opens, kick-off, flight, ferry, table, booking,
    reservation, wedding, ceremony, summit by`),
  restrictPhrase('by', { after: 'get .*' }), // "get us to York by 6"
  restrictPhrase('breakfast|brunch|lunch|dinner|pub', { notAfter: 'after', before: MEAL_TIME }),
  restrictPhrase(`${RANGE_WORD} ?${WEEKDAY}`, { before: 'afternoon|evening|night' }), // "to Sunday night"
);

const EVENT_CUE_PATTERN = buildGlobalPattern`\b(?:(${START_CUE})|${END_CUE})\b`;
/** The "back" of "to York and back" is no cue. */
const JOURNEY_CUE_PATTERN = buildGlobalPattern`\b(?:(${START_CUE})|(?<!and )${END_CUE}|${ARRIVAL_CUE})\b`;
const SHOW_PATTERN = buildPattern`\b${SHOW_WORD}\b`;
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
