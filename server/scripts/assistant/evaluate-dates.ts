// Compares the parser with labelled date phrases. The argument is a JSON file of `Sample` objects.
import { readFile } from 'node:fs/promises';

import { formatDate } from '../../src/modules/assistant/calendar.ts';
import { parseRequest } from '../../src/modules/assistant/parsing/parse-request.ts';

interface Sample {
  text: string;
  referenceDate: string;
  /** The phrase's value in the TIMEX3 notation. */
  timex: string;
  expectedStart?: string;
  expectedDurationDays?: number;
}

type Outcome = 'correct' | 'asked' | 'wrong';

/** A whole year, season, month or week, which names no day. */
const VAGUE_TIMEX_PATTERN = /^((\d{4}|XXXX)(-\d\d|-W\d\d)?|((\d{4}|XXXX)-)?(SP|SU|FA|WI))$/;

function getCategory({ expectedStart, timex }: Sample): 'definite' | 'vague' | 'duration' {
  if (!expectedStart) return 'duration';
  return VAGUE_TIMEX_PATTERN.test(timex) ? 'vague' : 'definite';
}

function evaluateSample(sample: Sample): Outcome {
  const { dates, dayCount } = parseRequest({ ...sample, timezone: 'UTC', locale: 'en-US' });
  const start = dates.start && formatDate(dates.start);
  if (getCategory(sample) === 'duration' && !start && dayCount) {
    return dayCount === sample.expectedDurationDays ? 'correct' : 'wrong';
  }
  if (start && start === sample.expectedStart && getCategory(sample) === 'definite')
    return 'correct';
  return !start || start < sample.referenceDate ? 'asked' : 'wrong';
}

const [filePath] = process.argv.slice(2);
if (!filePath) throw new Error('expected the path of a JSON file of date phrases');
const samples: Sample[] = JSON.parse(await readFile(filePath, 'utf8'));

const counts: Record<string, Record<Outcome, number>> = {};
for (const [index, sample] of samples.entries()) {
  const subset = `${getCategory(sample)}, ${index % 2 === 0 ? 'even' : 'odd'} indexes`;
  (counts[subset] ??= { correct: 0, asked: 0, wrong: 0 })[evaluateSample(sample)] += 1;
}
console.table(Object.fromEntries(Object.entries(counts).sort()));
