import type { Landscape } from '../../geo/index.ts';
import { JOURNEY_WORD, ROAD_TRIP_WORD, TREK_WORD } from './plan-type.ts';
import type { Scanner } from './scanner.ts';
import { buildPattern } from './vocabulary.ts';

/** `location` follows "in" or "around". `bare` has no preposition, as in "Tuscany road trip". */
type MentionRole = 'origin' | 'destination' | 'via' | 'location' | 'venue' | 'bare';

export interface PlaceMention {
  role: MentionRole;
  text: string;
}

const ROLE_WORDS: [MentionRole, string][] = [
  [
    'origin',
    "from|ex|out of|(?:start(?:s|ing)?|begin(?:s|ning)?|based|live|we're|we are|i'm|i am) (?:in|at)|leav(?:e|ing)(?! for)|departing",
  ],
  [
    'destination',
    'to|towards?|into|(?:end|finish)(?:s|ing)? (?:in|at)|(?:leav(?:e|ing)|head(?:ing)?) for',
  ],
  [
    'via',
    'via|thr(?:ough|u)|(?:stop(?:s|ping|over)?|overnight)(?: off| over)? (?:in|at|by)|passing',
  ],
  [
    'location',
    'in|around|near|close to|outside|across|along|up|down|explor(?:e|ing)|visit(?:ing)?|see(?:ing)?|covering|(?<=tour )of',
  ],
  ['venue', 'at'],
];
const ROLE_PATTERNS = ROLE_WORDS.map(
  ([role, words]) => [role, buildPattern`^(?:${words})$`] as const,
);

/** Words that end a place's name. */
const STOP_WORD = `${TREK_WORD}|${ROAD_TRIP_WORD}|${JOURNEY_WORD}|with|for|on|by|then|but|because|so|where|when|please|maybe|sometime|starting|start|returning|back|coming|we|we'd|we'll|i|i'd|i'll|let's|lets|plan|planning|organi[sz]e|want|go|going|head|heading|(?:long )?weekend|holiday|vacation|camping|between|until|during|every|this|next|only`;
/** A hyphen joins the words of a name, as in "Stow-on-the-Wold". */
const SEPARATOR_PATTERN = buildPattern`((?<![-'])\b(?:${ROLE_WORDS.map(([, words]) => words).join('|')}|${STOP_WORD})\b(?![-'])|[|;:!?()"]+|(?<!\b(?:st|ste|mt|ft|[a-z]))\.| - )`;
const INFINITIVE_PATTERN = new RegExp(
  buildPattern`\b(?:want|wants|like|love|need|plan|planning|hoping|looking|have|trying) to\b`,
  'gi',
);
const EDGE_PATTERN = new RegExp(
  buildPattern`^(?:[\s,&-]|(?:and|an?|do|doing)\b)+|(?:[\s,&-]|\b(?:and|an?|the|of|or))+$`,
  'gi',
);
const HOME_PATTERN = buildPattern`^(?:(?:the|my|our) )?(?:city|town|home|hometown|home (?:town|city)|here|place|house|office)$`;
const MEETUP_PATTERN = buildPattern`\b(?:meet(?:ing)?(?:[ -]?up)?(?: point)?|pick[ -]?up)[ |:]+(?:is )?(?:at|outside|in front of) ([^|,;.!]+?)(?= (?:on|at|in|for|with|from|to|and|then)\b| ?[|,;.!]|$)`;

const LANDSCAPE_WORDS: Record<Landscape, string> = {
  mountains: 'mountains?|mtns|peaks|snow|alpine',
  hills: 'hills?(?: stations?)?|countryside|nature|forests?|woods',
  coast: 'coast(?:al|line)?|beach(?:es)?|sea(?:side)?|ocean|shore',
  lakes: 'lakes?(?:side)?',
  desert: 'deserts?|dunes',
};
const LANDSCAPE_PATTERNS = Object.entries(LANDSCAPE_WORDS).map(
  ([landscape, words]) =>
    [
      landscape as Landscape,
      buildPattern`^(?:(?:the|some|nearby|nearest|closest|nice|quiet|scenic|easy|short|quick|relaxing|snowy) )*(?:${words})(?: nearby| somewhere)?$`,
    ] as const,
);

/** Returns the landscape that `phrase` consists of. "The Blue Mountains" is a name instead. */
export function findLandscape(phrase: string): Landscape | undefined {
  return LANDSCAPE_PATTERNS.find(([, expression]) => expression.test(phrase))?.[0];
}

export function readMeetupLabel(scanner: Scanner): string | undefined {
  return scanner.consume(MEETUP_PATTERN)?.[1];
}

/** Splits what is left of the text into the phrases that can name places. */
export function readPlaceMentions(scanner: Scanner): PlaceMention[] {
  // `split` puts each separator between the phrases around it.
  const parts = scanner.text.replace(INFINITIVE_PATTERN, ';').split(SEPARATOR_PATTERN);
  const getRole = (separator = ''): MentionRole =>
    ROLE_PATTERNS.find(([, expression]) => expression.test(separator))?.[0] ?? 'bare';
  const getPhrase = (index: number): string => parts[index]?.replace(EDGE_PATTERN, '') ?? '';

  return parts.flatMap((_, index): PlaceMention[] => {
    const text = getPhrase(index);
    if (index % 2 === 1 || !/\p{L}/u.test(text) || HOME_PATTERN.test(text)) return [];
    // "Munich - Venice" is a route.
    const followsDash = parts[index - 1] === ' - ' && getPhrase(index - 2) !== '';
    return [{ role: followsDash ? 'destination' : getRole(parts[index - 1]), text }];
  });
}
