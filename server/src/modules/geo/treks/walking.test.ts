import { expect, it } from 'vitest';

import { calculateDistanceM, listSegments } from '../geometry.ts';
import { listTreks } from './trek-catalog.ts';
import { findTrekDirections } from './walking.ts';

const SCHARNITZ = { lat: 47.389, lng: 11.265 };

it('uses the length in the catalogue for one of its stages', () => {
  const directions = findTrekDirections(SCHARNITZ, { lat: 47.427, lng: 11.422 });

  expect(directions).toMatchObject({ mode: 'walk', distanceM: 18_000 });
});

it('returns a drive for points more than a day of walking apart', () => {
  expect(findTrekDirections({ lat: 48.137, lng: 11.575 }, SCHARNITZ).mode).toBe('drive');
});

it('has no catalogue stage that is shorter than the straight line', () => {
  const stages = listTreks().flatMap(({ waypoints }) => listSegments(waypoints));

  expect(stages.filter(([from, to]) => to.distanceM < calculateDistanceM(from, to))).toEqual([]);
});
