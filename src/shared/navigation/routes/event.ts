export type EventRoutes = Record<never, never>;
