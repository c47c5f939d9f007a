import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildEventInput, createTestEvent } from '../../../test/support/test-event.ts';
import { createTestGroup } from '../../../test/support/test-group.ts';
import { startTestServer, waitForJobs } from '../../../test/support/test-server.ts';

const server = await startTestServer();

function postGroupInvite(user, event, group, id = randomUUID()) {
  return user.api.post(`/events/${event.id}/invites`).send({ id, targetGroupId: group.id });
}

async function createGroupInvite() {
  const testGroup = await createTestGroup(server);
  const { owner, group } = testGroup;
  const { body: event } = await owner.api.post('/events').send(buildEventInput()).expect(200);
  const { body: invite } = await postGroupInvite(owner, event, group).expect(200);
  return { ...testGroup, event, invite, acceptPath: `/invites/${invite.token}/accept` };
}

async function listReceivedInvites(user) {
  const { body } = await user.api.get('/me/invites').expect(200);
  return body.items;
}

describe('an invite with targetGroupId', () => {
  it('notifies each member who is not in the event once', async () => {
    const { event, group, owner, member, invite } = await createGroupInvite();

    await postGroupInvite(owner, event, group, invite.id).expect(200);

    await waitForJobs(server);
    expect(server.pushGateway.listPushes(owner.id)).toEqual([]);
    expect(server.pushGateway.listPushes(member.id)).toMatchObject([
      { body: 'Organiser invited you.', data: { path: `/join/${invite.token}` } },
    ]);
  });

  it('is listed for a member until they accept it', async () => {
    const { member, invite, acceptPath } = await createGroupInvite();
    expect(await listReceivedInvites(member)).toMatchObject([{ token: invite.token }]);

    await member.api.post(acceptPath).expect(200);

    expect(await listReceivedInvites(member)).toEqual([]);
  });

  it('is no longer listed once revoked', async () => {
    const { event, owner, member, invite } = await createGroupInvite();

    await owner.api.delete(`/events/${event.id}/invites/${invite.id}`).expect(204);

    expect(await listReceivedInvites(member)).toEqual([]);
  });

  it('returns 403 to someone outside the group', async () => {
    const { contact, acceptPath } = await createGroupInvite();

    const { body } = await contact.api.post(acceptPath).expect(403);

    expect(body.code).toBe('not_in_group');
  });

  it('stops working when the group is deleted', async () => {
    const { group, owner, contact, acceptPath } = await createGroupInvite();

    await owner.api.delete(`/groups/${group.id}`).expect(204);

    expect((await contact.api.post(acceptPath)).status).toBe(404);
  });

  it("appears in the event's invites only for those who manage them", async () => {
    const { event, owner, member, acceptPath } = await createGroupInvite();
    await member.api.post(acceptPath).expect(200);
    const path = `/events/${event.id}/invites`;

    expect((await owner.api.get(path)).body.items).toMatchObject([{ targetGroupName: 'Hikers' }]);
    expect((await member.api.get(path)).body.items).toEqual([]);
  });

  it('returns 404 for a group that the organiser is not in', async () => {
    const { group } = await createTestGroup(server);
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });

    const { body } = await postGroupInvite(organiser, event, group).expect(404);

    expect(body.code).toBe('group_not_found');
  });
});
