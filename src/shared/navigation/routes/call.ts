export type CallRoutes = Record<never, never>;
