import fc from 'fast-check';
import { expect, it } from 'vitest';

import { layOutSession } from './session-slots.ts';

it('gives a session from 10:00 to 16:00 a lunch and a break', () => {
  const kinds = layOutSession(600, 960).map(({ kind }) => kind);

  expect(kinds).toEqual([
    'opening',
    'block',
    'break',
    'block',
    'lunch',
    'block',
    'break',
    'block',
    'closing',
  ]);
});

it('covers any session without a gap, an overlap or an empty slot', () => {
  const property = fc.property(fc.nat(1439), fc.integer({ min: 1, max: 1440 }), (start, length) => {
    const slots = layOutSession(start, start + length);

    expect([start, ...slots.map(({ end }) => end)]).toEqual([
      ...slots.map((slot) => slot.start),
      start + length,
    ]);
    expect(slots.filter((slot) => slot.end <= slot.start)).toEqual([]);
  });

  fc.assert(property, { seed: 1 });
});
