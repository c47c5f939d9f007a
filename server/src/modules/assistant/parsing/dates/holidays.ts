import type { Dayjs } from 'dayjs';

import { createDate, getWeekdayOnOrAfter, MONDAY, THURSDAY } from '../../calendar.ts';
import { buildPattern } from '../patterns.ts';
import { findYearlyDate, type DateRule } from './date-match.ts';

/** Western Easter Sunday: the first Sunday after the ecclesiastical full moon. */
function getEasterSunday(year: number): Dayjs {
  const goldenNumber = year % 19;
  const century = Math.floor(year / 100);
  const correction = century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25);
  const epact = (19 * goldenNumber + 15 + correction) % 30;
  const fullMoonOffset = epact === 29 || (epact === 28 && goldenNumber > 10) ? epact - 1 : epact;
  return getWeekdayOnOrAfter(createDate(year, 3, 22)!.add(fullMoonOffset, 'day'), 0);
}

function getWeekdayFrom(year: number, month: number, day: number, weekday: number): Dayjs {
  return getWeekdayOnOrAfter(createDate(year, month, day)!, weekday);
}

/** A longer name comes before the name that it contains. */
const HOLIDAYS: Record<string, (year: number, locale: string) => Dayjs | undefined> = {
  '(?:christmas|xmas) eve': (year) => createDate(year, 12, 24),
  '(?:christmas|xmas)(?: day)?': (year) => createDate(year, 12, 25),
  'boxing day': (year) => createDate(year, 12, 26),
  "new year'?s? eve|nye": (year) => createDate(year, 12, 31),
  "new year'?s? day": (year) => createDate(year, 1, 1),
  "valentine'?s(?: day)?": (year) => createDate(year, 2, 14),
  "(?:st\\.? |saint )patrick'?s?(?: day)": (year) => createDate(year, 3, 17),
  'may day': (year) => createDate(year, 5, 1),
  halloween: (year) => createDate(year, 10, 31),
  'good friday': (year) => getEasterSunday(year).subtract(2, 'day'),
  'easter monday': (year) => getEasterSunday(year).add(1, 'day'),
  'easter(?: sunday| day)?': getEasterSunday,
  'mlk(?: day)?|martin luther king day': (year) => getWeekdayFrom(year, 1, 15, MONDAY),
  "president'?s'? day": (year) => getWeekdayFrom(year, 2, 15, MONDAY),
  'australia day': (year) => createDate(year, 1, 26),
  'anzac day': (year) => createDate(year, 4, 25),
  'canada day': (year) => createDate(year, 7, 1),
  'memorial day': (year) => getWeekdayFrom(year, 5, 25, MONDAY),
  'labor day': (year) => getWeekdayFrom(year, 9, 1, MONDAY),
  'black friday': (year) => getWeekdayFrom(year, 11, 22, THURSDAY).add(1, 'day'),
  'thanks ?giving(?: day)?': (year, locale) =>
    locale.endsWith('-CA')
      ? getWeekdayFrom(year, 10, 8, MONDAY)
      : getWeekdayFrom(year, 11, 22, THURSDAY),
};

/** From Good Friday to Easter Monday. */
const easterWeekendRule: DateRule = {
  expression: buildPattern`\b(?:(?:over|for) easter(?! [sm][uo]nday| week| holiday| break| 20)|easter(?= (?:long )?weekend))\b`,
  resolve(_, { today }) {
    const start = findYearlyDate((year) => getEasterSunday(year).subtract(2, 'day'), today);
    return start && { start, impliedDayCount: 4, isHoliday: true };
  },
};

const SINGLE_DAY_RULES = Object.entries(HOLIDAYS).map(([name, getDate]): DateRule => ({
  // A "Christmas party" is rarely on Christmas Day.
  expression: buildPattern`\b(?:next |this )?(?:${name})\b(?! (?:party|market|island|holiday|break))(?: (20\d\d))?`,
  resolve([year], { today, locale }) {
    const start = findYearlyDate((candidateYear) => getDate(candidateYear, locale), today, year);
    return start && { start, isHoliday: true };
  },
}));

export const HOLIDAY_RULES = [easterWeekendRule, ...SINGLE_DAY_RULES];
