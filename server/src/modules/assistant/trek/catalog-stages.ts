import type { Trek } from '../../geo/index.ts';
import { MAX_DAILY_WALK_M, measureStageM, type Stage } from './walking-days.ts';

/** Returns the trek's usual days. */
export function listStages({ waypoints }: Trek): Stage[] {
  const stages: Stage[] = [[waypoints[0]!]];
  for (const waypoint of waypoints.slice(1)) {
    if (waypoint.distanceM > 0) stages.at(-1)!.push(waypoint);
    if (waypoint.endsDay) stages.push([waypoint]);
  }
  return stages.slice(0, -1);
}

/** Merges the shortest neighbouring stages until `dayCount` remain, or a day would be too long. */
function mergeStages(stages: Stage[], dayCount: number): Stage[] {
  if (stages.length <= dayCount) return stages;
  const pairs = stages.slice(1).map((stage, index) => [...stages[index]!, ...stage.slice(1)]);
  const lengthsM = pairs.map(measureStageM);
  const index = lengthsM.indexOf(Math.min(...lengthsM));
  if (lengthsM[index]! > MAX_DAILY_WALK_M) return stages;
  return mergeStages(stages.toSpliced(index, 2, pairs[index]!), dayCount);
}

/** Spreads rest days between the stages, so that there are `dayCount` days. */
export function addRestDays(stages: Stage[], dayCount: number): Stage[] {
  const restDaysPerStage = Math.max(0, dayCount - stages.length) / stages.length;
  return stages.flatMap((stage, index) => {
    const restDayCount =
      Math.round((index + 1) * restDaysPerStage) - Math.round(index * restDaysPerStage);
    return [stage, ...Array.from({ length: restDayCount }, () => [stage.at(-1)!])];
  });
}

/** Returns more than `dayCount` stages if the trek cannot be walked in so few days. */
export function fitStages(trek: Trek, dayCount: number): Stage[] {
  const stages = listStages(trek);
  return addRestDays(trek.isHighAltitude ? stages : mergeStages(stages, dayCount), dayCount);
}
