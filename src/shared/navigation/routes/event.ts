export type EventRoutes = {
  /** Edits the event with `eventId`, or creates one. */
  EventForm: { eventId?: string } | undefined;
  EventDetail: { eventId: string };
  Participants: { eventId: string };
  Invite: { eventId: string };
  JoinEvent: { token: string };
};
