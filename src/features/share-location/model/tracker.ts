import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import { correctPositionTime, getServerTimeMs, hasUnsentSos } from '@/entities/location';
import { getDevice, type DevicePosition, type LocationRequest } from '@/shared/device';
import { outbox } from '@/shared/outbox';
import { getSessionStatus } from '@/shared/session';

import { advanceMotion } from './motion';
import { pingOperation } from './operations';
import { getPingSchedule } from './ping-schedule';
import { recordSharingChange, verifySharing } from './sharing-changes';
import {
  findSharing,
  getMotion,
  listActiveSharing,
  loadSharingState,
  saveMotion,
} from './sharing-store';
import { useTrackerStatus } from './tracker-status';

const VERIFICATION_INTERVAL_MS = 10 * 60_000;
/** Location updates are what lets the app retry an SOS while the phone is locked. */
const SOS_REQUEST: LocationRequest = { activity: 'sos', intervalMs: 30_000 };

let appliedRequest: LocationRequest | undefined;
let lastUpdate: Promise<unknown> = Promise.resolve();

async function endExpiredSharing(): Promise<void> {
  const expiredSharing = listActiveSharing().filter(
    ({ endAt }) => getServerTimeMs() >= Date.parse(endAt),
  );
  await Promise.all(expiredSharing.map((sharing) => recordSharingChange(sharing, false)));
}

async function recordPosition(
  eventId: string,
  position: DevicePosition,
  batteryLevel: number | null,
): Promise<void> {
  const sharing = findSharing(eventId);
  if (!sharing?.startedAt) return;
  const timestampMs = correctPositionTime(position.timestampMs);
  const startedAtMs = Date.parse(sharing.startedAt);
  // The system can first deliver a cached position from before the switch-on.
  if (timestampMs < startedAtMs && startedAtMs <= getServerTimeMs()) return;

  const { state, ping } = advanceMotion(
    getMotion(eventId),
    { ...position, timestampMs },
    { mode: sharing.mode, batteryLevel },
  );
  if (state === getMotion(eventId)) return;
  saveMotion(eventId, state);
  useTrackerStatus.setState({ lastPosition: position });
  if (ping) await outbox.enqueue(pingOperation, { eventId, ping });
}

/** One GPS request serves every event, at the shortest interval that any of them needs. */
function selectRequest(batteryLevel: number | null): LocationRequest | undefined {
  const requests = listActiveSharing().map(
    ({ eventId, mode }) =>
      getPingSchedule({ mode, batteryLevel }, getMotion(eventId)?.stationaryMs ?? 0).request,
  );
  if (hasUnsentSos()) requests.push(SOS_REQUEST);
  return requests.sort((first, second) => first.intervalMs - second.intervalMs)[0];
}

async function applyRequest(request: LocationRequest | undefined): Promise<void> {
  const { location } = getDevice();
  if (!request) {
    appliedRequest = undefined;
    await location.stopUpdates();
  } else if (!shallow(request, appliedRequest) && (await location.startUpdates(request))) {
    appliedRequest = request;
  }
  useTrackerStatus.setState({ isRefused: Boolean(request && !appliedRequest) });
}

async function updateTracker(positions: DevicePosition[]): Promise<void> {
  await loadSharingState();
  if (getSessionStatus() !== 'ready') return applyRequest(undefined);

  await endExpiredSharing();
  const batteryLevel = await getDevice().location.getBatteryLevel();
  for (const position of positions) {
    for (const { eventId } of listActiveSharing())
      await recordPosition(eventId, position, batteryLevel);
  }
  await applyRequest(selectRequest(batteryLevel));
}

function runInOrder(update: () => Promise<void>): Promise<void> {
  const result = lastUpdate.then(update);
  lastUpdate = result.catch(() => undefined);
  return result;
}

/**
 * Starts, changes or stops location updates to match the switches. It repeats an unchanged request,
 * which restores Android's foreground service after the system has removed it.
 */
export function syncTracker(): Promise<void> {
  return runInOrder(async () => {
    useTrackerStatus.setState({ access: await getDevice().location.getAccess() });
    appliedRequest = undefined;
    await updateTracker([]);
  });
}

/** The body of the location task. It needs the runtime, but no UI. */
export async function trackPositions(positions: DevicePosition[]): Promise<void> {
  await runInOrder(() => updateTracker(positions));
  if (AppState.currentState === 'active') return;

  // In the background, retry timers and the socket may not run once this task has returned.
  await outbox.flush();
  for (const { eventId, verifiedAtMs } of listActiveSharing()) {
    if (Math.abs(Date.now() - verifiedAtMs) > VERIFICATION_INTERVAL_MS)
      await verifySharing(eventId);
  }
  await runInOrder(() => updateTracker([]));
}
