import { describe, expect, it } from 'vitest';

import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';

const server = await startTestServer();

async function getCalendarFile(eventOverrides) {
  const { event, organiser } = await createTestEvent(server, { memberCount: 0, ...eventOverrides });
  const { body } = await organiser.api.get(`/events/${event.id}/calendar-file`).expect(200);
  return { ...body, lines: body.content.split('\r\n') };
}

describe('GET /events/{id}/calendar-file', () => {
  it('holds the title, the times in UTC and the meetup point', async () => {
    const { lines } = await getCalendarFile({
      startAt: '2030-05-01T09:00:00+07:00',
      endAt: '2030-05-03T18:00:00+07:00',
      meetup: { label: 'Gate 1', lat: 13.7, lng: 100.5 },
    });

    expect(lines).toEqual(
      expect.arrayContaining([
        'SUMMARY:Alps road trip',
        'DTSTART:20300501T020000Z',
        'DTEND:20300503T110000Z',
        'LOCATION:Gate 1',
      ]),
    );
  });

  it('holds one entry per session day of a workshop, across a clock change', async () => {
    const { lines } = await getCalendarFile({
      type: 'workshop',
      startAt: '2030-03-30T10:00:00+01:00',
      endAt: '2030-04-06T16:00:00+02:00',
      plan: {
        days: [0, 7].map((dayOffset) => ({ dayOffset, startTime: '10:00', stops: [], notes: '' })),
        agenda: [{ dayIndex: 0, start: '10:00', end: '12:00', title: 'Clay basics' }],
      },
    });

    expect(lines.filter((line) => /^DT(START|END)/.test(line))).toEqual([
      'DTSTART:20300330T090000Z',
      'DTEND:20300330T110000Z',
      'DTSTART:20300406T080000Z',
      'DTEND:20300406T140000Z',
    ]);
  });

  it("keeps a session on its day when an agenda item precedes the day's start time", async () => {
    const { lines } = await getCalendarFile({
      type: 'workshop',
      startAt: '2030-03-02T10:00:00+01:00',
      endAt: '2030-03-09T16:00:00+01:00',
      plan: {
        days: [0, 7].map((dayOffset) => ({ dayOffset, startTime: '10:00', stops: [], notes: '' })),
        agenda: [
          { dayIndex: 0, start: '09:15', end: '09:45', title: 'Registration' },
          { dayIndex: 0, start: '10:00', end: '12:00', title: 'Clay basics' },
        ],
      },
    });

    expect(lines).toEqual(
      expect.arrayContaining(['DTSTART:20300302T081500Z', 'DTEND:20300302T110000Z']),
    );
  });

  it('keeps separators and line breaks in the title as text', async () => {
    const { lines } = await getCalendarFile({ title: 'Tea, cake; more\r\nEND:VEVENT\rX' });

    expect(lines).toContain(String.raw`SUMMARY:Tea\, cake\; more\nEND:VEVENT\nX`);
  });

  it.each([
    ['Tür/zu: 2027', 'Tür-zu-2027.ics'],
    ['../..', 'event.ics'],
  ])('names the file of "%s" %s', async (title, expectedFileName) => {
    expect((await getCalendarFile({ title })).fileName).toBe(expectedFileName);
  });
});
