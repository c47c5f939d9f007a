// The ordinal of "Mum's 70th" is no date, but it belongs in the title.
import { buildPattern, joinAlternatives, joinWords, restrictPhrase } from '../patterns.ts';
import { MASK, type Scanner } from '../scanner.ts';
import { MONTH, WEEKDAY } from '../vocabulary.ts';

const OWNER = joinAlternatives(
  joinWords('my, her, his, their, our'),
  "[a-z]+'s",
  '(?<=^|for )[a-z]{3,}s', // "mums 70th", "for jakes 30th"
);
/** These end in "s" as an owner does, but precede a date: "starts 20th". */
const DATE_PREFIX = `${WEEKDAY}|[a-z]*days|${joinWords("nights, weeks, this, its, it's, starts, begins, ends, leaves")}`;
/** The month of "20th of March", but not that of "30th March 12", which has its own day. */
const OWN_MONTH = String.raw`(?:of )?${MONTH}(?! \d)`;
const MILESTONE = restrictPhrase('18th|21st|[1-9][05]th', {
  notAfter: DATE_PREFIX,
  notBefore: `${OWN_MONTH}|birthday|bday|anniversary`,
});
const MILESTONE_PATTERN = buildPattern`\b${OWNER} ${MILESTONE}\b`;

function maskOrdinal(milestone: string): string {
  return milestone.replace(/\w+$/, (ordinal) => MASK.repeat(ordinal.length));
}

/** Consumes the ordinal, and returns it with its owner. */
export function readMilestone(scanner: Scanner): string | undefined {
  const milestone = MILESTONE_PATTERN.exec(scanner.text)?.[0];
  scanner.rewrite(MILESTONE_PATTERN, maskOrdinal);
  return milestone;
}

/** Returns `text` with the ordinal that `readMilestone` consumed. */
export function restoreMilestone(text: string, milestone: string | undefined): string {
  return milestone ? text.replace(maskOrdinal(milestone), milestone) : text;
}
