import createCalendar, { ICalEventStatus } from 'ical-generator';

import type { ServerContext } from '../../context.ts';
import { dayjs } from '../../dates.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { requireParticipant } from '../access/index.ts';
import { addDays, loadPlan } from '../plans/index.ts';
import type { CalendarFile } from './schemas.ts';

/** Keeps a name of 4-byte characters within the 255 bytes that file systems allow. */
const MAX_FILE_NAME_LENGTH = 60;

interface Period {
  start: Date;
  end: Date;
}

function buildFileName(title: string): string {
  const baseName = title.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? 'event';
  return `${Array.from(baseName).slice(0, MAX_FILE_NAME_LENGTH).join('')}.ics`;
}

/** A workshop has one period per session day, so that it does not block the days in between. */
async function listPeriods(context: ServerContext, event: EventRow): Promise<Period[]> {
  const plan = event.type === 'workshop' ? await loadPlan(context, event) : undefined;
  if (!plan || plan.days.length < 2)
    return [{ start: new Date(event.startAt), end: new Date(event.endAt) }];

  const defaultEndTime = dayjs(event.endAt).tz(event.timezone).format('HH:mm');
  return plan.days.map(({ dayIndex, date, startTime }) => {
    const dayItems = plan.agenda.filter((item) => item.dayIndex === dayIndex);
    const items = dayItems.length > 0 ? dayItems : [{ start: startTime, end: defaultEndTime }];
    const startsMs = [startTime, ...items.map((item) => item.start)].map((time) =>
      dayjs.tz(`${date}T${time}`, event.timezone).valueOf(),
    );
    const endsMs = items.map(({ start, end }) =>
      dayjs.tz(`${addDays(date, end < start ? 1 : 0)}T${end}`, event.timezone).valueOf(),
    );
    return { start: new Date(Math.min(...startsMs)), end: new Date(Math.max(...endsMs)) };
  });
}

export async function getCalendarFile(
  context: ServerContext,
  callerId: string,
  eventId: string,
): Promise<CalendarFile> {
  const { event } = await requireParticipant(context, eventId, callerId);
  const { label, lat, lng } = event.meetup ?? event.origin;

  const calendar = createCalendar({ prodId: '//Wayfolk//Wayfolk//EN' });
  for (const [periodIndex, period] of (await listPeriods(context, event)).entries()) {
    calendar.createEvent({
      ...period,
      // A fixed UID lets a calendar recognise a second export as the same event.
      id: `${event.id}-${periodIndex}@wayfolk`,
      summary: event.title,
      location: { title: label, geo: { lat, lon: lng } },
      url: `wayfolk://events/${event.id}`,
      status: event.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    });
  }
  return {
    fileName: buildFileName(event.title),
    mimeType: 'text/calendar',
    content: calendar.toString(),
  };
}
