// Sources that recognise a value without reading it, so that a retracted one can be removed.
import { DAY_OF_MONTH, MONTH, NUMBER, WEEKDAY } from '../vocabulary.ts';

const DAYS = `${DAY_OF_MONTH}(?: ?- ?${DAY_OF_MONTH})?`;
const CALENDAR_DAY = String.raw`(?:${DAYS} (?:of )?${MONTH}|${MONTH} ${DAYS}|\d\d?(?:st|nd|rd|th)|\d\d?/\d\d?(?:/\d+)?)`;

export const DATE_PHRASE = `(?:(?:this|next|the) )?(?:(?:${WEEKDAY} (?:the )?)?${CALENDAR_DAY}|${WEEKDAY}|weekend|tomorrow|today|tonight|(?<=this |next )(?:week|month))(?: (?:morning|afternoon|evening|night))?`;
const TIME_PHRASE = String.raw`(?:(?:at )?\d\d?(?:(?:[:.]\d\d)? ?[ap]m|:\d\d)|at \d\d?(?:\.\d\d)?)`;
const DURATION_PHRASE = `(?:${NUMBER}|a)[ -](?:day|night|week)s?`;
const HEAD_COUNT_PHRASE = `${NUMBER} ?(?:people|ppl|pax|of us)`;

export const VALUE_PHRASES = [DATE_PHRASE, TIME_PHRASE, DURATION_PHRASE, HEAD_COUNT_PHRASE];
