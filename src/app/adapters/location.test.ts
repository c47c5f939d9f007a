import { getBatteryLevelAsync } from 'expo-battery';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { nativeLocationAdapters } from './location';

jest.mock('expo-battery', () => ({ getBatteryLevelAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => {
  const types = jest.requireActual('expo-location');
  return {
    Accuracy: types.Accuracy,
    ActivityType: types.ActivityType,
    getForegroundPermissionsAsync: jest.fn(),
    getBackgroundPermissionsAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
    startLocationUpdatesAsync: jest.fn(),
    hasStartedLocationUpdatesAsync: jest.fn(),
    stopLocationUpdatesAsync: jest.fn(),
  };
});

const { location } = nativeLocationAdapters;

async function getTaskOptions(request, appState) {
  AppState.currentState = appState;
  await location.startUpdates(request);
  return Location.startLocationUpdatesAsync.mock.lastCall[1];
}

afterEach(() => jest.useRealTimers());

it.each([
  ['denied', false, true, false],
  ['servicesOff', true, false, true],
  ['foreground', true, true, false],
  ['background', true, true, true],
])('reports the access %s', async (expectedAccess, hasForeground, isEnabled, hasBackground) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: hasForeground });
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: hasBackground });

  expect(await location.getAccess()).toBe(expectedAccess);
});

it("starts updates with the platform's visible indicator", async () => {
  expect(await getTaskOptions({ activity: 'drive', intervalMs: 15_000 }, 'active')).toMatchObject(
    Platform.select({
      ios: {
        accuracy: Location.Accuracy.High,
        deferredUpdatesInterval: 15_000,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
      },
      android: {
        timeInterval: 15_000,
        foregroundService: { notificationTitle: 'Sharing your location' },
      },
    }),
  );
});

it('changes to the low-power request in the background without the foregroundService option', async () => {
  const options = await getTaskOptions({ activity: 'rest', intervalMs: 120_000 }, 'background');

  expect(options).not.toHaveProperty('foregroundService');
  expect(options).toMatchObject(
    Platform.select({
      ios: { accuracy: Location.Accuracy.Balanced },
      android: { timeInterval: 120_000 },
    }),
  );
});

it('resolves to false when the system refuses a request', async () => {
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not authorized'));

  expect(await location.startUpdates({ activity: 'walk', intervalMs: 30_000 })).toBe(false);
});

it('does not stop a task that has not started, which would throw', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await location.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

it("converts the task's locations and their markers for unknown values", async () => {
  const handler = jest.fn();
  location.setPositionHandler(handler);
  const coords = { latitude: 47, longitude: 11, accuracy: 5, altitude: 0, speed: -1 };

  await defineTask.mock.lastCall[1]({ data: { locations: [{ coords, timestamp: 1000.4 }] } });

  expect(handler).toHaveBeenCalledWith([
    { lat: 47, lng: 11, accuracyM: 5, altitudeM: null, speed: null, timestampMs: 1000 },
  ]);
});

it('resolves to null when no fix arrives within 15 s', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = location.getCurrentPosition();
  jest.advanceTimersByTime(15_000);

  expect(await position).toBeNull();
});

it('reports an unknown battery level as null', async () => {
  getBatteryLevelAsync.mockResolvedValue(-1);

  expect(await location.getBatteryLevel()).toBeNull();
});
