import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { createTestUser } from './test-user.ts';

/** The body of POST /events for a free, published road trip that is in progress. */
export function buildEventInput(overrides = {}) {
  return {
    id: randomUUID(),
    title: 'Alps road trip',
    type: 'roadTrip',
    startAt: dayjs().subtract(1, 'day').toISOString(),
    endAt: dayjs().add(3, 'day').toISOString(),
    timezone: 'Europe/Berlin',
    origin: { label: 'Munich', lat: 48.1374, lng: 11.5755 },
    isPaid: false,
    priceMinor: 0,
    currency: 'EUR',
    status: 'published',
    ...overrides,
  };
}

export async function joinTestEvent(event, organiser, user) {
  const { body: invite } = await organiser.api
    .post(`/events/${event.id}/invites`)
    .send({ id: randomUUID() })
    .expect(200);
  await user.api.post(`/invites/${invite.token}/accept`).expect(200);
}

/** Creates an event with an organiser and `memberCount` members, named "Member 1" and so on. */
export async function createTestEvent(server, { memberCount = 1, ...overrides } = {}) {
  const verification = overrides.isPaid ? 'verified' : 'none';
  const organiser = await createTestUser(server, { displayName: 'Organiser', verification });
  const { body: event } = await organiser.api
    .post('/events')
    .send(buildEventInput(overrides))
    .expect(200);

  const members = [];
  for (let memberNumber = 1; memberNumber <= memberCount; memberNumber += 1) {
    const member = await createTestUser(server, { displayName: `Member ${memberNumber}` });
    await joinTestEvent(event, organiser, member);
    members.push(member);
  }
  return { event, organiser, members };
}
