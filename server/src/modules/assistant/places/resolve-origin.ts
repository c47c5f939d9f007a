import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import { isWithinDistance, type Town } from '../../geo/index.ts';
import { getUser } from '../../users/index.ts';
import { isJourney, type ParsedRequest } from '../parsing/parse-request.ts';
import type { PlaceMention } from '../parsing/place-mentions.ts';
import type { AssistantRequest, Question } from '../schemas.ts';
import { toPlaceOption } from './place-options.ts';
import { buildPlaceQuestion, resolveMentions, type ResolvedMention } from './resolve-mentions.ts';
import type { ResolveOptions } from './resolve-name.ts';

const STATION_PATTERN =
  / (?:(?:central|main|railway|rail|train|bus|coach) )*(?:station|stn|stand|terminal|airport|hbf|hauptbahnhof)$/i;
const MAX_MEETUP_DISTANCE_M = 500_000;

function findTown(resolved: ResolvedMention[]): Town | undefined {
  return resolved.flatMap(({ resolution }) =>
    resolution?.kind === 'town' ? resolution.town : [],
  )[0];
}

/** A journey starts at the place after "from", or at the one before "to". */
async function findDeparture(
  context: ServerContext,
  mentions: PlaceMention[],
  options: ResolveOptions,
): Promise<ResolvedMention | undefined> {
  const stated = mentions.filter(({ role }) => role === 'origin');
  if (stated.length > 0) return (await resolveMentions(context, stated, options))[0];

  const implied = mentions.filter(
    ({ role }, index) => role === 'bare' && mentions[index + 1]?.role === 'destination',
  );
  const [departure] = await resolveMentions(context, implied, options);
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

/** Any other event is at the place after "in", "to", "at" or "from", in that order of preference. */
async function findVenue(
  context: ServerContext,
  mentions: PlaceMention[],
  options: ResolveOptions,
): Promise<ResolvedMention | undefined> {
  const ordered = ['location', 'destination', 'venue', 'origin', 'bare'].flatMap((role) =>
    mentions.filter((mention) => mention.role === role),
  );
  const resolved = await resolveMentions(context, ordered, options);
  return (
    resolved.find(({ resolution }) => resolution && resolution.kind !== 'landscape') ?? resolved[0]
  );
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

/** `mention` is the phrase that named the origin, even if an answer or the meetup replaces it. */
export async function resolveOrigin(
  context: ServerContext,
  userId: string,
  { answers, timezone }: AssistantRequest,
  parsed: ParsedRequest,
): Promise<{ result: Place | Question; mention?: PlaceMention }> {
  const { type, trek, meetupLabel, mentions } = parsed;
  const options = { timezone, near: trek?.waypoints[0] };
  const resolved = await (isJourney(type) ? findDeparture : findVenue)(context, mentions, options);
  const mention = resolved?.mention;
  if (answers?.origin) return { result: answers.origin, mention };

  const meetupTown = meetupLabel && (await findMeetupTown(context, meetupLabel, options));
  if (meetupTown) return { result: meetupTown, mention };
  if (resolved?.resolution?.kind === 'town') return { result: resolved.resolution.town, mention };
  if (resolved && resolved.resolution?.kind !== 'landscape') {
    const result = await buildPlaceQuestion(context, 'origin', resolved, (town) =>
      toPlaceOption('origin', town),
    );
    return { result, mention };
  }
  const trekStart = type === 'trek' && (await findTrekStart(context, parsed, options));
  if (trekStart) return { result: trekStart };

  const { homePlace } = await getUser(context, userId);
  const homeOptions = homePlace ? [{ answers: { origin: homePlace }, isHome: true }] : [];
  return { result: { field: 'origin', reason: 'missing', options: homeOptions } };
}
