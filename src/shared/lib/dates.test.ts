import {
  addDays,
  countDaysBetween,
  formatAge,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatListTimestamp,
  formatRelativeDay,
  formatTime,
} from './dates';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 15, 12, 0) }));
afterEach(() => jest.useRealTimers());

const convertToInstant = (localTime) => new Date(localTime).toISOString();

it('formats an instant in the given time zone', () => {
  expect(formatDateTime('2027-01-16T02:00:00Z', 'Asia/Bangkok')).toBe('Sat 16 Jan, 09:00');
});

it("uses the device's time zone in place of an unsupported one", () => {
  expect(formatTime(convertToInstant('2027-01-15T08:04'), 'Mars/Olympus')).toBe('08:04');
});

it('does not shift a calendar date by a time zone', () => {
  expect(formatDate('2027-07-03', 'America/Los_Angeles')).toBe('3 Jul');
});

it('counts calendar days across a clock change', () => {
  const dayCount = countDaysBetween(
    '2027-03-27T22:30:00Z',
    '2027-03-28T22:30:00Z',
    'Europe/Berlin',
  );

  expect(dayCount).toBe(2);
});

it('adds days across the end of a month', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it.each([
  ['2027-01-15', '2027-01-15', '15 Jan'],
  ['2027-01-15', '2027-01-18', '15–18 Jan'],
  ['2027-01-30', '2027-02-02', '30 Jan – 2 Feb'],
  ['2026-10-03', '2026-10-04', '3–4 Oct 2026'],
  ['2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan 2027'],
])('formats the range from %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate)).toBe(expectedText);
});

it('formats a range with weekdays', () => {
  const text = formatDateRange('2027-01-15', '2027-01-18', { hasWeekdays: true });

  expect(text).toBe('Fri 15 – Mon 18 Jan');
});

it.each([
  ['2027-01-14', 'Yesterday'],
  ['2027-01-15', 'Today'],
  ['2027-01-16', 'Tomorrow'],
  ['2027-01-17', 'Sun 17 Jan'],
])('formats the day %s as %s', (date, expectedText) => {
  expect(formatRelativeDay(date)).toBe(expectedText);
});

it.each([
  ['2027-01-15T08:04', '08:04'],
  ['2027-01-14T23:59', 'Yesterday'],
  ['2027-01-09T08:00', 'Sat'],
  ['2027-01-08T08:00', '8 Jan'],
])('formats the list timestamp %s as %s', (localTime, expectedText) => {
  expect(formatListTimestamp(convertToInstant(localTime))).toBe(expectedText);
});

it.each([
  ['2027-01-15T12:05', 'now'],
  ['2027-01-15T11:59:30', 'now'],
  ['2027-01-15T11:48', '12 min ago'],
  ['2027-01-15T08:30', '3 h ago'],
  ['2027-01-14T11:00', '1 day ago'],
])('formats the age of %s as %s', (localTime, expectedText) => {
  expect(formatAge(convertToInstant(localTime))).toBe(expectedText);
});

describe('with the formatToParts of Hermes on iOS', () => {
  const { formatToParts } = Intl.DateTimeFormat.prototype;

  /** Hermes gives the 1 of "GMT+1" the type `minute`. */
  function splitZoneName(part) {
    const offsetHours = part.type === 'timeZoneName' && /\d+/.exec(part.value)?.[0];
    return offsetHours ? [part, { type: 'minute', value: offsetHours }] : part;
  }

  beforeEach(() => {
    jest.useRealTimers();
    jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts').mockImplementation(function (date) {
      return formatToParts.call(this, date).flatMap(splitZoneName);
    });
  });
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['Europe/Berlin', '09:30'],
    ['Asia/Kolkata', '14:00'],
    ['America/Sao_Paulo', '05:30'],
  ])('formats 08:30 UTC in %s as %s', (timezone, expectedText) => {
    expect(formatTime('2027-01-15T08:30:00Z', timezone)).toBe(expectedText);
  });
});
