import type { ListDraft } from './list-draft';
import { ITEM_COUNT_LIMITS, MAX_LINE_LENGTH } from './message-limits';

const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]/;
/** Zero-width spaces and word joiners, which some chat apps put around their bullets. */
const INVISIBLE_PATTERN = /[\u200B\u2060]/g;
/** A dash needs a following space, so that "-5 degrees" keeps its sign. */
const BULLET_PATTERN = /^(?:[-–—*+](?:\s+|$)|[•◦▪‣●·]\s*)/;
/** Matches the number of "1.Pizza", and nothing in "1.5 km" or "a.m.". */
const ORDINAL_PATTERN = /^\(?(\d{1,3}|[a-z](?!\.\S))(?:\)\s*|\.(?!\d)\s*)(?=\S)/i;
const CHECKBOX_PATTERN = /^(?:[-*+]|\d{1,3}[.)]\s*)?(?:\[\s?\]|☐|(\[x\]|[☑☒✅]\uFE0F?))\s*/i;

export interface Insertion {
  insertedText: string;
  /** The new text without the insertion. */
  remainingText: string;
}

/** Finds what one edit inserted. A TextInput has no paste event, only the resulting text. */
export function findInsertion(previousText: string, nextText: string): Insertion {
  // The common prefix of a paste at the start belongs to the paste.
  if (nextText.endsWith(previousText) && !nextText.startsWith(previousText)) {
    return { insertedText: nextText.slice(0, -previousText.length), remainingText: previousText };
  }

  let startIndex = 0;
  while (startIndex < previousText.length && previousText[startIndex] === nextText[startIndex]) {
    startIndex += 1;
  }
  const maxSuffixLength = Math.min(previousText.length, nextText.length) - startIndex;
  let suffixLength = 0;
  while (
    suffixLength < maxSuffixLength &&
    previousText.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }

  const endIndex = nextText.length - suffixLength;
  return {
    insertedText: nextText.slice(startIndex, endIndex),
    remainingText: nextText.slice(0, startIndex) + nextText.slice(endIndex),
  };
}

/** Removes "1." or "a)" only where the lines count up from it, so that "15. Jan" stays a date. */
function removeNumbering(lines: string[]): string[] {
  const ordinals = lines.flatMap((line) => ORDINAL_PATTERN.exec(line)?.[1]?.toLowerCase() ?? []);
  const values = ordinals.map((ordinal) => Number(ordinal) || parseInt(ordinal, 36) - 9);
  const isNumbered =
    values.length > 1 &&
    values.every((value, index) => value === 1 || value - 1 === values[index - 1]);
  const texts = lines.map((line) => line.replace(ORDINAL_PATTERN, ''));
  // "1. May" and "2. May" differ only in their numbers.
  const areTextsDistinct = new Set(texts).size === new Set(lines).size;
  return isNumbered && areTextsDistinct ? texts : lines;
}

function parseChecklist(lines: string[]): ListDraft {
  const [firstLine = ''] = lines;
  const title = CHECKBOX_PATTERN.test(firstLine) ? '' : firstLine;
  const items = lines.slice(title ? 1 : 0).map((line) => ({
    text: line.replace(CHECKBOX_PATTERN, ''),
    isDone: CHECKBOX_PATTERN.exec(line)?.[1] !== undefined,
  }));
  return { kind: 'checklist', title, items: items.filter((item) => item.text) };
}

function parsePoll([question = '', ...optionTexts]: string[]): ListDraft {
  return { kind: 'poll', title: question, items: optionTexts.map((text) => ({ text })) };
}

/** Returns undefined for plain text: too few lines, or a line that is too long for a list. */
export function parsePastedList(text: string): ListDraft | undefined {
  const lines = removeNumbering(
    text
      .replace(INVISIBLE_PATTERN, '')
      .split(LINE_BREAK_PATTERN)
      .map((line) => line.trim().replace(BULLET_PATTERN, ''))
      .filter(Boolean),
  );
  const isChecklist = lines.some((line) => CHECKBOX_PATTERN.test(line));
  const list = isChecklist ? parseChecklist(lines) : parsePoll(lines);

  const texts = [list.title, ...list.items.map((item) => item.text)];
  if (texts.some((line) => line.length > MAX_LINE_LENGTH)) return undefined;
  return list.items.length >= ITEM_COUNT_LIMITS[list.kind].min ? list : undefined;
}
