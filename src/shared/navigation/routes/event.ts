import type { EventType, Place, PlanInput } from '../../api';

/** Prefills Create Event. Dates (YYYY-MM-DD) and times (HH:mm) are on the clock of `timezone`. */
interface EventDraft {
  title?: string;
  type?: EventType;
  origin?: Place;
  meetup?: Place | null;
  timezone?: string;
  startDate?: string;
  startTime?: string;
  endDate?: string;
  endTime?: string;
  capacity?: number | null;
  plan?: PlanInput;
}

export type EventRoutes = {
  /** Edits the event with `eventId`, or creates one. */
  EventForm: { eventId?: string; draft?: EventDraft; section?: 'plan' } | undefined;
  EventDetail: { eventId: string };
  Participants: { eventId: string };
  Invite: { eventId: string };
  JoinEvent: { token: string };
  Groups: undefined;
  GroupDetail: { groupId: string };
  /** Edits the group with `groupId`, or creates one, from the people of `eventId` if given. */
  GroupForm: { groupId?: string; eventId?: string } | undefined;
};
