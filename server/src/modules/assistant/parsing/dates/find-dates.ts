import type { ParsedComponents } from 'chrono-node';
import { casual as chrono } from 'chrono-node/en';
import type { Dayjs } from 'dayjs';

import { createDate } from '../../calendar.ts';
import { buildGlobalPattern, buildPattern, restrictPhrase } from '../patterns.ts';
import { MASK, type Scanner } from '../scanner.ts';
import { DAY_OF_MONTH, MONTH, NUMBER, parseNumber, WEEKDAY } from '../vocabulary.ts';
import type { DateContext, DateMatch, DateRule } from './date-match.ts';
import { RULES_AFTER_CHRONO, RULES_BEFORE_CHRONO } from './date-rules.ts';

/** Hidden from chrono-node, which would merge them into a date without checking that they agree. */
const HIDDEN_PATTERN = buildGlobalPattern`\b(?:${WEEKDAY}|after|before|from|next|this)\b`;
const ACCEPTED_PATTERN = buildPattern`\b${MONTH}(?![a-z])|\d${MONTH}|^in (?!a few|several).*(?:day|week|month|year)`;
const SPELLED_DAY_PATTERN = buildPattern`(?<=\b${MONTH} )(?![\da])${NUMBER}\b(?![ -]\w+(?:st|nd|rd|th)\b)`;
/** chrono-node would read the 10 of "6 April, 10 bikes" as a year. */
const COUNT_AFTER_DATE_PATTERN = buildPattern`(?<=(?:${DAY_OF_MONTH} ${MONTH}|${MONTH} ${DAY_OF_MONTH}), )\d\d?(?= (?!${MONTH}\b)[a-z])`;
const LIST_SEPARATOR = '(?:,? and |, ?| ?& ?)(?:the )?';
/** The "6, 13 and " of "6, 13 and 20 March". */
const DAYS_BEFORE_PATTERN = buildPattern`(?<!${MONTH} )\b(?:${DAY_OF_MONTH}${LIST_SEPARATOR}){1,30}$`;
const PLURAL_NOUN = '(?!this)[a-z]{3,}s';
const LISTED_DAY = restrictPhrase(DAY_OF_MONTH, { notBefore: `(?:of )?${MONTH}|${PLURAL_NOUN}` });
/** The ", 13 and 20" of "March 6, 13 and 20", but not the count of "March 6, 10 bikes". */
const DAYS_AFTER_PATTERN = buildPattern`(?<=\b${MONTH} ${DAY_OF_MONTH})(?:${LIST_SEPARATOR}${LISTED_DAY}\b)+`;

function applyRule(scanner: Scanner, rule: DateRule, context: DateContext): DateMatch[] {
  return [...scanner.text.matchAll(new RegExp(rule.expression, 'gi'))].flatMap((match) => {
    const value = rule.resolve(match.slice(1), context);
    if (!value) return [];
    const endIndex = match.index + match[0].length;
    scanner.consumeRange(match.index, endIndex);
    return { ...value, startIndex: match.index, endIndex };
  });
}

function toDate(components: ParsedComponents): Dayjs {
  return createDate(components.get('year')!, components.get('month')!, components.get('day')!)!;
}

/** Reads the days of `list`, such as "6, 13 and ", in the month of `date`. */
function readListedDays(list: RegExpExecArray | null, date: Dayjs): DateMatch[] {
  return [...(list?.[0].matchAll(/\d+[a-z]*/gi) ?? [])].flatMap(({ 0: day, index }) => {
    const start = createDate(date.year(), date.month() + 1, parseInt(day));
    const startIndex = list!.index + index;
    return start ? { start, startIndex, endIndex: startIndex + day.length } : [];
  });
}

/** Reads dates with a month's name, ranges and lists of them, and "in 3 weeks". */
function applyChrono(scanner: Scanner, { today }: DateContext): DateMatch[] {
  // chrono-node would read the 13 of "March 6, 13 and 20" as a year.
  const daysAfter = scanner.consume(DAYS_AFTER_PATTERN);
  // Each replacement keeps the length, so that the indexes of the results stay valid.
  const text = scanner.text
    .replace(COUNT_AFTER_DATE_PATTERN, MASK.repeat(2))
    .replace(HIDDEN_PATTERN, (word) => MASK.repeat(word.length))
    .replace(/(?<=[a-z])[.,/](?= ?\d)/gi, ' ')
    .replace(/\bin(?= 20\d\d\b)/gi, '  ')
    .replace(SPELLED_DAY_PATTERN, (words) => `${parseNumber(words)}`.padStart(words.length))
    .replace(/\b(?:through|thru|till?|until)\b/gi, (word) => 'to'.padEnd(word.length))
    .replace(/a fortnight/gi, (phrase) => '2 weeks'.padStart(phrase.length));
  const referenceDate = new Date(today.year(), today.month(), today.date());

  return chrono
    .parse(text, referenceDate, { forwardDate: true })
    .filter((result) => ACCEPTED_PATTERN.test(result.text))
    .filter((result) => result.start.isCertain('day') || /(month|year)s?$/i.test(result.text))
    .flatMap(({ index: startIndex, text: phrase, start: startComponents, end }) => {
      const start = toDate(startComponents);
      const endIndex = startIndex + phrase.length;
      const daysBefore = DAYS_BEFORE_PATTERN.exec(scanner.text.slice(0, startIndex));
      scanner.consumeRange(daysBefore?.index ?? startIndex, endIndex);
      return [
        ...readListedDays(daysBefore, start),
        { start, end: end ? toDate(end) : undefined, startIndex, endIndex },
        ...readListedDays(daysAfter?.index === endIndex ? daysAfter : null, start),
      ];
    });
}

/** Consumes every phrase that names a day, and returns them in the order of the text. */
export function findDates(scanner: Scanner, context: DateContext): DateMatch[] {
  return [
    ...RULES_BEFORE_CHRONO.flatMap((rule) => applyRule(scanner, rule, context)),
    ...applyChrono(scanner, context),
    ...RULES_AFTER_CHRONO.flatMap((rule) => applyRule(scanner, rule, context)),
  ].sort((first, second) => first.startIndex - second.startIndex);
}
