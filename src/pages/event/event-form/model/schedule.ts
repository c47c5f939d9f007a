import type { PlanInput } from '@/shared/api';
import { addDays } from '@/shared/lib/dates';

import type { EventFormValues } from './form-schema';
import { buildPlanInput, changeStartTime, listEditableDays } from './plan-days';

/** The fields of the form that state when the event takes place, and so must agree. */
export type Schedule = Pick<EventFormValues, 'startDate' | 'startTime' | 'endDate' | 'plan'>;

/** Shifts the first day of the plan too, if it started with the event. */
export function applyStartTime(schedule: Schedule, startTime: string): PlanInput {
  return buildPlanInput(
    listEditableDays(schedule.plan).map((day) =>
      day.dayOffset === 0 && day.startTime === schedule.startTime
        ? changeStartTime(day, startTime)
        : day,
    ),
  );
}

/**
 * Returns the schedule with the edited `plan`. A new day after the end extends the event. If
 * `hasSessions`, a start or end on the first or last day also follows that day.
 */
export function applyPlan(schedule: Schedule, plan: PlanInput, hasSessions: boolean): Schedule {
  const previousDays = schedule.plan.days;
  const listDates = ({ days }: PlanInput): string[] =>
    days.map((day) => addDays(schedule.startDate, day.dayOffset));
  const previousDates = listDates(schedule.plan);
  const dates = listDates(plan);
  const [firstDay] = plan.days;

  const isStartLinked = previousDates[0] === schedule.startDate;
  const startOffset = hasSessions && isStartLinked ? (firstDay?.dayOffset ?? 0) : 0;
  const isStartTimeLinked = isStartLinked && previousDays[0]?.startTime === schedule.startTime;
  const isEndLinked = hasSessions && previousDates.at(-1) === schedule.endDate;
  const endDates = isEndLinked
    ? dates
    : dates.filter((date) => date > schedule.endDate && !previousDates.includes(date));

  return {
    startDate: addDays(schedule.startDate, startOffset),
    startTime:
      isStartTimeLinked && firstDay?.dayOffset === startOffset
        ? firstDay.startTime
        : schedule.startTime,
    endDate: endDates.at(-1) ?? schedule.endDate,
    plan: {
      ...plan,
      days: plan.days.map((day) => ({ ...day, dayOffset: day.dayOffset - startOffset })),
    },
  };
}
