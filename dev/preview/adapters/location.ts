import type {
  DevicePosition,
  LocationAccess,
  LocationAdapters,
  LocationProvider,
  PositionHandler,
} from '@/shared/device';

const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 15_000 };

let positionHandler: PositionHandler | undefined;
let lastPosition: DevicePosition | null = null;
let updateTimer: ReturnType<typeof setInterval> | undefined;

function getCurrentPosition(): Promise<DevicePosition | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => {
        lastPosition = {
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          altitudeM: coords.altitude,
          speed: coords.speed,
          timestampMs: Date.now(),
        };
        resolve(lastPosition);
      },
      () => resolve(null),
      POSITION_OPTIONS,
    );
  });
}

/** A browser has one level of permission. */
async function getAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'granted' ? 'background' : 'denied';
}

async function reportPosition(): Promise<void> {
  const position = await getCurrentPosition();
  await positionHandler?.(position ? [position] : []);
}

const location: LocationProvider = {
  getAccess,
  getCurrentPosition,
  async requestForegroundAccess() {
    if ((await getAccess()) === 'denied') await getCurrentPosition();
    return getAccess();
  },
  requestBackgroundAccess: getAccess,
  getLastKnownPosition: async () => lastPosition,
  setPositionHandler(handler) {
    positionHandler = handler;
  },
  async startUpdates({ intervalMs }) {
    clearInterval(updateTimer);
    updateTimer = setInterval(reportPosition, intervalMs);
    void reportPosition();
    return true;
  },
  stopUpdates: async () => clearInterval(updateTimer),
  getBatteryLevel: async () => null,
};

export const previewLocationAdapters: LocationAdapters = { location };
