import { createExpense, type ExpenseInput } from '@/shared/api';
import type { OutboxOperation } from '@/shared/outbox';

import { cacheExpense, invalidateLedger } from './expense-queries';

export interface ExpensePayload {
  eventId: string;
  expense: ExpenseInput;
}

export const createExpenseOperation: OutboxOperation<ExpensePayload> = {
  kind: 'createExpense',
  getQueue: ({ eventId }) => `expenses:${eventId}`,
  async send({ eventId, expense }, signal) {
    cacheExpense(await createExpense(eventId, expense, undefined, signal));
    void invalidateLedger(eventId);
  },
};
