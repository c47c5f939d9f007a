// Sources that recognise a value without reading it, so that a retracted one can be removed.
import { joinAlternatives, joinWords, restrictPhrase } from '../patterns.ts';
import {
  DAY_OF_MONTH,
  DAY_PART,
  HEAD_COUNT_UNIT,
  MONTH,
  NUMBER,
  ORDINAL_SUFFIX,
  WEEKDAY,
} from '../vocabulary.ts';

const DAYS = `${DAY_OF_MONTH}(?: ?- ?${DAY_OF_MONTH})?`;
const CALENDAR_DAY = joinAlternatives(
  `${DAYS} (?:of )?${MONTH}`, // "6-8 Feb"
  `${MONTH} ${DAYS}`, // "Feb 6"
  String.raw`\d\d?${ORDINAL_SUFFIX}`, // "6th"
  String.raw`\d\d?/\d\d?(?:/\d+)?`, // "6/2"
);
const DAY = joinAlternatives(
  `(?:${WEEKDAY} (?:the )?)?${CALENDAR_DAY}`,
  WEEKDAY,
  joinWords('weekend, tomorrow, today, tonight'),
  restrictPhrase('week|month', { after: 'this|next' }),
);

export const DATE_PHRASE = `(?:this |next |the )?${DAY}(?: ${DAY_PART})?`;
const TIME_PHRASE = joinAlternatives(
  String.raw`(?:at )?\d\d?(?:[:.]\d\d)? ?[ap]m`, // "7.30pm"
  String.raw`(?:at )?\d\d?:\d\d`, // "19:30"
  String.raw`at \d\d?(?:\.\d\d)?`, // "at 7"
);
const DURATION_PHRASE = `(?:${NUMBER}|a)[ -](?:day|night|week)s?`;
const HEAD_COUNT_PHRASE = `${NUMBER} ?${HEAD_COUNT_UNIT}`;

export const VALUE_PHRASES = [DATE_PHRASE, TIME_PHRASE, DURATION_PHRASE, HEAD_COUNT_PHRASE];
