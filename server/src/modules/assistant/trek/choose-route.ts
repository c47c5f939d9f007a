import type { ServerContext } from '../../../context.ts';
import type { Place } from '../../../http/schemas.ts';
import {
  calculateDistanceM,
  estimateWalk,
  findRoute,
  getNearestTown,
  hasLandConnection,
  listTreks,
  type Trek,
} from '../../geo/index.ts';
import { buildCandidates, isCity, sortByScore } from '../places/appeal.ts';
import { toPlaceOption } from '../places/place-options.ts';
import {
  calculateLandscapeFit,
  rankDestinations,
  type Reach,
} from '../places/rank-destinations.ts';
import type { PlanInput } from '../plan.ts';
import type { Option, Question } from '../schemas.ts';
import { addRestDays, fitStages, listStages } from './catalog-stages.ts';
import { planVillageLoop, planVillageTraverse } from './village-stages.ts';
import { MAX_DAILY_WALK_M, type Stage } from './walking-days.ts';

const DEFAULT_DAILY_WALK_M = 15_000;
const PLANNED_DAILY_WALK_M = 20_000;
const MAX_TRAVERSE_M = 150_000;
/** From a larger city, a group travels to the trek and does not walk out of town. */
const MAX_TRAVERSE_START_POPULATION = 300_000;
const MAX_TRAILHEAD_POPULATION = 60_000;
const MAX_TRAILHEAD_COUNT = 4;
const MAX_TRAILHEAD_OFFSET_M = 50_000;
/** An answer, a meetup or "to" picks one town, whereas "near" allows its surroundings. */
const MAX_CHOSEN_TRAILHEAD_OFFSET_M = 15_000;

export interface TrekRoute {
  title: string;
  stages: Stage[];
  alternatives?: Option[];
}

function hasMention({ mentions }: PlanInput['parsed'], role: 'origin' | 'destination'): boolean {
  return mentions.some((mention) => mention.role === role);
}

function getTrailheadReach(dayCount: number): Reach {
  return dayCount === 1
    ? { idealHours: 1.5, maxHours: 3 }
    : { idealHours: 1 + dayCount, maxHours: Math.min(13, 3 + 2.5 * dayCount) };
}

function toCatalogRoute(trek: Trek, dayCount = listStages(trek).length): TrekRoute {
  const name = trek.names[0]!;
  const isRouteName =
    /\b(trail|track|way|path|route|camino|circuit|crossing|loop|traverse|tour|via)\b/i.test(name);
  const stages = fitStages(trek, dayCount);
  return { title: isRouteName ? name : `${name} ${stages.length === 1 ? 'hike' : 'trek'}`, stages };
}

/** Finds the nearest catalogue trek of the right length in the area of the request. */
function findCatalogTrek({
  origin,
  targets: { place, region, landscape },
  parsed,
  answers,
  dayCount,
}: PlanInput): Trek | undefined {
  if (parsed.distanceM || (landscape && landscape !== 'mountains' && landscape !== 'hills'))
    return undefined;
  const areaPlaces = place ? [place] : region?.towns;
  const isTownChosen =
    answers.destination ?? (place && (parsed.meetupLabel ?? hasMention(parsed, 'destination')));
  const maxOffsetM = isTownChosen ? MAX_CHOSEN_TRAILHEAD_OFFSET_M : MAX_TRAILHEAD_OFFSET_M;
  const treks = listTreks().filter((trek) => {
    const stageCount = listStages(trek).length;
    const hasRightLength = dayCount
      ? stageCount === dayCount || (dayCount > 3 && stageCount === dayCount - 1)
      : stageCount <= (areaPlaces ? 4 : 1);
    return (
      hasRightLength &&
      (areaPlaces?.some(
        (areaPlace) => calculateDistanceM(areaPlace, trek.waypoints[0]!) <= maxOffsetM,
      ) ??
        true)
    );
  });
  const [trek] = sortByScore(
    treks,
    ({ waypoints }) => -calculateDistanceM(place ?? origin, waypoints[0]!),
  );
  if (!trek || areaPlaces) return trek;

  const driveS = findRoute(origin, trek.waypoints[0]!)?.durationS ?? Infinity;
  return driveS / 3600 <= getTrailheadReach(dayCount ?? 1).maxHours ? trek : undefined;
}

