import type { AgendaItemInput, Place, PlanDay, PlanInput } from '@/shared/api';
import { countDaysBetween } from '@/shared/lib/dates';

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
