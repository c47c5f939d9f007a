import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import {
  calculateDistanceM,
  estimateWalk,
  hasLandConnection,
  interpolatePoint,
  listNearestTowns,
} from '../../geo/index.ts';
import { buildCandidates, sortByScore, type Candidate } from '../places/appeal.ts';
import { MAX_DAILY_WALK_M, type Stage } from './walking-days.ts';

const NEARBY_VILLAGE_COUNT = 120;
const MAX_VILLAGE_POPULATION = 60_000;
const MIN_STAGE_M = 3000;
const UNNAMED_OVERNIGHT_LABEL = 'Hut or camp, to be chosen';

type Village = Candidate & { walkM: number };

/** Lists the villages of the same country that are within a day's walk of `start`. */
async function listReachableVillages(
  context: ServerContext,
  start: Place,
  maxWalkM: number,
): Promise<Village[]> {
  const towns = await listNearestTowns(context.db, start, NEARBY_VILLAGE_COUNT);
  return (await buildCandidates(context, towns))
    .map((town) => ({ ...town, walkM: estimateWalk(start, town).distanceM }))
    .filter(
      (town) =>
        town.walkM >= MIN_STAGE_M &&
        town.walkM <= maxWalkM &&
        town.countryCode === towns[0]?.countryCode,
    )
    .filter((town) => !town.isSuburb && town.population <= MAX_VILLAGE_POPULATION)
    .filter((town) => hasLandConnection(start, town));
}

function scoreVillage({ appeal, elevationM, walkM }: Village, targetM: number): number {
  return (
    appeal / 3 + Math.log2(Math.max(elevationM, 100)) - (4 * Math.abs(walkM - targetM)) / targetM
  );
}

/** Plans `dayCount` days of about `dailyM` from village to village, looping back if it can. */
export async function planVillageLoop(
  context: ServerContext,
  trailhead: Place,
  dayCount: number,
  dailyM: number,
): Promise<Stage[]> {
  if (dayCount === 1) {
    const villages = await listReachableVillages(context, trailhead, MAX_DAILY_WALK_M / 2);
    const [turningPoint] = sortByScore(villages, (village) => scoreVillage(village, dailyM / 2));
    return [turningPoint ? [trailhead, turningPoint, trailhead] : [trailhead]];
  }

  const stages: Stage[] = [];
  for (let remainingDayCount = dayCount - 1; remainingDayCount >= 0; remainingDayCount--) {
    const start = stages.at(-1)?.at(-1) ?? trailhead;
    const excludedPlaces = stages
      .flat()
      .filter((place) => remainingDayCount > 0 || place !== trailhead);
    const villages = (await listReachableVillages(context, start, MAX_DAILY_WALK_M)).filter(
      (village) =>
        excludedPlaces.every((place) => calculateDistanceM(place, village) >= MIN_STAGE_M),
    );
    const [end] = sortByScore(villages, (village) => {
      const overshootM = Math.max(
        0,
        estimateWalk(village, trailhead).distanceM - remainingDayCount * dailyM,
      );
      return scoreVillage(village, dailyM) - (3 * overshootM) / dailyM;
    });
    stages.push(end ? [start, end] : [start]);
  }
  return stages;
}

/** Plans a walk from `start` to `end` in `dayCount` days, or in more if a day would be too long. */
export async function planVillageTraverse(
  context: ServerContext,
  start: Place,
  end: Place,
  dayCount: number,
): Promise<Stage[]> {
  const remainingM = estimateWalk(start, end).distanceM;
  const stageCount = Math.max(dayCount, Math.ceil(remainingM / MAX_DAILY_WALK_M));
  if (stageCount <= 1) return [[start, end]];

  const villages = (await listReachableVillages(context, start, MAX_DAILY_WALK_M)).filter(
    (village) => {
      const onwardM = estimateWalk(village, end).distanceM;
      return onwardM >= MIN_STAGE_M && onwardM <= remainingM - MIN_STAGE_M;
    },
  );
  if (villages.length === 0 && remainingM <= MAX_DAILY_WALK_M) return [[start, end]];

  const idealPoint = interpolatePoint(start, end, 1 / stageCount);
  const [overnight = { ...idealPoint, label: UNNAMED_OVERNIGHT_LABEL }] = sortByScore(
    villages,
    (village) => village.appeal - calculateDistanceM(village, idealPoint) / 1000,
  );
  return [
    [start, overnight],
    ...(await planVillageTraverse(context, overnight, end, stageCount - 1)),
  ];
}
