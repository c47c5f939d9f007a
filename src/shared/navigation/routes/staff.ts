export type StaffRoutes = Record<never, never>;
