import { randomUUID } from 'expo-crypto';

import type { LocalExpense } from '@/entities/expense';
import type { ExpenseCategory, Participant, RepeatInterval, SplitMode } from '@/shared/api';
import { getToday } from '@/shared/lib/dates';
import { formatAmountInput } from '@/shared/lib/money';
import type { LocalImage } from '@/shared/media-files';

import type { ConversionInput } from './conversion';

/** What was entered for one person. Each mode keeps its own input while another mode is shown. */
export interface SplitInput {
  userId: string;
  isIncluded: boolean;
  amountText: string;
  shareCount: number;
}

export interface ExpenseFormValues {
  /** Created with the form, so that a repeated submit is a replay. */
  id: string;
  amountText: string;
  currency: string;
  conversion: ConversionInput;
  title: string;
  /** While null, the category is suggested from the title. */
  category: ExpenseCategory | null;
  payerId: string;
  date: string;
  splitMode: SplitMode;
  /** In join order, which decides who receives a remainder. */
  splitInputs: SplitInput[];
  /** With `image`, the photo still has to be uploaded under `key`. */
  receipt: { key: string; image?: LocalImage } | null;
  repeatInterval: RepeatInterval | 'never';
}

export function createFormValues(
  participants: Participant[],
  payerId: string,
  currency: string,
): ExpenseFormValues {
  return {
    id: randomUUID(),
    amountText: '',
    currency,
    conversion: { isEnabled: false, targetCurrency: currency, source: 'rate', text: '' },
    title: '',
    category: null,
    payerId,
    date: getToday(),
    splitMode: 'equal',
    splitInputs: participants
      .filter((participant) => participant.status === 'active')
      .map(({ userId }) => ({ userId, isIncluded: true, amountText: '', shareCount: 1 })),
    receipt: null,
    repeatInterval: 'never',
  };
}

/**
 * Lists the active participants and everyone whom the expense already names. An unsent expense can
 * name a guest who was claimed since and is not in `participants`; the server reassigns that split.
 */
function listSplitInputs(participants: Participant[], expense: LocalExpense): SplitInput[] {
  const splitsByUserId = new Map(expense.splits.map((split) => [split.userId, split]));
  const namedUserIds = new Set([...splitsByUserId.keys(), expense.payerId]);
  const participantIds = participants
    .filter(({ userId, status }) => status === 'active' || namedUserIds.has(userId))
    .map(({ userId }) => userId);

  return [...new Set([...participantIds, ...namedUserIds])].map((userId) => {
    const split = splitsByUserId.get(userId);
    return {
      userId,
      isIncluded: split !== undefined && split.shareCount !== 0,
      amountText: split ? formatAmountInput(split.amountMinor, expense.currency) : '',
      shareCount: split?.shareCount || 1,
    };
  });
}

export function convertToFormValues(
  participants: Participant[],
  expense: LocalExpense,
  eventCurrency: string,
): ExpenseFormValues {
  const {
    id,
    title,
    payerId,
    date,
    splitMode,
    splits,
    originalAmountMinor,
    receiptKey,
    receiptImage,
  } = expense;
  const currency = expense.originalCurrency ?? expense.currency;
  const ledgerAmountText = formatAmountInput(expense.amountMinor, expense.currency);
  // The API also accepts the mode `shares` without counts, from which the amounts cannot be rebuilt.
  const lacksShareCounts =
    splitMode === 'shares' && splits.some((split) => split.shareCount === undefined);

  return {
    id,
    amountText: formatAmountInput(originalAmountMinor ?? expense.amountMinor, currency),
    currency,
    conversion: originalAmountMinor
      ? {
          isEnabled: true,
          targetCurrency: expense.currency,
          source: 'saved',
          text: ledgerAmountText,
          savedAmountMinor: originalAmountMinor,
        }
      : { isEnabled: false, targetCurrency: eventCurrency, source: 'rate', text: '' },
    title,
    category: expense.category ?? null,
    payerId,
    date,
    splitMode: lacksShareCounts ? 'exact' : splitMode,
    splitInputs: listSplitInputs(participants, expense),
    // An unsent photo gets a new key, because the server deletes an upload that stays unattached.
    receipt: receiptKey
      ? { key: receiptImage ? randomUUID() : receiptKey, image: receiptImage }
      : null,
    repeatInterval: expense.repeatInterval ?? 'never',
  };
}
