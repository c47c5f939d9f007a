import { MAX_TITLE_LENGTH, type PlanType } from '../schemas.ts';
import { buildPattern, joinWords } from './patterns.ts';

const DEFAULT_SUBJECTS: Record<PlanType, string> = {
  roadTrip: 'road trip',
  trek: 'trek',
  workshop: 'workshop',
  family: 'family get-together',
  other: 'get-together',
};

const LEAD_IN_WORD = joinWords(`
  hey, hi, so, ok, okay, yo, guys, bro, folks, everyone, pls, plz, please, can you, could you,
  help me, let's, lets, i, i'd, i'm, i am, i would, we, we'd, we're, we are, we would,
  thinking, thinking of, thinking about, wanna, want, like, need, plan, planning, organise,
  organising, organize, organizing, host, hosting, run a, run an, running a, running an, have,
  having, set up, create, schedule, do, to, on, for, a, an, the`);
/** "Hey guys, we'd like to plan a" */
const LEAD_IN_PATTERN = buildPattern`^(?:[\s|,;:-]|${LEAD_IN_WORD}\b(?![-']))*`;
const DETAIL_WORD = joinWords(
  'in, at, from, near, with, starting, beginning, every, between, over',
);
/** Punctuation, or the "in" of "dinner in Leeds" but not that of "drop-in class". */
const SUBJECT_END_PATTERN = buildPattern`[|,;:!?(]|\.(?: |$)| - |\b(?<!-)${DETAIL_WORD}\b(?!-)`;
const TRAILING_WORDS_PATTERN = buildPattern`(?:\s|\b(?:on|for|the|this|next|of|and|an?))+$`;

/** Returns what the text calls the event, such as "pottery workshop for beginners". */
export function readSubject(text: string, type: PlanType): string {
  const [subject = ''] = text.replace(LEAD_IN_PATTERN, '').split(SUBJECT_END_PATTERN);
  return (
    subject.slice(0, MAX_TITLE_LENGTH).replace(TRAILING_WORDS_PATTERN, '') || DEFAULT_SUBJECTS[type]
  );
}
