export type HistoryRoutes = {
  Replay: { eventId: string };
  TripSummary: { eventId: string };
};
