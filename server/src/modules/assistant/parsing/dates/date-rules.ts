// The forms that chrono-node does not read, or reads differently from a person who plans ahead.
import type { Dayjs } from 'dayjs';

import {
  createDate,
  getWeekdayInWeek,
  getWeekdayOnOrAfter,
  MONDAY,
  SATURDAY,
  THURSDAY,
} from '../../calendar.ts';
import { buildPattern, joinAlternatives, joinWords, restrictPhrase } from '../patterns.ts';
import {
  DAY_OF_MONTH,
  MONTH,
  NUMBER,
  ORDINAL_SUFFIX,
  parseMonth,
  parseNumber,
  parseWeekday,
  RANGE_WORD,
  WEEKDAY,
} from '../vocabulary.ts';
import { findYearlyDate, MONTH_PHRASE, resolveMonth, type DateRule } from './date-match.ts';
import { HOLIDAY_RULES } from './holidays.ts';

const DAY_NAME = joinAlternatives(WEEKDAY, 'weekend');
const ORDINALS = ['first|1st', 'second|2nd', 'third|3rd', 'fourth|4th'];
/** Long enough to reach any weekday on any day of the month. */
const SEARCH_MONTH_COUNT = 24;
/** A person names the month of a date that is further ahead. */
const MAX_UNNAMED_MONTH_OFFSET = 2;

/** Returns the first date from `today` on that has this `day` of the month and, if given, `weekday`. */
function findDayOfMonth(today: Dayjs, day: number, weekday?: number): Dayjs | undefined {
  for (let offset = 0; offset < SEARCH_MONTH_COUNT; offset++) {
    const month = today.add(offset, 'month');
    const date = createDate(month.year(), month.month() + 1, day);
    if (date && !date.isBefore(today) && (weekday === undefined || date.day() === weekday))
      return date;
  }
  return undefined;
}

const yearFirstRule: DateRule = {
  expression: buildPattern`\b(20\d\d)[-/.](\d\d?|${MONTH})[-/.](\d\d?)\b`,
  resolve([year, month = '', day]) {
    const start = createDate(Number(year), Number(month) || parseMonth(month), Number(day));
    return start && { start };
  },
};

/** Not inside a price or a longer date, such as "2027-03-06" or "March 6-8". */
const NUMERIC_DATE_START = String.raw`(?<![\w/$€£₹]|\d\.|\d{4}-(?=\d\d?-)|${MONTH}[. ]{1,3})`;
/** Not before a further number, or the month of "6-8 March". */
const NUMERIC_DATE_END = String.raw`\b(?![/.]\d|,? (?:of |in )?${MONTH_PHRASE}\b)`;

/** "22/04", "4.22" or "3/4/27". The locale decides only if both orders are dates. */
const numericRule: DateRule = {
  expression: buildPattern`${NUMERIC_DATE_START}(\d\d?)([/.-])(\d\d?)(?:\2(\d{4}|\d\d))?${NUMERIC_DATE_END}`,
  resolve([first, , second, year], { today, isMonthFirst }) {
    const [preferredMonth, preferredDay] = isMonthFirst ? [first, second] : [second, first];
    const [month, day] =
      Number(preferredMonth) <= 12
        ? [preferredMonth, preferredDay]
        : [preferredDay, preferredMonth];
    const start = findYearlyDate(
      (candidateYear) => createDate(candidateYear, Number(month), Number(day)),
      today,
      year,
    );
    return start && { start };
  },
};

