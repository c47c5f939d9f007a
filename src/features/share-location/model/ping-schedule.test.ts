import { getPingSchedule } from './ping-schedule';

it.each([
  ['drive', 0.8, 15_000],
  ['walk', 0.8, 30_000],
  ['drive', 0.2, 15_000],
  ['drive', 0.19, 30_000],
  ['walk', 0.19, 60_000],
  ['walk', null, 30_000],
])(
  'in %s mode at battery level %p, pings and polls the GPS every %i ms',
  (mode, batteryLevel, intervalMs) => {
    expect(getPingSchedule({ mode, batteryLevel }, 299_999)).toEqual({
      pingIntervalMs: intervalMs,
      request: { activity: mode, intervalMs },
    });
  },
);

it('stops the pings and requests low-power updates after 5 stationary minutes', () => {
  expect(getPingSchedule({ mode: 'drive', batteryLevel: 0.8 }, 300_000)).toEqual({
    pingIntervalMs: null,
    request: { activity: 'rest', intervalMs: 120_000 },
  });
});
