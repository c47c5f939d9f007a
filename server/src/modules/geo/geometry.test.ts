import { describe, expect, it } from 'vitest';

import {
  calculateDistanceM,
  densifyLine,
  getBoundingBox,
  isInsidePolygon,
  toCoordinates,
} from './geometry.ts';

describe('calculateDistanceM', () => {
  it('returns the great-circle distance', () => {
    const distanceM = calculateDistanceM(
      { lat: 51.5074, lng: -0.1278 },
      { lat: 48.8566, lng: 2.3522 },
    );

    expect(Math.round(distanceM / 1000)).toBe(344);
  });

  it('takes the short way across the antimeridian', () => {
    const distanceM = calculateDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 });

    expect(Math.round(distanceM / 1000)).toBe(111);
  });
});

describe('getBoundingBox', () => {
  it('is twice as wide as high at latitude 60', () => {
    const box = getBoundingBox({ lat: 60, lng: 10 }, 111_195);

    expect(box).toEqual([8, 59, 12, 61].map((degrees) => expect.closeTo(degrees)));
  });
});

describe('densifyLine', () => {
  it('splits a long segment evenly', () => {
    const line = densifyLine(
      [
        { lat: 0, lng: 0 },
        { lat: 1, lng: 0 },
      ],
      30_000,
    );

    expect(line.map(({ lat }) => lat)).toEqual([0, 0.25, 0.5, 0.75, 1]);
  });
});

describe('isInsidePolygon', () => {
  const createSquare = (min, max) =>
    [
      [min, min],
      [max, min],
      [max, max],
      [min, max],
      [min, min],
    ].map(toCoordinates);
  const squareWithHole = [createSquare(0, 10), createSquare(4, 6)];

  it.each([
    ['inside the outer ring', { lat: 2, lng: 2 }, true],
    ['in a hole', { lat: 5, lng: 5 }, false],
    ['outside the outer ring', { lat: 5, lng: -1 }, false],
  ])('classifies a point %s', (_, point, expected) => {
    expect(isInsidePolygon(point, squareWithHole)).toBe(expected);
  });
});
