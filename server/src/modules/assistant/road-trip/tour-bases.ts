import type { Place } from '../../../http/schemas.ts';
import { calculateDistanceM, isWithinDistance } from '../../geo/index.ts';
import { isOvernightTown, sortByScore, type Candidate } from '../places/appeal.ts';
import { calculateLandscapeFit } from '../places/rank-destinations.ts';
import { findRoutes, sumHours } from './drive-day.ts';
import { LONG_TOUR_DAY_COUNT, MAX_STAY_DAY_HOURS, type Stay } from './stay.ts';

/** A longer tour spends two nights or more in each town. */
const MAX_DAILY_MOVE_DAY_COUNT = 3;
const MAX_MOVE_COUNT = 9;
/** A town that is no highlight is added only to keep the stays this short. */
const MAX_DAYS_PER_BASE = 4;
const MAX_LONG_TOUR_MOVE_HOURS = 6.5;
/** The distances below suit a stay of this length, and grow in proportion for a longer one. */
const REFERENCE_DAY_COUNT = 6;
const MAX_DISTANCE_SCALE = 2.5;
/** A nearer town is a day trip, and not worth a change of hotel. */
const MIN_BASE_SEPARATION_M = 30_000;
/** The extra straight-line length of the tour that costs 1 of appeal. */
const METRES_PER_APPEAL = 55_000;
const MIN_LANDSCAPE_FIT = 0.3;
/** On a long tour, the appeal that each unit of importance adds, so that it includes the famous towns. */
const FAME_WEIGHT = 0.4;
const ROUTED_INSERTION_COUNT = 12;

interface Insertion {
  candidate: Candidate;
  /** The index of the base that `candidate` follows. */
  previousIndex: number;
  addedDistanceM: number;
}

function findShortestInsertion(bases: Place[], candidate: Candidate, home?: Place): Insertion {
  const insertions = bases.map((previous, previousIndex) => {
    const next = bases[previousIndex + 1] ?? home;
    const onwardM = next
      ? calculateDistanceM(candidate, next) - calculateDistanceM(previous, next)
      : 0;
    const addedDistanceM = calculateDistanceM(previous, candidate) + onwardM;
    return { candidate, previousIndex, addedDistanceM };
  });
  return insertions.reduce((best, other) =>
    other.addedDistanceM < best.addedDistanceM ? other : best,
  );
}

function isDrivable(stay: Stay, bases: Place[], { candidate, previousIndex }: Insertion): boolean {
  const next = bases[previousIndex + 1];
  const routes = findRoutes([bases[previousIndex]!, candidate, ...(next ? [next] : [])]);
  // A long tour can afford longer moves, and can give some of its days to the way home.
  const extraReturnDayCount = Math.floor(stay.dayCount / LONG_TOUR_DAY_COUNT);
  const maxHours = extraReturnDayCount > 0 ? MAX_LONG_TOUR_MOVE_HOURS : MAX_STAY_DAY_HOURS;
  if (!routes?.every((route) => sumHours([route]) <= maxHours)) return false;
  return next !== undefined || stay.countSpareReturnDays(candidate) >= -extraReturnDayCount;
}

/** A base is worth a night, is not next to home, and is in the requested region or landscape. */
function isSuitableBase(town: Candidate, { targets: { region, landscape }, home }: Stay): boolean {
  if (!isOvernightTown(town)) return false;
  if (home && isWithinDistance(home, town, MIN_BASE_SEPARATION_M)) return false;
  if (region) {
    return region.towns.some(
      (other) => other.countryCode === town.countryCode && other.region === town.region,
    );
  }
  if (!landscape || town.highlight) return true;
  return calculateLandscapeFit(town, landscape) >= MIN_LANDSCAPE_FIT;
}

/**
 * Lists the towns in which a tour spends its nights after `stay.base`. Each is inserted
 * where it lengthens the way home least, so the tour does not zigzag. If few towns are worth a
 * night, the tour has fewer bases and longer stays.
 */
export function selectTourBases(stay: Stay, candidates: Candidate[]): Candidate[] {
  const { dayCount, home } = stay;
  const moveCount =
    dayCount <= MAX_DAILY_MOVE_DAY_COUNT
      ? dayCount
      : Math.min(MAX_MOVE_COUNT, Math.ceil(dayCount / 2));
  const suitableTowns = candidates.filter((town) => isSuitableBase(town, stay));

  const scale = Math.min(MAX_DISTANCE_SCALE, Math.max(1, dayCount / REFERENCE_DAY_COUNT));
  const getScore = ({ candidate, addedDistanceM }: Insertion): number =>
    candidate.appeal +
    FAME_WEIGHT * (scale - 1) * candidate.importance -
    addedDistanceM / (scale * METRES_PER_APPEAL);

  const laterBases: Candidate[] = [];
  while (laterBases.length < moveCount) {
    const bases = [stay.base, ...laterBases];
    const needsMoreBases = dayCount / bases.length > MAX_DAYS_PER_BASE;
    const insertions = suitableTowns
      .filter(({ highlight }) => highlight ?? needsMoreBases)
      .filter(
        (town) =>
          !bases.some((base) => isWithinDistance(base, town, scale * MIN_BASE_SEPARATION_M)),
      )
      .map((candidate) => findShortestInsertion(bases, candidate, home));
    const best = sortByScore(insertions, getScore)
      .slice(0, ROUTED_INSERTION_COUNT)
      .find((insertion) => isDrivable(stay, bases, insertion));
    if (!best) break;
    laterBases.splice(best.previousIndex, 0, best.candidate);
  }
  return laterBases;
}
