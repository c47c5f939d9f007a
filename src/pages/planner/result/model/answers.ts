import {
  requestSchemas,
  type AssistantAnswers,
  type AssistantOption,
  type AssistantQuestion,
  type EventType,
} from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatWeekdayDate } from '@/shared/lib/dates';

export const MAX_DAY_COUNT = requestSchemas.draftPlanBodyAnswersDayCountMax;

export function isJourney(type: EventType): boolean {
  return type === 'roadTrip' || type === 'trek';
}

/** Selects the texts of `field`. Unless `type` is a journey, the origin is the town of the venue. */
export function getTopic(
  field: AssistantQuestion['field'],
  type: EventType,
): AssistantQuestion['field'] | 'venue' {
  return field === 'origin' && !isJourney(type) ? 'venue' : field;
}

/** A later answer replaces an earlier one for the same field, or in `via` for the same subject. */
export function mergeAnswers(earlier: AssistantAnswers, later: AssistantAnswers): AssistantAnswers {
  const viaEntries = [...(earlier.via ?? []), ...(later.via ?? [])];
  const via = [...new Map(viaEntries.map((entry) => [entry.subject, entry])).values()];
  return { ...earlier, ...later, ...(via.length > 0 && { via }) };
}

export function describeOption({ answers, area }: AssistantOption): string {
  const { origin, destination, via, startDate, dayCount, groupSize, isRoundTrip } = answers;
  const viaEntry = via?.at(-1);
  const place = viaEntry?.place ?? destination ?? origin;
  return [
    place && [place.label, area].filter(Boolean).join(', '),
    viaEntry && !viaEntry.place && i18n.t('planner:options.skipStop'),
    startDate && formatWeekdayDate(startDate),
    dayCount && i18n.t('plan:summary.days', { count: dayCount }),
    groupSize && i18n.t('planner:people', { count: groupSize }),
    isRoundTrip !== undefined &&
      i18n.t(isRoundTrip ? 'planner:options.roundTrip' : 'planner:options.oneWay'),
  ]
    .filter(Boolean)
    .join(' · ');
}
