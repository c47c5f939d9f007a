import * as chrono from 'chrono-node';
import dayjs from 'dayjs';

import { buildCalendarDate, DATE_FORMAT } from '../../../dates.ts';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The calendar date that a cell means in each order, where that is a valid date. */
export type DateReadings = Partial<Record<DateOrder, string>>;

const NUMERIC_DATE_PATTERN = /^(\d{1,4})([-/.]) ?(\d{1,2})\2 ?(\d{1,4})(?!\d)/;
const MONTH_NAME_PARSERS = [chrono.en.GB, chrono.de, chrono.fr, chrono.es, chrono.nl, chrono.pt];
/** Day 0 of the serial numbers in which spreadsheets store dates. */
const SERIAL_EPOCH = '1899-12-30';
const MAX_CELL_LENGTH = 50;

/** Reads "15-Nov-25", "Nov 15, 2025", "15. Okt. 2025" or the serial number 45976. */
function parseUnorderedDate(cell: string): string | undefined {
  if (/^\d{5}$/.test(cell)) return dayjs(SERIAL_EPOCH).add(Number(cell), 'day').format(DATE_FORMAT);

  const text = cell.replaceAll('-', ' ').replace(/ (\d\d)$/, ' 20$1');
  for (const parser of MONTH_NAME_PARSERS) {
    const start = parser.parse(text)[0]?.start;
    if (start?.isCertain('year') && start.isCertain('day')) {
      return buildCalendarDate(
        `${start.get('year')}`,
        `${start.get('month')}`,
        `${start.get('day')}`,
      );
    }
  }
  return undefined;
}

export function parseDate(cell: string): DateReadings {
  const [match, first = '', separator, second = '', third = ''] =
    NUMERIC_DATE_PATTERN.exec(cell) ?? [];
  if (match && first.length <= 2) {
    const dayFirst = buildCalendarDate(third, second, first);
    // No locale writes the month first with dots.
    return {
      dayFirst,
      monthFirst: separator === '.' ? dayFirst : buildCalendarDate(third, first, second),
    };
  }
  const date = match
    ? buildCalendarDate(first, second, third)
    : parseUnorderedDate(cell.slice(0, MAX_CELL_LENGTH));
  return { dayFirst: date, monthFirst: date };
}
