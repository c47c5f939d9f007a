import type { PlanType } from '../schemas.ts';
import {
  buildGlobalPattern,
  buildPattern,
  buildWordPattern,
  joinAlternatives,
  joinWords,
  restrictPhrase,
} from './patterns.ts';
import { MASK, type Scanner } from './scanner.ts';
import { MONTH, WEEKDAY } from './vocabulary.ts';

export const CONFERENCE_WORD = joinAlternatives(
  joinWords('conference, symposium, convention, congress'),
  restrictPhrase('summit', { notAfter: 'the|to', notBefore: 'trek|hike|of' }),
);
export const WORKSHOP_WORD = joinAlternatives(
  CONFERENCE_WORD,
  joinWords('work-shop, work-shops, seminar, boot-camp, hackathon, lesson, lessons, tutorial'),
  restrictPhrase('course', { notAfter: 'of|golf' }),
  restrictPhrase('(?:master)?class(?:es)?', { notBefore: 'trip|reunion' }),
  restrictPhrase('training', { notBefore: 'hikes?' }),
);
export const TREK_WORD = joinWords(`
  trek, treks, trekking, ramble, hike, hikes, hiking, backpacking, walk, walking, bushwalk,
  bushwalking, hill-walk, hill-walking, tramp, tramping, hut-to-hut, climb, climbing`);
export const ROAD_TRIP_WORD = joinAlternatives(
  joinWords('road-trip, road-tripping, roadie, drive, driving, self-drive, ride, riding, by car'),
  `${joinWords('car, bike, motorbike, motorcycle, camper-van, van, rv')} (?:trip|tour)`,
);
export const JOURNEY_WORD = joinWords(
  'trip, getaway, tour, touring, escape, journey, excursion, safari',
);

const OCCASION_WORD = joinAlternatives(
  joinWords(`
    wedding, picnic, bbq, barbecue, braai, reunion, concert, festival, quiz, karaoke, book club,
    game night, games night, movie night, film night, poker night, house meeting, flat meeting,
    team meeting, planning meeting, drinks, potluck, housewarming, baby shower, bridal shower,
    offsite, team-building, retreat`),
  restrictPhrase('dinner|lunch|brunch', { notAfter: 'for|after|before' }),
  restrictPhrase('party', { notBefore: 'of' }),
  restrictPhrase('hen|stag|bachelor|bachelorette', { before: 'do|weekend|night' }),
);
const ACTIVITY_WORD = joinAlternatives(TREK_WORD, WORKSHOP_WORD, OCCASION_WORD);
const TREK_CUE = joinAlternatives(
  TREK_WORD,
  joinWords('on foot, trail-head, scramble, munro, munros, hikers, trekkers, climbers, stroll'),
  String.raw`\d+[ -]miler`,
  String.raw`[12]?\d[ -]?(?:mile|km?) (?:circular|loop)`, // "12 km loop"
);
/** In "a trip to Goa for a wedding", the occasion is only the reason for the journey. */
const NO_EARLIER_JOURNEY = String.raw`(?<!\b${JOURNEY_WORD}\b(?! planning| reunion).*)`;
const MAIN_OCCASION = restrictPhrase(OCCASION_WORD, {
  notBefore: `${TREK_WORD}|${ROAD_TRIP_WORD}`,
});
const FAMILY_OCCASION = joinWords(`
  reunion, gathering, get-together, dinner, lunch, picnic, holiday, vacation, weekend, visit,
  christmas, party`);

const TYPE_PATTERNS: [PlanType, RegExp][] = [
  ['workshop', buildPattern`\b(?:${TREK_WORD} |${ROAD_TRIP_WORD} )?${WORKSHOP_WORD}\b`],
  ['trek', buildPattern`\b${TREK_CUE}\b(?! tour)`],
  ['roadTrip', buildPattern`\b${ROAD_TRIP_WORD}\b`],
  ['family', buildPattern`\bfamily (?:${FAMILY_OCCASION}|day(?! trip))\b`],
  ['other', buildPattern`\b${MAIN_OCCASION}\b${NO_EARLIER_JOURNEY}`],
];

const DRIVE_PURPOSE = joinWords(
  'toy, blood, food, book, coat, donation, clean-up, plantation, test, google, marine',
);
const TENTATIVE_WORD = joinWords('maybe, might, bit of, a little, and some, with some');
const AFTER_JOURNEY = String.raw`(?<=\b(?:to|${JOURNEY_WORD}) .*)`;
/** A type's word in another sense, or for a side activity. */
const INCIDENTAL_PATTERNS = [
  String.raw`(?:main|three|\d)[ -]course`,
  '(?:business|world|sleeper)[ -]class',
  String.raw`class of \d+`,
  'training for (?:the|an?|my|our)',
  `(?:after|before|skipping|from) (?:my |our |the )?${WORKSHOP_WORD}`, // "after class"
  `(?:[a-z]+ )?${WORKSHOP_WORD} (?:is |are )?(?:done|finished|mates|friends)`, // "driving lesson done"
  `${DRIVE_PURPOSE} drive`,
  joinWords(`
    drive-in movie, drive-in cinema, need a ride, needs a ride, get a ride, walk-ins,
    indoor climbing, gym climbing, climbing gym, climbing wall`),
  'walk-in',
  '(?:hiking|walking|trekking) (?:boots|shoes|gear)',
  restrictPhrase('(?:hiking|walking|trekking|riding) (?:club|group)', { before: OCCASION_WORD }),
  `${TENTATIVE_WORD}(?: do| go| an?| some| short| small)* ${ACTIVITY_WORD}${AFTER_JOURNEY}`, // "maybe some hiking"
  restrictPhrase(ACTIVITY_WORD, { before: 'on the way|en route|(?:when|once|while) we' }) +
    AFTER_JOURNEY,
].map((phrase) => buildGlobalPattern`\b${phrase}\b`);

