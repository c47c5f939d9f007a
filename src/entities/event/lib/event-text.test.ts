import { formatEventPhase, formatEventTime } from './event-text';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: true }],
  getLocales: () => [{ decimalSeparator: '.' }],
}));

const event = {
  status: 'published',
  startAt: '2027-01-15T09:00:00+07:00',
  endAt: '2027-01-18T18:00:00+07:00',
  timezone: 'Asia/Bangkok',
};

it.each([
  ['2027-01-03T23:00', 'In 12 days'],
  ['2027-01-14T23:59', 'Tomorrow'],
  ['2027-01-15T00:01', 'Today'],
  ['2027-01-15T09:00', 'Live · Day 1 of 4'],
  ['2027-01-16T00:01', 'Live · Day 2 of 4'],
  ['2027-01-18T18:00', 'Ended'],
])('describes the event at %s Bangkok time as "%s"', (bangkokTime, expectedText) => {
  expect(formatEventPhase(event, Date.parse(`${bangkokTime}+07:00`))).toBe(expectedText);
});

it('describes an event that lasts a year as ongoing', () => {
  const household = { ...event, endAt: '2028-01-15T09:00:00Z' };

  expect(formatEventPhase(household, Date.parse('2027-06-01T00:00Z'))).toBe('Ongoing');
});

it('describes a weekly workshop between two sessions as ongoing', () => {
  const course = { ...event, type: 'workshop', endAt: '2027-01-22T16:00:00+07:00' };

  expect(formatEventPhase(course, Date.parse('2027-01-19T00:00Z'))).toBe('Ongoing');
});

it("names the city of a time zone that differs from the device's", () => {
  expect(formatEventTime('2027-01-15T20:00:00Z', 'Pacific/Pago_Pago')).toBe('09:00 Pago Pago time');
});
