import type { Place } from '../../http/schemas.ts';
import type { ParsedRequest } from './parsing/parse-request.ts';
import type { Origin } from './places/rank-destinations.ts';
import type { Targets } from './places/resolve-targets.ts';
import type { Answers, Draft, DraftLeg, DraftStop } from './schemas.ts';

export const DAY_END_MINUTES = 18 * 60;

/** What a planner receives. */
export interface PlanInput {
  parsed: ParsedRequest;
  answers: Answers;
  origin: Place & Origin;
  targets: Targets;
  /** Undefined if the planner is to propose it. */
  dayCount?: number;
}

export interface PlannedStop {
  place: Place;
  kind: DraftStop['kind'];
  /** Minutes after the day's midnight. */
  minutes: number;
}

export interface PlannedDay {
  stops: PlannedStop[];
  legs: DraftLeg[];
  endMinutes: number;
  notes: string;
}

/** What a planner returns: a draft without dates. */
export interface Plan
  extends
    Pick<Draft, 'title'>,
    Partial<Pick<Draft, 'destination' | 'isRoundTrip' | 'agenda' | 'alternatives' | 'timezone'>> {
  days: PlannedDay[];
}

/** A day ends with a margin after its last arrival, because location sharing and invites end with the event. */
export function getDayEndMinutes(lastArrivalMinutes: number): number {
  return Math.max(DAY_END_MINUTES, Math.ceil(lastArrivalMinutes / 60 + 2) * 60);
}
