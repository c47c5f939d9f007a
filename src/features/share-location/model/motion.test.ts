import { advanceMotion } from './motion';

const METRES_PER_DEGREE = 111_195;

/** Takes positions as `[seconds, metres north, accuracy]`, and returns the pings. */
function listPings(positions, mode = 'walk') {
  let state = null;
  return positions.flatMap(([timeS, northM, accuracyM = 8]) => {
    const position = {
      lat: 47 + northM / METRES_PER_DEGREE,
      lng: 11,
      accuracyM,
      timestampMs: timeS * 1000,
    };
    const step = advanceMotion(state, position, { mode, batteryLevel: 0.8 });
    state = step.state;
    return step.ping ? { timeS, isStationary: step.ping.isStationary } : [];
  });
}

const listPingTimes = (...parameters) => listPings(...parameters).map(({ timeS }) => timeS);
const buildRest = (count) =>
  Array.from({ length: count }, (_, index) => [index * 30, (index % 3) * 10]);

it('pings every 15 s when a drive delivers a position each second', () => {
  const positions = Array.from({ length: 61 }, (_, timeS) => [timeS, timeS * 30]);

  expect(listPingTimes(positions, 'drive')).toEqual([0, 15, 30, 45, 60]);
});

it('skips no ping when a position arrives slightly early', () => {
  expect(
    listPingTimes([
      [0, 0],
      [29, 45],
      [60, 90],
      [89, 135],
    ]),
  ).toEqual([0, 29, 60, 89]);
});

it('marks the ping after 5 stationary minutes, and sends no more', () => {
  expect(listPings(buildRest(40)).slice(-2)).toEqual([
    { timeS: 270, isStationary: false },
    { timeS: 300, isStationary: true },
  ]);
});

it('resumes with the first position that shows movement', () => {
  expect(listPings([...buildRest(20), [700, 90]]).at(-1)).toEqual({
    timeS: 700,
    isStationary: false,
  });
});

it('does not take an inaccurate position for movement', () => {
  expect(listPingTimes([...buildRest(20), [700, 900, 1500]]).at(-1)).toBe(300);
});

it('ignores repeated and out-of-order positions', () => {
  expect(
    listPingTimes([
      [0, 0],
      [60, 90],
      [60, 90],
      [30, 45],
    ]),
  ).toEqual([0, 60]);
});

it('continues after the clock is set back by an hour', () => {
  expect(
    listPingTimes([
      [7200, 0],
      [3630, 45],
      [3660, 90],
    ]),
  ).toEqual([7200, 3630, 3660]);
});
