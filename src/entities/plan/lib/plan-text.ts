import type { AgendaItemInput, EventType, PlanLeg } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatTimeOfDay } from '@/shared/lib/dates';
import { formatDistance, formatDuration } from '@/shared/lib/measurements';

import type { Itinerary } from './itinerary';

const FIVE_MINUTES_S = 300;
const HOUR_S = 3600;

/** Rounds to 5 minutes, or to hours from 5 hours on. */
function formatEstimatedDuration(durationS: number): string {
  const stepS = durationS < 5 * HOUR_S ? FIVE_MINUTES_S : HOUR_S;
  return formatDuration(Math.max(1, Math.round(durationS / stepS)) * stepS);
}

/** "148 km · about 1 h 50 min" */
export function describeLeg({ distanceM, durationS, hasFerry }: PlanLeg): string {
  const duration =
    durationS === null
      ? i18n.t('plan:leg.direct')
      : i18n.t('plan:leg.duration', { duration: formatEstimatedDuration(durationS) });
  return [formatDistance(distanceM), duration, hasFerry && i18n.t('plan:leg.ferry')]
    .filter(Boolean)
    .join(' · ');
}

export function formatDayCount(count: number, type: EventType): string {
  return i18n.t(type === 'workshop' ? 'plan:summary.sessions' : 'plan:summary.days', { count });
}

/** "4 days · 545 km · about 6 h driving". If the plan has walking legs, only those count. */
export function describePlan({ days }: Itinerary, type: EventType): string {
  const dayCount = formatDayCount(days.length, type);
  const allLegs = days.flatMap((day) => day.legs);
  const mode = allLegs.some((leg) => leg.mode === 'walk') ? 'walk' : 'drive';
  const legs = allLegs.filter((leg) => leg.mode === mode);
  if (legs.length === 0) return dayCount;

  const distanceM = legs.reduce((sum, leg) => sum + leg.distanceM, 0);
  const durationS = legs.reduce((sum, leg) => sum + (leg.durationS ?? 0), 0);
  const duration = i18n.t(`plan:summary.${mode}`, { duration: formatEstimatedDuration(durationS) });
  return [dayCount, formatDistance(distanceM), duration].join(' · ');
}

export function formatTimeRange({ start, end }: Pick<AgendaItemInput, 'start' | 'end'>): string {
  return `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;
}
