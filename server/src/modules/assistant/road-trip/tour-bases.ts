import type { Place } from '../../../http/schemas.ts';
import { calculateDistanceM, isWithinDistance } from '../../geo/index.ts';
import { sortByScore, type Candidate } from '../places/appeal.ts';
import { findRoutes, sumHours } from './drive-day.ts';
import { MAX_STAY_DAY_HOURS, type Stay } from './stay.ts';

/** A longer tour spends two nights or more in each town. */
const MAX_DAILY_MOVE_DAY_COUNT = 3;
const MAX_MOVE_COUNT = 9;
/** A nearer town is a day trip, and not worth a change of hotel. */
const MIN_BASE_SEPARATION_M = 30_000;
/** The extra straight-line length of the tour that costs 1 of appeal. */
const METRES_PER_APPEAL = 55_000;
/** A base may be this much less appealing than the sights that would otherwise fill the days. */
const MAX_APPEAL_GAP = 2;
const ROUTED_INSERTION_COUNT = 6;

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
  if (!routes?.every((route) => sumHours([route]) <= MAX_STAY_DAY_HOURS)) return false;
  return next !== undefined || stay.canReturnFrom(candidate);
}

/**
 * Lists the towns in which a tour spends its nights after `stay.base`. Each is inserted
 * where it lengthens the way home least, so the tour does not zigzag.
 */
export function selectTourBases(stay: Stay, candidates: Candidate[]): Candidate[] {
  const { dayCount, home } = stay;
  const moveCount =
    dayCount <= MAX_DAILY_MOVE_DAY_COUNT
      ? dayCount
      : Math.min(MAX_MOVE_COUNT, Math.ceil(dayCount / 2));
  const topSights = sortByScore(candidates, ({ appeal }) => appeal).slice(0, dayCount);
  const minAppeal = (topSights.at(-1)?.appeal ?? 0) - MAX_APPEAL_GAP;

  const laterBases: Candidate[] = [];
  while (laterBases.length < moveCount) {
    const bases = [stay.base, ...laterBases];
    const insertions = candidates
      .filter(({ appeal }) => appeal >= minAppeal)
      .filter((town) => !bases.some((base) => isWithinDistance(base, town, MIN_BASE_SEPARATION_M)))
      .map((candidate) => findShortestInsertion(bases, candidate, home));
    const best = sortByScore(
      insertions,
      ({ candidate, addedDistanceM }) => candidate.appeal - addedDistanceM / METRES_PER_APPEAL,
    )
      .slice(0, ROUTED_INSERTION_COUNT)
      .find((insertion) => isDrivable(stay, bases, insertion));
    if (!best) break;
    laterBases.splice(best.previousIndex, 0, best.candidate);
  }
  return laterBases;
}
