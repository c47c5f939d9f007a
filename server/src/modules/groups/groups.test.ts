import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestGroup } from '../../../test/support/test-group.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const server = await startTestServer();

const listNames = (people) => people.map((person) => person.displayName);

function postGroup(user, overrides) {
  return user.api
    .post('/groups')
    .send({ id: randomUUID(), name: 'Riders', memberIds: [], ...overrides });
}

describe('POST /groups', () => {
  it('includes the owner among the members', async () => {
    const { group } = await createTestGroup(server);

    expect(listNames(group.members)).toEqual(['Member 1', 'Organiser']);
  });

  it('returns the stored group to a replay, and 409 to another user', async () => {
    const { group, owner, member } = await createTestGroup(server);

    expect((await postGroup(owner, { id: group.id })).body).toEqual(group);
    expect((await postGroup(member, { id: group.id })).status).toBe(409);
  });

  it('stores nothing if a member shares no event with the owner', async () => {
    const user = await createTestUser(server);
    const otherUser = await createTestUser(server);

    const { body } = await postGroup(user, { memberIds: [otherUser.id] }).expect(422);

    expect(body.code).toBe('member_not_contact');
    expect((await user.api.get('/groups')).body.items).toEqual([]);
  });
});

describe('reading groups', () => {
  it('pages the groups of a member by name', async () => {
    const { member } = await createTestGroup(server);
    await postGroup(member).expect(200);

    const { body: firstPage } = await member.api.get('/groups').query({ limit: 1 });
    const { body: secondPage } = await member.api
      .get('/groups')
      .query({ cursor: firstPage.nextCursor });

    expect(listNames(firstPage.items[0].memberPreviews)).toEqual(['Member 1', 'Organiser']);
    expect(secondPage.items).toMatchObject([{ name: 'Riders', memberCount: 1 }]);
  });

  it('returns 404 to someone outside the group', async () => {
    const { group, contact } = await createTestGroup(server);

    expect((await contact.api.get(`/groups/${group.id}`)).status).toBe(404);
  });

  it('lists neither removed participants nor guests as contacts', async () => {
    const { event, owner, contact } = await createTestGroup(server);
    await owner.api.delete(`/events/${event.id}/participants/${contact.id}`).expect(204);
    await owner.api
      .post(`/events/${event.id}/guests`)
      .send({ id: randomUUID(), displayName: 'Guest' })
      .expect(204);

    const { body } = await owner.api.get('/me/contacts').expect(200);

    expect(listNames(body.items)).toEqual(['Member 1']);
  });
});

describe('changing a group', () => {
  it('renames it, and adds and removes members other than the owner', async () => {
    const { group, owner, member, contact } = await createTestGroup(server);
    const changes = {
      name: 'Climbers',
      addedMemberIds: [contact.id],
      removedMemberIds: [member.id, owner.id],
    };

    const { body } = await owner.api.patch(`/groups/${group.id}`).send(changes).expect(200);

    expect(body.name).toBe('Climbers');
    expect(listNames(body.members)).toEqual(['Member 2', 'Organiser']);
  });

  it('returns 422 for an added member who shares no event with the owner', async () => {
    const { group, owner } = await createTestGroup(server);
    const addedMemberIds = [(await createTestUser(server)).id];

    const response = await owner.api.patch(`/groups/${group.id}`).send({ addedMemberIds });

    expect(response.status).toBe(422);
  });

  it.each(['patch', 'delete'])('returns 403 when a member sends %s', async (method) => {
    const { group, member } = await createTestGroup(server);

    expect((await member.api[method](`/groups/${group.id}`).send({})).status).toBe(403);
  });

  it('lets a member leave', async () => {
    const { group, owner, member } = await createTestGroup(server);

    await member.api.delete(`/groups/${group.id}/membership`).expect(204);

    const { body } = await owner.api.get(`/groups/${group.id}`).expect(200);
    expect(listNames(body.members)).toEqual(['Organiser']);
  });

  it('deletes the group when its owner leaves', async () => {
    const { group, owner, member } = await createTestGroup(server);

    await owner.api.delete(`/groups/${group.id}/membership`).expect(204);

    expect((await member.api.get('/groups')).body.items).toEqual([]);
  });
});
