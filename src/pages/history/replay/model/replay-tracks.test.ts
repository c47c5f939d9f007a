import { getRecentPath } from './replay-tracks';

const buildSegment = (startFrame, lats) => ({
  startFrame,
  points: lats.map((lat) => ({ lat, lng: 0 })),
});
const SEGMENTS = [buildSegment(2, [10, 11, 12]), buildSegment(9, [30, 31])];

it.each([
  ['no position before the first segment', 1, undefined],
  ['an interpolated position between two frames', 2.5, 10.5],
  ['the last position during a gap', 7, 12],
  ['the next segment after a gap', 9, 30],
])('returns %s', (_, frame, expectedLat) => {
  expect(getRecentPath(SEGMENTS, frame, 5).at(-1)?.lat).toBe(expectedLat);
});
