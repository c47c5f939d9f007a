export type CallRoutes = {
  /** Opening the screen does not join, so a link cannot turn the microphone on. */
  Call: { eventId: string };
};
