export type ExpenseRoutes = Record<never, never>;
