import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import { toPlaceOption } from '../places/place-options.ts';
import { rankDestinations } from '../places/rank-destinations.ts';
import type { PlanInput } from '../plan.ts';
import type { Option, Question } from '../schemas.ts';
import { getReach } from './allocate-days.ts';

/** The length for which a destination is chosen if the request gives none. */
const ASSUMED_DAY_COUNT = 3;
const WIDEST_SEARCH_DAY_COUNT = 10;
const MAX_SUGGESTION_COUNT = 3;

/** Lists destinations of any kind that fit the days of the request. */
export async function suggestDestinations(
  context: ServerContext,
  { origin, dayCount = ASSUMED_DAY_COUNT }: PlanInput,
): Promise<Option[]> {
  const reach = getReach(dayCount, true);
  return (await rankDestinations(context, origin, {}, reach))
    .filter(({ driveHours }) => driveHours <= reach.maxHours)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((town) => toPlaceOption('destination', town));
}

/** The destination can be too far for the days, which the caller reports. */
export async function chooseDestination(
  context: ServerContext,
  input: PlanInput,
  isRoundTrip: boolean,
): Promise<{ destination: Place; alternatives: Option[] } | Question> {
  const { origin, targets, dayCount = ASSUMED_DAY_COUNT } = input;
  const { place, region, landscape } = targets;
  if (place && !region && !landscape) return { destination: place, alternatives: [] };

  const reach = getReach(dayCount, isRoundTrip);
  let ranked = region || landscape ? await rankDestinations(context, origin, targets, reach) : [];
  if (ranked.length === 0 && landscape) {
    const { maxHours } = getReach(WIDEST_SEARCH_DAY_COUNT, true);
    ranked = await rankDestinations(context, origin, targets, { ...reach, maxHours });
  }

  const destination = place ?? ranked[0];
  if (destination) {
    const alternatives = ranked
      .filter(
        ({ label, driveHours }) => label !== destination.label && driveHours <= reach.maxHours,
      )
      .map((town) => toPlaceOption('destination', town));
    return { destination, alternatives };
  }

  const options = await suggestDestinations(context, input);
  if (region) return { field: 'destination', reason: 'noRoad', subject: region.name, options };
  return {
    field: 'destination',
    reason: landscape ? 'nothingInReach' : 'missing',
    subject: landscape,
    options,
  };
}
