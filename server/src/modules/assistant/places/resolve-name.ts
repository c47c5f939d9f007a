import type { ServerContext } from '../../../context.ts';
import { ValidationError } from '../../../http/errors.ts';
import {
  calculateDistanceM,
  findNaturalOrAdminRegion,
  findTouringRegion,
  foldText,
  getAdminRegion,
  listHighlights,
  listNamedPlaces,
  type Coordinates,
  type Landscape,
  type Region,
  type Town,
} from '../../geo/index.ts';
import { findLandscape } from '../parsing/landscape.ts';
import { isCity } from './appeal.ts';
import { getRemainder, isPossibleName, listEndings, listNameVariants } from './name-variants.ts';
import { expandNickname } from './nicknames.ts';

/** The best match must lead by this score, or the user is asked. 1 is a tenfold population. */
const MIN_SCORE_LEAD = 1.3;
const HIGHLIGHT_BONUS = 1.5;
const USER_TIMEZONE_BONUS = 0.8;
/** Matches this close together are parts of one place, so the choice does not matter. */
const SAME_PLACE_DISTANCE_M = 40_000;
/** A less important town yields its name to a region, as Andes in Colombia does. */
const MIN_DOMINANT_IMPORTANCE = 6;
/** A smaller town needs a preposition to be told from an ordinary word. */
const MIN_UNMARKED_IMPORTANCE = 6.3;
const MAX_SMALL_TOWN_DISTANCE_M = 1_500_000;
/** In a list, a name closer than this to the one before it is a district of that town. */
const MIN_LISTED_STOP_DISTANCE_M = 25_000;
const MAX_OPTION_COUNT = 5;
const MAX_NAME_COUNT = 30;

export interface ResolveOptions {
  near?: Coordinates;
  timezone: string;
  /** For a phrase without a preposition. Skips the slow look-up of natural regions and counties. */
  isWellKnownOnly?: boolean;
}

export type Resolution =
  | { kind: 'town'; town: Town; isHighlight: boolean }
  | { kind: 'region'; region: Region }
  | { kind: 'landscape'; landscape: Landscape }
  | { kind: 'ambiguous'; towns: Town[] };

/** Whether `town` is far from `near`, or without one on another continent than the user. */
function isRemoteTown(town: Town, { near, timezone }: ResolveOptions): boolean {
  if (near) return calculateDistanceM(near, town) > MAX_SMALL_TOWN_DISTANCE_M;
  const [continent, city] = timezone.split('/');
  return city !== undefined && !town.timezone.startsWith(`${continent}/`);
}

/** A remote small town is more likely a namesake of a spot that the data lacks. */
export function isRemoteSmallTown(town: Town, options: ResolveOptions): boolean {
  return town.importance < MIN_DOMINANT_IMPORTANCE && isRemoteTown(town, options);
}

/** Returns the town that best represents `resolution`. A landscape has none. */
export function getLeadingTown(resolution: Resolution | undefined): Town | undefined {
  switch (resolution?.kind) {
    case 'town':
      return resolution.town;
    case 'region':
      return resolution.region.targetTown ?? resolution.region.towns[0];
    case 'ambiguous':
      return resolution.towns[0];
    default:
      return undefined;
  }
}

/** The alternate names include airport codes, by which "dad" would be Da Nang. */
function isCodeMatch(
  name: string,
  { label, isAreaMatch }: Town & { isAreaMatch: boolean },
): boolean {
  return /^[A-Za-z][a-z]{0,2}$/.test(name) && !isAreaMatch && foldText(label) !== foldText(name);
}

