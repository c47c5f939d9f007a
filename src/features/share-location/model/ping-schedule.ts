import type { TrackingMode } from '@/shared/api';
import type { LocationRequest } from '@/shared/device';

const PING_INTERVALS_MS = { drive: 15_000, walk: 30_000 };
export const LOW_BATTERY_LEVEL = 0.2;
const REST_DELAY_MS = 5 * 60_000;
const REST_REQUEST: LocationRequest = { activity: 'rest', intervalMs: 120_000 };

export interface TrackingConditions {
  mode: TrackingMode;
  batteryLevel: number | null;
}

interface PingSchedule {
  /** Null while pings are stopped. */
  pingIntervalMs: number | null;
  request: LocationRequest;
}

/** Decides how often to ping and what to ask of the GPS, after `stationaryMs` without movement. */
export function getPingSchedule(
  { mode, batteryLevel }: TrackingConditions,
  stationaryMs: number,
): PingSchedule {
  if (stationaryMs >= REST_DELAY_MS) return { pingIntervalMs: null, request: REST_REQUEST };
  const isBatteryLow = batteryLevel !== null && batteryLevel < LOW_BATTERY_LEVEL;
  const intervalMs = PING_INTERVALS_MS[mode] * (isBatteryLow ? 2 : 1);
  return { pingIntervalMs: intervalMs, request: { activity: mode, intervalMs } };
}
