export type PlaceRoutes = Record<never, never>;
