export type PlanRoutes = {
  PlanMap: { eventId: string };
};
