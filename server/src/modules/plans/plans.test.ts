import { describe, expect, it } from 'vitest';

import { buildEventInput, createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';
import { findDirections } from '../geo/index.ts';

const server = await startTestServer();

const MUNICH = { label: 'Munich', lat: 48.137, lng: 11.575, kind: 'meetup', time: null };
const SALZBURG = { label: 'Salzburg', lat: 47.799, lng: 13.044, kind: 'overnight', time: '11:00' };
const DACHAU = { label: 'Dachau', lat: 48.26, lng: 11.434, kind: 'finish', time: null };
const SYDNEY = { label: 'Sydney', lat: -33.868, lng: 151.207, kind: 'finish', time: null };
const SIX_DAYS = { startAt: '2040-03-01T08:00:00Z', endAt: '2040-03-06T16:00:00Z' };

function buildDays(dayOffsets, stops = []) {
  return dayOffsets.map((dayOffset) => ({ dayOffset, startTime: '09:00', stops, notes: '' }));
}

async function createPlannedEvent(days, { agenda = [], ...overrides } = {}) {
  const { event, organiser, members } = await createTestEvent(server, {
    ...SIX_DAYS,
    plan: { days, agenda },
    ...overrides,
  });
  return {
    event,
    member: members[0],
    patchEvent: (changes) => organiser.api.patch(`/events/${event.id}`).send(changes),
    fetchPlan: async () => (await members[0].api.get(`/events/${event.id}/plan`).expect(200)).body,
  };
}

describe('GET /events/{id}/plan', () => {
  it('returns an empty plan for an event without one', async () => {
    const { fetchPlan } = await createPlannedEvent([], { plan: undefined });

    expect(await fetchPlan()).toEqual({ days: [], agenda: [] });
  });

  it('returns 404 when the caller is not a participant', async () => {
    const { event } = await createPlannedEvent(buildDays([0]));
    const otherUser = await createTestUser(server);

    const response = await otherUser.api.get(`/events/${event.id}/plan`);

    expect(response.status).toBe(404);
  });

  it("dates the days in the event's time zone", async () => {
    const { fetchPlan } = await createPlannedEvent(buildDays([0, 1]), {
      startAt: '2040-03-01T22:00:00Z',
      timezone: 'Asia/Bangkok',
    });

    expect((await fetchPlan()).days[1]).toMatchObject({ date: '2040-03-03', startTime: '09:00' });
  });

  it('keeps the gaps between session days', async () => {
    const { fetchPlan } = await createPlannedEvent(buildDays([0, 2, 5]), { type: 'workshop' });

    expect((await fetchPlan()).days.map((day) => day.date)).toEqual([
      '2040-03-01',
      '2040-03-03',
      '2040-03-06',
    ]);
  });

  it('orders the agenda by day and start time', async () => {
    const agenda = [
      { dayIndex: 1, start: '09:00', end: '10:00', title: 'Glazing' },
      { dayIndex: 0, start: '12:00', end: '13:00', title: 'Lunch' },
      { dayIndex: 0, start: '10:00', end: '12:00', title: 'Welcome' },
    ];
    const { fetchPlan } = await createPlannedEvent(buildDays([0, 1]), { agenda });

    expect((await fetchPlan()).agenda.map((item) => item.title)).toEqual([
      'Welcome',
      'Lunch',
      'Glazing',
    ]);
  });
});

describe('legs', () => {
  it('has the road directions between two stops', async () => {
    const { fetchPlan } = await createPlannedEvent(buildDays([0], [MUNICH, SALZBURG]));

    const [leg] = (await fetchPlan()).days[0].legs;

    expect(leg).toEqual({ ...findDirections(MUNICH, SALZBURG), mode: 'drive' });
  });

  it('is a straight line without a duration where no road joins the stops', async () => {
    const { fetchPlan } = await createPlannedEvent(buildDays([0], [SYDNEY, MUNICH]));

    expect((await fetchPlan()).days[0].legs).toMatchObject([{ mode: 'direct', durationS: null }]);
  });

  it("is a drive from a trek's meetup to its start", async () => {
    const days = buildDays([0], [MUNICH, { ...DACHAU, kind: 'start' }]);

    const { fetchPlan } = await createPlannedEvent(days, { type: 'trek' });

    expect((await fetchPlan()).days[0].legs).toMatchObject([{ mode: 'drive' }]);
  });

  it('becomes a walk when the event becomes a trek', async () => {
    const { fetchPlan, patchEvent } = await createPlannedEvent(buildDays([0], [MUNICH, DACHAU]));

    await patchEvent({ type: 'trek' }).expect(200);

    expect((await fetchPlan()).days[0].legs).toMatchObject([{ mode: 'walk' }]);
  });
});

describe('POST /events with a plan', () => {
  const agendaItem = { dayIndex: 1, start: '09:00', end: '10:00', title: 'Welcome' };

  it.each([
    ['31 days', { days: buildDays([...Array(31).keys()]) }, 'invalid_input'],
    ['two days with one date', { days: buildDays([1, 1]) }, 'plan_days_unordered'],
    ['a day after the end', { days: buildDays([6]) }, 'plan_exceeds_event'],
    [
      'an agenda item without a day',
      { days: buildDays([0]), agenda: [agendaItem] },
      'agenda_day_missing',
    ],
  ])('rejects %s and creates no event', async (_name, plan, expectedCode) => {
    const user = await createTestUser(server);
    const input = buildEventInput({ ...SIX_DAYS, plan: { agenda: [], ...plan } });

    const { body } = await user.api.post('/events').send(input).expect(422);

    expect(body.code).toBe(expectedCode);
    await user.api.get(`/events/${input.id}`).expect(404);
  });
});

describe('PATCH /events/{id} with a plan', () => {
  const days = buildDays([0, 1, 2, 3, 4, 5], [SALZBURG]);

  it("keeps all six days' stops when the event moves by a week", async () => {
    const { fetchPlan, patchEvent } = await createPlannedEvent(days);

    await patchEvent({ startAt: '2040-03-08T08:00:00Z', endAt: '2040-03-13T16:00:00Z' }).expect(
      200,
    );

    expect((await fetchPlan()).days).toMatchObject(
      ['08', '09', '10', '11', '12', '13'].map((day) => ({
        date: `2040-03-${day}`,
        stops: [SALZBURG],
      })),
    );
  });

  it('refuses an earlier end that would drop days', async () => {
    const { patchEvent } = await createPlannedEvent(days);

    const { body } = await patchEvent({ endAt: '2040-03-04T16:00:00Z' }).expect(422);

    expect(body).toMatchObject({ code: 'plan_exceeds_event', details: { dayIndex: 4 } });
  });

  it('accepts an earlier end together with a shorter plan', async () => {
    const { fetchPlan, patchEvent } = await createPlannedEvent(days);

    await patchEvent({
      endAt: '2040-03-04T16:00:00Z',
      plan: { days: days.slice(0, 4), agenda: [] },
    }).expect(200);

    expect((await fetchPlan()).days).toHaveLength(4);
  });

  it('keeps the remaining days when the event is ended early', async () => {
    const { fetchPlan, patchEvent } = await createPlannedEvent(days, {
      startAt: new Date().toISOString(),
    });

    await patchEvent({ status: 'ended' }).expect(200);

    expect((await fetchPlan()).days).toHaveLength(6);
  });

  it('returns 403 when a member changes the plan', async () => {
    const { event, member } = await createPlannedEvent(days);

    const response = await member.api
      .patch(`/events/${event.id}`)
      .send({ plan: { days: [], agenda: [] } });

    expect(response.status).toBe(403);
  });
});
