import type { ServerContext } from '../../../context.ts';
import { ValidationError } from '../../../http/errors.ts';
import type { Place } from '../../../http/schemas.ts';
import type { Landscape, Region } from '../../geo/index.ts';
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
): Promise<Place[] | Question> {
  const { text, resolution } = mention;
  const answer = answers.via?.findLast(({ subject }) => subject === text);
  if (answer) return answer.place ? [answer.place] : [];
  if (resolution?.kind === 'town') return [resolution.town];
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
  // Once a place is known, an unknown word in lower case is a verb, as in "to unwind".
  const hasKnownPlace = resolved.some(
    ({ resolution, mention }) => resolution && mention.role !== 'via',
  );
  const named = resolved.filter(({ resolution, text, mention }) =>
    resolution
      ? resolution.kind !== 'landscape'
      : !hasKnownPlace || mention.role === 'via' || /\p{Lu}/u.test(text),
  );
  if (named.length > MAX_VIA_COUNT + 1) {
    throw new ValidationError(
      'too_many_stops',
      `text names more than ${MAX_VIA_COUNT} via points`,
      { limit: MAX_VIA_COUNT },
    );
  }

  const destination =
    named.findLast(({ mention }) => mention.role === 'destination') ??
    named.findLast(({ mention }) => mention.role !== 'via') ??
    (landscape ? undefined : named.at(-1));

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
    const places = await resolveVia(context, mention, answers);
    if (isQuestion(places)) return places;
    if (places.length > 0) vias.push({ subject: mention.text, places });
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
