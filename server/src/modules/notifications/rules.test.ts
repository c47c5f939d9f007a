import { expect, it } from 'vitest';

import { isPushExpired, truncateText } from './rules.ts';

it.each([
  ['hello', 5, 'hello'],
  ['hello!', 5, 'hell…'],
  ['hi 👨‍👩‍👧 there', 8, 'hi …'],
])('truncates %s to at most %i code units as %s', (text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});

it.each([
  ['message', 359, false],
  ['message', 361, true],
  ['call', 2, true],
  ['sos', 1440, false],
])('a %s push that is %i minutes old has expired: %s', (type, ageMinutes, expected) => {
  expect(isPushExpired({ type, path: '/' }, ageMinutes * 60_000)).toBe(expected);
});
