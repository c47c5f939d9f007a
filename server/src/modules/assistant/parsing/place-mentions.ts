import { findLandscape } from './landscape.ts';
import { buildGlobalPattern, buildPattern, joinAlternatives, joinWords } from './patterns.ts';
import { getRole, splitPhrases, type MentionRole } from './place-separators.ts';
import { TREK_WORD } from './plan-type.ts';
import { MASK, type Scanner } from './scanner.ts';

export interface PlaceMention {
  role: MentionRole;
  text: string;
}

const LEADING_FILLER_PATTERN = buildPattern`^(?:[\s,&-]|(?:and|an?|do|doing)\b)+`;
const TRAILING_FILLER = joinWords('and, a, an, the, of, or, about, cbd, city centre, city center');
const TRAILING_FILLER_PATTERN = buildPattern`(?:[\s,&-]|\b${TRAILING_FILLER}){1,20}$`;

const NON_NAME = joinWords(`
  city, town, home, home-town, home city, here, there, place, house, flat, office, work, ours,
  mine, yours, campus, college, uni, school, hostel, hotel, station, airport, early, late, earlier,
  later, asap, time, point, sharp, first thing, north, south, east, west, total, person, advance,
  case, cash, general`);
/** What follows a preposition without naming a town. */
const NON_NAME_PATTERN = buildPattern`^(?:the |my |our )?${NON_NAME}$`;
const RESIDENCE = joinAlternatives(
  String.raw`(?:my|our|his|her|their) [\w']+(?: place| house| flat)?`, // "my sister's"
  String.raw`[\w']+s (?:place|house|flat)`, // "Tom's place"
  `${joinWords('mum, mom, dad, nan, gran, grandma, grandpa, parent, in-law')}'?s?`,
  `the ${joinWords('cabin, cottage, airbnb, villa, campsite, farm, wedding, game, match, festival')}`,
);
const RESIDENCE_PATTERN = buildPattern`^${RESIDENCE}$`;
const TREK_PATTERN = buildPattern`^${TREK_WORD}$`;
const ON_THE_WAY_PATTERN = buildPattern`^on (?:the|our) way\b`;
const ALONG_PATTERN = buildPattern`^(?:along|up|down)$`;
const TREK_DESCRIPTION = joinWords(`
  a, an, the, my, our, some, to, me, us, and, is, are, like, love, need, take, any, first, one,
  multi, day, week, night, nights, overnight, sunset, easy, moderate, hard, tough, gentle, short,
  long, quick, big, small, little, light, nice, good, fun, chill, casual, local, nearby, annual,
  beginner, beginners, kid, kids, dog, girls, boys, lads, friends, couples, group, team, office,
  company, work, club, school, college, charity, birthday, photo, photography, waterfall, river,
  ridge, summit, wild, wildlife, wildflower, wilderness`);
const ADJECTIVE = String.raw`\w+(?:ly|ing|ful|ous|ive|ic|ed|est)`;
/** Words that describe a trek without naming it. */
const TREK_ADJECTIVE_PATTERN = buildGlobalPattern`\b(?:${TREK_DESCRIPTION}|${ADJECTIVE})\b(?:'s?)?`;

function trimFillers(phrase: string): string {
  return phrase.replace(LEADING_FILLER_PATTERN, '').replace(TRAILING_FILLER_PATTERN, '');
}

/**
 * Makes `phrase`, the words before "trek", a location if the text has no other. An unknown name
 * then gets a question, instead of a trek somewhere else.
 */
function markTrekLocation(mentions: PlaceMention[], phrase: string): PlaceMention[] {
  const text = trimFillers(phrase.replace(TREK_ADJECTIVE_PATTERN, ''));
  if (!text || mentions.some(({ role }) => role === 'location' || role === 'destination'))
    return mentions;
  return mentions.map((mention) =>
    mention.role === 'bare' && mention.text === phrase ? { role: 'location', text } : mention,
  );
}

/** Splits what is left of the text into the phrases that can name places. */
export function readPlaceMentions(scanner: Scanner, isTrek: boolean): PlaceMention[] {
  const parts = splitPhrases(scanner.text);
  const getPhrase = (index: number): string => trimFillers(parts[index] ?? '');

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
