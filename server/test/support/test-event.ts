import { randomUUID } from 'node:crypto';

import { buildEventInput } from './event-input.ts';
import { createTestUser } from './test-user.ts';

export { buildEventInput };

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