const PUBLIC_TRANSPORT_WORD = joinWords(`
  by train, by rail, by plane, by air, by ferry, by boat, train to, train from, train trip,
  take the train, taking the train, getting the train, on the train, bullet train, night train,
  sleeper train, overnight train, eurostar, shinkansen, ktx, tgv, amtrak`);
const OUTBOUND_FLIGHT = restrictPhrase('fly|flying|flights?', { notBefore: 'back|home|fishing' });
const PUBLIC_TRANSPORT_PATTERN = buildPattern`\b(?:${OUTBOUND_FLIGHT}|${PUBLIC_TRANSPORT_WORD})\b`;
const JOURNEY_PATTERN = buildPattern`\b(?:${JOURNEY_WORD}(?! room)|one[ -]way|and back|\d+ (?:cars|bikes))\b`;
const NAME_START = String.raw`(?!(?:${MONTH}|${WEEKDAY}|next|this|today|tomorrow|now|noon|the \d\w*)\b)[a-z]`;
/** The shapes of a route, which other phrases have too, as in "something to eat". */
const ROUTE_PATTERNS = [
  buildPattern`\bvia\b`,
  buildPattern`\bfrom ${NAME_START}`, // "from Leeds"
  buildPattern`^\D{2,30} to ${NAME_START}`, // "Leeds to York"
  buildPattern`^(?:[^\d\s|]+(?: [^\d\s|]+)? - ){2}[a-z]`, // "Leeds - York - Whitby"
];
const LESSON_WORD = joinWords(`
  beginner, beginners, intro to, introduction to, learn, learning, teach, teaching, cohort,
  webinar, taster, intensive, certification, atelier, lecture, lectures, life drawing, 101`);
const TAUGHT_SESSION = restrictPhrase('sessions?', {
  notAfter: 'jam|gaming|gym|drinking|cleaning|planning',
});
const LESSON_PATTERN = buildPattern`\b(?:${LESSON_WORD}|${TAUGHT_SESSION})\b`;
const RELATIVE = joinWords(`
  mum, mom, dad, nan, nana, nani, dadi, gran, granny, grandma, grandpa, grandad, abuela, abuelo,
  nonna, nonno, oma, opa, amma, appa, papa, mama, mother, father, grandmother, grandfather, aunt,
  auntie, aunty, uncle, parents, grandparents, in-laws, relatives`);
const FAMILY_PATTERN = buildPattern`\b(?:family(?![ -]friendly)|${RELATIVE}s?)\b`;
const ONE_WAY_PATTERN = buildWordPattern(
  'one-way, no return, not coming back, fly back, flying back, fly home, flying home',
);
const ROUND_TRIP_PATTERN = buildWordPattern(
  'round-trip, return trip, there and back, and back, and return, loop',
);

export interface TypeReading {
  type: PlanType;
  /** Set if the places decide: the event is a road trip if they form a route, and else of this type. */
  typeWithoutRoute?: PlanType;
  /** The text names an occasion, such as a dinner, so only a complete route makes it a road trip. */
  hasOccasion?: boolean;
}

/** Returns the type that the text names first. */
function findStatedType(text: string): PlanType | undefined {
  const relevantText = INCIDENTAL_PATTERNS.reduce(
    (remainder, expression) => remainder.replace(expression, MASK),
    text,
  );
  return TYPE_PATTERNS.map(([type, expression]) => ({
    type,
    index: relevantText.search(expression),
  }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)[0]?.type;
}

/** Weighs the evidence from the strongest to the weakest. `namedTrek` is the catalogue's match. */
export function readType(
  text: string,
  typeHint: PlanType | undefined,
  namedTrek: { isTrail: boolean } | undefined,
): TypeReading {
  const gatheringType = FAMILY_PATTERN.test(text) && typeHint !== 'other' ? 'family' : 'other';
  const usesPublicTransport = PUBLIC_TRANSPORT_PATTERN.test(text);
  const statedType = findStatedType(text);
  if (statedType === 'other') {
    const typeWithoutRoute = usesPublicTransport ? undefined : gatheringType;
    return { type: gatheringType, typeWithoutRoute, hasOccasion: true };
  }
  // In "Routeburn, driving from Queenstown", the drive only leads to the trek.
  if (statedType === 'roadTrip' && namedTrek && !/road[ -]?trip/i.test(text))
    return { type: statedType, typeWithoutRoute: 'trek' };
  const knownType = statedType ?? (namedTrek?.isTrail ? 'trek' : typeHint);
  if (knownType) return { type: knownType };

  const typeWithoutRoute = namedTrek ? 'trek' : gatheringType;
  if (usesPublicTransport) return { type: typeWithoutRoute };
  if (!namedTrek && LESSON_PATTERN.test(text)) return { type: 'workshop' };
  if (JOURNEY_PATTERN.test(text))
    return { type: 'roadTrip', typeWithoutRoute: namedTrek && typeWithoutRoute };
  if (ROUTE_PATTERNS.some((expression) => expression.test(text)))
    return { type: 'roadTrip', typeWithoutRoute };
  return namedTrek ? { type: 'trek' } : { type: gatheringType, typeWithoutRoute };
}

export function readIsRoundTrip(scanner: Scanner): boolean | undefined {
  if (scanner.consume(ONE_WAY_PATTERN)) return false;
  return scanner.consume(ROUND_TRIP_PATTERN) ? true : undefined;
}
