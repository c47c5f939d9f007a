import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { TestUser } from './test-user';

export function createTestInvite(organiser: TestUser, eventId: string) {
  return organiser.api.post(`/events/${eventId}/invites`, { id: randomUUID() });
}

/** Creates a free, published road trip that is in progress. `members` join it in order. */
export async function createTestEvent(
  organiser: TestUser,
  { members = [], ...overrides }: { members?: TestUser[]; [field: string]: unknown } = {},
) {
  const event = await organiser.api.post('/events', {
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
  });
  for (const member of members) {
    const invite = await createTestInvite(organiser, event.id);
    await member.api.post(`/invites/${invite.token}/accept`);
  }
  return event;
}
