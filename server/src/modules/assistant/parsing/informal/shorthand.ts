import { buildGlobalPattern, joinAlternatives, joinWords, restrictPhrase } from '../patterns.ts';
import type { Scanner } from '../scanner.ts';
import { MONTH, RANGE_WORD, WEEKDAY } from '../vocabulary.ts';

const FIRST_WORD = `^(?!${MONTH} |${WEEKDAY} )[a-z]{3,}`;
const SINGULAR_WORD = '[a-z]{2,}[a-rt-z]';
const WORD_AFTER_COUNT = joinWords(`
  day, night, week, hour, people, person, ppl, pax, adult, kid, car, and, from, for, next, this,
  tomorrow`);
/** The 2 of "Kolkata 2 Digha" has no noun to count. */
const DIGIT_AS_TO = restrictPhrase('2', {
  after: `${FIRST_WORD}|from [a-z]+|going|heading|(?:road)?trip|drive|ride`,
  before: SINGULAR_WORD,
  notBefore: joinAlternatives(MONTH, WEEKDAY, RANGE_WORD, WORD_AFTER_COUNT),
});
const FORM_AS_FROM = restrictPhrase('form', {
  notAfter: 'the|an?|this|google|to|(?:sign)?up',
  before: '[a-z]+',
});
/** "W friends", but not "the W trek". */
const W_AS_WITH = restrictPhrase('w', {
  notAfter: 'the|paine',
  before: '[a-z0-9]+',
  notBefore: 'trek|circuit',
});
/** "Friday eve", but not "Christmas Eve". */
const EVE_AS_EVENING = restrictPhrase('eve', { after: `${WEEKDAY}|${MONTH}|tomorrow|[0-9]+th` });

/** Each word that the later steps know, with its abbreviations and usual misspellings. */
const SPELLINGS: Record<string, string> = {
  from: `frm|fom|${FORM_AS_FROM}`,
  with: `wth|wiv|${W_AS_WITH}`,
  and: restrictPhrase('n|(?<![0-9] )nd', { after: '[a-z0-9]+', before: '[a-z0-9]+' }),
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
  evening: `evng?|evg|evenin|${EVE_AS_EVENING}`,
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
