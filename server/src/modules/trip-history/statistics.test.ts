import { expect, it } from 'vitest';

import { getLatitude } from '../../../test/support/test-pings.ts';
import { cleanTrack } from './movement.ts';
import { calculateStatistics } from './statistics.ts';

/** `getFields(index)` describes one ping. By default the pings are 30 s apart. */
function summarizeTrack(pointCount, getFields) {
  const points = Array.from({ length: pointCount }, (_, index) => {
    const { northM, ...fields } = getFields(index);
    return {
      lat: getLatitude(northM),
      lng: 11,
      timeMs: index * 30_000,
      accuracyM: 10,
      altitudeM: null,
      mode: 'walk',
      ...fields,
    };
  });
  return calculateStatistics(cleanTrack(points));
}

it('returns zeros for an empty track', () => {
  expect(calculateStatistics([])).toEqual({ distanceM: 0, movingTimeS: 0, ascentM: null });
});

it('counts no distance or moving time for an hour of stationary jitter', () => {
  const statistics = summarizeTrack(120, (index) => ({ northM: 9 * Math.sin(index * 2.4) }));

  expect(statistics).toMatchObject({ distanceM: 0, movingTimeS: 0 });
});

it('keeps a slow climb whose steps are shorter than the accuracy', () => {
  const statistics = summarizeTrack(101, (index) => ({ northM: index * 9, accuracyM: 30 }));

  expect(statistics).toMatchObject({ distanceM: 900, movingTimeS: 3000 });
});

it('counts a pause in the recording as a straight line without moving time', () => {
  const statistics = summarizeTrack(10, (index) =>
    index < 5
      ? { northM: index * 40 }
      : { northM: 5000 + index * 40, timeMs: 3_600_000 + index * 30_000 },
  );

  expect(statistics).toMatchObject({ distanceM: 5360, movingTimeS: 240 });
});

it('sums the climbs and ignores the descents', () => {
  const altitudesM = [500, 550, 600, 600, 520, 520, 560, 570];

  const { ascentM } = summarizeTrack(8, (index) => ({
    northM: index * 40,
    altitudeM: altitudesM[index],
  }));

  expect(ascentM).toBe(150);
});

it('counts no ascent for altitude noise with a single spike', () => {
  const { ascentM } = summarizeTrack(100, (index) => ({
    northM: index * 40,
    altitudeM: index === 50 ? 0 : 500 + 4 * Math.sin(index),
  }));

  expect(ascentM).toBe(0);
});
