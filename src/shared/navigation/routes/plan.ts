export type PlanRoutes = Record<never, never>;
