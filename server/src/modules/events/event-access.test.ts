import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const server = await startTestServer();
const { event, organiser, members } = await createTestEvent(server, { memberCount: 2 });
const [member, removedMember] = members;
const nonParticipant = await createTestUser(server);
const eventPath = `/events/${event.id}`;
const inviteId = randomUUID();
await organiser.api.post(`${eventPath}/invites`).send({ id: inviteId }).expect(200);
await organiser.api.delete(`${eventPath}/participants/${removedMember.id}`).expect(204);

const reads = Object.entries({
  getEvent: (api) => api.get(eventPath),
  listParticipants: (api) => api.get(`${eventPath}/participants`),
  getCalendarFile: (api) => api.get(`${eventPath}/calendar-file`),
  listInvites: (api) => api.get(`${eventPath}/invites`),
});
const writes = Object.entries({
  updateEvent: (api) => api.patch(eventPath).send({ title: 'Changed' }),
  removeParticipant: (api) => api.delete(`${eventPath}/participants/${organiser.id}`),
  createInvite: (api) => api.post(`${eventPath}/invites`).send({ id: randomUUID() }),
  revokeInvite: (api) => api.delete(`${eventPath}/invites/${inviteId}`),
});

describe('access to an event', () => {
  it.each([...reads, ...writes])('%s returns 404 to a non-participant', async (_, sendRequest) => {
    const { body } = await sendRequest(nonParticipant.api).expect(404);

    expect(body.code).toBe('event_not_found');
  });

  it.each([...reads, ...writes])('%s returns 404 to a removed member', async (_, sendRequest) => {
    const { body } = await sendRequest(removedMember.api).expect(404);

    expect(body.code).toBe('event_not_found');
  });

  it('gives a family member no permission, as it does a member', async () => {
    const family = await createTestEvent(server, { type: 'family' });

    const { body } = await family.members[0].api.get(`/events/${family.event.id}`).expect(200);

    expect(body).toMatchObject({ role: 'familyMember', permissions: [] });
  });

  it.each(writes)('%s returns 403 to a member', async (_, sendRequest) => {
    const { body } = await sendRequest(member.api).expect(403);

    expect(body.code).toBe('permission_denied');
  });
});
