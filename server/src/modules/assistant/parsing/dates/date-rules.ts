// The forms that chrono-node does not read, or reads differently from a person who plans ahead.
import {
  createDate,
  getWeekdayInWeek,
  getWeekdayOnOrAfter,
  MONDAY,
  SATURDAY,
  THURSDAY,
} from '../../calendar.ts';
import {
  MONTH,
  NUMBER,
  parseMonth,
  parseNumber,
  parseWeekday,
  buildPattern,
  RANGE_WORD,
  WEEKDAY,
  DAY_OF_MONTH,
} from '../vocabulary.ts';
import { findYearlyDate, MONTH_PHRASE, resolveMonth, type DateRule } from './date-match.ts';
import { HOLIDAY_RULES } from './holidays.ts';

const ORDINALS = ['first|1st', 'second|2nd', 'third|3rd', 'fourth|4th'];
/** Long enough to reach any weekday on any day of the month. */
const SEARCH_MONTH_COUNT = 24;
/** A person names the month of a date that is further ahead. */
const MAX_UNNAMED_MONTH_OFFSET = 3;

function isMonthFirst(locale: string): boolean {
  const partTypes = new Intl.DateTimeFormat(locale).formatToParts().map(({ type }) => type);
  return partTypes.indexOf('month') < partTypes.indexOf('day');
}

const yearFirstRule: DateRule = {
  expression: buildPattern`\b(20\d\d)[-/.](\d\d?|${MONTH})[-/.](\d\d?)\b`,
  resolve([year, month = '', day]) {
    const start = createDate(Number(year), Number(month) || parseMonth(month), Number(day));
    return start && { start };
  },
};

/** "22/04", "4.22" or "3/4/27". The locale decides only if both orders are dates. */
const numericRule: DateRule = {
  expression: buildPattern`(?<![\w/$€£₹]|\d\.|\d{4}-(?=\d\d?-)|${MONTH}[. ]+)(\d\d?)([/.-])(\d\d?)(?:\2(\d{4}|\d\d))?\b(?![/.]\d|,? (?:of |in )?${MONTH_PHRASE}\b)`,
  resolve([first, , second, year], { today, locale }) {
    const [preferredMonth, preferredDay] = isMonthFirst(locale) ? [first, second] : [second, first];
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

/** "The 20th of next month" or "4 to 23 next month". */
const relativeMonthRule: DateRule = {
  expression: buildPattern`\b(${DAY_OF_MONTH})(?: ?(?:${RANGE_WORD}|and) ?(?:the )?(${DAY_OF_MONTH}))? (?:day )?(?:of |in )?((?:this|next|the) month)\b`,
  resolve([firstDay = '', lastDay, monthPhrase = ''], { today }) {
    const month = resolveMonth(monthPhrase, today);
    const [start, end] = [firstDay, lastDay].map((day) =>
      createDate(month.year(), month.month() + 1, parseInt(day ?? '')),
    );
    return start && { start, end };
  },
};

/** "Not this weekend but the one after". */
const secondOccurrenceRule: DateRule = {
  expression: buildPattern`\b(?:not this (${WEEKDAY}|weekend),? (?:but )?(?:the (?:one after|next(?: one)?|following(?: one)?)|next(?: one)?(?! \1))|(${WEEKDAY}|weekend) after this(?: one)?)\b`,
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

/** "Next Friday" is the Friday of next week; "Friday" and "this Friday" are the first to come. */
const weekdayRule: DateRule = {
  expression: buildPattern`\b(?:(next week,? (?:on )?|next |last )|(?:this )?(?:up)?coming |this (?:week,? (?:on )?)?)?((?!(?<=(?:the|some|of) )sun\b|sun (?:valley|city|and))${WEEKDAY}|(?<=(?:next|last|this|coming|the) (?:long )?)weekend|(?<=(?:next|this|coming) )long weekend|weekend(?= after next))\b( after next|,? (?:of )?next week\b)?(?: (?:of )?this week\b)?`,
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

/** "On the 15th" or "Mon 13th". */
const dayOfMonthRule: DateRule = {
  expression: buildPattern`\b(?:(${WEEKDAY}),? (?:the )?)?(\d\d?(?:st|nd|rd|th)(?! (?:birthday|bday|anniversary|annual|edition|street|avenue|floor))|(?<=\b(?:on|${WEEKDAY}) (?:the )?)\d\d?(?![/.-]\d| (?!at|for|from|in|to|with)[a-z]))\b(?<!(?:\b(?:my|her|his|${MONTH})|'s) \w+)(?! (?:of )?${MONTH}\b)`,
  resolve([weekday, day = ''], { today }) {
    const dates = Array.from({ length: SEARCH_MONTH_COUNT }, (_, offset) =>
      today.add(offset, 'month'),
    )
      .flatMap((month) => createDate(month.year(), month.month() + 1, parseInt(day)) ?? [])
      .filter((date) => !date.isBefore(today));
    const index = dates.findIndex((date) => !weekday || date.day() === parseWeekday(weekday));
    const start = dates[index];
    // If the weekday fits only months from now, the day is a mistake, or the hour of "Friday 7".
    const isDoubtful = index > (/\d$/.test(day) ? 1 : MAX_UNNAMED_MONTH_OFFSET);
    return start && { start, repeatUnit: 'month', otherStart: isDoubtful ? dates[0] : undefined };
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
