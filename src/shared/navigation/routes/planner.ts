export type PlannerRoutes = Record<never, never>;
