import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import { getUser } from '../../users/index.ts';
import { isJourney, type ParsedRequest } from '../parsing/parse-request.ts';
import type { PlaceMention } from '../parsing/place-mentions.ts';
import type { AssistantRequest, Question } from '../schemas.ts';
import { buildPlaceQuestion, resolveMentions, type ResolvedMention } from './resolve-mentions.ts';
import { toPlaceOption } from './place-options.ts';

/** A journey starts at the place after "from", or at the one before "to". */
async function findDeparture(
  context: ServerContext,
  mentions: PlaceMention[],
  timezone: string,
): Promise<ResolvedMention | undefined> {
  const stated = mentions.filter(({ role }) => role === 'origin');
  const implied = mentions.filter(
    ({ role }, index) => role === 'bare' && mentions[index + 1]?.role === 'destination',
  );
  const [departure] = await resolveMentions(context, stated.length > 0 ? stated : implied, {
    timezone,
  });
  return departure;
}

/** Any other event is at the place after "in", "to", "at" or "from", in that order of preference. */
async function findVenue(
  context: ServerContext,
  mentions: PlaceMention[],
  timezone: string,
): Promise<ResolvedMention | undefined> {
  const ordered = ['location', 'destination', 'venue', 'origin', 'bare'].flatMap((role) =>
    mentions.filter((mention) => mention.role === role),
  );
  const resolved = await resolveMentions(context, ordered, { timezone });
  return (
    resolved.find(({ resolution }) => resolution && resolution.kind !== 'landscape') ?? resolved[0]
  );
}

/** `mention` is the phrase that named the origin, even if an answer replaces it. */
export async function resolveOrigin(
  context: ServerContext,
  userId: string,
  request: AssistantRequest,
  parsed: ParsedRequest,
): Promise<{ result: Place | Question; mention?: PlaceMention }> {
  const findOrigin = isJourney(parsed.type) ? findDeparture : findVenue;
  const resolved = await findOrigin(context, parsed.mentions, request.timezone);
  const mention = resolved?.mention;

  if (request.answers?.origin) return { result: request.answers.origin, mention };
  if (resolved?.resolution?.kind === 'town') return { result: resolved.resolution.town, mention };
  if (resolved && resolved.resolution?.kind !== 'landscape') {
    const result = await buildPlaceQuestion(context, 'origin', resolved, (town) =>
      toPlaceOption('origin', town),
    );
    return { result, mention };
  }

  const { homePlace } = await getUser(context, userId);
  const options = homePlace ? [{ answers: { origin: homePlace }, isHome: true }] : [];
  return { result: { field: 'origin', reason: 'missing', options } };
}
