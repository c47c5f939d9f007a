// Removes the numbers, dates and names that are about something other than the event itself.
import type { Scanner } from '../scanner.ts';
import { buildGlobalPattern, buildPattern, MONTH, NUMBER, WEEKDAY } from '../vocabulary.ts';
import { DATE_PHRASE } from './value-phrases.ts';

const AMOUNT = String.raw`\d+(?:[.,]\d+)*k?(?:-\d+k?)?`;
const CURRENCY = 'rs|inr|usd|eur|gbp|aud|nzd|cad|chf|kshs?|kes|zar|ngn';
const RATE = String.raw`(?:each(?! (?:day|week)|(?<=(?:\bat|\bto|-) ?\d+ each) ${WEEKDAY})|ea|pp|(?:per|a|/) ?(?:head|person|night|day|session|class))\b`;
const NOT_A_QUANTITY = String.raw`\b(?![:/]|\.\d| ?(?:[ap]m|${MONTH}|days?|nights?|people|ppl|pax|of us|adults|kids)\b)`;
const AGES = String.raw`\d\d?${NOT_A_QUANTITY}(?:(?:,? and | ?[&-] ?| to |,? (?=\d\d?,? and ))\d\d?${NOT_A_QUANTITY})*`;
const FEW_WORDS = String.raw`(?: [a-z']+){0,3}?`;

/** Given names that are also large towns or regions. */
const GIVEN_NAME =
  '(?:adelaide|alexandria|anand|augusta|aurora|austin|brooklyn|carolina|chad|charlotte|chelsea|cody|dakota|dallas|david|denver|devon|elizabeth|eugene|florence|gary|george|georgia|hamilton|helena|india|jackson|jasper|jordan|kent|kobe|lincoln|logan|lorraine|madison|mercedes|milan|nancy|nelson|orlando|paris|phoenix|preston|regina|sagar|salvador|santiago|savannah|siena|sofia|sydney|troy|tyler|valencia|victoria|virginia|warren)';
const GIVEN_NAME_PATTERN = buildPattern`^${GIVEN_NAME}$`;
const PREPOSITION = '(?:to|from|in|at|via|near|around|through|then|leaving)';

