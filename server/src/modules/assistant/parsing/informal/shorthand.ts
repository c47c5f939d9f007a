import type { Scanner } from '../scanner.ts';
import { buildGlobalPattern, MONTH, RANGE_WORD, WEEKDAY } from '../vocabulary.ts';

/** The 2 of "Kolkata 2 Digha" has no noun to count. */
const DIGIT_AS_TO = String.raw`(?<=(?:^(?!${MONTH} |${WEEKDAY} )[a-z]{3,}|from [a-z]+|going|heading|trip|drive|ride) )2(?= (?!(?:${MONTH}|${WEEKDAY}|${RANGE_WORD}|day|night|week|hour|people|person|ppl|pax|adult|kid|car|and|from|for|next|this|tomorrow)\b)[a-z]{2,}[a-rt-z]\b)`;

/** Each word that the later steps know, with its abbreviations and usual misspellings. */
const SPELLINGS: Record<string, string> = {
  from: 'frm|fom|(?<!(?:the|an?|this|google|to|up) )form(?= [a-z])',
  with: '(?<!the |paine |[0-9])w(?= (?!trek|circuit)[a-z0-9])|wth|wiv',
  and: '(?<=[a-z0-9] )n(?= [a-z0-9])|(?<=[a-z] )nd(?= [a-z0-9])',
  about: String.raw`abt|approx(?:imately|\.)?|roughly|like(?= \d)`,
  after: 'aftr|aft',
  before: 'b4|bfr',
  around: 'arnd|arond',
  back: 'bk|bck|bak',
  leaving: 'lvg?|leavin|leavng|dep',
  'we are': String.raw`we r|were(?= \d)`,
  people: 'peeps|ppls|pple|peple|poeple|peopel|pers',
  girlfriend: 'gf',
  boyfriend: 'bf',
  husband: 'hubby',
  family: 'fam|famliy|familly',
  next: 'nxt|nex|nect',
  this: 'ths|thsi|dis',
  weekend: 'wknd|wke?nd|wkd|w/e|week-end|weeknd|wekend|weekned',
  week: '(?<=next |this )wk',
  tomorrow: 'tmr[wo]?|tmw|tml|tomoz?|2mo?rr?o?w?|tomm?or+ow?',
  tonight: 'tonite|2nite|2night',
  morning: 'mrng|morn|mornin|mornng|moring',
  afternoon: 'arvo|aftn',
  evening: String.raw`evng?|evg|evenin|(?<=(?:${WEEKDAY}|${MONTH}|tomorrow|\dth) )eve`,
  night: 'nite|nyt|nght',
  nights: 'nites|nts|nyts',
  "o'clock": 'o clock|oclock',
  days: 'dys|dyas',
  monday: 'mondy|munday',
  tuesday: 'tuseday|teusday|tusday|tuesdy',
  wednesday: 'wen[ds]{1,2}e?s?day|wedn?e?sday|wedensday',
  thursday: 'thrusday|thurday|thusday|thursdy',
  friday: 'firday|fridy|frday|fridat',
  saturday: 'sat[aeu]?r?day|satruday|saturdy|staurday',
  sunday: 'sundy|sundya',
  january: 'janu?r?ary|janurary|januray',
  february: 'feb[rua]{2,5}y',
  april: 'apirl|aprill',
  august: 'agust|augest',
  'road trip': 'raod ?trip|rd trip|roadtirp|road trp',
  workshop: 'wrkshop|wkshp|worshop|workshp|wokshop|worksop(?= (?:in|on) )',
  trek: 'treck',
  trekking: 'trec?king',
  to: DIGIT_AS_TO,
};
const SPELLING_PATTERNS = Object.entries(SPELLINGS).map(
  ([word, variants]) => [word, buildGlobalPattern`(?<!['-])\b(?:${variants})\b(?!')`] as const,
);

export function expandShorthand(scanner: Scanner): void {
  for (const [word, expression] of SPELLING_PATTERNS)
    scanner.rewrite(expression, (variant) => (variant.toLowerCase() === word ? variant : word));
}
