import type { PlanType } from '../schemas.ts';
import { MASK, type Scanner } from './scanner.ts';
import { buildGlobalPattern, buildPattern, MONTH, WEEKDAY } from './vocabulary.ts';

export const CONFERENCE_WORD =
  '(?:conference|symposium|convention|congress|(?<!the |to )summit(?! (?:trek|hike|of)))';
export const WORKSHOP_WORD = `(?:${CONFERENCE_WORD}|work ?shops?|(?<!of |golf )course|(?:master)?class(?:es)?(?! (?:trip|reunion))|seminar|training(?! hike)|boot ?camp|hackathon|lessons?|tutorial)`;
export const TREK_WORD =
  '(?:trek(?:s|king)?|ramble|hik(?:es?|ing)|backpacking|(?:bush|hill ?)?walk(?:ing)?|tramp(?:ing)?|hut[ -]to[ -]hut|climb(?:ing)?)';
export const ROAD_TRIP_WORD =
  '(?:road[ -]?trip(?:ping)?|roadie|(?:self-)?driv(?:e|ing)|rid(?:e|ing)|by car|(?:car|bike|motorbike|motorcycle|camper ?van|van|rv) (?:trip|tour))';
export const JOURNEY_WORD = '(?:trip|getaway|tour(?:ing)?|escape|journey|excursion|safari)';

const OCCASION_WORD =
  '(?:(?<!for |after |before )(?:dinner|lunch|brunch)|party(?! of)|wedding|picnic|bbq|barbecue|braai|reunion|concert|festival|(?:games?|movie|film|poker) night|quiz|karaoke|book club|(?:house|flat|team|planning) meeting|drinks|potluck|housewarming|(?:hen|stag|bachelor(?:ette)?)(?= (?:do|weekend|night))|(?:baby|bridal) shower|offsite|team[ -]building|retreat)';
const ACTIVITY_WORD = `(?:${TREK_WORD}|${WORKSHOP_WORD}|${OCCASION_WORD})`;

const TYPE_PATTERNS: [PlanType, RegExp][] = [
  ['workshop', buildPattern`\b(?:${TREK_WORD} |${ROAD_TRIP_WORD} )?${WORKSHOP_WORD}\b`],
  [
    'trek',
    buildPattern`\b(?:${TREK_WORD}|on foot|trail ?head|scramble|munros?|hikers|trekkers|climbers|stroll|\d+[ -]miler|[12]?\d[ -]?(?:mile|km?) (?:circular|loop))\b(?! tour)`,
  ],
  ['roadTrip', buildPattern`\b${ROAD_TRIP_WORD}\b`],
  [
    'family',
    buildPattern`\bfamily (?:reunion|gathering|get[ -]?together|dinner|lunch|picnic|holiday|vacation|weekend|visit|day(?! trip)|christmas|party)\b`,
  ],
  [
    'other',
    buildPattern`(?<!\b${JOURNEY_WORD}\b(?! planning| reunion).*)\b${OCCASION_WORD}\b(?! (?:${TREK_WORD}|${ROAD_TRIP_WORD}))`,
  ],
];
/** A type's word in another sense, or for a side activity. */
const INCIDENTAL_PATTERNS = [
  // "Of course", "first class", "after training", "driving lesson done"
  buildGlobalPattern`\b(?:(?:main|three|\d)[ -]course|(?:business|world|sleeper)[ -]class|class of \d+|training for (?:the|an?|my|our)|(?:after|before|skipping|from) (?:my |our |the )?${WORKSHOP_WORD}|(?:\w+ )?${WORKSHOP_WORD} (?:is |are )?(?:done|finished|mates|friends))\b`,
  // "Toy drive", "need a ride", "climbing gym", "walk-ins"
  buildGlobalPattern`\b(?:(?:toy|blood|food|book|coat|donation|clean ?-?up|plantation|test|google|marine) drive|drive[ -]in (?:movie|cinema)|(?:need|needs|get) a ride|(?:indoor|gym) climbing|climbing (?:gym|wall)|walk-ins?|walk ins|(?:hiking|walking|trekking) (?:boots|shoes|gear)|(?:hiking|walking|trekking|riding) (?:club|group)(?= ${OCCASION_WORD}))\b`,
  // "Maybe some hiking", "dinner on the way"
  buildGlobalPattern`(?<=\b(?:to|${JOURNEY_WORD}) .*)\b(?:(?:maybe|might|bit of|a little|and some|with some)(?: do| go| an?| some| short| small)* ${ACTIVITY_WORD}|${ACTIVITY_WORD}(?= (?:on the way|en route|(?:when|once|while) we)))\b`,
];
const PUBLIC_TRANSPORT_PATTERN = buildPattern`\b(?:(?:fly(?:ing)?|flights?)(?! (?:back|home|fishing))|by (?:train|rail|plane|air|ferry|boat)|train (?:to|from|trip)|(?:taking|take|getting|on) the train|eurostar|shinkansen|ktx|tgv|amtrak|(?:bullet|night|sleeper|overnight) train)\b`;
const JOURNEY_PATTERN = buildPattern`\b(?:${JOURNEY_WORD}(?! room)|one[ -]way|and back|\d+ (?:cars|bikes))\b`;
const NOT_A_DATE = String.raw`(?!(?:${MONTH}|${WEEKDAY}|next|this|today|tomorrow|now|noon|the \d+\w*)\b)`;
/** The shape of a route, which other phrases have too, as in "something to eat". */
const ROUTE_PATTERN = buildPattern`\b(?:via|from ${NOT_A_DATE}[a-z]+)\b|^[^\d]{2,30} to ${NOT_A_DATE}[a-z]|^(?:[^\d\s|]+(?: [^\d\s|]+)? - ){2}[a-z]`;
const LESSON_PATTERN = buildPattern`\b(?:beginners?|intro(?:duction)? to|learn(?:ing)?|teach(?:ing)?|cohort|(?<!(?:jam|gaming|gym|drinking|cleaning|planning) )sessions?|webinar|taster|intensive|certification|atelier|lectures?|life drawing|101)\b`;
const FAMILY_PATTERN = buildPattern`\b(?:family(?![ -]friendly)|(?:mum|mom|dad|nan|nana|nani|dadi|gran|granny|grandma|grandpa|grandad|abuel[ao]|nonn[ao]|oma|opa|amma|appa|papa|mama|mother|father|grandmother|grandfather|aunt|auntie|aunty|uncle)(?:'?s)?|(?:grand)?parents|in[ -]?laws|relatives)\b`;
const ONE_WAY_PATTERN = buildPattern`\b(?:one[ -]?way|no return|not coming back|fly(?:ing)? (?:back|home))\b`;
const ROUND_TRIP_PATTERN = buildPattern`\b(?:round[ -]?trip|return trip|(?:there )?and (?:back|return)|loop)\b`;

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
  if (ROUTE_PATTERN.test(text)) return { type: 'roadTrip', typeWithoutRoute };
  return namedTrek ? { type: 'trek' } : { type: gatheringType, typeWithoutRoute };
}

export function readIsRoundTrip(scanner: Scanner): boolean | undefined {
  if (scanner.consume(ONE_WAY_PATTERN)) return false;
  return scanner.consume(ROUND_TRIP_PATTERN) ? true : undefined;
}
