import { expect, it } from 'vitest';

import { truncateText } from './rules.ts';

it.each([
  ['hello', 5, 'hello'],
  ['hello!', 5, 'hell…'],
  ['hi 👨‍👩‍👧 there', 8, 'hi …'],
])('truncates %s to at most %i code units as %s', (text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});
