export type LocationRoutes = {
  /** Follows the member `userId`, or marks the point of `lat` and `lng`, if given. */
  LiveMap: { eventId: string; userId?: string; lat?: string; lng?: string };
};
