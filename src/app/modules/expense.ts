import {
  changeExpenseOperation,
  scheduleLedgerRefetch,
  useWaitingSettlements,
} from '@/entities/expense';
import { subscribeToEventUpdates } from '@/shared/api';
import { combineSubscriptions } from '@/shared/lib/subscriptions';

import { LedgerSync } from '../sync/LedgerSync';
import type { AppModule } from './app-module';

export const expenseModule: AppModule = {
  tab: {
    name: 'ExpensesTab',
    path: 'expenses',
    getComponent: () => require('@/pages/expense/expenses-tab').ExpensesTabPage,
    useBadgeCount: () => useWaitingSettlements().data?.length ?? 0,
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
    {
      name: 'ExpenseDetail',
      path: 'events/:eventId/expenses/:expenseId',
      getComponent: () => require('@/pages/expense/expense-detail').ExpenseDetailPage,
    },
    {
      name: 'MemberBalance',
      path: 'events/:eventId/balances/:userId',
      getComponent: () => require('@/pages/expense/member-balance').MemberBalancePage,
    },
    {
      name: 'Spending',
      path: 'events/:eventId/spending',
      getComponent: () => require('@/pages/expense/spending').SpendingPage,
    },
    {
      name: 'Recurrences',
      path: 'events/:eventId/repeating-expenses',
      getComponent: () => require('@/pages/expense/recurrences').RecurrencesPage,
    },
    {
      name: 'ImportExpenses',
      path: 'events/:eventId/import-expenses',
      getComponent: () => require('@/pages/expense/import-expenses').ImportExpensesPage,
    },
    {
      name: 'ReceiptScan',
      options: { animation: 'slide_from_bottom' },
      getComponent: () => require('@/pages/expense/receipt-scan').ReceiptScanPage,
    },
    {
      name: 'ReceiptViewer',
      options: { animation: 'slide_from_bottom' },
      getComponent: () => require('@/pages/expense/receipt-viewer').ReceiptViewerPage,
    },
    {
      name: 'ClaimGuest',
      path: 'claim/:token',
      getComponent: () => require('@/pages/expense/claim-guest').ClaimGuestPage,
    },
  ],
  outboxOperations: [changeExpenseOperation],
  subscribe: () =>
    combineSubscriptions(
      subscribeToEventUpdates('expenses', scheduleLedgerRefetch),
      subscribeToEventUpdates('event', scheduleLedgerRefetch),
      subscribeToEventUpdates('participants', scheduleLedgerRefetch),
    ),
  Overlay: LedgerSync,
};
