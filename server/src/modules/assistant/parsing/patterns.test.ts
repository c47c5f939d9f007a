import { describe, expect, it } from 'vitest';

import { buildPattern, buildWordPattern, restrictPhrase } from './patterns.ts';

describe('buildWordPattern', () => {
  it('prefers the longest entry', () => {
    expect(buildWordPattern('due, due by').exec('due by Friday')[0]).toBe('due by');
  });

  it.each(['pick-up', 'pick up', 'pickup'])('matches "%s" with a hyphenated entry', (text) => {
    expect(text).toMatch(buildWordPattern('pick-up'));
  });

  it('finds no word boundary beside an accented letter', () => {
    expect('Zürich').not.toMatch(buildWordPattern('rich'));
  });
});

describe('restrictPhrase', () => {
  it.each([
    [{ after: 'golf' }, 'course'],
    [{ after: 'olf' }, undefined],
    [{ notAfter: 'of|golf' }, undefined],
    [{ before: 'today' }, 'course'],
    [{ before: 'to' }, undefined],
    [{ notBefore: 'today' }, undefined],
  ])('with %o matches %s', (adjacentWords, expected) => {
    const expression = buildPattern`${restrictPhrase('course', adjacentWords)}`;

    expect(expression.exec('golf course today')?.[0]).toBe(expected);
  });
});
