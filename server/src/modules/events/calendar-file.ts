import createCalendar, { ICalEventStatus } from 'ical-generator';

import type { ServerContext } from '../../context.ts';
import { requireParticipant } from '../access/index.ts';
import type { CalendarFile } from './schemas.ts';

/** Keeps a name of 4-byte characters within the 255 bytes that file systems allow. */
const MAX_FILE_NAME_LENGTH = 60;

function buildFileName(title: string): string {
  const baseName = title.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? 'event';
  return `${Array.from(baseName).slice(0, MAX_FILE_NAME_LENGTH).join('')}.ics`;
}

export async function getCalendarFile(
  context: ServerContext,
  callerId: string,
  eventId: string,
): Promise<CalendarFile> {
  const { event } = await requireParticipant(context, eventId, callerId);
  const { label, lat, lng } = event.meetup ?? event.origin;

  const calendar = createCalendar({ prodId: '//Wayfolk//Wayfolk//EN' });
  calendar.createEvent({
    // A fixed UID lets a calendar recognise a second export as the same event.
    id: `${event.id}@wayfolk`,
    summary: event.title,
    start: new Date(event.startAt),
    end: new Date(event.endAt),
    location: { title: label, geo: { lat, lon: lng } },
    url: `wayfolk://events/${event.id}`,
    status: event.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return {
    fileName: buildFileName(event.title),
    mimeType: 'text/calendar',
    content: calendar.toString(),
  };
}
