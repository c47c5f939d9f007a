// Removes the numbers, dates and names that are about something other than the event itself.
import { buildGlobalPattern, joinAlternatives, joinWords, restrictPhrase } from '../patterns.ts';
import type { Scanner } from '../scanner.ts';
import { MONTH, NUMBER, ORDINAL_SUFFIX, QUANTITY_UNIT, WEEKDAY } from '../vocabulary.ts';
import { PERSON_PHRASES } from './given-names.ts';
import { DATE_PHRASE } from './value-phrases.ts';

/** Ends a number that is not the start of a time, a date, a duration or a head count. */
const NO_UNIT = String.raw`\b(?![:/]|\.\d| ?(?:${QUANTITY_UNIT}|${MONTH}|adults|kids)\b)`;
const FEW_WORDS = "(?: [a-z']+){0,3}?";

/** "1,200.50", "5k" or "20-30". */
const AMOUNT = String.raw`\d+(?:[.,]\d+){0,3}k?(?:-\d+k?)?`;
const CURRENCY_SIGN = '[$€£₹¥₦]';
const CURRENCY_CODE = joinWords(
  'rs, inr, usd, eur, gbp, aud, nzd, cad, chf, ksh, kshs, kes, zar, ngn',
);
const CURRENCY_NAME = joinWords(
  'euro, euros, dollars, bucks, pounds, quid, rupees, yen, baht, rand, naira, pesos, bob',
);
const PRICE_WORD = joinWords(`
  budget, fee, fees, cost, costs, price, deposit, rent, entry, contribution, contributions,
  advance, charges`);
const RATE = joinAlternatives(
  restrictPhrase('each', { notBefore: `day|week|weekday|weekend|${WEEKDAY}s?` }),
  // "20 each Saturday" is a price, but "at 7 each Saturday" is not.
  restrictPhrase('each', { before: WEEKDAY, notAfter: String.raw`(?:at|to|-) ?\d+` }),
  joinWords('ea, pp'),
  `(?:per|a|/) ?${joinWords('head, person, night, day, session, class')}`,
);
const OPTIONAL_RATE = String.raw`(?: ?${RATE}\b)?`;
const PRICES = [
  `${CURRENCY_SIGN}${AMOUNT}${OPTIONAL_RATE}`, // "€12 each"
  String.raw`${CURRENCY_CODE}\.? ?${AMOUNT}${NO_UNIT}${OPTIONAL_RATE}`, // "Rs. 500"
  `(?<![:/])${AMOUNT} ?(?:${CURRENCY_SIGN}|/-|${CURRENCY_CODE}|${CURRENCY_NAME})${OPTIONAL_RATE}`, // "60 eur"
  `(?<![:/])${AMOUNT} ?${RATE}`, // "240 a night"
  `${CURRENCY_SIGN} ${AMOUNT}${NO_UNIT}`, // "€ 12"
  `${PRICE_WORD}(?: is| of| about| around| max|:)* ${AMOUNT}${NO_UNIT}`, // "budget is 8000"
];

const AGE = String.raw`\d\d?${NO_UNIT}`;
/** "12-16", "6 and 9" or "4, 6 and 9". */
const AGE_LIST = joinAlternatives(
  `${AGE},? ${AGE},? and ${AGE}`,
  `${AGE}(?:(?:,? and | ?[&-] ?| to )${AGE})*`,
);
const AGE_WORD = joinWords("age, aged, ages, turns, turning, he's, hes, she's, shes");
const RELATIVE = joinWords(`
  kid, kids, son, daughter, twins, youngest, oldest, eldest, baby, she, he, mum, mom, dad,
  grandma, grandpa`);
const AGE_UNIT = joinAlternatives('(?:year|yr|month|week)s?[ -]olds?', 'y/?o', 'yrs');
const AGES = [
  `(?:${AGE_WORD}|${RELATIVE} (?:is|are)) ${AGE_LIST}`, // "ages 12-16", "the kids are 6 and 9"
  String.raw`(?:\d\d?(?: and | ?[&-] ?| to ))?\d\d?[ -]?${AGE_UNIT}`, // "5 and 7 year olds"
];

