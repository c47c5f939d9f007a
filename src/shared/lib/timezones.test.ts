import { convertToInstant, getUtcOffsetMinutes } from './timezones';

it.each([
  ['Europe/Berlin', '2027-01-15T08:30:45.678Z', 60],
  ['Europe/Berlin', '2027-07-15T08:30:00Z', 120],
  ['Europe/Berlin', '2027-01-15T23:00:00Z', 60],
  ['Asia/Kathmandu', '2027-12-31T20:00:00Z', 345],
  ['America/St_Johns', '2027-01-01T00:00:00Z', -210],
  ['UTC', '2027-01-15T08:30:00Z', 0],
])('returns the offset of %s at %s as %i minutes', (timezone, instant, expectedOffsetMinutes) => {
  expect(getUtcOffsetMinutes(Date.parse(instant), timezone)).toBe(expectedOffsetMinutes);
});

it.each([
  ['2027-01-15', '09:30', 'Asia/Kolkata', '2027-01-15T04:00:00.000Z'],
  ['2027-03-28', '01:59', 'Europe/Berlin', '2027-03-28T00:59:00.000Z'],
  ['2027-03-28', '03:00', 'Europe/Berlin', '2027-03-28T01:00:00.000Z'],
  ['2027-11-07', '02:00', 'America/New_York', '2027-11-07T07:00:00.000Z'],
])('converts %s %s in %s to %s', (date, time, timezone, expectedInstant) => {
  expect(convertToInstant(date, time, timezone)).toBe(expectedInstant);
});

it('moves a time that a clock change skips forward by the change', () => {
  expect(convertToInstant('2027-03-28', '02:30', 'Europe/Berlin')).toBe('2027-03-28T01:30:00.000Z');
});

it('selects the first occurrence of a time that a clock change repeats', () => {
  expect(convertToInstant('2027-10-31', '02:30', 'Europe/Berlin')).toBe('2027-10-31T00:30:00.000Z');
});
