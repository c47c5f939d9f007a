export type MediaRoutes = Record<never, never>;
