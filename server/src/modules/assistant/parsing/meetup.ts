import { buildPattern, joinAlternatives, joinWords, restrictPhrase } from './patterns.ts';
import type { Scanner } from './scanner.ts';

/** A "team meeting" is the event itself. */
const MEET_WORD = restrictPhrase('meet(?:ing)?(?:[ -]?up)?(?: point)?', {
  notAfter: joinWords('house, flat, team, club, planning, family, annual'),
});
const PREPOSITION = joinAlternatives(
  joinWords('at, outside, in front of'),
  restrictPhrase('in', { notBefore: 'the morning|the evening' }),
);
const MEETUP_PREFIX = joinAlternatives(
  `(?:${MEET_WORD}|pick[ -]?up)[ |:]+(?:is )?${PREPOSITION} `, // "meet at"
  String.raw`(?:assembl[ey]|reporting|meeting point)[ |:]+(?:at |is )?(?!time\b| )`, // "meeting point:"
);
const LABEL_END = String.raw` (?:on|at|in|for|with|from|to|and|then)\b| ?[|,;.!]|$`;
const MEETUP_PATTERN = buildPattern`\b${MEETUP_PREFIX}([^|,;.!]+?)(?=${LABEL_END})`;

/** Returns "Dehradun station" for "meet at Dehradun station". */
export function readMeetupLabel(scanner: Scanner): string | undefined {
  return scanner.consume(MEETUP_PATTERN)?.[1];
}
