import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import { calculateDistanceM, isWithinDistance, type Town } from '../../geo/index.ts';
import { getUser } from '../../users/index.ts';
import { isGivenName } from '../parsing/informal/given-names.ts';
import { isJourney, type ParsedRequest } from '../parsing/parse-request.ts';
import type { PlaceMention } from '../parsing/place-mentions.ts';
import type { AssistantRequest, Question } from '../schemas.ts';
import { toPlaceOption } from './place-options.ts';
import {
  buildPlaceQuestion,
  hasPreposition,
  resolveMentions,
  type ResolvedMention,
} from './resolve-mentions.ts';
import { getLeadingTown, isRemoteSmallTown, type ResolveOptions } from './resolve-name.ts';

const STATION_PATTERN =
  / (?:(?:central|main|railway|rail|train|bus|coach) )*(?:station|stn|stand|terminal|airport|hbf|hauptbahnhof)$/i;
const VENUE_ROLES = [['location'], ['destination'], ['venue', 'bare', 'next'], ['origin']];
/** Two names this close, such as a district and its city, do not conflict. */
const SAME_AREA_DISTANCE_M = 40_000;
const MAX_MEETUP_DISTANCE_M = 500_000;
/** How many times further from the destination the other namesakes of a departure must be. */
const MIN_NAMESAKE_DISTANCE_RATIO = 3;
/** 1 is a tenfold population. */
const MAX_NAMESAKE_IMPORTANCE_GAP = 1;

function findTown(resolved: ResolvedMention[]): Town | undefined {
  return resolved.flatMap(({ resolution }) =>
    resolution?.kind === 'town' ? resolution.town : [],
  )[0];
}

/** Returns the first of `candidates`, made ambiguous if another names a town far from it. */
function mergeCandidates(candidates: ResolvedMention[]): ResolvedMention | undefined {
  const known = candidates.filter(({ resolution }) => getLeadingTown(resolution));
  const [first = candidates[0]] = known;
  if (first?.resolution?.kind !== 'town') return first;

  const { town } = first.resolution;
  const rival = findTown(
    known.filter(
      ({ mention, resolution }) =>
        mention !== first.mention &&
        (hasPreposition(mention) ||
          town.timezone !== first.timezone ||
          getLeadingTown(resolution)!.countryCode === town.countryCode),
    ),
  );
  if (!rival || isWithinDistance(town, rival, SAME_AREA_DISTANCE_M)) return first;
  return {
    ...first,
    text: `${town.label} or ${rival.label}`,
    resolution: { kind: 'ambiguous', towns: [town, rival] },
  };
}

/** Finds the place before "to", as in "Pune to Goa". */
async function findImpliedDeparture(
  context: ServerContext,
  mentions: PlaceMention[],
  options: ResolveOptions,
): Promise<ResolvedMention | undefined> {
  const implied = mentions.filter(
    ({ role }, index) => role === 'bare' && mentions[index + 1]?.role === 'destination',
  );
  const resolved = await resolveMentions(context, implied, options);
  // In "Anna and Max, Munich to Prague", the name next to "to" is the departure.
  const departure = resolved.findLast(({ mention }) => mention === resolved[0]!.mention);
  const [mention] = implied;
  if (!mention || (departure && departure.resolution?.kind !== 'region')) return departure;

  // In "office outing pune to goa", the town is at the end of the phrase.
  const endings = [2, 1].map((wordCount) => ({
    ...mention,
    text: mention.text.split(' ').slice(-wordCount).join(' '),
  }));
  const town = (await resolveMentions(context, endings, options)).find(
    ({ resolution }) =>
      resolution?.kind === 'town' && resolution.town.timezone === options.timezone,
  );
  return town ? { ...town, mention } : departure;
}

/** Finds the first town of a route without any preposition, as in "delhi-agra-jaipur". */
async function findListStart(
  context: ServerContext,
  mentions: PlaceMention[],
  options: ResolveOptions,
): Promise<ResolvedMention | undefined> {
  if (mentions.some(({ role }) => role === 'destination')) return undefined;
  const lists = mentions.filter(({ role, text }) => role === 'bare' && !/\band\b|&/i.test(text));
  const [first, second] = await resolveMentions(context, lists, options);
  const isRoute = first?.resolution?.kind === 'town' && first.mention === second?.mention;
  return isRoute ? { ...first, isListStart: true } : undefined;
}

/** A journey starts at the place after "from", or at the one before "to". */
export async function findDeparture(
  context: ServerContext,
  mentions: PlaceMention[],
  options: ResolveOptions,
): Promise<ResolvedMention | undefined> {
  const statedMentions = mentions.filter(({ role }) => role === 'origin');
  const stated = await resolveMentions(context, statedMentions, options);
  const firstRole = mentions.find(({ role }) => role === 'origin' || role === 'destination')?.role;
  if (firstRole === 'origin' && findTown(stated)) return mergeCandidates(stated);

  const implied = await findImpliedDeparture(context, mentions, options);
  if (stated.length === 0) return implied ?? findListStart(context, mentions, options);
  return mergeCandidates(implied?.resolution?.kind === 'town' ? [implied, ...stated] : stated);
}

/** "Sofia" without a preposition is a person, unless the user is in that town's time zone. */
function isPerson({ mention, text, resolution, timezone }: ResolvedMention): boolean {
  return (
    !hasPreposition(mention) &&
    text.split(' ').some(isGivenName) &&
    getLeadingTown(resolution)?.timezone !== timezone
  );
}

