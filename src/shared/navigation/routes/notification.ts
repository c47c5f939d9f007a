export type NotificationRoutes = Record<never, never>;
