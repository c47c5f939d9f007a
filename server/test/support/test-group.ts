import { randomUUID } from 'node:crypto';

import { createTestEvent } from './test-event.ts';

/** Creates an event with two members, and its organiser's group with the first of them. */
export async function createTestGroup(server) {
  const { event, organiser, members } = await createTestEvent(server, { memberCount: 2 });
  const input = { id: randomUUID(), name: 'Hikers', memberIds: [members[0].id] };
  const { body: group } = await organiser.api.post('/groups').send(input).expect(200);
  return { group, event, owner: organiser, member: members[0], contact: members[1] };
}