/** Returns the walk from the origin to `end`, if the request means one and villages allow it. */
async function findTraverse(
  context: ServerContext,
  { origin, dayCount, answers, parsed }: PlanInput,
  end: Place,
): Promise<TrekRoute | undefined> {
  const { distanceM } = estimateWalk(origin, end);
  const { population, isSuburb } = await getNearestTown(context, origin);
  const startsInCity = isSuburb || population > MAX_TRAVERSE_START_POPULATION;
  if (
    (answers.origin && !hasMention(parsed, 'origin')) ||
    answers.destination ||
    startsInCity ||
    distanceM > MAX_TRAVERSE_M ||
    !hasLandConnection(origin, end)
  )
    return undefined;

  const stages = await planVillageTraverse(
    context,
    origin,
    end,
    dayCount ?? countWalkingDays(distanceM),
  );
  return {
    title: `${origin.label} to ${end.label} on foot`,
    stages: addRestDays(stages, dayCount ?? 0),
  };
}

/** Over MAX_DAILY_WALK_M, a walk takes several days. */
export function countWalkingDays(distanceM: number): number {
  return distanceM <= MAX_DAILY_WALK_M ? 1 : Math.ceil(distanceM / PLANNED_DAILY_WALK_M);
}

/** Returns the loop of the first trailhead that has a village within reach, or else of the first. */
async function planFirstLoop(
  context: ServerContext,
  trailheads: Place[],
  dayCount: number,
  dailyM: number,
): Promise<Stage[] | undefined> {
  let firstStages: Stage[] | undefined;
  for (const trailhead of trailheads) {
    const stages = await planVillageLoop(context, trailhead, dayCount, dailyM);
    if (stages[0]!.length > 1) return stages;
    firstStages ??= stages;
  }
  return firstStages;
}

/** "A hike near Munich" is in the country around that city, and not in its streets. */
async function moveSearchOutOfCity(context: ServerContext, input: PlanInput): Promise<PlanInput> {
  const { targets, answers } = input;
  if (!targets.place || answers.destination) return input;
  const town = await getNearestTown(context, targets.place);
  return isCity(town)
    ? { ...input, origin: town, targets: { ...targets, place: undefined } }
    : input;
}

/** Chooses a catalogue trek or a village loop in the area of the request. */
async function chooseRouteInArea(
  context: ServerContext,
  input: PlanInput,
): Promise<TrekRoute | Question> {
  const { parsed, answers, origin, targets } = input;
  const dayCount = input.dayCount ?? (targets.region ? 3 : 1);
  const landscape = targets.landscape ?? (dayCount === 1 ? 'hills' : 'mountains');
  const namesTown = targets.place && !answers.destination;
  const ranked = namesTown
    ? []
    : await rankDestinations(
        context,
        origin,
        { ...targets, landscape },
        getTrailheadReach(dayCount),
      );
  const listAlternatives = (trailhead: Place): Option[] =>
    ranked
      .filter((town) => calculateDistanceM(town, trailhead) > MAX_CHOSEN_TRAILHEAD_OFFSET_M)
      .map((town) => toPlaceOption('destination', town));

  const trek = findCatalogTrek(input);
  if (trek)
    return {
      ...toCatalogRoute(trek, input.dayCount),
      alternatives: listAlternatives(trek.waypoints[0]!),
    };

  // A group can fly to a region that no road from the origin reaches.
  const regionTowns = sortByScore(
    await buildCandidates(context, targets.region?.towns ?? []),
    (town) => town.appeal + 6 * calculateLandscapeFit(town, landscape),
  );
  const trailheads = targets.place
    ? [targets.place]
    : sortByScore(
        (ranked.length > 0 ? ranked : regionTowns).slice(0, MAX_TRAILHEAD_COUNT),
        (town) => Number(town.population <= MAX_TRAILHEAD_POPULATION),
      );
  const dailyM = parsed.distanceM ? parsed.distanceM / dayCount : DEFAULT_DAILY_WALK_M;
  const stages = await planFirstLoop(context, trailheads, dayCount, dailyM);
  if (!stages)
    return { field: 'destination', reason: 'nothingInReach', subject: landscape, options: [] };

  const trailhead = stages[0]![0]!;
  return {
    title: `${dayCount === 1 ? 'Day hike' : 'Trek'} from ${trailhead.label}`,
    stages,
    alternatives: listAlternatives(trailhead),
  };
}

export async function chooseTrekRoute(
  context: ServerContext,
  input: PlanInput,
): Promise<TrekRoute | Question> {
  const { parsed, answers, targets } = input;
  if (parsed.trek && !answers.destination) return toCatalogRoute(parsed.trek, input.dayCount);
  const traverse =
    targets.place && hasMention(parsed, 'destination')
      ? await findTraverse(context, input, targets.place)
      : undefined;
  if (traverse) return traverse;
  const dayCount = input.dayCount ?? (parsed.isDayWalk ? 1 : undefined);
  return chooseRouteInArea(context, await moveSearchOutOfCity(context, { ...input, dayCount }));
}
