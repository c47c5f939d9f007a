import type { ServerContext } from '../../../context.ts';
import { searchPlaces, type Town } from '../../geo/index.ts';
import type { PlaceMention } from '../parsing/place-mentions.ts';
import type { Option, Question } from '../schemas.ts';
import { resolveNames, type ResolvedName, type ResolveOptions } from './resolve-name.ts';

const MAX_OPTION_COUNT = 5;
/** A smaller town needs a capital letter and a preposition to be told from an ordinary word. */
const MIN_UNMARKED_IMPORTANCE = 6.3;

export interface ResolvedMention extends ResolvedName, ResolveOptions {
  mention: PlaceMention;
}

function isPlaceName({ mention: { role }, text, resolution }: ResolvedMention): boolean {
  const hasPreposition = role !== 'bare' && role !== 'venue';
  const isMarked = hasPreposition && (/\p{Lu}/u.test(text) || !text.includes(' '));
  if (!resolution) return isMarked;
  if (resolution.kind === 'landscape' || hasPreposition) return true;
  if (resolution.kind === 'region') return resolution.region.isWellKnown;
  const town = resolution.kind === 'town' ? resolution.town : resolution.towns[0]!;
  return (
    town.importance >= MIN_UNMARKED_IMPORTANCE ||
    (resolution.kind === 'town' && resolution.isHighlight)
  );
}

/** Resolves `mentions`, and drops those that are probably not places. */
export async function resolveMentions(
  context: ServerContext,
  mentions: PlaceMention[],
  options: ResolveOptions,
): Promise<ResolvedMention[]> {
  const resolved: ResolvedMention[] = [];
  for (const mention of mentions) {
    const names = await resolveNames(context, mention.text, options);
    resolved.push(...names.map((name) => ({ ...name, ...options, mention })));
  }
  return resolved.filter(isPlaceName);
}

/** Asks which town a phrase means, offering its namesakes, its region's towns or similar names. */
export async function buildPlaceQuestion(
  context: ServerContext,
  field: Question['field'],
  { text, resolution, near }: ResolvedMention,
  toOption: (town: Town) => Option,
): Promise<Question> {
  let towns: Town[];
  if (resolution?.kind === 'ambiguous') towns = resolution.towns;
  else if (resolution?.kind === 'region') towns = resolution.region.towns;
  else towns = await searchPlaces(context, text, near);

  const options = towns.slice(0, MAX_OPTION_COUNT).map(toOption);
  return { field, reason: resolution ? 'ambiguous' : 'notFound', subject: text, options };
}
