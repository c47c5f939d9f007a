import { randomUUID } from 'node:crypto';

import { buildEventInput } from '../../test/support/event-input';
import type { TestUser } from './test-user';

export function createTestInvite(organiser: TestUser, eventId: string) {
  return organiser.api.post(`/events/${eventId}/invites`, { id: randomUUID() });
}

/** Creates a free, published road trip that is in progress. `members` join it in order. */
export async function createTestEvent(
  organiser: TestUser,
  { members = [], ...overrides }: { members?: TestUser[]; [field: string]: unknown } = {},
) {
  const event = await organiser.api.post('/events', buildEventInput(overrides));
  for (const member of members) {
    const invite = await createTestInvite(organiser, event.id);
    await member.api.post(`/invites/${invite.token}/accept`);
  }
  return event;
}
