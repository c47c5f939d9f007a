export type ChatRoutes = Record<never, never>;
