import { expect, it } from 'vitest';

import { reduceTrack } from './replay.ts';

it('reduces a track of 100,000 pings to about one point per frame', () => {
  const points = Array.from({ length: 100_001 }, (_, index) => ({
    lat: index * 0.0003,
    lng: 11,
    timeMs: index * 30_000,
    accuracyM: 10,
    altitudeM: null,
    mode: 'walk',
  }));

  const { segments } = reduceTrack({ userId: 'user-1', points });

  expect(segments.map((segment) => segment.length)).toEqual([2001]);
});
