import type { Plan, PlanInput } from '../plan.ts';
import { getVenue } from './venue.ts';

const DEFAULT_HOURS = { startHour: 10, hourCount: 8 };
const USUAL_HOURS = [
  { keywords: /breakfast/i, startHour: 9, hourCount: 2 },
  { keywords: /brunch/i, startHour: 11, hourCount: 3 },
  { keywords: /lunch|picnic|bbq|barbecue/i, startHour: 12.5, hourCount: 4 },
  {
    keywords: /dinner|party|drinks|night|concert|potluck|housewarming/i,
    startHour: 19,
    hourCount: 4,
  },
];
const LATEST_DEFAULT_END_MINUTES = 23 * 60;
const MIN_DEFAULT_LENGTH_MINUTES = 3 * 60;

function describeDay(dayIndex: number, dayCount: number, townName: string): string {
  if (dayIndex === 0) return `Arrive in ${townName} and settle in.`;
  return dayIndex === dayCount - 1
    ? 'The last day together, then home.'
    : `A full day in ${townName}.`;
}

/** Plans an event without a route or an agenda: one dated entry for each of its days. */
export function planGathering(input: PlanInput): Plan {
  const { parsed, origin, dayCount = 1 } = input;
  const { startHour, hourCount } =
    USUAL_HOURS.find(({ keywords }) => keywords.test(parsed.subject)) ?? DEFAULT_HOURS;
  const { startMinutes = startHour * 60, lengthMinutes } = parsed.times;
  const usualLengthMinutes = Math.min(
    hourCount * 60,
    Math.max(MIN_DEFAULT_LENGTH_MINUTES, LATEST_DEFAULT_END_MINUTES - startMinutes),
  );
  const isStay = dayCount > 1 && !parsed.recurrence && !parsed.dates.listedDates;

  return {
    title: parsed.subject,
    days: Array.from({ length: dayCount }, (_, dayIndex) => ({
      stops: [{ place: getVenue(input), kind: 'venue', minutes: startMinutes }],
      legs: [],
      endMinutes: parsed.times.endMinutes ?? startMinutes + (lengthMinutes ?? usualLengthMinutes),
      notes: isStay ? describeDay(dayIndex, dayCount, origin.label) : '',
    })),
  };
}
