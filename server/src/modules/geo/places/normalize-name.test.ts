import { expect, it } from 'vitest';

import { normalizePlaceName } from './normalize-name.ts';

it.each([
  ['accents', 'São Paulo', 'sao paulo'],
  ['decomposed accents', 'Zu\u0308rich', 'zurich'],
  ['letters without a decomposition', 'Łódź Gießen Tromsø', 'lodz giessen tromso'],
  ['the Turkish dotted and dotless i', 'İzmir Aydın', 'izmir aydin'],
  ['apostrophes', 'L’Aquila', 'laquila'],
  ['punctuation and extra spaces', '  Aix-en-Provence ,\tFrance ', 'aix en provence france'],
  ['emoji', 'Goa 🏖️', 'goa'],
  ['abbreviations', 'St. Paul', 'saint paul'],
])('normalises %s', (_, name, expected) => {
  expect(normalizePlaceName(name)).toBe(expected);
});

it('does not expand the last word, which can be incomplete', () => {
  expect(normalizePlaceName('St')).toBe('st');
});

it('keeps the vowel signs of Devanagari', () => {
  expect(normalizePlaceName('दिल्ली')).toBe('दिल्ली');
});
