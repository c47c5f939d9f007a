import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import { findRoute } from '../../geo/index.ts';
import { toViaOption } from '../places/resolve-targets.ts';
import type { PlanInput } from '../plan.ts';
import { MAX_DAY_COUNT, type Option, type Question } from '../schemas.ts';
import { countDriveDays, getMinDayCount, proposeDayCount, type Journey } from './allocate-days.ts';
import { suggestDestinations } from './choose-destination.ts';

/** `viaPlaces[i]` is the place that was chosen for `input.targets.vias[i]`. */
export async function buildNoRoadQuestion(
  context: ServerContext,
  input: PlanInput,
  viaPlaces: Place[],
  destination: Place,
): Promise<Question> {
  const via = input.targets.vias.find((_, index) => !findRoute(input.origin, viaPlaces[index]!));
  if (via)
    return {
      field: 'via',
      reason: 'noRoad',
      subject: via.subject,
      options: [toViaOption(input.answers, via.subject)],
    };
  return {
    field: 'destination',
    reason: 'noRoad',
    subject: destination.label,
    options: await suggestDestinations(context, input),
  };
}

/** Offers more days, a one-way trip and nearer destinations, each of which would work. */
export async function buildTooFewDaysQuestion(
  context: ServerContext,
  input: PlanInput,
  journey: Journey,
  destination: Place,
): Promise<Question> {
  const minDayCount = getMinDayCount(journey);
  const fitsOneWay =
    journey.returnHours > 0 &&
    countDriveDays(journey.outboundHours) <= (input.dayCount ?? MAX_DAY_COUNT);
  const dayCounts = new Set([minDayCount, proposeDayCount(journey, false)]);
  const options: Option[] = [
    ...[...dayCounts]
      .filter((dayCount) => dayCount <= MAX_DAY_COUNT)
      .map((dayCount) => ({ answers: { dayCount } })),
    ...(fitsOneWay ? [{ answers: { isRoundTrip: false } }] : []),
    ...(journey.viaCount === 0 ? await suggestDestinations(context, input) : []),
  ];
  const details = { subject: destination.label, minDayCount, options };
  return minDayCount > MAX_DAY_COUNT
    ? { field: 'destination', reason: 'tooFar', ...details }
    : { field: 'dayCount', reason: 'tooFewDays', ...details };
}