const REMARK_PATTERNS = [
  // Prices: "€12", "60 eur", "240 a night", "budget 8000"
  buildGlobalPattern`(?:[$€£₹¥₦]${AMOUNT}|\b(?:${CURRENCY})\.? ?${AMOUNT}${NOT_A_QUANTITY})(?: ?${RATE})?`,
  buildGlobalPattern`(?<![:/])\b${AMOUNT} ?(?:(?:[$€£₹]|/-|(?:${CURRENCY}|euros?|dollars|bucks|pounds|quid|rupees|yen|baht|rand|naira|pesos|bob)\b)(?: ?${RATE})?|${RATE})`,
  buildGlobalPattern`(?:[$€£₹¥₦]|\b(?:budget|fees?|costs?|price|deposit|rent|entry|contributions?|advance|charges)(?: is| of| about| around| max|:)*) ${AMOUNT}${NOT_A_QUANTITY}`,
  // Ages: "ages 12-16", "the kids are 6 and 9", "a 5 year old", "Jake's 30th"
  buildGlobalPattern`\b(?:age[ds]?|turn(?:s|ing)|s?he'?s|(?:kids?|son|daughter|twins|youngest|oldest|eldest|baby|she|he|mum|mom|dad|grandma|grandpa) (?:is|are)) ${AGES}`,
  buildGlobalPattern`\b(?:\d\d?(?: and | ?[&-] ?| to ))?\d\d?[ -]?(?:(?:years?|yrs?|months?|weeks?)[ -]olds?|y/?o|yrs)\b`,
  buildGlobalPattern`(?<=(?:\b(?:my|her|his|their|our)|[a-z]'s|\b(?!(?:${WEEKDAY}|[a-z]*days|nights|weeks|this|its|starts|begins|ends|leaves) )(?<=^|for )[a-z]{3,}s) )(?<!it's )(?:18th|21st|[1-9][05]th)\b(?! (?:of )?${MONTH}\b(?! \d)| (?:birthday|bday|anniversary))`,
  // Numbered things: "room 12", "highway 1", "I-5", "3rd floor"
  buildGlobalPattern`\b(?:(?:room|gate|platform|terminal|exit|sector|level|grade|route|highway|hwy|nh) ?\d{1,3}${NOT_A_QUANTITY}|i-\d+|\d+(?:st|nd|rd|th) (?:floor|time|year|grade|attempt))\b`,
  // Travel times: "a 10 min walk from ours", "it's a 6 hour drive"
  buildGlobalPattern`\b(?:${NUMBER}[ -]?min(?:ute)?s? (?:walk|drive|ride)|(?:walking|driving) distance)(?: (?:from|to|of) (?:the )?[a-z]+)?\b`,
  // Leave from work: "taking 2 days off", "Monday is a holiday"
  buildGlobalPattern`\b(?:(?:tak(?:e|ing)|took|need) (?:${NUMBER}|an?) days? (?:off|leave)|${WEEKDAY}(?:'?s| is) an? (?:bank |public )?holiday)\b`,
  // Deadlines: "rsvp by 2/10", "registration closes Friday"
  buildGlobalPattern`\b(?:(?:rsvp|reply|confirm|pay|payment|deposit|book|register|apply|sign ?up|let (?:me|us) know|lmk|tell me|dm me|text me|vote|numbers|names|answers?|money|contributions?|advance)${FEW_WORDS}[ |]+(?:by|before)|deadline(?: is)?|due(?: by)?|last date(?: is| to [a-z]+)?|(?:registrations?|sign ?ups?|bookings?|entries|applications) (?:close|open|end)s?)(?: on|:)? ${DATE_PHRASE}\b`,
  // Other dates: "backup day 14 Feb", "booked it on the 2nd", "last time we went in March"
  buildGlobalPattern`\b(?:back-?up(?: day| date)?|rain (?:date|day)|fallback|as (?:discussed|agreed|mentioned|i said)(?= last)|(?:booked|bought|paid for) (?:it|them|this)|(?:will|'ll|ill) (?:book|confirm|pay|call|send|share|decide)${FEW_WORDS})(?: is| on|:)* ${DATE_PHRASE}\b`,
  buildGlobalPattern`\blast (?:time|year|month|trip) (?:we |it )?(?:went|did|was|were|drove|stayed)(?: (?:to|in|on|for))? (?:${DATE_PHRASE}|(?:${NUMBER} )?[a-z]+(?: us)?)\b`,
  // Where a guest lives: "Anna from Berlin is joining", "Raj is flying in from Dubai"
  buildGlobalPattern`\bfrom [a-z]+(?: [a-z]+)? (?:(?:is|are|will be) (?:also )?(?:joining|visiting|in town|here)|(?:is|are) coming|will join|joins)\b`,
  buildGlobalPattern`\b(?:join(?:s|ing)?(?: us)?|fl(?:ies|ying) (?:in|over)|visiting|(?<!and |drive |driving )back|(?:is|are|'s) (?:coming|over|home)(?: over| down| up| in)?) from (?!${DATE_PHRASE}\b)[a-z]+\b`,
  // People: "with Sofia and Max", "Florence and I", "see Charlotte in Denver"
  buildGlobalPattern`(?<=\b(?:with|me|pick(?:ing)? up|friend|cousin|sister|brother|aunt|uncle|(?:led|hosted|taught|run) by|(?<!(?:leave|leaving|head|heading|${PREPOSITION} [a-z]+) )for),?(?: (?!(?:${PREPOSITION}|the|my)\b)[a-z&]+(?<!s),?){0,3} )${GIVEN_NAME}\b(?!'| to )`,
  buildGlobalPattern`(?<!\b${PREPOSITION} )\b${GIVEN_NAME}(?=,? (?:(?:[a-z]+ )?(?:and|&) (?:i|me)|is (?:[a-z]+ing|in|out)|said|says|wants|will|can|can'?t|has|birthday|bday)\b)`,
  buildGlobalPattern`(?<=\b(?:see|seeing|visit|visiting|meet|meeting) )${GIVEN_NAME}(?= in (?!${MONTH}\b))`,
];

export function isGivenName(text: string): boolean {
  return GIVEN_NAME_PATTERN.test(text);
}

export function removeRemarks(scanner: Scanner): void {
  for (const expression of REMARK_PATTERNS) scanner.consumeAll(expression);
}
