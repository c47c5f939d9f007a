import { describe, expect, it } from 'vitest';

import { METRES_PER_DEGREE } from '../geo/geometry.ts';
import { removeOutliers } from './outliers.ts';

function buildTrack({ stepM = 40, intervalS = 30, mode = 'walk' } = {}) {
  return Array.from({ length: 76 }, (_, index) => ({
    lat: 47 + (index * stepM) / METRES_PER_DEGREE,
    lng: 11,
    accuracyM: 10,
    altitudeM: null,
    timeMs: index * intervalS * 1000,
    mode,
  }));
}

function displacePoints(track, indexes, offsetM, accuracyM = 10) {
  return track.map((point, index) =>
    indexes.includes(index)
      ? { ...point, lat: point.lat + offsetM / METRES_PER_DEGREE, accuracyM }
      : point,
  );
}

function calculateLengthM(track) {
  const degrees = track
    .slice(1)
    .reduce((sum, point, index) => sum + Math.abs(point.lat - track[index].lat), 0);
  return Math.round(degrees * METRES_PER_DEGREE);
}

describe('removeOutliers', () => {
  it('keeps a 3 km walk at 3 km when one ping is 20 km away at 1,500 m accuracy', () => {
    const track = displacePoints(buildTrack(), [30], 20_000, 1500);

    expect(calculateLengthM(removeOutliers(track))).toBe(3000);
  });

  it.each([
    ['a spike of 600 m', [30], 600],
    ['three consecutive distant points', [30, 31, 32], 20_000],
    ['a distant first point', [0], 20_000],
    ['a distant last point', [75], 20_000],
  ])('removes %s despite a good reported accuracy', (_, indexes, offsetM) => {
    const track = displacePoints(buildTrack(), indexes, offsetM);

    expect(removeOutliers(track)).toEqual(track.filter((_, index) => !indexes.includes(index)));
  });

  it.each(['drive', 'walk'])('keeps a steady 120 km/h drive in %s mode', (mode) => {
    const track = buildTrack({ stepM: 500, intervalS: 15, mode });

    expect(removeOutliers(track)).toEqual(track);
  });

  it('keeps the turning point of an out-and-back walk', () => {
    const track = buildTrack().map((point, index, points) => ({
      ...point,
      lat: points[Math.abs(30 - index)].lat,
    }));

    expect(removeOutliers(track)).toHaveLength(76);
  });

  it('keeps the tracks before and after a flight', () => {
    const track = buildTrack().map((point, index) =>
      index < 30 ? point : { ...point, lng: 30, timeMs: point.timeMs + 7_200_000 },
    );

    expect(removeOutliers(track)).toHaveLength(76);
  });
});
