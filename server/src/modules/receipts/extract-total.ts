import { parseReceiptLines, type LineKind, type ReceiptLine } from './receipt-lines.ts';

const SCORES_BY_KIND: Record<LineKind, number> = {
  finalTotal: 5.5,
  total: 4,
  card: 3,
  cash: 1.5,
  subtotal: 1.5,
  rounding: 1,
  change: 0,
  detail: 0,
};
const ADJACENT_LABEL_FACTOR = 0.8;
const REPETITION_SCORE = 0.5;
const MAX_REPETITION_COUNT = 2;
const CASH_BALANCE_SCORE = 3;
const MAGNITUDE_SCORE = 3;
const MAX_CASH_ROUNDING_MINOR = 4;

interface Candidate {
  amountMinor: number;
  lineIndex: number;
  labelScore: number;
}

/** A label without an amount also applies to the lines beside it, which OCR may have split off. */
function listCandidates(lines: ReceiptLine[]): Candidate[] {
  const getScore = (line?: ReceiptLine): number => (line?.kind ? SCORES_BY_KIND[line.kind] : 0);

  return lines.flatMap((line, lineIndex) => {
    const adjacentScores = [lines[lineIndex - 1], lines[lineIndex + 1]]
      .filter((other) => other?.amountMinor === undefined && line.kind !== 'change')
      .map((other) => getScore(other) * ADJACENT_LABEL_FACTOR);
    const labelScore = Math.max(getScore(line), ...adjacentScores);
    return line.amountMinor && labelScore > 0
      ? { amountMinor: line.amountMinor, lineIndex, labelScore }
      : [];
  });
}

/** The cash that was handed over minus the change. */
function listCashBalances(lines: ReceiptLine[]): number[] {
  const changeMinor = lines.findLast((line) => line.kind === 'change')?.amountMinor;
  if (changeMinor === undefined) return [];
  return lines.flatMap(({ kind, amountMinor }) =>
    kind === 'cash' && amountMinor ? amountMinor - changeMinor : [],
  );
}

/** Scores each labelled amount by its label, repetition, size and agreement with the cash paid. */
export function extractTotal(texts: string[], currency: string): number | null {
  const lines = parseReceiptLines(texts, currency);
  const candidates = listCandidates(lines);
  const cashBalances = listCashBalances(lines);
  const nonCashCandidates = candidates.filter(({ lineIndex }) => lines[lineIndex]?.kind !== 'cash');
  const maxAmountMinor = Math.max(
    ...nonCashCandidates.map((candidate) => candidate.amountMinor),
    1,
  );

  function calculateScore({ amountMinor, labelScore }: Candidate): number {
    const repetitionCount = lines.filter((line) => line.amountMinor === amountMinor).length - 1;
    return (
      labelScore +
      Math.min(repetitionCount, MAX_REPETITION_COUNT) * REPETITION_SCORE +
      Math.min(amountMinor / maxAmountMinor, 1) * MAGNITUDE_SCORE +
      (cashBalances.includes(amountMinor) ? CASH_BALANCE_SCORE : 0)
    );
  }

  const [best] = candidates.toSorted(
    (first, second) => calculateScore(second) - calculateScore(first),
  );
  if (!best) return null;

  const roundedTotal = nonCashCandidates.find(({ amountMinor, lineIndex }) => {
    const differenceMinor = Math.abs(amountMinor - best.amountMinor);
    return (
      lineIndex > best.lineIndex &&
      amountMinor % 5 === 0 &&
      differenceMinor <= MAX_CASH_ROUNDING_MINOR
    );
  });
  return (roundedTotal ?? best).amountMinor;
}
