export type LocationRoutes = Record<never, never>;
