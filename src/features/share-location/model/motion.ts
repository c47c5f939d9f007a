import { calculateOffset } from '@/entities/location';
import type { PingInput } from '@/shared/api';
import type { DevicePosition } from '@/shared/device';

import { getPingSchedule, type TrackingConditions } from './ping-schedule';

const MIN_MOVEMENT_M = 40;
/** Android delivers a position up to this fraction of the interval early. */
const INTERVAL_TOLERANCE = 0.1;
/** iOS delivers a position each second, and each accepted one is written to storage. */
const MIN_POSITION_SPACING_MS = 2500;
const MAX_REORDERING_MS = 2 * 60_000;

export interface MotionState {
  /** The position at which movement was last detected. */
  anchor: DevicePosition;
  stationaryMs: number;
  lastPingMs: number;
}

interface MotionStep {
  state: MotionState;
  ping?: PingInput;
}

function hasMoved(anchor: DevicePosition, position: DevicePosition): boolean {
  return (
    calculateOffset(anchor, position).distanceM > Math.max(MIN_MOVEMENT_M, 2 * position.accuracyM)
  );
}

/** Applies the schedule to one position. `state` is null for the first position. */
export function advanceMotion(
  state: MotionState | null,
  position: DevicePosition,
  conditions: TrackingConditions,
): MotionStep {
  const { timestampMs, ...measurements } = position;
  const ping = {
    ...measurements,
    ...conditions,
    at: new Date(timestampMs).toISOString(),
    isStationary: false,
  };
  // A much older timestamp means that the clock was set back.
  if (!state || state.lastPingMs - timestampMs > MAX_REORDERING_MS) {
    return { state: { anchor: position, stationaryMs: 0, lastPingMs: timestampMs }, ping };
  }
  const lastPositionMs = state.anchor.timestampMs + state.stationaryMs;
  if (timestampMs - lastPositionMs < MIN_POSITION_SPACING_MS) return { state };

  const anchor = hasMoved(state.anchor, position) ? position : state.anchor;
  const nextState = { ...state, anchor, stationaryMs: timestampMs - anchor.timestampMs };
  const { pingIntervalMs } = getPingSchedule(conditions, nextState.stationaryMs);
  const isStationary = pingIntervalMs === null;
  const wasStationary = getPingSchedule(conditions, state.stationaryMs).pingIntervalMs === null;
  if (isStationary !== wasStationary) {
    return { state: { ...nextState, lastPingMs: timestampMs }, ping: { ...ping, isStationary } };
  }
  if (isStationary) return { state: nextState };

  const dueMs = state.lastPingMs + pingIntervalMs;
  if (timestampMs < dueMs - pingIntervalMs * INTERVAL_TOLERANCE) return { state: nextState };
  return { state: { ...nextState, lastPingMs: Math.max(timestampMs, dueMs) }, ping };
}
