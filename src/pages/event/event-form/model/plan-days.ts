import type { AgendaItemInput, Place, PlanDayInput, PlanInput, PlanStop } from '@/shared/api';
import { dayjs } from '@/shared/lib/dates';

const DEFAULT_AGENDA_ITEM_MINUTES = 60;

export type DayAgendaItem = Omit<AgendaItemInput, 'dayIndex'>;

/** A day with its own agenda items, so that they follow it when it moves or is removed. */
export interface EditableDay extends PlanDayInput {
  agenda: DayAgendaItem[];
}

export function listEditableDays({ days, agenda }: PlanInput): EditableDay[] {
  return days.map((day, dayIndex) => ({
    ...day,
    agenda: agenda.filter((item) => item.dayIndex === dayIndex),
  }));
}

export function buildPlanInput(days: EditableDay[]): PlanInput {
  const sortedDays = [...days].sort((first, second) => first.dayOffset - second.dayOffset);
  return {
    days: sortedDays.map(({ dayOffset, startTime, stops, notes }) => ({
      dayOffset,
      startTime,
      stops,
      notes,
    })),
    agenda: sortedDays.flatMap((day, dayIndex) =>
      day.agenda.map((item) => ({ ...item, dayIndex })),
    ),
  };
}

export function replaceItem<Item>(items: Item[], index: number, changes: Partial<Item>): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? { ...item, ...changes } : item));
}

export function removeItem<Item>(items: Item[], index: number): Item[] {
  return items.filter((_item, itemIndex) => itemIndex !== index);
}

function parseTime(time: string): dayjs.Dayjs {
  return dayjs.utc(`2000-01-01T${time}`);
}

function addMinutes(time: string, minuteCount: number): string {
  return parseTime(time).add(minuteCount, 'minute').format('HH:mm');
}

function countMinutesBetween(startTime: string, endTime: string): number {
  return parseTime(endTime).diff(parseTime(startTime), 'minute');
}

/** The day repeats the last interval, as in a weekly course, and starts where the last one ended. */
export function createNextDay(days: EditableDay[], eventStartTime: string): EditableDay {
  const lastDay = days.at(-1);
  if (!lastDay)
    return { dayOffset: 0, startTime: eventStartTime, stops: [], notes: '', agenda: [] };

  const previousDay = days.at(-2);
  const interval = previousDay ? lastDay.dayOffset - previousDay.dayOffset : 1;
  const stops = lastDay.stops.slice(-1).map((stop): PlanStop => ({
    ...stop,
    kind: stop.kind === 'venue' ? 'venue' : 'start',
    time: null,
  }));
  return {
    dayOffset: lastDay.dayOffset + interval,
    startTime: lastDay.startTime,
    stops,
    notes: '',
    agenda: [],
  };
}

/** Moves the day's stops and agenda by the same amount. */
export function changeStartTime(day: EditableDay, startTime: string): EditableDay {
  const offsetMinutes = countMinutesBetween(day.startTime, startTime);
  const shiftTime = (time: string): string => addMinutes(time, offsetMinutes);
  return {
    ...day,
    startTime,
    stops: day.stops.map((stop) => ({ ...stop, time: stop.time && shiftTime(stop.time) })),
    agenda: day.agenda.map((item) => ({
      ...item,
      start: shiftTime(item.start),
      end: shiftTime(item.end),
    })),
  };
}

/** Moves the end by the same amount, so that the item keeps its duration. */
export function moveAgendaItem(item: DayAgendaItem, start: string): DayAgendaItem {
  return { ...item, start, end: addMinutes(item.end, countMinutesBetween(item.start, start)) };
}

export function appendStop(stops: PlanStop[], place: Place): PlanStop[] {
  return [...stops, { ...place, kind: stops.length === 0 ? 'start' : 'visit', time: null }];
}

/** The times stay at their indexes, so that they remain in ascending order. */
export function swapStops(stops: PlanStop[], firstIndex: number, secondIndex: number): PlanStop[] {
  return stops.map((stop, index) => {
    if (index !== firstIndex && index !== secondIndex) return stop;
    return { ...stops[index === firstIndex ? secondIndex : firstIndex]!, time: stop.time };
  });
}

export function createAgendaItem({ agenda, startTime }: EditableDay): DayAgendaItem {
  const start =
    agenda
      .map((item) => item.end)
      .sort()
      .at(-1) ?? startTime;
  return { start, end: addMinutes(start, DEFAULT_AGENDA_ITEM_MINUTES), title: '' };
}
