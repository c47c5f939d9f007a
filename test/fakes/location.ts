/** A test sets `access`, `position` and `batteryLevel`, and reads the active `request`. */
export function createFakeLocationAdapters() {
  let positionHandler;
  const getPosition = async () => (location.access === 'denied' ? null : location.position);

  const location = {
    access: 'background',
    position: {
      lat: 48.1374,
      lng: 11.5755,
      accuracyM: 8,
      altitudeM: 519,
      speed: null,
      timestampMs: Date.now(),
    },
    batteryLevel: 0.8,
    request: null,
    getAccess: async () => location.access,
    requestForegroundAccess: jest.fn(async () => location.access),
    requestBackgroundAccess: jest.fn(async () => location.access),
    getCurrentPosition: jest.fn(getPosition),
    getLastKnownPosition: jest.fn(getPosition),
    getBatteryLevel: async () => location.batteryLevel,
    setPositionHandler(handler) {
      positionHandler = handler;
    },
    startUpdates: jest.fn(async (request) => {
      location.request = request;
      return true;
    }),
    async stopUpdates() {
      location.request = null;
    },
    /** Delivers one position as the background task does. */
    emitPosition: (overrides = {}) =>
      positionHandler([{ ...location.position, timestampMs: Date.now(), ...overrides }]),
  };
  return { location };
}