/** "The first Friday of next month" or "the last weekend in May". */
const ordinalWeekdayRule: DateRule = {
  expression: buildPattern`\b(${ORDINALS.join('|')}|last) (${WEEKDAY}|weekend|week) (?:of |in )?(${MONTH_PHRASE})\b`,
  resolve([ordinal = '', dayName = '', monthPhrase = ''], { today }) {
    const month = resolveMonth(monthPhrase, today);
    const weekIndex = ORDINALS.findIndex((words) => words.includes(ordinal.toLowerCase()));
    const weekStart =
      weekIndex < 0 ? month.add(1, 'month').subtract(1, 'week') : month.add(weekIndex, 'week');
    if (/^week$/i.test(dayName)) {
      // A week belongs to the month that has its Thursday.
      const monday = getWeekdayInWeek(getWeekdayOnOrAfter(weekStart, THURSDAY), MONDAY);
      return { start: monday.isBefore(month) ? month : monday, impliedDayCount: 7 };
    }
    if (/^weekend$/i.test(dayName))
      return { start: getWeekdayOnOrAfter(weekStart, SATURDAY), impliedDayCount: 2 };
    return { start: getWeekdayOnOrAfter(weekStart, parseWeekday(dayName)) };
  },
};

const DAY_RANGE = `(${DAY_OF_MONTH})(?: ?(?:${RANGE_WORD}|and) ?(?:the )?(${DAY_OF_MONTH}))?`;

/** "The 20th of next month" or "4 to 23 next month". */
const relativeMonthRule: DateRule = {
  expression: buildPattern`\b${DAY_RANGE} (?:day )?(?:of |in )?((?:this|next|the) month)\b`,
  resolve([firstDay = '', lastDay, monthPhrase = ''], { today }) {
    const month = resolveMonth(monthPhrase, today);
    const [start, end] = [firstDay, lastDay].map((day) =>
      createDate(month.year(), month.month() + 1, parseInt(day ?? '')),
    );
    return start && { start, end };
  },
};

const NEXT_ONE = joinAlternatives(
  joinWords('the one after, the next, the next one, the following, the following one, next one'),
  restrictPhrase('next', { notBefore: DAY_NAME }),
);

/** "Not this weekend but the one after". */
const secondOccurrenceRule: DateRule = {
  expression: buildPattern`\b(?:not this (${DAY_NAME}),? (?:but )?${NEXT_ONE}|(${DAY_NAME}) after this(?: one)?)\b`,
  resolve([negatedName, dayName = negatedName ?? ''], { today }) {
    const isWeekend = /weekend/i.test(dayName);
    const firstDate = getWeekdayOnOrAfter(today, isWeekend ? SATURDAY : parseWeekday(dayName));
    return { start: firstDate.add(1, 'week'), impliedDayCount: isWeekend ? 2 : undefined };
  },
};

/** "Two Sundays from now". */
const countedWeekdayRule: DateRule = {
  expression: buildPattern`\b(${NUMBER}) (${WEEKDAY})s? from now\b`,
  resolve: ([count = '', weekday = ''], { today }) => ({
    start: getWeekdayOnOrAfter(today.add(1, 'day'), parseWeekday(weekday)).add(
      parseNumber(count) - 1,
      'week',
    ),
  }),
};

const nextDaysRule: DateRule = {
  expression: buildPattern`\b(?:next|coming) (${NUMBER}) (day|week)s\b`,
  resolve: ([count = '', unit = ''], { today }) => ({
    start: today.add(1, 'day'),
    end: today.add(parseNumber(count), /week/i.test(unit) ? 'week' : 'day'),
  }),
};

const restOfPeriodRule: DateRule = {
  expression: buildPattern`\b(?:rest|remainder|remaining) of (?:the |this )?(?:current )?(week|month)\b`,
  resolve: ([unit = ''], { today }) => ({
    start: today,
    end: /week/i.test(unit) ? getWeekdayInWeek(today, 0) : today.date(today.daysInMonth()),
  }),
};

const casualDayRule: DateRule = {
  expression: buildPattern`\b(?:(day after )?(tomorrow)|today|tonight|(?<=from )now|this(?= \|{7}))\b`,
  resolve: ([dayAfter, tomorrow], { today }) => ({
    start: today.add((tomorrow ? 1 : 0) + (dayAfter ? 1 : 0), 'day'),
  }),
};