/** A county or a remote village, which an ordinary word often matches, yields to any other name. */
function isLikelyVenue(venue: ResolvedMention): boolean {
  const { resolution, mention } = venue;
  if (resolution?.kind === 'region')
    return resolution.region.isWellKnown || mention.role === 'location';
  if (resolution?.kind === 'ambiguous') return !isRemoteSmallTown(resolution.towns[0]!, venue);
  return resolution?.kind === 'town';
}

/** Any other event is at the place of the first role in VENUE_ROLES that has one. */
async function findVenue(
  context: ServerContext,
  mentions: PlaceMention[],
  options: ResolveOptions,
): Promise<ResolvedMention | undefined> {
  let unknownName: ResolvedMention | undefined;
  for (const roles of VENUE_ROLES) {
    const candidates = mentions.filter(({ role }) => roles.includes(role));
    const resolved = await resolveMentions(context, candidates, options);
    const venue = mergeCandidates(resolved.filter((candidate) => !isPerson(candidate)));
    if (venue && isLikelyVenue(venue)) return venue;
    unknownName ??= venue;
  }
  return unknownName;
}

/** Finds the town of "meet at Dehradun station". A distant one is a namesake, as for "Victoria station". */
async function findMeetupTown(
  context: ServerContext,
  meetupLabel: string,
  options: ResolveOptions,
): Promise<Town | undefined> {
  const mention: PlaceMention = { role: 'venue', text: meetupLabel.replace(STATION_PATTERN, '') };
  const town = findTown(await resolveMentions(context, [mention], options));
  if (!town) return undefined;
  const isNearby = options.near
    ? isWithinDistance(town, options.near, MAX_MEETUP_DISTANCE_M)
    : town.timezone === options.timezone;
  return isNearby ? town : undefined;
}

/** A named trek, or one near a named town, is the same from every origin. */
async function findTrekStart(
  context: ServerContext,
  { trek, mentions }: ParsedRequest,
  options: ResolveOptions,
): Promise<Place | undefined> {
  const locations = mentions.filter(({ role }) => role === 'location');
  return trek?.waypoints[0] ?? findTown(await resolveMentions(context, locations, options));
}

/** In "Ladakh ride from Manali", the departure is the Manali that is by far the closest to Ladakh. */
async function findClosestNamesake(
  context: ServerContext,
  { resolution }: ResolvedMention,
  otherMentions: PlaceMention[],
  options: ResolveOptions,
): Promise<Town | undefined> {
  const towns = resolution?.kind === 'ambiguous' ? resolution.towns : [];
  // "Pune or Mumbai" is ambiguous too, but only the user can settle it.
  if (towns.length < 2 || towns[0]!.label !== towns[1]!.label) return undefined;

  const others = await resolveMentions(context, otherMentions, options);
  const [target] = others
    .filter((other) => other.resolution?.kind !== 'ambiguous')
    .flatMap((other) => getLeadingTown(other.resolution) ?? []);
  if (!target) return undefined;
  // A minor namesake does not count: "Portland to Nashville" is not from Portland, Tennessee.
  const candidates = towns.filter(
    ({ importance }) => towns[0]!.importance - importance < MAX_NAMESAKE_IMPORTANCE_GAP,
  );
  return candidates.find((town) => {
    const radiusM = MIN_NAMESAKE_DISTANCE_RATIO * calculateDistanceM(town, target);
    return towns.every((other) => other === town || !isWithinDistance(other, target, radiusM));
  });
}

/** Returns the mentions without the origin. In "from Perth, maybe Albany", one phrase has both. */
function listOtherMentions(mentions: PlaceMention[], origin?: ResolvedMention): PlaceMention[] {
  return mentions.flatMap((mention): PlaceMention[] => {
    if (mention !== origin?.mention || origin.isListStart) return [mention];
    const [, remainder] = mention.text.split(`${origin.text}, `);
    return remainder && mention.role === 'origin' ? [{ role: 'bare', text: remainder }] : [];
  });
}

/** `otherMentions` lacks the phrase that named the origin, even if an answer or the meetup replaces it. */
export async function resolveOrigin(
  context: ServerContext,
  userId: string,
  { answers, timezone }: AssistantRequest,
  parsed: ParsedRequest,
): Promise<{ result: Place | Question; otherMentions: PlaceMention[] }> {
  const { type, trek, meetupLabel, mentions } = parsed;
  const options = { timezone, near: trek?.waypoints[0] };
  const resolved = await (isJourney(type) ? findDeparture : findVenue)(context, mentions, options);
  const otherMentions = listOtherMentions(mentions, resolved);
  if (answers?.origin) return { result: answers.origin, otherMentions };

  const meetupTown = meetupLabel && (await findMeetupTown(context, meetupLabel, options));
  if (meetupTown) return { result: meetupTown, otherMentions };
  if (resolved?.resolution?.kind === 'town')
    return { result: resolved.resolution.town, otherMentions };
  if (resolved && resolved.resolution?.kind !== 'landscape') {
    const namesake =
      isJourney(type) && (await findClosestNamesake(context, resolved, otherMentions, options));
    if (namesake) return { result: namesake, otherMentions };
    const result = await buildPlaceQuestion(context, 'origin', resolved, (town) =>
      toPlaceOption('origin', town),
    );
    return { result, otherMentions };
  }
  const trekStart = type === 'trek' && (await findTrekStart(context, parsed, options));
  if (trekStart) return { result: trekStart, otherMentions: mentions };

  const { homePlace } = await getUser(context, userId);
  const homeOptions = homePlace ? [{ answers: { origin: homePlace }, isHome: true }] : [];
  return { result: { field: 'origin', reason: 'missing', options: homeOptions }, otherMentions };
}
