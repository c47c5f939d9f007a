const OPENING_MINUTES = 15;
const CLOSING_MINUTES = 15;
const BREAK_MINUTES = 15;
const LUNCH_MINUTES = 60;
const MIN_BLOCK_MINUTES = 45;
const MAX_BLOCK_MINUTES = 105;
/** A shorter session has no opening or closing of its own. */
const MIN_FRAMED_SESSION_MINUTES = 90;
const MIN_SESSION_MINUTES_FOR_LUNCH = 4.5 * 60;
const LUNCH_START_MINUTES = 12.5 * 60;

/** Minutes after midnight. */
export interface Slot {
  kind: 'opening' | 'block' | 'break' | 'lunch' | 'closing';
  start: number;
  end: number;
}

/** Fills a period with blocks of similar length, with a break between each two. */
function fillWithBlocks(start: number, end: number): Slot[] {
  const blockCount = Math.ceil((end - start + BREAK_MINUTES) / (MAX_BLOCK_MINUTES + BREAK_MINUTES));
  if (blockCount <= 1) return [{ kind: 'block', start, end }];

  const blockMinutes = (end - start - (blockCount - 1) * BREAK_MINUTES) / blockCount;
  const blockEnd = start + Math.round(blockMinutes / 15) * 15;
  return [
    { kind: 'block', start, end: blockEnd },
    { kind: 'break', start: blockEnd, end: blockEnd + BREAK_MINUTES },
    ...fillWithBlocks(blockEnd + BREAK_MINUTES, end),
  ];
}

/** Divides a session into slots that cover it without a gap. */
export function layOutSession(start: number, end: number): Slot[] {
  if (end - start < MIN_FRAMED_SESSION_MINUTES) return [{ kind: 'block', start, end }];

  const contentStart = start + OPENING_MINUTES;
  const contentEnd = end - CLOSING_MINUTES;
  const lunch: Slot = {
    kind: 'lunch',
    start: LUNCH_START_MINUTES,
    end: LUNCH_START_MINUTES + LUNCH_MINUTES,
  };
  const hasLunch =
    end - start >= MIN_SESSION_MINUTES_FOR_LUNCH &&
    Math.min(lunch.start - contentStart, contentEnd - lunch.end) >= MIN_BLOCK_MINUTES;
  const content = hasLunch
    ? [
        ...fillWithBlocks(contentStart, lunch.start),
        lunch,
        ...fillWithBlocks(lunch.end, contentEnd),
      ]
    : fillWithBlocks(contentStart, contentEnd);
  return [
    { kind: 'opening', start, end: contentStart },
    ...content,
    { kind: 'closing', start: contentEnd, end },
  ];
}
