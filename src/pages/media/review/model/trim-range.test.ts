import { getMaxClipDurationMs, isClipTooLarge, moveTrimEdge } from './trim-range';

it.each([
  ['startMs', 2500.4, { startMs: 2500, endMs: 8000 }],
  ['startMs', -300, { startMs: 0, endMs: 8000 }],
  ['startMs', 9000, { startMs: 7000, endMs: 8000 }],
  ['endMs', 0, { startMs: 2000, endMs: 3000 }],
  ['endMs', 99_000, { startMs: 2000, endMs: 10_000 }],
])('moves %s towards %d', (edge, timeMs, expected) => {
  expect(moveTrimEdge({ startMs: 2000, endMs: 8000 }, edge, timeMs, 10_000)).toEqual(expected);
});

it('keeps a video under a second whole', () => {
  const range = { startMs: 0, endMs: 600 };

  expect(moveTrimEdge(range, 'startMs', 300, 600)).toEqual(range);
});

it('names the longest clip that fits in 100 MB', () => {
  const video = { bytes: 150 * 1024 * 1024, durationMs: 61_000 };

  expect(getMaxClipDurationMs(video)).toBe(40_000);
  expect(isClipTooLarge(video, { startMs: 0, endMs: 40_000 })).toBe(false);
  expect(isClipTooLarge(video, { startMs: 0, endMs: 41_000 })).toBe(true);
});
