import { describe, expect, it } from 'vitest';

import { normalizeAddress } from './address.ts';

describe('email', () => {
  it.each([
    'mira@example.com',
    ' Mira@Example.COM\n',
    'mailto:mira@example.com',
    'Mira Sharma <mira@example.com>',
    'mira@example.com.',
    'ｍｉｒａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    '\u200bmira@example.com\u00a0',
  ])('normalises %j', (input) => {
    expect(normalizeAddress('email', input)).toBe('mira@example.com');
  });

  it('converts an international domain to ASCII', () => {
    expect(normalizeAddress('email', 'mira@Bücher.example')).toBe('mira@xn--bcher-kva.example');
  });

  it('keeps dots, apostrophes and plus tags', () => {
    expect(normalizeAddress('email', "m.o'neil+trips@example.com")).toBe(
      "m.o'neil+trips@example.com",
    );
  });

  it.each([
    '',
    'mira',
    'mira@example',
    'mira sharma@example.com',
    'mira@example.com, leo@example.com',
    'Mira <mira@example.com>, Leo <leo@example.com>',
    'mira@example.com\r\nBcc: leo@example.com',
  ])('rejects %j', (input) => {
    expect(() => normalizeAddress('email', input)).toThrow(
      expect.objectContaining({ code: 'invalid_email' }),
    );
  });
});

describe('phone', () => {
  it.each([
    '+447700900123',
    '+44 7700 900123',
    '+44 (0)7700 900-123',
    '0044 7700.900.123',
    'tel:+44-7700-900123',
    '\u202a+44\u00a07700\u2011900123\u202c',
    '＋４４７７００９００１２３',
    '+٤٤٧٧٠٠٩٠٠١٢٣',
  ])('normalises %j', (input) => {
    expect(normalizeAddress('phone', input)).toBe('+447700900123');
  });

  it('reports a missing country code', () => {
    expect(() => normalizeAddress('phone', '07700 900123')).toThrow(
      expect.objectContaining({ code: 'country_code_missing' }),
    );
  });

  it.each(['', 'mira', '+44 77', '+999 7700 900123', '+44 20 7946 0000 ext. 12'])(
    'rejects %j',
    (input) => {
      expect(() => normalizeAddress('phone', input)).toThrow(
        expect.objectContaining({ code: 'invalid_phone' }),
      );
    },
  );
});
