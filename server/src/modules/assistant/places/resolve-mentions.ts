import type { ServerContext } from '../../../context.ts';
import { searchPlaces, type Town } from '../../geo/index.ts';
import type { PlaceMention } from '../parsing/place-mentions.ts';
import { MAX_SUBJECT_LENGTH, type Option, type Question } from '../schemas.ts';
import {
  assertNameCount,
  isRemoteSmallTown,
  isWellKnown,
  resolveNames,
  type ResolvedName,
  type ResolveOptions,
} from './resolve-name.ts';

const MAX_OPTION_COUNT = 5;
const MAX_STOP_WORD_COUNT = 3;
/** Marks a purpose, as in "to clear our heads". */
const PURPOSE_PATTERN = / (?:an?|the|my|our|some|it|off|away|out|together)\b/;
const MAX_BARE_MENTION_COUNT = 6;

export interface ResolvedMention extends ResolvedName, ResolveOptions {
  mention: PlaceMention;
  /** The departure shares its mention with the later stops. */
  isListStart?: boolean;
}

/** Whether a phrase that matches no place is still meant as one, and needs a question. */
function isUnknownName({ mention: { role }, text, near }: ResolvedMention): boolean {
  const isStop =
    near !== undefined && (role === 'destination' || role === 'via') && !PURPOSE_PATTERN.test(text);
  return /\p{Lu}/u.test(text) || text.split(' ').length <= (isStop ? MAX_STOP_WORD_COUNT : 1);
}

export function hasPreposition({ role }: PlaceMention): boolean {
  return ['origin', 'destination', 'via', 'location'].includes(role);
}

function isPlaceName(resolved: ResolvedMention): boolean {
  const { mention, resolution } = resolved;
  if (resolved.isListed) return true;
  if (!resolution) return hasPreposition(mention) && isUnknownName(resolved);
  if (hasPreposition(mention) || isWellKnown(resolution)) return true;
  const isStop = mention.role === 'next' || mention.role === 'stop';
  return isStop && resolution.kind === 'town' && resolved.near !== undefined;
}

/** In a long description, the later phrases without a preposition are remarks and not places. */
function limitMentions(mentions: PlaceMention[]): PlaceMention[] {
  const remarks = mentions.filter(({ role }) => role === 'bare').slice(MAX_BARE_MENTION_COUNT);
  return mentions.filter((mention) => !remarks.includes(mention));
}

/** Resolves `mentions`, and drops those that are probably not places. */
export async function resolveMentions(
  context: ServerContext,
  mentions: PlaceMention[],
  options: ResolveOptions,
): Promise<ResolvedMention[]> {
  assertNameCount(limitMentions(mentions).length);
  const resolved: ResolvedMention[] = [];
  for (const mention of limitMentions(mentions)) {
    // After a preposition, "nice" alone is the town.
    const text = hasPreposition(mention) ? mention.text.replace(/^nice$/, 'Nice') : mention.text;
    const names = await resolveNames(context, text.slice(0, MAX_SUBJECT_LENGTH), {
      ...options,
      isWellKnownOnly: !hasPreposition(mention),
    });
    resolved.push(...names.map((name) => ({ ...name, ...options, mention })));
    assertNameCount(resolved.length);
  }
  return resolved.filter(isPlaceName);
}

/** Asks which town a phrase means, offering its namesakes, its region's towns or similar names. */
export async function buildPlaceQuestion(
  context: ServerContext,
  field: Question['field'],
  { text, resolution, near, timezone }: ResolvedMention,
  toOption: (town: Town) => Option,
): Promise<Question> {
  let towns: Town[];
  if (resolution?.kind === 'ambiguous') towns = resolution.towns;
  else if (resolution?.kind === 'region') towns = resolution.region.towns;
  else {
    towns = (await searchPlaces(context, text, near)).filter(
      (town) => !isRemoteSmallTown(town, { near, timezone }),
    );
  }

  const options = towns.slice(0, MAX_OPTION_COUNT).map(toOption);
  return { field, reason: resolution ? 'ambiguous' : 'notFound', subject: text, options };
}
