import { hasTimeConflict } from './itinerary';

it.each([
  ['08:30', '09:10', true],
  ['08:30', '10:10', false],
  ['23:00', '01:00', false],
  ['08:30', null, false],
])('for a two-hour leg from %s to %s, hasTimeConflict is %s', (startTime, time, expected) => {
  const day = { date: '2040-03-01', startTime, stops: [{}, { time }], legs: [{ durationS: 7200 }] };

  expect(hasTimeConflict(day, 0)).toBe(expected);
});
