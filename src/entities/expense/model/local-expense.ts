import type { Expense, ExpenseInput } from '@/shared/api';
import type { LocalImage } from '@/shared/media-files';
import type { OutboxEntry } from '@/shared/outbox';

import type { ExpenseChange } from '../api/expense-operations';

/** An expense with this phone's unsent changes applied. Server-set fields are absent until sent. */
export interface LocalExpense
  extends ExpenseInput, Partial<Pick<Expense, 'authorId' | 'createdAt' | 'recurrenceId'>> {
  eventId: string;
  isDeleted: boolean;
  receiptImage?: LocalImage;
  /** Oldest first. */
  unsentEntries: OutboxEntry<ExpenseChange>[];
}

function applyEntry(
  current: LocalExpense | undefined,
  entry: OutboxEntry<ExpenseChange>,
): LocalExpense {
  const { action, eventId, expense, receiptImage } = entry.payload;
  // After a lost response, the server already has an expense whose create is still queued.
  if (action === 'create' && current?.createdAt) return current;
  return {
    ...current,
    ...expense,
    eventId,
    receiptImage,
    isDeleted: action === 'delete' && entry.status !== 'rejected',
    unsentEntries: [...(current?.unsentEntries ?? []), entry],
  };
}

/** Returns the expenses that only `entries` name, newest first, followed by `expenses`. */
export function applyUnsentChanges(
  expenses: Expense[],
  entries: OutboxEntry<ExpenseChange>[],
): LocalExpense[] {
  const expensesById = new Map<string, LocalExpense>();
  for (const expense of [...expenses].reverse()) {
    expensesById.set(expense.id, {
      ...expense,
      isDeleted: expense.deletedAt !== null,
      unsentEntries: [],
    });
  }
  for (const entry of entries) {
    const { id } = entry.payload.expense;
    expensesById.set(id, applyEntry(expensesById.get(id), entry));
  }
  return [...expensesById.values()].reverse();
}

export function listRejectedEntries(expense: LocalExpense): OutboxEntry<ExpenseChange>[] {
  return expense.unsentEntries.filter((entry) => entry.status === 'rejected');
}
