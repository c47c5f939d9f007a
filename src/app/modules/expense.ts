import { createExpenseOperation, invalidateLedger } from '@/entities/expense';
import { subscribeToEventUpdates } from '@/shared/api';
import { combineSubscriptions } from '@/shared/lib/subscriptions';

import type { AppModule } from './app-module';

export const expenseModule: AppModule = {
  tab: {
    name: 'ExpensesTab',
    path: 'expenses',
    getComponent: () => require('@/pages/expense/expenses-tab').ExpensesTabPage,
  },
  screens: [
    {
      name: 'Expenses',
      path: 'events/:eventId/expenses',
      getComponent: () => require('@/pages/expense/expenses').ExpensesPage,
    },
    {
      name: 'ExpenseForm',
      path: 'events/:eventId/expense-form',
      options: { animation: 'slide_from_bottom' },
      getComponent: () => require('@/pages/expense/expense-form').ExpenseFormPage,
    },
    {
      name: 'SettleUp',
      path: 'events/:eventId/settle-up',
      getComponent: () => require('@/pages/expense/settle-up').SettleUpPage,
    },
  ],
  outboxOperations: [createExpenseOperation],
  subscribe: () =>
    combineSubscriptions(
      subscribeToEventUpdates('expenses', invalidateLedger),
      subscribeToEventUpdates('event', invalidateLedger),
      subscribeToEventUpdates('participants', invalidateLedger),
    ),
};
