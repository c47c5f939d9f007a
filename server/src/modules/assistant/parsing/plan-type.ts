import type { PlanType } from '../schemas.ts';
import type { Scanner } from './scanner.ts';
import { buildPattern } from './vocabulary.ts';

export const CONFERENCE_WORD =
  '(?:conference|symposium|convention|congress|(?<!the |to )summit(?! (?:trek|hike|of)))';
export const WORKSHOP_WORD = `(?:${CONFERENCE_WORD}|work ?shops?|(?<!of |golf )course|(?:master)?class(?:es)?(?! (?:trip|reunion))|seminar|training(?! hike)|boot ?camp|hackathon|lessons?|tutorial)`;
export const TREK_WORD =
  '(?:trek(?:s|king)?|treck|hik(?:es?|ing)|backpacking|(?:bush|hill ?)?walk(?:ing)?|tramp(?:ing)?|hut[ -]to[ -]hut|climb(?:ing)?)';
export const ROAD_TRIP_WORD =
  '(?:road[ -]?trip(?:ping)?|roadie|(?:self-)?driv(?:e|ing)|rid(?:e|ing)|by car|(?:car|bike|motorbike|motorcycle|camper ?van|van|rv) (?:trip|tour))';
export const JOURNEY_WORD = '(?:trip|getaway|tour(?:ing)?|escape|journey|excursion|safari)';

const TYPE_PATTERNS: [PlanType, RegExp][] = [
  ['workshop', buildPattern`\b(?:${TREK_WORD} |${ROAD_TRIP_WORD} )?${WORKSHOP_WORD}\b`],
  ['trek', buildPattern`\b${TREK_WORD}\b(?! tour)`],
  ['roadTrip', buildPattern`\b${ROAD_TRIP_WORD}\b`],
  [
    'family',
    buildPattern`\bfamily (?:reunion|gathering|get-together|dinner|lunch|picnic|holiday|vacation|weekend|visit|day|christmas|party)\b`,
  ],
  [
    'other',
    buildPattern`\b(?:(?<!for |after |before )(?:dinner|lunch|brunch)|party(?! of)|wedding|picnic|bbq|barbecue|reunion|concert|festival|(?:games?|movie|quiz) night|drinks|potluck|housewarming|offsite|retreat|fly(?:ing)?|flight)\b(?! (?:${TREK_WORD}|${ROAD_TRIP_WORD}))`,
  ],
];
const JOURNEY_PATTERN = buildPattern`\b(?:${JOURNEY_WORD}|one[ -]way|via|and back|from [a-z]+)\b|^[^\d]{2,30} to [a-z]|^(?:[^\d\s|]+(?: [^\d\s|]+)? - ){2}[a-z]`;
const LESSON_PATTERN = buildPattern`\b(?:beginners?|intro(?:duction)? to|learn(?:ing)?|teach(?:ing)?|cohort)\b`;
const FAMILY_PATTERN = buildPattern`\bfamily\b`;
const ONE_WAY_PATTERN = buildPattern`\b(?:one[ -]?way|no return|not coming back|fly(?:ing)? (?:back|home))\b`;
const ROUND_TRIP_PATTERN = buildPattern`\b(?:round[ -]?trip|return trip|(?:there )?and (?:back|return)|loop)\b`;

/** Returns the type that the text names first. */
export function findStatedType(text: string): PlanType | undefined {
  return TYPE_PATTERNS.map(([type, expression]) => ({ type, index: text.search(expression) }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)[0]?.type;
}

/** For a text that names no type and comes with no hint. */
export function inferType(text: string): PlanType {
  if (LESSON_PATTERN.test(text)) return 'workshop';
  if (JOURNEY_PATTERN.test(text)) return 'roadTrip';
  return FAMILY_PATTERN.test(text) ? 'family' : 'other';
}

export function readIsRoundTrip(scanner: Scanner): boolean | undefined {
  if (scanner.consume(ONE_WAY_PATTERN)) return false;
  return scanner.consume(ROUND_TRIP_PATTERN) ? true : undefined;
}