async function resolveCompleteName(
  context: ServerContext,
  typedName: string,
  options: ResolveOptions,
): Promise<Resolution | undefined> {
  const name = expandNickname(typedName);
  const landscape = findLandscape(name);
  if (landscape) return { kind: 'landscape', landscape };
  const touringRegion = await findTouringRegion(context, name);
  if (touringRegion) return { kind: 'region', region: touringRegion };

  const highlights = await listHighlights(context);
  const matches = (await listNamedPlaces(context, name, options.near))
    .filter((match) => !isCodeMatch(name, match))
    .map((match) => {
      const highlight = highlights.find(({ town }) => town.id === match.id);
      const bonus =
        (highlight && options.near ? HIGHLIGHT_BONUS : 0) +
        (match.timezone === options.timezone ? USER_TIMEZONE_BONUS : 0);
      return {
        ...match,
        label: highlight?.town.label ?? match.label,
        score: match.score + bonus,
        highlight,
      };
    })
    .sort((first, second) => second.score - first.score);
  const [best] = matches;
  if (best?.isAreaMatch)
    return { kind: 'region', region: await getAdminRegion(context, name, best) };

  const isDominant = best && (best.importance >= MIN_DOMINANT_IMPORTANCE || best.highlight);
  if (!isDominant && !options.isWellKnownOnly) {
    const region = await findNaturalOrAdminRegion(context, name);
    const isNamedAfterTown = matches.some((match) =>
      region?.towns.some(({ id }) => id === match.id),
    );
    const outranksTown = region?.towns.some(
      ({ importance }) => importance > (best?.importance ?? 0),
    );
    if (region && outranksTown && !isNamedAfterTown) return { kind: 'region', region };
  }
  if (!best) return undefined;

  const distantMatches = matches.filter(
    (match) => !match.isAreaMatch && calculateDistanceM(best, match) > SAME_PLACE_DISTANCE_M,
  );
  const isLocal =
    (isDominant || best.timezone === options.timezone) && !isRemoteTown(best, options);
  const isLeading = distantMatches.every(
    (match) =>
      best.score - match.score >= MIN_SCORE_LEAD || (isLocal && isRemoteTown(match, options)),
  );
  const isPlausible = best.highlight || name.includes(',') || !isRemoteSmallTown(best, options);
  if (isLeading && isPlausible)
    return { kind: 'town', town: best, isHighlight: best.highlight !== undefined };
  return { kind: 'ambiguous', towns: [best, ...distantMatches].slice(0, MAX_OPTION_COUNT) };
}

/** Resolves the first variant of `phrase` that is a name, which it returns as `text`. A misspelling is never corrected silently. */
async function resolveName(
  context: ServerContext,
  phrase: string,
  options: ResolveOptions,
): Promise<{ text: string; resolution: Resolution } | undefined> {
  const variants = listNameVariants(phrase);
  const endings = options.isWellKnownOnly ? listEndings(phrase) : [];
  for (const name of new Set([...variants, ...endings])) {
    const resolution = await resolveCompleteName(context, name, options);
    const town = getLeadingTown(resolution);
    // The "har" of "har ki dun" matches several villages abroad.
    const isCoincidence =
      name !== phrase &&
      town !== undefined &&
      (options.isWellKnownOnly
        ? !isWellKnown(resolution!) || isRemoteTown(town, options)
        : isRemoteSmallTown(town, options) && !isWellKnown(resolution!));
    if (resolution && !isCoincidence) return { text: name, resolution };
  }
  return undefined;
}

/** Whether the name can be told from an ordinary word without a preposition before it. */
export function isWellKnown(resolution: Resolution): boolean {
  if (resolution.kind === 'landscape') return true;
  if (resolution.kind === 'region') return resolution.region.isWellKnown;
  if (resolution.kind === 'town' && resolution.isHighlight) return true;
  return getLeadingTown(resolution)!.importance >= MIN_UNMARKED_IMPORTANCE;
}

/** "Goa or Gokarna" leaves the choice open, so it is ambiguous. */
async function resolveAlternatives(
  context: ServerContext,
  phrase: string,
  options: ResolveOptions,
): Promise<Resolution | undefined> {
  const names = phrase.split(/ or | ?\/ ?/i).slice(0, MAX_OPTION_COUNT);
  if (names.length < 2) return undefined;
  const towns: Town[] = [];
  for (const name of names) {
    const town = getLeadingTown((await resolveName(context, name, options))?.resolution);
    if (town && !isRemoteSmallTown(town, options)) towns.push(town);
  }
  return towns.length > 1 ? { kind: 'ambiguous', towns } : undefined;
}

