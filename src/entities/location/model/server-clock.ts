import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEVICE_STORAGE_KEY_PREFIX } from '@/shared/user-data';

const STORAGE_KEY = `${DEVICE_STORAGE_KEY_PREFIX}clockOffsetMs`;
/** A smaller difference cannot be told from network latency. */
const TOLERANCE_MS = 30_000;

let offsetMs: number | undefined;

export async function loadClockOffset(): Promise<void> {
  if (offsetMs !== undefined) return;
  const storedOffset = await AsyncStorage.getItem(STORAGE_KEY);
  offsetMs ??= Number(storedOffset);
}

/** Learns the error of the phone's clock from the `serverTime` of a response that just arrived. */
export async function calibrateClock(serverTime: string, requestedAtMs: number): Promise<void> {
  const roundTripMs = Date.now() - requestedAtMs;
  const measuredOffsetMs = Date.parse(serverTime) - Date.now();
  await loadClockOffset();
  if (roundTripMs > TOLERANCE_MS / 2 || Math.abs(measuredOffsetMs - (offsetMs ?? 0)) < TOLERANCE_MS)
    return;

  offsetMs = Math.abs(measuredOffsetMs) < TOLERANCE_MS ? 0 : measuredOffsetMs;
  await AsyncStorage.setItem(STORAGE_KEY, String(offsetMs));
}

export function getServerTimeMs(deviceTimeMs: number = Date.now()): number {
  return deviceTimeMs + (offsetMs ?? 0);
}

/** A position is stamped by the phone's clock or by the satellites, and only the first is corrected. */
export function correctPositionTime(timestampMs: number): number {
  const nowMs = getServerTimeMs();
  const correctedMs = getServerTimeMs(timestampMs);
  return Math.abs(correctedMs - nowMs) < Math.abs(timestampMs - nowMs) ? correctedMs : timestampMs;
}
