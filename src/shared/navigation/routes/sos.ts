export type SosRoutes = Record<never, never>;