const OTHER_WEEK_PREFIX = 'next week,? (?:on )?|next |last ';
const THIS_WEEK_PREFIX = '(?:this )?(?:up)?coming |this (?:week,? (?:on )?)?';
const WEEK_PREFIX = `(?:(${OTHER_WEEK_PREFIX})|${THIS_WEEK_PREFIX})?`;
const WEEK_SUFFIX = String.raw`( after next|,? (?:of )?next week\b)?(?: (?:of )?this week\b)?`;
/** "Some sun" and "Sun Valley" are not Sunday. */
const SUN_AS_NOUN = String.raw`(?<=the |some |of )sun\b|sun (?:valley|city|and)`;
/** "Weekend" alone is a length, as in "a weekend in York". */
const DATED_DAY = joinAlternatives(
  `(?!${SUN_AS_NOUN})${WEEKDAY}`,
  restrictPhrase('weekend', { after: '(?:next|last|this|(?:up)?coming|the)(?: long)?' }),
  restrictPhrase('long weekend', { after: 'next|this|(?:up)?coming' }),
  restrictPhrase('weekend', { before: 'after next' }),
);

/** "Next Friday" is the Friday of next week; "Friday" and "this Friday" are the first to come. */
const weekdayRule: DateRule = {
  expression: buildPattern`\b${WEEK_PREFIX}(${DATED_DAY})\b${WEEK_SUFFIX}`,
  resolve([prefix = '', dayName = '', suffix = ''], { today }) {
    const isWeekend = /weekend/i.test(dayName);
    const weekday = isWeekend ? SATURDAY : parseWeekday(dayName);
    const impliedDayCount = isWeekend ? 2 : undefined;
    if (!prefix && !suffix)
      return { start: getWeekdayOnOrAfter(today, weekday), impliedDayCount, repeatUnit: 'week' };

    const weekOffset = /last/i.test(prefix) ? -1 : 1 + Number(/after/i.test(suffix));
    return { start: getWeekdayInWeek(today.add(weekOffset, 'week'), weekday), impliedDayCount };
  },
};

/** "15th", but not "my 15th", "March 15th" or "15th birthday". */
const ORDINAL_DAY = restrictPhrase(String.raw`\d\d?${ORDINAL_SUFFIX}`, {
  notAfter: `my|her|his|'s|${MONTH}`,
  notBefore: joinWords('birthday, bday, anniversary, annual, edition, street, avenue, floor'),
});
/** Ends a number that starts neither a numeric date nor a count, as in "on 4 bikes". */
const NO_UNIT = String.raw`(?![/.-]\d| (?!at|for|from|in|to|with)[a-z])`;
const CARDINAL_DAY = restrictPhrase(String.raw`\d\d?${NO_UNIT}`, {
  after: `(?:on|${WEEKDAY})(?: the)?`,
});

/** "On the 15th" or "Mon 13th". */
const dayOfMonthRule: DateRule = {
  expression: buildPattern`\b(?:(${WEEKDAY}),? (?:the )?)?(${ORDINAL_DAY}|${CARDINAL_DAY})\b(?! (?:of )?${MONTH}\b)`,
  resolve([weekday, day = ''], { today }) {
    const firstDate = findDayOfMonth(today, parseInt(day));
    const start = weekday ? findDayOfMonth(today, parseInt(day), parseWeekday(weekday)) : firstDate;
    if (!start) return undefined;
    // If the weekday fits only months from now, the day is a mistake, or the hour of "Friday 7".
    const maxMonthOffset = /\d$/.test(day) ? 1 : MAX_UNNAMED_MONTH_OFFSET;
    const isDoubtful = start.diff(firstDate, 'month') > maxMonthOffset;
    return { start, repeatUnit: 'month', otherStart: isDoubtful ? firstDate : undefined };
  },
};

export const RULES_BEFORE_CHRONO = [
  ...HOLIDAY_RULES,
  yearFirstRule,
  ordinalWeekdayRule,
  relativeMonthRule,
  numericRule,
  secondOccurrenceRule,
  countedWeekdayRule,
  nextDaysRule,
  restOfPeriodRule,
  casualDayRule,
];

/** These would match a part of a full date. */
export const RULES_AFTER_CHRONO = [dayOfMonthRule, weekdayRule];
