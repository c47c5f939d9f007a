import type { Place } from '../../../http/schemas.ts';
import { estimateWalk, listSegments, sumTravelCosts } from '../../geo/index.ts';
import { toScheduleMinutes } from '../calendar.ts';
import { getDayEndMinutes, type PlannedDay, type PlannedStop } from '../plan.ts';
import { formatDuration, formatList } from '../wording.ts';

export const MAX_DAILY_WALK_M = 25_000;
export const EARLY_START_MINUTES = 7 * 60;
const PAUSE_MINUTES = 40;

/** One day's places in walking order. A single place is a day without a fixed route. */
export type Stage = Place[];

export function measureStageM(stage: Stage): number {
  return sumTravelCosts(listSegments(stage).map(([from, to]) => estimateWalk(from, to))).distanceM;
}

function describeStage(stage: Stage, walk: { distanceM: number; durationS: number }): string {
  const [start, end] = [stage[0]!.label, stage.at(-1)!.label];
  if (stage.length === 1)
    return `A day around ${start}. Ask locally for a marked trail that suits the group, or rest your legs.`;

  const waypoints = formatList(stage.slice(1, -1).map(({ label }) => label));
  const route =
    start === end
      ? `From ${start} to ${waypoints} and back`
      : `From ${start} to ${end}${waypoints && ` by way of ${waypoints}`}`;
  const distanceKm = Math.round(walk.distanceM / 1000);
  return `${route}. About ${distanceKm} km and ${formatDuration(walk.durationS)} of walking, longer where it is steep.`;
}

export function scheduleStage(stage: Stage, startMinutes: number, isLastDay: boolean): PlannedDay {
  const legs = listSegments(stage).map(([from, to]) => estimateWalk(from, to));
  const stops: PlannedStop[] = [{ place: stage[0]!, kind: 'start', minutes: startMinutes }];
  for (const [index, leg] of legs.entries()) {
    const endKind = isLastDay ? 'finish' : 'overnight';
    const minutes =
      stops[index]!.minutes + (index > 0 ? PAUSE_MINUTES : 0) + toScheduleMinutes(leg.durationS);
    stops.push({
      place: stage[index + 1]!,
      kind: index === legs.length - 1 ? endKind : 'visit',
      minutes,
    });
  }
  const endMinutes = getDayEndMinutes(stops.at(-1)!.minutes);
  return { stops, legs, endMinutes, notes: describeStage(stage, sumTravelCosts(legs)) };
}