const NUMBERED_NOUN = joinWords(
  'room, gate, platform, terminal, exit, sector, level, grade, route, highway, hwy, nh',
);
const TRAVEL_TIME = `(?:${NUMBER}[ -]?min(?:ute)?s? (?:walk|drive|ride)|(?:walking|driving) distance)`;
const OTHER_NUMBERS = [
  String.raw`${NUMBERED_NOUN} ?\d{1,3}${NO_UNIT}`, // "room 12"
  String.raw`i-\d+`, // "I-5"
  String.raw`\d+${ORDINAL_SUFFIX} (?:floor|time|year|grade|attempt)`, // "3rd floor"
  `${TRAVEL_TIME}(?: (?:from|to|of) (?:the )?[a-z]+)?`, // "a 10 min walk from ours"
  `(?:take|taking|took|need) (?:${NUMBER}|an?) days? (?:off|leave)`, // "taking 2 days off"
];

const REQUEST_WORD = joinWords(`
  rsvp, reply, confirm, pay, payment, deposit, book, register, apply, sign-up, let me know,
  let us know, lmk, tell me, dm me, text me, vote, numbers, names, answer, answers, money,
  contribution, contributions, advance`);
const DEADLINE = joinAlternatives(
  `${REQUEST_WORD}${FEW_WORDS}[ |]+(?:by|before)`, // "pay the deposit by"
  '(?:registrations?|sign ?ups?|bookings?|entries|applications) (?:close|open|end)s?',
  joinWords('deadline, deadline is, due, due by, last date, last date is'),
  'last date to [a-z]+',
);
const OTHER_DATE_LABEL = joinAlternatives(
  'back-?up(?: day| date)?',
  joinWords('rain date, rain day, fallback'),
  '(?:booked|bought|paid for) (?:it|them|this)',
  `(?:will|'ll|ill) (?:book|confirm|pay|call|send|share|decide)${FEW_WORDS}`,
);
const PAST_TRIP = 'last (?:time|year|month|trip) (?:we |it )?(?:went|did|was|were|drove|stayed)';
const OTHER_DATES = [
  `${WEEKDAY}(?:'?s| is) an? (?:bank |public )?holiday`, // "Monday is a holiday"
  `${DEADLINE}(?: on|:)? ${DATE_PHRASE}`, // "rsvp by 2/10"
  `${OTHER_DATE_LABEL}(?: is| on|:)* ${DATE_PHRASE}`, // "backup day 14 Feb"
  `${PAST_TRIP}(?: to| in| on| for)? (?:${DATE_PHRASE}|(?:${NUMBER} )?[a-z]+(?: us)?)`, // "last time we went in March"
];

const GUEST_SUFFIX = joinAlternatives(
  '(?:is|are|will be) (?:also )?(?:joining|visiting|in town|here)',
  joinWords('is coming, are coming, will join, joins'),
);
const GUEST_PREFIX = joinAlternatives(
  'join(?:s|ing)?(?: us)?',
  joinWords('flies in, flying in, flies over, flying over, visiting'),
  restrictPhrase('back', { notAfter: 'and|drive|driving' }),
  "(?:is|are|'s) (?:coming|over|home)(?: over| down| up| in)?",
);
const GUEST_HOMES = [
  `from [a-z]+(?: [a-z]+)? ${GUEST_SUFFIX}`, // "Anna from Berlin is joining"
  String.raw`${GUEST_PREFIX} from (?!${DATE_PHRASE}\b)[a-z]+`, // "Raj is flying in from Dubai"
];

const REMARK_PATTERNS = [PRICES, AGES, OTHER_NUMBERS, OTHER_DATES, GUEST_HOMES, PERSON_PHRASES]
  .flat()
  .map((remark) => buildGlobalPattern`\b${remark}\b`);

export function removeRemarks(scanner: Scanner): void {
  for (const expression of REMARK_PATTERNS) scanner.consumeAll(expression);
}
