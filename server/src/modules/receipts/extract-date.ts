import { buildCalendarDate } from '../../dates.ts';

const MONTH_FIRST_CURRENCIES = ['USD', 'CAD', 'PHP'];
const EARLIEST_DATE = '2000-01-01';
/** The first three letters of each month in English, German, Spanish and Italian. */
const MONTH_PREFIXES = [
  'jan|ene|gen',
  'feb',
  'mar|mär',
  'apr|abr',
  'may|mai|mag',
  'jun|giu',
  'jul|lug',
  'aug|ago',
  'sep|set',
  'oct|okt|ott|0ct',
  'nov',
  'dec|dez|dic',
];

// OCR often drops the space between a date and a time, so a time may touch either end.
const START = String.raw`(?:(?<!\d)|(?<=:\d\d))`;
const END = String.raw`(?=$|[^\d:]|\d{1,2}:\d\d)`;
const YEAR = String.raw`(?<year>20\d\d|\d\d)${END}`;
const MONTH_NAME = `(?<month>${MONTH_PREFIXES.join('|')})[a-z]{0,7}`;
const GAP = String.raw`[^\da-z]{0,2}`;

const DATE_PATTERNS = [
  String.raw`${START}(?<year>20\d\d)[-/.年] ?(?<month>\d{1,2})[-/.月] ?(?<day>\d{1,2})`,
  String.raw`${START}(?<day>\d{1,2})(?<separator>[-/.,]) ?(?<month>\d{1,2})[-/.] ?${YEAR}`,
  String.raw`${START}(?<day>\d{1,2})${GAP}${MONTH_NAME}${GAP}${YEAR}`,
  String.raw`(?<!\d[- ]?)${MONTH_NAME}${GAP}(?<day>\d{1,2})${GAP}${YEAR}`,
].map((source) => new RegExp(source, 'gi'));
const DATE_LABEL_PATTERN = /dat[eua]|fecha/i;
const TIME_PATTERN = /\d:\d\d/;
const EXPIRY_PATTERN = /expir|valid|until|gultig/i;

function buildDate(year: string, month: string, day: string): string | undefined {
  const monthIndex = MONTH_PREFIXES.findIndex((prefixes) =>
    prefixes.split('|').includes(month.toLowerCase()),
  );
  return buildCalendarDate(year, monthIndex === -1 ? month : String(monthIndex + 1), day);
}

/** The readings of a match, the likelier one first. Only the numeric form has two. */
function listReadings(match: RegExpExecArray, currency: string): (string | undefined)[] {
  const { year = '', month = '', day = '', separator } = match.groups ?? {};
  if (!separator) return [buildDate(year, month, day)];
  const readings = [buildDate(year, month, day), buildDate(year, day, month)];
  return MONTH_FIRST_CURRENCIES.includes(currency) ? readings.reverse() : readings;
}

/** Returns the date with the most support that is not after `latestDate`. */
export function extractDate(texts: string[], currency: string, latestDate: string): string | null {
  const scoresByDate = new Map<string, number>();

  for (const text of texts.filter((line) => !EXPIRY_PATTERN.test(line))) {
    for (const match of DATE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)])) {
      const date = listReadings(match, currency).find(
        (reading) => reading && reading >= EARLIEST_DATE && reading <= latestDate,
      );
      const score = 1 + (DATE_LABEL_PATTERN.test(text) ? 2 : 0) + (TIME_PATTERN.test(text) ? 2 : 0);
      if (date) scoresByDate.set(date, (scoresByDate.get(date) ?? 0) + score);
    }
  }
  return [...scoresByDate].toSorted(([, first], [, second]) => second - first)[0]?.[0] ?? null;
}
