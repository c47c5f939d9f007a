import { MAX_TITLE_LENGTH, type PlanType } from '../schemas.ts';
import type { Scanner } from './scanner.ts';
import { buildPattern } from './vocabulary.ts';

const DEFAULT_SUBJECTS: Record<PlanType, string> = {
  roadTrip: 'road trip',
  trek: 'trek',
  workshop: 'workshop',
  family: 'family get-together',
  other: 'get-together',
};

const LEAD_IN_PATTERN = buildPattern`^(?:[\s|,;:-]|(?:hey|hi|so|ok|okay|yo|guys|bro|folks|everyone|thinking(?: of| about)?|pls|plz|please|wanna|can you|could you|help me|let'?s|(?:i|we)(?:'d|'m|'re| am| are| would)?|want|like|need|to|plan(?:ning)?|organi[sz](?:e|ing)|host(?:ing)?|run(?:ning)?(?= an?\b)|hav(?:e|ing)|set up|create|schedule|do|on|for|an?|the)\b(?![-']))*`;
const SUBJECT_END_PATTERN = buildPattern`[|,;:!?(]|\.(?: |$)| - |\b(?<!-)(?:in|at|from|near|with|starting|beginning|every|between|over)\b(?!-)`;
const TRAILING_WORDS_PATTERN = buildPattern`(?:\s|\b(?:on|for|the|this|next|of|and|an?))+$`;

/** Returns what the text calls the event, such as "pottery workshop for beginners". */
export function readSubject(scanner: Scanner, type: PlanType): string {
  const [subject = ''] = scanner.text.replace(LEAD_IN_PATTERN, '').split(SUBJECT_END_PATTERN);
  return (
    subject.slice(0, MAX_TITLE_LENGTH).replace(TRAILING_WORDS_PATTERN, '') || DEFAULT_SUBJECTS[type]
  );
}
