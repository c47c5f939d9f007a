export type ExpenseRoutes = {
  Expenses: { eventId: string };
  ExpenseForm: { eventId: string };
  SettleUp: { eventId: string };
};
