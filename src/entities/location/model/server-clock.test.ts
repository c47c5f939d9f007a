import { calibrateClock, correctPositionTime, getServerTimeMs } from './server-clock';

const SERVER_TIME = '2027-01-15T10:00:00Z';
const SERVER_MS = Date.parse(SERVER_TIME);
const HOUR_MS = 3_600_000;

function calibrateAt(deviceTimeMs, roundTripMs = 200) {
  jest.spyOn(Date, 'now').mockReturnValue(deviceTimeMs);
  return calibrateClock(SERVER_TIME, deviceTimeMs - roundTripMs);
}

beforeEach(() => calibrateAt(SERVER_MS));
afterEach(() => Date.now.mockRestore());

it.each([HOUR_MS, -HOUR_MS])('corrects a clock that is off by %i ms', async (errorMs) => {
  await calibrateAt(SERVER_MS + errorMs);

  expect(getServerTimeMs()).toBe(SERVER_MS);
  expect(correctPositionTime(SERVER_MS + errorMs)).toBe(SERVER_MS);
});

it('keeps a satellite timestamp on a phone with a wrong clock', async () => {
  await calibrateAt(SERVER_MS + HOUR_MS);

  expect(correctPositionTime(SERVER_MS)).toBe(SERVER_MS);
});

it('ignores a response that waited while the app was suspended', async () => {
  await calibrateAt(SERVER_MS + HOUR_MS, HOUR_MS);

  expect(getServerTimeMs()).toBe(SERVER_MS + HOUR_MS);
});
