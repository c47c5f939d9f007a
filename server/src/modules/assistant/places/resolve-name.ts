import type { ServerContext } from '../../../context.ts';
import { ValidationError } from '../../../http/errors.ts';
import {
  calculateDistanceM,
  findNaturalOrAdminRegion,
  findTouringRegion,
  getAdminRegion,
  listHighlights,
  listNamedPlaces,
  type Coordinates,
  type Landscape,
  type Region,
  type Town,
} from '../../geo/index.ts';
import { findLandscape } from '../parsing/place-mentions.ts';

/** The best match must lead by this score, or the user is asked. 1 is a tenfold population. */
const MIN_SCORE_LEAD = 1.3;
const HIGHLIGHT_BONUS = 1.5;
const USER_TIMEZONE_BONUS = 0.8;
/** Matches this close together are parts of one place, so the choice does not matter. */
const SAME_PLACE_DISTANCE_M = 40_000;
/** A less important town yields its name to a region, as Andes in Colombia does. */
const MIN_DOMINANT_IMPORTANCE = 6;
const MAX_SMALL_TOWN_DISTANCE_M = 1_500_000;
const MAX_OPTION_COUNT = 5;
const MAX_NAME_COUNT = 30;
const MAX_NAME_WORD_COUNT = 6;
/** Everyday words that are also the names of towns. */
const COMMON_WORD_PATTERN =
  /^(the|my|our|some|a|an|me|us|it|be|get|have|make|take|meet|stay|relax|enjoy|celebrate|fun|new|old|big|small|short|long|easy|hard|good|great|scenic|quick|family|friends?|group|team|boys|girls|day|car|bike|hotel|park|summit|top|early|late|budget|north|south|east|west|nice|best|lake|mount)$/i;

export interface ResolveOptions {
  near?: Coordinates;
  timezone: string;
  /** Skips the slow look-up of natural regions and counties. */
  isWellKnownOnly?: boolean;
}

export type Resolution =
  | { kind: 'town'; town: Town; isHighlight: boolean }
  | { kind: 'region'; region: Region }
  | { kind: 'landscape'; landscape: Landscape }
  | { kind: 'ambiguous'; towns: Town[] };

/** A small town far from `near` is more likely a namesake of a spot that the data lacks. */
export function isRemoteSmallTown(town: Town, near: Coordinates | undefined): boolean {
  return (
    near !== undefined &&
    town.importance < MIN_DOMINANT_IMPORTANCE &&
    calculateDistanceM(near, town) > MAX_SMALL_TOWN_DISTANCE_M
  );
}

async function resolveCompleteName(
  context: ServerContext,
  name: string,
  options: ResolveOptions,
): Promise<Resolution | undefined> {
  const landscape = findLandscape(name);
  if (landscape) return { kind: 'landscape', landscape };
  const touringRegion = await findTouringRegion(context, name);
  if (touringRegion) return { kind: 'region', region: touringRegion };

  const highlights = await listHighlights(context);
  const matches = (await listNamedPlaces(context, name, options.near))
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
  const isLeading = distantMatches.every(({ score }) => best.score - score >= MIN_SCORE_LEAD);
  const isPlausible =
    best.highlight || name.includes(',') || !isRemoteSmallTown(best, options.near);
  if (isLeading && isPlausible)
    return { kind: 'town', town: best, isHighlight: best.highlight !== undefined };
  return { kind: 'ambiguous', towns: [best, ...distantMatches].slice(0, MAX_OPTION_COUNT) };
}

/**
 * Lists `phrase`, then shorter forms of it. Words are dropped only if they are in lower case, so
 * "sunny Lisbon" is Lisbon but "Venice Beach" is not Venice.
 */
function listNameVariants(phrase: string): string[] {
  const words = phrase.split(' ').slice(0, MAX_NAME_WORD_COUNT);
  const isCapitalized = (word: string): boolean =>
    /^\p{Lu}/u.test(word) && !COMMON_WORD_PATTERN.test(word);
  const startIndex = words.findIndex(
    words.some(isCapitalized) ? isCapitalized : (word) => !COMMON_WORD_PATTERN.test(word),
  );
  if (startIndex < 0) return /^\p{Lu}/u.test(phrase) || words.length > 1 ? [phrase] : [];

  const variants = [phrase];
  for (
    let endIndex = words.length;
    endIndex > Math.max(startIndex, words.findLastIndex(isCapitalized));
    endIndex--
  ) {
    variants.push(words.slice(0, endIndex).join(' '), words.slice(startIndex, endIndex).join(' '));
  }
  return [...new Set(variants)];
}

/** Returns undefined if nothing has this name. A misspelling is never corrected silently. */
async function resolveName(
  context: ServerContext,
  phrase: string,
  options: ResolveOptions,
): Promise<Resolution | undefined> {
  for (const name of listNameVariants(phrase)) {
    const resolution = await resolveCompleteName(context, name, options);
    // The "har" of "har ki dun" matches several villages abroad.
    const isCoincidence =
      name !== phrase &&
      resolution?.kind === 'ambiguous' &&
      resolution.towns.every((town) => isRemoteSmallTown(town, options.near));
    if (resolution && !isCoincidence) return resolution;
  }
  return undefined;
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
    names.push({
      text: qualified ? qualifiedText : parts[index]!,
      resolution: qualified ?? (await resolveName(context, parts[index]!, options)),
    });
    if (qualified) index += 1;
  }
  return names;
}
