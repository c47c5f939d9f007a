import type { Split } from '@/shared/api';
import { getErrorMessage, i18n } from '@/shared/i18n';
import { formatMoney, parseAmount } from '@/shared/lib/money';

import { splitByShares, splitEqually, sumSplits } from './allocate-splits';
import { calculateLedgerAmount, type LedgerAmount } from './conversion';
import type { ExpenseFormValues, SplitInput } from './form-values';

export type SplitValues = Pick<
  ExpenseFormValues,
  'amountText' | 'currency' | 'conversion' | 'splitMode' | 'splitInputs'
>;

export interface SplitResult {
  splits: Split[];
  /** Why the splits cannot be saved. */
  errorMessage?: string;
}

function calculateExactSplits(
  { amountMinor, currency }: LedgerAmount,
  splitInputs: SplitInput[],
): SplitResult {
  const parsedInputs = splitInputs
    .filter((input) => input.amountText.trim() !== '')
    .map(({ userId, amountText }) => ({ userId, ...parseAmount(amountText, currency) }));
  const splits = parsedInputs.flatMap(({ userId, amountMinor }) =>
    amountMinor ? [{ userId, amountMinor }] : [],
  );

  const error = parsedInputs.find((input) => input.error)?.error;
  if (error) return { splits, errorMessage: getErrorMessage(error) };

  const remainingMinor = amountMinor - sumSplits(splits);
  if (remainingMinor === 0) return { splits };
  const messageKey = remainingMinor > 0 ? 'expense:split.remaining' : 'expense:split.excess';
  const amount = formatMoney(Math.abs(remainingMinor), currency);
  return { splits, errorMessage: i18n.t(messageKey, { amount }) };
}

/** Used for both the live preview and the save. An invalid amount is split as zero. */
export function calculateSplits(values: SplitValues): SplitResult {
  const ledgerAmount = calculateLedgerAmount(values);
  const { amountMinor } = ledgerAmount;
  if (values.splitMode === 'exact') return calculateExactSplits(ledgerAmount, values.splitInputs);

  const shares = values.splitInputs
    .filter((input) => input.isIncluded)
    .map(({ userId, shareCount }) => ({ userId, shareCount }));
  if (shares.length === 0) return { splits: [], errorMessage: i18n.t('expense:split.nobody') };
  if (values.splitMode === 'shares') return { splits: splitByShares(amountMinor, shares) };

  const userIds = shares.map((share) => share.userId);
  return { splits: splitEqually(amountMinor, userIds) };
}
