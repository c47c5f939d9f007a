import { getBatteryLevelAsync } from 'expo-battery';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { THEME_COLORS } from '@/shared/config';
import type {
  DevicePosition,
  LocationAccess,
  LocationAdapters,
  LocationProvider,
  LocationRequest,
} from '@/shared/device';
import { i18n } from '@/shared/i18n';

/** The system stores this name with the running task, so it must not change. */
const TASK_NAME = 'location-sharing';
const POSITION_TIMEOUT_MS = 15_000;
const UNKNOWN_ACCURACY_M = 10_000;

function convertLocation({ coords, timestamp }: Location.LocationObject): DevicePosition {
  // iOS reports an unknown accuracy or speed as a negative number, and Android an unknown altitude as 0.
  const { accuracy, altitude, speed } = coords;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: accuracy !== null && accuracy >= 0 ? accuracy : UNKNOWN_ACCURACY_M,
    altitudeM: altitude || null,
    speed: speed !== null && speed >= 0 ? speed : null,
    timestampMs: Math.round(timestamp),
  };
}

async function getAccess(): Promise<LocationAccess> {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return 'denied';
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'background' : 'foreground';
}

/** iOS has no update interval: accuracy sets the power use, and deferral limits the wake-ups. */
function buildIosOptions({ intervalMs, activity }: LocationRequest): Location.LocationTaskOptions {
  const isLowPower = activity === 'rest' || activity === 'sos';
  return {
    accuracy: isLowPower ? Location.Accuracy.Balanced : Location.Accuracy.High,
    activityType:
      activity === 'drive'
        ? Location.ActivityType.AutomotiveNavigation
        : Location.ActivityType.Fitness,
    deferredUpdatesInterval: intervalMs,
    // Updates that iOS has paused do not resume in the background.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  };
}

function buildAndroidOptions({
  intervalMs,
  activity,
}: LocationRequest): Location.LocationTaskOptions {
  // A lower accuracy uses no GPS, and would never detect movement away from Wi-Fi and cell towers.
  const options = {
    accuracy: Location.Accuracy.High,
    timeInterval: intervalMs,
    distanceInterval: 0,
  };
  // In the background, expo-location rejects `foregroundService`. Without that option it needs
  // background access, changes the request and leaves the running service in place.
  if (AppState.currentState !== 'active') return options;
  const purpose = activity === 'sos' ? 'sos' : 'location';
  return {
    ...options,
    foregroundService: {
      notificationTitle: i18n.t(`${purpose}:service.title`),
      notificationBody: i18n.t(`${purpose}:service.body`),
      notificationColor: THEME_COLORS.light.primary,
    },
  };
}

const location: LocationProvider = {
  getAccess,
  async requestForegroundAccess() {
    await Location.requestForegroundPermissionsAsync();
    return getAccess();
  },
  async requestBackgroundAccess() {
    await Location.requestBackgroundPermissionsAsync();
    return getAccess();
  },
  getCurrentPosition: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      void Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      })
        .then(convertLocation, () => null)
        .then(resolve)
        .finally(() => clearTimeout(timer));
    }),
  async getLastKnownPosition() {
    const lastLocation = await Location.getLastKnownPositionAsync().catch(() => null);
    return lastLocation && convertLocation(lastLocation);
  },
  setPositionHandler(handler) {
    // `data` is null when the task reports an error, such as a lost fix or a revoked permission.
    defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) =>
      handler(data?.locations?.map(convertLocation) ?? []),
    );
  },
  async startUpdates(request) {
    const options = Platform.OS === 'ios' ? buildIosOptions(request) : buildAndroidOptions(request);
    try {
      await Location.startLocationUpdatesAsync(TASK_NAME, options);
      return true;
    } catch {
      return false;
    }
  },
  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
  async getBatteryLevel() {
    const batteryLevel = await getBatteryLevelAsync();
    return batteryLevel < 0 ? null : batteryLevel;
  },
};

export const nativeLocationAdapters: LocationAdapters = { location };
