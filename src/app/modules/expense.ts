import type { AppModule } from './app-module';

export const expenseModule: AppModule = {
  tab: {
    name: 'ExpensesTab',
    path: 'expenses',
    getComponent: () => require('@/pages/expense/expenses-tab').ExpensesTabPage,
  },
  screens: [],
};
