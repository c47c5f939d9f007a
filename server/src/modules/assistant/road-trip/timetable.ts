import { sumTravelCosts, toDirections } from '../../geo/index.ts';
import { toScheduleMinutes } from '../calendar.ts';
import { DAY_END_MINUTES, getDayEndMinutes, type PlannedDay, type PlannedStop } from '../plan.ts';
import { formatDuration, formatList } from '../wording.ts';
import { sumHours, type DriveDay } from './drive-day.ts';

const LONG_DAY_HOURS = 5.5;
const EARLIEST_LUNCH_MINUTES = 11.5 * 60;
const LATEST_LUNCH_MINUTES = 14.5 * 60;
const STOP_MINUTES = { break: 20, lunch: 60, minVisit: 60, maxVisit: 300 };

function getDefaultStartMinutes(day: DriveDay, isFirstDay: boolean): number {
  if (day.purpose === 'afternoonExcursion') return 13.5 * 60;
  if (sumHours(day.routes) >= LONG_DAY_HOURS) return (isFirstDay ? 7 : 8) * 60;
  return (isFirstDay ? 8.5 : 9.5) * 60;
}

/** Shares the day's free time among its sights, and the town in which a travel day ends. */
function getVisitMinutes({ purpose, stops, routes }: DriveDay, startMinutes: number): number {
  const endsInNewTown = purpose === 'travel' || purpose === 'homeward';
  const shareCount =
    stops.slice(1, -1).filter(({ isSight }) => isSight).length + (endsInNewTown ? 2 : 0);
  const freeMinutes = DAY_END_MINUTES - startMinutes - 60 * sumHours(routes);
  const minutes = Math.floor(freeMinutes / shareCount / 30) * 30;
  return Math.max(STOP_MINUTES.minVisit, Math.min(STOP_MINUTES.maxVisit, minutes));
}

function describePurpose({ purpose, stops }: DriveDay, isLastDay: boolean): string {
  const end = stops.at(-1)!.label;
  const sights = formatList(
    stops
      .slice(1, -1)
      .filter(({ isSight }) => isSight)
      .map(({ label }) => label),
  );
  const onTheWay = sights && `, with time in ${sights} on the way`;
  switch (purpose) {
    case 'rest':
      return `A free day in ${end}.`;
    case 'afternoonExcursion':
      return `A free morning in ${end}, then an afternoon in ${sights}.`;
    case 'dayTrip':
    case 'excursion':
      return `A day out to ${sights}, back in ${end} for the evening.`;
    case 'homeward':
      return isLastDay ? `Home to ${end}${onTheWay}.` : `Homeward as far as ${end}${onTheWay}.`;
    case 'travel':
      return `${isLastDay ? `Drive to ${end}` : `Drive to ${end} for the night`}${onTheWay}.`;
  }
}

function describeDay(day: DriveDay, isLastDay: boolean): string {
  const hasFerry = day.routes.some(({ points }) => points.some(({ isFerry }) => isFerry));
  return [
    describePurpose(day, isLastDay),
    day.routes.length > 0 &&
      `About ${formatDuration(sumTravelCosts(day.routes).durationS)} on the road.`,
    hasFerry && 'That includes a ferry, so check the sailings and book ahead.',
  ]
    .filter(Boolean)
    .join(' ');
}

function scheduleDay(day: DriveDay, startMinutes: number, isLastDay: boolean): PlannedDay {
  const visitMinutes = getVisitMinutes(day, startMinutes);
  const stops: PlannedStop[] = [{ place: day.stops[0]!, kind: 'start', minutes: startMinutes }];
  let minutes = startMinutes;
  let needsLunch = startMinutes < EARLIEST_LUNCH_MINUTES;

  for (const [index, route] of day.routes.entries()) {
    const place = day.stops[index + 1]!;
    minutes += toScheduleMinutes(route.durationS);
    if (index === day.routes.length - 1) {
      stops.push({ place, kind: isLastDay ? 'finish' : 'overnight', minutes });
      break;
    }
    const isLunchTime =
      needsLunch && minutes >= EARLIEST_LUNCH_MINUTES && minutes <= LATEST_LUNCH_MINUTES;
    const pauseKind = isLunchTime ? 'lunch' : 'break';
    stops.push({ place, kind: place.isSight ? 'visit' : pauseKind, minutes });
    minutes += place.isSight ? visitMinutes : STOP_MINUTES[pauseKind];
    if (isLunchTime || minutes >= EARLIEST_LUNCH_MINUTES + STOP_MINUTES.lunch) needsLunch = false;
  }
  return {
    stops,
    legs: day.routes.map((route) => ({ ...toDirections(route), mode: 'drive' })),
    endMinutes: getDayEndMinutes(minutes),
    notes: describeDay(day, isLastDay),
  };
}

/** Gives each stop its kind and time. `firstStartMinutes` is the departure that the user asked for. */
export function scheduleDays(
  days: DriveDay[],
  firstStartMinutes: number | undefined,
): PlannedDay[] {
  return days.map((day, index) => {
    const statedStartMinutes = index === 0 ? firstStartMinutes : undefined;
    return scheduleDay(
      day,
      statedStartMinutes ?? getDefaultStartMinutes(day, index === 0),
      index === days.length - 1,
    );
  });
}
