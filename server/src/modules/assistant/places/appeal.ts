import type { ServerContext } from '../../../context.ts';
import { listHighlights, type Highlight, type Town } from '../../geo/index.ts';

/** Above this importance, size makes a city no more attractive. */
const MAX_IMPORTANCE = 7.5;
/** A highlight outranks nearly every town that is scored from its attributes. */
const TOP_HIGHLIGHT_APPEAL = 9;
const HIGHLIGHT_RANK_PENALTY = 0.3;
const SHORE_DISTANCE_KM = 3;
const MIN_OVERNIGHT_IMPORTANCE = 6.8;
const MIN_CITY_POPULATION = 200_000;

/** A town that a plan can include. */
export interface Candidate extends Town {
  /** How much a traveller wants to see it: about 2 for a plain village, and up to 10. */
  appeal: number;
  highlight?: Highlight;
}

export function isCity({ population }: Town): boolean {
  return population >= MIN_CITY_POPULATION;
}

/** Whether a traveller would choose to spend a night there. */
export function isOvernightTown(candidate: Candidate): boolean {
  return candidate.highlight !== undefined || candidate.importance >= MIN_OVERNIGHT_IMPORTANCE;
}

function calculateAppeal(town: Town): number {
  const isOnShore = [town.coastDistanceKm, town.lakeDistanceKm].some(
    (distanceKm) => distanceKm !== null && distanceKm <= SHORE_DISTANCE_KM,
  );
  const scenery = Math.min(town.reliefM / 1000, 1) + (isOnShore ? 0.5 : 0);
  return (
    Math.min(town.importance, MAX_IMPORTANCE) * 0.6 + Math.max(town.notability, 0) * 0.6 + scenery
  );
}

function toCandidate(town: Town): Candidate {
  return { ...town, appeal: calculateAppeal(town) };
}

/** Scores `towns` and the highlights that `includeHighlight` accepts, without duplicates. */
export async function buildCandidates(
  context: ServerContext,
  towns: Town[],
  includeHighlight: (highlight: Highlight) => boolean = () => false,
): Promise<Candidate[]> {
  const candidatesById = new Map(towns.map((town) => [town.id, toCandidate(town)]));
  for (const highlight of await listHighlights(context)) {
    const { town, rank } = highlight;
    if (!candidatesById.has(town.id) && !includeHighlight(highlight)) continue;
    const appeal =
      TOP_HIGHLIGHT_APPEAL - HIGHLIGHT_RANK_PENALTY * Math.min(rank, 6) + calculateAppeal(town) / 8;
    candidatesById.set(town.id, { ...town, appeal, highlight });
  }
  return [...candidatesById.values()];
}

/** Returns `items` from the highest score to the lowest. */
export function sortByScore<Item>(items: Item[], getScore: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, score: getScore(item) }))
    .sort((first, second) => second.score - first.score)
    .map(({ item }) => item);
}
