import type { ServerContext } from '../../../context.ts';
import { ValidationError } from '../../../http/errors.ts';
import type { Place } from '../../../http/schemas.ts';
import {
  calculateDistanceM,
  isWithinDistance,
  type Landscape,
  type Region,
} from '../../geo/index.ts';
import type { PlaceMention } from '../parsing/place-mentions.ts';
import { isQuestion } from '../questions.ts';
import {
  MAX_VIA_COUNT,
  type Answers,
  type AssistantRequest,
  type Option,
  type Question,
} from '../schemas.ts';
import { formatArea, toPlace, toPlaceOption } from './place-options.ts';
import { buildPlaceQuestion, resolveMentions, type ResolvedMention } from './resolve-mentions.ts';
import { getLeadingTown } from './resolve-name.ts';

const ORIGIN_RADIUS_M = 2000;
const MIN_STOP_DISTANCE_M = 10_000;
const MAX_DETOUR_RATIO = 3;

/** A stop that the user asked for: one of `places`, of which a region has several. */
export interface Via {
  subject: string;
  places: Place[];
}

/** Where a journey goes. A `place` outranks the others, which then only choose the nearby stops. */
export interface Targets {
  place?: Place;
  region?: Region;
  landscape?: Landscape;
  /** The landscape on the way to `place` or `region`, as in "along the coast". */
  routeLandscape?: Landscape;
  vias: Via[];
}

/** Without `place`, the option leaves the stop out. */
export function toViaOption(answers: Answers, subject: string, place?: Place): Option {
  const otherAnswers = (answers.via ?? []).filter((answer) => answer.subject !== subject);
  return { answers: { via: [...otherAnswers, { subject, place }].slice(-MAX_VIA_COUNT) } };
}

async function resolveVia(
  context: ServerContext,
  mention: ResolvedMention,
  answers: Answers,
  needsConfirmation: boolean,
): Promise<Place[] | Question> {
  const { text, resolution } = mention;
  const answer = answers.via?.findLast(({ subject }) => subject === text);
  if (answer) return answer.place ? [answer.place] : [];
  // A name without a preposition can be a person or a remark, so it is confirmed.
  if (resolution?.kind === 'town' && !needsConfirmation) return [resolution.town];
  if (resolution?.kind === 'region') {
    const { targetTown, towns } = resolution.region;
    return targetTown ? [targetTown] : towns;
  }

  const question = await buildPlaceQuestion(context, 'via', mention, (town) => ({
    ...toViaOption(answers, text, toPlace(town)),
    area: formatArea(town),
  }));
  return { ...question, options: [...question.options, toViaOption(answers, text)] };
}

function isKnownTarget({ resolution, mention }: ResolvedMention): boolean {
  return resolution !== undefined && mention.role !== 'via';
}

function findLastByRole(
  resolved: ResolvedMention[],
  roles: PlaceMention['role'][],
): ResolvedMention | undefined {
  return resolved.findLast(({ mention }) => roles.includes(mention.role));
}

/** Whether a stop there would multiply the length of the trip, or only repeats one of its ends. */
function isImplausibleStop({ resolution }: ResolvedMention, origin: Place, end?: Place): boolean {
  const town = getLeadingTown(resolution);
  if (!town || !end) return false;
  const legsM = [calculateDistanceM(origin, town), calculateDistanceM(town, end)] as const;
  return (
    Math.min(...legsM) < MIN_STOP_DISTANCE_M ||
    legsM[0] + legsM[1] > MAX_DETOUR_RATIO * calculateDistanceM(origin, end)
  );
}

export async function resolveTargets(
  context: ServerContext,
  { answers = {}, timezone }: AssistantRequest,
  mentions: PlaceMention[],
  origin: Place,
): Promise<Targets | Question> {
  const resolved = await resolveMentions(
    context,
    mentions.filter(({ role }) => role !== 'origin'),
    { near: origin, timezone },
  );
  const [landscape] = resolved.flatMap(({ resolution }) =>
    resolution?.kind === 'landscape' ? resolution.landscape : [],
  );
  const hasKnownDestination = resolved.some(
    ({ resolution, mention }) => resolution && mention.role === 'destination',
  );
  // Beside a known destination, an unknown word in lower case is a remark, unless it ends a list.
  const isUnknownWord = ({ resolution, text, mention }: ResolvedMention): boolean =>
    !resolution &&
    mention.role !== 'via' &&
    !/\p{Lu}/u.test(text) &&
    (mention.role === 'destination' ? hasKnownDestination : resolved.some(isKnownTarget));
  const named = resolved.filter(
    (name) =>
      name.resolution?.kind !== 'landscape' &&
      (!isUnknownWord(name) || name.isListed || name.mention.text.endsWith(` and ${name.text}`)),
  );
  if (named.length > MAX_VIA_COUNT + 1) {
    throw new ValidationError(
      'too_many_stops',
      `text names more than ${MAX_VIA_COUNT} via points`,
      { limit: MAX_VIA_COUNT },
    );
  }

  const ends = named.filter((name) => !isUnknownWord(name));
  const destination =
    findLastByRole(ends, ['destination', 'next']) ??
    findLastByRole(ends, ['location']) ??
    findLastByRole(ends, ['bare', 'venue']) ??
    (landscape ? undefined : ends.at(-1));

  const resolution = destination?.resolution;
  const region = resolution?.kind === 'region' ? resolution.region : undefined;
  const place =
    answers.destination ?? (resolution?.kind === 'town' ? resolution.town : region?.targetTown);
  if (destination && !place && !region) {
    return buildPlaceQuestion(context, 'destination', destination, (town) =>
      toPlaceOption('destination', town),
    );
  }

  const vias: Via[] = [];
  for (const mention of named) {
    // In "to Siena in Tuscany", the region only describes the destination.
    const isDescription =
      mention.resolution?.kind === 'region' &&
      ['location', 'bare'].includes(mention.mention.role) &&
      mention.mention !== destination?.mention;
    if (mention === destination || isDescription) continue;
    const isRemark =
      ['bare', 'venue'].includes(mention.mention.role) &&
      destination !== undefined &&
      destination.mention.role !== 'next' &&
      mention.mention !== destination.mention;
    if (isRemark && isImplausibleStop(mention, origin, place ?? region?.towns[0])) continue;
    const places = await resolveVia(context, mention, answers, isRemark);
    if (isQuestion(places)) return places;
    const isOrigin = places.length === 1 && isWithinDistance(origin, places[0]!, ORIGIN_RADIUS_M);
    if (places.length > 0 && !isOrigin) vias.push({ subject: mention.text, places });
  }
  const isRouteLandscape =
    destination !== undefined &&
    resolved.some(
      ({ resolution, mention }) => resolution?.kind === 'landscape' && mention.role === 'via',
    );
  return {
    place,
    region,
    vias,
    ...(isRouteLandscape ? { routeLandscape: landscape } : { landscape }),
  };
}
