import type { ServerContext } from '../../../context.ts';
import type { ParsedRequest } from '../parsing/parse-request.ts';
import type { PlanType } from '../schemas.ts';
import { resolveMentions } from './resolve-mentions.ts';
import { isWellKnown } from './resolve-name.ts';
import { findDeparture } from './resolve-origin.ts';

/**
 * Settles a type that the words leave open: "Leeds to York" is a road trip because both are towns,
 * and "something to do in Leeds" is not.
 */
export async function confirmType(
  context: ServerContext,
  { type, typeWithoutRoute, hasOccasion, mentions, dayCount = 1 }: ParsedRequest,
  timezone: string,
): Promise<PlanType> {
  if (!typeWithoutRoute) return type;

  const departure = await findDeparture(context, mentions, { timezone });
  const departureTown =
    departure?.resolution?.kind === 'town' ? departure.resolution.town : undefined;
  if (hasOccasion && !departureTown) return typeWithoutRoute;
  if (departure?.isListStart && !hasOccasion) return 'roadTrip';

  const otherMentions = mentions.filter(
    (mention) => mention !== departure?.mention && mention.role !== 'origin',
  );
  const places = (
    await resolveMentions(context, otherMentions, { timezone, near: departureTown })
  ).filter(({ resolution }) => resolution);
  const destinations = places.filter(({ mention }) => mention.role === 'destination');
  if (hasOccasion) {
    // "My turn to cook" matches a county, which is too weak to outweigh the occasion.
    const isRoute = destinations.some(
      ({ resolution }) => resolution!.kind === 'town' || isWellKnown(resolution!),
    );
    return isRoute ? 'roadTrip' : typeWithoutRoute;
  }
  if (destinations.length > 0) return 'roadTrip';
  // A trek's name is a destination for a drive only if it is also a region, as Grand Canyon is.
  if (
    typeWithoutRoute === 'trek' &&
    !places.some(({ resolution }) => resolution?.kind === 'region')
  )
    return 'trek';
  if (places.length === 0) return type;

  const isRegionTour =
    dayCount > 1 &&
    typeWithoutRoute === 'other' &&
    places.some(
      ({ resolution, mention }) => resolution?.kind === 'region' && mention.role === 'bare',
    );
  const hasDeparture =
    departureTown ?? (departure?.resolution && isWellKnown(departure.resolution));
  return hasDeparture || isRegionTour ? 'roadTrip' : typeWithoutRoute;
}
