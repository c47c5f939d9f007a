import { formatAddress, parsePhoneInput } from './address-input';

it.each([
  ['07700 900123', 'GB', '+447700900123'],
  ['7700900123', 'GB', '+447700900123'],
  ['(202) 555-0123', 'US', '+12025550123'],
  ['+44 7700 900123', 'US', '+447700900123'],
  [' 0044 7700 900123', 'US', '+447700900123'],
  ['\u202a+44\u00a07700\u00a0900123\u202c', 'DE', '+447700900123'],
])('parses %j in %s as %s', (text, countryCode, expectedNumber) => {
  expect(parsePhoneInput(text, countryCode).number).toBe(expectedNumber);
});

it.each(['', '0770', 'Mira'])('returns undefined for %j', (text) => {
  expect(parsePhoneInput(text, 'GB')).toBeUndefined();
});

it('groups the digits of a phone number', () => {
  expect(formatAddress({ channel: 'phone', address: '+447700900123' })).toBe('+44 7700 900123');
});
