import { convertToPlanInput } from '@/entities/plan';
import type { AssistantAnswers, AssistantDraft, AssistantSummary } from '@/shared/api';
import { addDays, getCalendarDate, parseInstant } from '@/shared/lib/dates';
import type { RootStackParamList } from '@/shared/navigation';

type EventDraft = RootStackParamList['PlannerResult']['understood'];

export function convertDraft(draft: AssistantDraft): EventDraft {
  const { title, type, origin, meetup, timezone, startAt, endAt, capacity } = draft;
  return {
    title,
    type,
    origin,
    meetup,
    timezone,
    startDate: getCalendarDate(startAt, timezone),
    startTime: parseInstant(startAt, timezone).format('HH:mm'),
    endDate: getCalendarDate(endAt, timezone),
    endTime: parseInstant(endAt, timezone).format('HH:mm'),
    capacity,
    plan: convertToPlanInput(draft),
  };
}

export function convertSummary(summary: AssistantSummary, answers: AssistantAnswers): EventDraft {
  const {
    title,
    type,
    timezone,
    origin,
    startDate,
    startTime,
    dayCount = 1,
    capacity,
  } = { ...summary, ...answers };
  const endDate = startDate && addDays(startDate, dayCount - 1);
  return { title, type, timezone, origin, startDate, startTime, endDate, capacity };
}
