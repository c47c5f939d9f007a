import { countPastRepeats } from './count-past-repeats';

it.each([
  ['2027-01-15', 'month', '2027-04-14', 2],
  ['2027-01-15', 'month', '2027-04-15', 3],
  ['2027-01-31', 'month', '2027-02-28', 1],
  ['2027-01-31', 'month', '2027-03-30', 1],
  ['2027-02-28', 'month', '2027-03-30', 1],
  ['2027-01-01', 'week', '2027-01-15', 2],
  ['2027-06-01', 'month', '2027-01-01', 0],
])('counts from %s by %s until %s as %i', (startDate, interval, today, expectedCount) => {
  expect(countPastRepeats(startDate, interval, today)).toBe(expectedCount);
});
