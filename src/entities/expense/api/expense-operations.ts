import {
  createExpense,
  deleteExpense,
  restoreExpense,
  updateExpense,
  type ExpenseInput,
} from '@/shared/api';
import { uploadFile, type LocalImage } from '@/shared/media-files';
import type { OutboxOperation } from '@/shared/outbox';

import { cacheExpense, invalidateLedger, removeCachedExpense } from './expense-queries';

/** Every action carries the whole expense, so that the entry can be shown without the cache. */
export interface ExpenseChange {
  action: 'create' | 'update' | 'delete' | 'restore';
  eventId: string;
  expense: ExpenseInput;
  /** A photo to upload under `expense.receiptKey` first. */
  receiptImage?: LocalImage;
}

async function sendChange(
  { action, eventId, expense }: ExpenseChange,
  signal: AbortSignal,
): Promise<void> {
  switch (action) {
    case 'create':
      return cacheExpense(await createExpense(eventId, expense, undefined, signal));
    case 'update':
      return cacheExpense(await updateExpense(expense.id, expense, undefined, signal));
    case 'restore':
      return cacheExpense(await restoreExpense(expense.id, undefined, signal));
    case 'delete':
      await deleteExpense(expense.id, undefined, signal);
      return removeCachedExpense(eventId, expense.id);
  }
}

export const changeExpenseOperation: OutboxOperation<ExpenseChange> = {
  kind: 'changeExpense',
  getQueue: ({ eventId }) => `expenses:${eventId}`,
  async send(change, signal) {
    const { eventId, expense, receiptImage } = change;
    if (receiptImage && expense.receiptKey) {
      await uploadFile(
        receiptImage,
        { id: expense.receiptKey, purpose: 'receipt', eventId },
        signal,
      );
    }
    await sendChange(change, signal);
    void invalidateLedger(eventId);
  },
};
