// dayjs's timezone plugin is wrong on iOS. It formats the zone's name with the time, and Hermes
// gives the 1 of "GMT+1" the part type `minute` (facebook/hermes#1601).

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const formattersByTimezone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timezone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimezone.get(timezone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
    formattersByTimezone.set(timezone, formatter);
  }
  return formatter;
}

/** Throws a RangeError if the device does not support `timezone`. */
export function getUtcOffsetMinutes(timeMs: number, timezone: string): number {
  const parts = getFormatter(timezone).formatToParts(timeMs);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const wallClockMs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    // `hour12: false` can format midnight as 24.
    getPart('hour') % 24,
    getPart('minute'),
  );
  return wallClockMs / MINUTE_MS - Math.floor(timeMs / MINUTE_MS);
}

/**
 * Returns the ISO 8601 instant of `date` (YYYY-MM-DD) and `time` (HH:mm) in `timezone`. A time that
 * a clock change repeats is its first occurrence, and one that it skips moves forward by the change.
 */
export function convertToInstant(date: string, time: string, timezone: string): string {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const subtractOffsetAt = (timeMs: number): number =>
    wallClockMs - getUtcOffsetMinutes(timeMs, timezone) * MINUTE_MS;

  const earlierOffsetEstimateMs = subtractOffsetAt(wallClockMs - DAY_MS);
  const laterOffsetEstimateMs = subtractOffsetAt(earlierOffsetEstimateMs);
  // For a skipped time the second estimate precedes the change, which restores the earlier offset.
  return new Date(subtractOffsetAt(laterOffsetEstimateMs)).toISOString();
}