/** The "rajasthan" of "jaipur udaipur rajasthan" only describes the towns. */
async function isAreaName(
  context: ServerContext,
  name: string,
  options: ResolveOptions,
): Promise<boolean> {
  const resolution = await resolveCompleteName(context, name, options);
  return resolution?.kind === 'region' || resolution?.kind === 'landscape';
}

/** Resolves "jaipur udaipur jodhpur", a list typed without separators, name by name. */
async function resolveSequence(
  context: ServerContext,
  phrase: string,
  options: ResolveOptions,
): Promise<ResolvedName[]> {
  const alternatives = await resolveAlternatives(context, phrase, options);
  if (alternatives) return [{ text: phrase, resolution: alternatives }];
  const first = await resolveName(context, phrase, options);
  if (!first) return [{ text: phrase }];

  const near = getLeadingTown(first.resolution);
  const remainder = getRemainder(phrase, first.text);
  if (!near || !remainder) return [first];
  const laterNames = await resolveSequence(context, remainder, {
    ...options,
    near,
    isWellKnownOnly: true,
  });
  function isFurtherStop({ resolution }: ResolvedName): boolean {
    const town = resolution?.kind === 'region' ? undefined : getLeadingTown(resolution);
    if (!town || !(isWellKnown(resolution!) || isCity(town))) return false;
    const distanceM = calculateDistanceM(near!, town);
    return distanceM > MIN_LISTED_STOP_DISTANCE_M && distanceM <= MAX_SMALL_TOWN_DISTANCE_M;
  }
  const laterStops = laterNames.filter(isFurtherStop);

  // One more word after two or more towns is probably a town that the data lacks or ranks low.
  const lastStop = laterStops.at(-1);
  const ending = lastStop ? getRemainder(phrase, lastStop.text) : '';
  const isUnknownStop = isPossibleName(ending) && !(await isAreaName(context, ending, options));
  return [first, ...laterStops, ...(isUnknownStop ? [{ text: ending, isListed: true }] : [])];
}

/** Each name costs several queries. */
export function assertNameCount(nameCount: number): void {
  if (nameCount > MAX_NAME_COUNT) {
    throw new ValidationError(
      'too_many_stops',
      `text has more than ${MAX_NAME_COUNT} possible place names`,
      { limit: MAX_NAME_COUNT },
    );
  }
}

export interface ResolvedName {
  text: string;
  resolution?: Resolution;
  /** `text` is unresolved, but ends a list of towns. */
  isListed?: boolean;
}

/** Resolves "Paris, Texas" as one name, and "Siena, Pisa and Lucca" as three. */
export async function resolveNames(
  context: ServerContext,
  phrase: string,
  options: ResolveOptions,
): Promise<ResolvedName[]> {
  const parts = phrase.split(/ ?(?:,? \band\b|[,&+]) ?/i).filter((part) => /\p{L}/u.test(part));
  assertNameCount(parts.length);
  const wholeResolution =
    parts.length > 1 ? await resolveCompleteName(context, phrase, options) : undefined;
  if (wholeResolution) return [{ text: phrase, resolution: wholeResolution }];

  const names: ResolvedName[] = [];
  for (let index = 0; index < parts.length; index++) {
    const qualifiedText = parts.slice(index, index + 2).join(', ');
    const qualified =
      parts.length > 2 && phrase.includes(qualifiedText)
        ? await resolveCompleteName(context, qualifiedText, options)
        : undefined;
    if (qualified) {
      names.push({ text: qualifiedText, resolution: qualified });
      index += 1;
    } else names.push(...(await resolveSequence(context, parts[index]!, options)));
  }
  // In "to bremen, anna drives", the word after the comma is not the distant village of that name.
  return names.filter(({ text, resolution }, index) => {
    const town = resolution?.kind === 'ambiguous' ? resolution.towns[0] : undefined;
    return index === 0 || !town || /\p{Lu}/u.test(text) || !isRemoteSmallTown(town, options);
  });
}
