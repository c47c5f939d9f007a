import type { Landscape } from '../../geo/index.ts';
import { JOURNEY_WORD, ROAD_TRIP_WORD, TREK_WORD, WORKSHOP_WORD } from './plan-type.ts';
import { MASK, type Scanner } from './scanner.ts';
import { buildGlobalPattern, buildPattern } from './vocabulary.ts';

/**
 * `location` follows "in" or "around". `bare` has no preposition, as in "Tuscany road trip". `next`
 * follows "then" and `stop` precedes "on the way": both are often activities and not places.
 */
type MentionRole =
  'origin' | 'destination' | 'via' | 'next' | 'stop' | 'location' | 'venue' | 'bare';

export interface PlaceMention {
  role: MentionRole;
  text: string;
}

const ROLE_WORDS: [MentionRole, string][] = [
  [
    'origin',
    "from|ex|out of|(?:start(?:s|ing)?|begin(?:s|ning)?|based|live|land(?:ing)?|we're|we are|i'?m|i am) (?:in|at)|leav(?:e|ing)(?! for| drinks| party| do\\b)|depart(?:s|ing|ure)?|fly(?:ing)? into|pickup|starting",
  ],
  [
    'destination',
    'to|towards?|into|(?:end|finish)(?:s|ing)? (?:in|at)|(?:leav(?:e|ing)|head(?:ing)?) for',
  ],
  [
    'via',
    'via|thr(?:ough|u)|(?:stop(?:s|ping|over)?|overnight)(?: off| over)? (?:in|at|by)|passing',
  ],
  ['next', 'then'],
  ['stop', 'stop|halt'],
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
const STOP_WORD = `${TREK_WORD}|${ROAD_TRIP_WORD}|${JOURNEY_WORD}|${WORKSHOP_WORD}|circuit|with|for|on|over|by|then|but|because|so|where|when|hey|hello|(?:can|could|would) (?:you|we)|help (?:me|us)|please|maybe|sometime|start|returning|back|coming|we|we'd|we'll|i|i'd|i'll|let's|lets|plan|planning|organi[sz]e|want|wanna|gonna|go|going|head|heading|(?:long )?weekend|holiday|vacation|camping|between|until|during|every|this|next|only|thinking(?: of| about)?|how about|what about|reach(?:ing)?|instead|till?|we're`;
/** A hyphen joins the words of a name, as in "Stow-on-the-Wold". */
const SEPARATOR_PATTERN = buildPattern`((?<![-'])\b(?:${ROLE_WORDS.map(([, words]) => words).join('|')}|${STOP_WORD})\b(?![-'])|[|;:!?()"]+|(?<!\b(?:st|ste|mt|ft|[a-z]))\.| - )`;
const INFINITIVE_PATTERN = new RegExp(
  buildPattern`\b(?:want|wants|like|love|need|plan|planning|hoping|looking|have|trying) to\b`,
  'gi',
);
/** In "to split the bills", "to" starts a purpose, and Split is not the destination. */
const PURPOSE_PATTERN = buildGlobalPattern`\b(?:to|and) (?:be|do|get|have|make|take|sort|discuss|decide|celebrate|watch|eat|catch|beat|talk|help|play|buy|bring|grab|pay|chill|relax|say|try|come|join|stay|check|pick|drop|meet|welcome|mark|unwind|recharge|escape|enjoy|swim|surf|ski|shop|camp|find|look|spend|attend|save|keep|show|surprise|return|sleep|rest|drink|(?:split|settle)(?= (?:the|up|bills?|costs?|rent)\b))\b|\bsplit(?:ting)? (?:the |\|+ )?(?:bills?|costs?|rent|fuel|petrol|gas|\d+ ways|equally|evenly)\b`;
/** The "in" of "we are students in Heidelberg". */
const HOME_TOWN_PATTERN = buildPattern`(?<=\b(?:we're|we are|i'?m|i am)(?: (?!\w+ing\b|(?:to|at|for|off|based)\b)[\w|]+){0,2} (?:\|+|students?|friends|all|both) )in\b`;
const EDGE_PATTERN = new RegExp(
  buildPattern`^(?:[\s,&-]|(?:and|an?|do|doing)\b)+|(?:[\s,&-]|\b(?:and|an?|the|of|or|cbd|city cent(?:re|er)))+$`,
  'gi',
);
/** What follows a preposition without naming a town. */
const NON_NAME_PATTERN = buildPattern`^(?:(?:the|my|our) )?(?:city|town|home|hometown|home (?:town|city)|here|place|house|flat|office|work|ours|mine|yours|campus|college|uni|school|hostel|hotel|station|airport|early|late|earlier|later|asap|time|point|sharp|first thing|north|south|east|west|there|total|person|advance|case|cash|general)$`;
/** Somebody's home, as in "my sister's" or "Tom's place". */
const RESIDENCE_PATTERN = buildPattern`^(?:(?:my|our|his|her|their) [\w']+(?: place| house| flat)?|[\w']+s (?:place|house|flat)|(?:m[ou]m|dad|nan|gran|grandma|grandpa|parent|in-?law)'?s?|the (?:cabin|cottage|airbnb|villa|campsite|farm|wedding|game|match|festival))$`;
const MEETUP_PATTERN = buildPattern`(?:\b(?<!(?:house|flat|team|club|planning|family|annual) )(?:meet(?:ing)?(?:[ -]?up)?(?: point)?|pick[ -]?up)[ |:]+(?:is )?(?:at|outside|in front of|in(?! the (?:morning|evening))) |\b(?:assembl[ey]|reporting|meeting point)[ |:]+(?:at |is )?(?!time\b| ))([^|,;.!]+?)(?= (?:on|at|in|for|with|from|to|and|then)\b| ?[|,;.!]|$)`;
const TREK_PATTERN = buildPattern`^${TREK_WORD}$`;
const ON_THE_WAY_PATTERN = buildPattern`^on (?:the|our) way\b`;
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
export function readPlaceMentions(scanner: Scanner, isTrek: boolean): PlaceMention[] {
  // `split` puts each separator between the phrases around it.
  const parts = scanner.text
    .replace(INFINITIVE_PATTERN, ';')
    .replace(PURPOSE_PATTERN, ';')
    .replace(HOME_TOWN_PATTERN, 'based in')
    .split(SEPARATOR_PATTERN);
  const getRole = (separator = ''): MentionRole =>
    ROLE_PATTERNS.find(([, expression]) => expression.test(separator))?.[0] ?? 'bare';
  const getPhrase = (index: number): string => parts[index]?.replace(EDGE_PATTERN, '') ?? '';

  const mentions = parts.flatMap((_, index): PlaceMention[] => {
    const text = getPhrase(index);
    if (index % 2 === 1 || !/\p{L}/u.test(text) || NON_NAME_PATTERN.test(text)) return [];
    const separator = parts[index - 1] ?? '';
    // "In a camper" and "to a wedding" name no place.
    if (/^(?:in|to) an? /i.test(separator + parts[index]) && !findLandscape(text)) return [];
    // "Munich - Venice" is a route.
    if (separator === ' - ' && getPhrase(index - 2) !== '') return [{ role: 'destination', text }];
    if (ALONG_PATTERN.test(separator) && findLandscape(text)) return [{ role: 'via', text }];
    const role = getRole(separator);
    if (role !== 'venue' && RESIDENCE_PATTERN.test(text)) return [];
    // In "from my place in Pune", the town takes the role of the residence.
    const previousPhrase = getPhrase(index - 2);
    const previousRole = getRole(parts[index - 3]);
    const locatesResidence =
      /^in$/i.test(separator) &&
      (previousRole === 'origin' || previousRole === 'destination') &&
      (RESIDENCE_PATTERN.test(previousPhrase) || NON_NAME_PATTERN.test(previousPhrase));
    if (locatesResidence) return [{ role: previousRole, text }];
    const isOnTheWay =
      role !== 'origin' &&
      role !== 'destination' &&
      ON_THE_WAY_PATTERN.test(parts.slice(index + 1).join(''));
    return [{ role: isOnTheWay ? 'stop' : role, text }];
  });
  if (!isTrek) return mentions;

  const trekWordIndex = parts.findIndex((part) => TREK_PATTERN.test(part));
  // A consumed phrase, as in "Rajgad night trek", can stand between the name and the trek word.
  const hasGap = !getPhrase(trekWordIndex - 1) && parts[trekWordIndex - 2]?.startsWith(MASK);
  return markTrekLocation(mentions, getPhrase(trekWordIndex - (hasGap ? 3 : 1)));
}
