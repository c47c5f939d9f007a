import type { AgendaItemInput, Place, PlanDay, PlanInput } from '@/shared/api';
import { countDaysBetween, dayjs } from '@/shared/lib/dates';

const DAY_S = 24 * 3600;
/** A leg's duration is an estimate, so the times may allow as little as this fraction of it. */
const MIN_PLANNED_FRACTION = 0.6;
const MIN_SHORTFALL_S = 15 * 60;

export type ItineraryDay = Pick<PlanDay, 'date' | 'startTime' | 'stops' | 'legs' | 'notes'>;

/** The fields that a saved plan and an assistant draft have in common. */
export interface Itinerary {
  days: ItineraryDay[];
  agenda: AgendaItemInput[];
}

/** Numbers places from 1 in order of their first visit. A later visit keeps that number. */
export function createStopNumbering(days: { stops: Place[] }[]): (stop: Place) => number {
  const getKey = ({ label, lat, lng }: Place): string => [label, lat, lng].join();
  const keys = [...new Set(days.flatMap((day) => day.stops.map(getKey)))];
  return (stop) => keys.indexOf(getKey(stop)) + 1;
}

export function getStopTime(day: ItineraryDay, stopIndex: number): string | null | undefined {
  return stopIndex === 0 ? day.startTime : day.stops[stopIndex]?.time;
}

/** Whether the times of its two stops leave far less than the leg takes, as after a reordering. */
export function hasTimeConflict(day: ItineraryDay, legIndex: number): boolean {
  const [start, end] = [legIndex, legIndex + 1].map((index) => getStopTime(day, index));
  const durationS = day.legs[legIndex]?.durationS;
  if (!start || !end || !durationS) return false;

  const differenceS = dayjs
    .utc(`${day.date}T${end}`)
    .diff(dayjs.utc(`${day.date}T${start}`), 'second');
  const plannedS = (differenceS + DAY_S) % DAY_S;
  return plannedS < Math.min(MIN_PLANNED_FRACTION * durationS, durationS - MIN_SHORTFALL_S);
}

/** A draft has no `dayOffset`: its event starts on the date of its first day. */
export function convertToPlanInput(
  plan: Pick<Itinerary, 'agenda'> & { days: (ItineraryDay & { dayOffset?: number })[] },
): PlanInput {
  return {
    days: plan.days.map(({ dayOffset, date, startTime, stops, notes }) => ({
      dayOffset: dayOffset ?? countDaysBetween(plan.days[0]!.date, date),
      startTime,
      stops,
      notes,
    })),
    agenda: plan.agenda.map(({ dayIndex, start, end, title }) => ({ dayIndex, start, end, title })),
  };
}
