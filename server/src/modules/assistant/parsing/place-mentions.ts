import type { Landscape } from '../../geo/index.ts';
import { JOURNEY_WORD, ROAD_TRIP_WORD, TREK_WORD, WORKSHOP_WORD } from './plan-type.ts';
import { MASK, type Scanner } from './scanner.ts';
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
const STOP_WORD = `${TREK_WORD}|${ROAD_TRIP_WORD}|${JOURNEY_WORD}|${WORKSHOP_WORD}|circuit|with|for|on|over|by|then|but|because|so|where|when|hey|hello|(?:can|could|would) (?:you|we)|help (?:me|us)|please|maybe|sometime|starting|start|returning|back|coming|we|we'd|we'll|i|i'd|i'll|let's|lets|plan|planning|organi[sz]e|want|wanna|gonna|go|going|head|heading|(?:long )?weekend|holiday|vacation|camping|between|until|during|every|this|next|only`;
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
const MEETUP_PATTERN = buildPattern`\b(?:meet(?:ing)?(?:[ -]?up)?(?: point)?|pick[ -]?up)[ |:]+(?:is )?(?:at|outside|in front of|in(?! the (?:morning|evening))) ([^|,;.!]+?)(?= (?:on|at|in|for|with|from|to|and|then)\b| ?[|,;.!]|$)`;
const TREK_PATTERN = buildPattern`^${TREK_WORD}$`;
const ALONG_PATTERN = buildPattern`^(?:along|up|down)$`;
/** Words that describe a trek without naming it. */
const TREK_ADJECTIVE_PATTERN = new RegExp(
  buildPattern`\b(?:an?|the|my|our|some|to|me|us|and|is|are|like|need|take|any|first|one|multi|day|week|nights?|overnight|sunset|easy|moderate|hard|tough|gentle|short|long|quick|big|small|little|light|nice|good|fun|chill|casual|local|nearby|annual|beginners?|kids?|dog|girls|boys|lads|friends|couples|group|team|office|company|work|club|school|college|charity|birthday|photo\w*|waterfall|river|ridge|summit|wild\w*|love|\w+(?:ly|ing|ful|ous|ive|ic|ed|est))\b(?:'s?)?`,
  'gi',
);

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

/**
 * Makes `phrase`, the words before "trek", a location if the text has no other. An unknown name
 * then gets a question, instead of a trek somewhere else.
 */
function markTrekLocation(mentions: PlaceMention[], phrase: string): PlaceMention[] {
  const text = phrase.replace(TREK_ADJECTIVE_PATTERN, '').replace(EDGE_PATTERN, '');
  if (!text || mentions.some(({ role }) => role === 'location' || role === 'destination'))
    return mentions;
  return mentions.map((mention) =>
    mention.role === 'bare' && mention.text === phrase ? { role: 'location', text } : mention,
  );
}

/** Splits what is left of the text into the phrases that can name places. */
export function readPlaceMentions(scanner: Scanner): PlaceMention[] {
  // `split` puts each separator between the phrases around it.
  const parts = scanner.text.replace(INFINITIVE_PATTERN, ';').split(SEPARATOR_PATTERN);
  const getRole = (separator = ''): MentionRole =>
    ROLE_PATTERNS.find(([, expression]) => expression.test(separator))?.[0] ?? 'bare';
  const getPhrase = (index: number): string => parts[index]?.replace(EDGE_PATTERN, '') ?? '';

  const mentions = parts.flatMap((_, index): PlaceMention[] => {
    const text = getPhrase(index);
    if (index % 2 === 1 || !/\p{L}/u.test(text) || HOME_PATTERN.test(text)) return [];
    const separator = parts[index - 1] ?? '';
    // "In a camper" names no place.
    if (/^in an? /i.test(separator + parts[index]) && !findLandscape(text)) return [];
    // "Munich - Venice" is a route.
    if (separator === ' - ' && getPhrase(index - 2) !== '') return [{ role: 'destination', text }];
    if (ALONG_PATTERN.test(separator) && findLandscape(text)) return [{ role: 'via', text }];
    return [{ role: getRole(separator), text }];
  });
  const trekWordIndex = parts.findIndex((part) => TREK_PATTERN.test(part));
  // A consumed phrase, as in "Rajgad night trek", can stand between the name and the trek word.
  const hasGap = !getPhrase(trekWordIndex - 1) && parts[trekWordIndex - 2]?.startsWith(MASK);
  return markTrekLocation(mentions, getPhrase(trekWordIndex - (hasGap ? 3 : 1)));
}
