import { formatDistance, formatDuration } from './measurements';

it.each([
  [846, '850 m'],
  [996, '1 km'],
  [4240, '4.2 km'],
  [1_250_400, '1,250 km'],
])('formats %d m as %s', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});

it.each([
  [3000, '50 min'],
  [3590, '1 h'],
  [6600, '1 h 50 min'],
])('formats %d s as %s', (durationS, expectedText) => {
  expect(formatDuration(durationS)).toBe(expectedText);
});
