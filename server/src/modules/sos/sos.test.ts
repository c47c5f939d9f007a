import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestEvent, joinTestEvent } from '../../../test/support/test-event.ts';
import {
  buildPing,
  getPastInstant,
  postPings,
  setSharing,
} from '../../../test/support/test-pings.ts';
import { startTestServer, waitForJobs } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';

const REQUEST_LIMIT = 30;
const server = await startTestServer({
  environment: { RATE_LIMIT_REQUESTS_PER_MINUTE: `${REQUEST_LIMIT}` },
});

function postSos(user, event, overrides = {}) {
  return user.api
    .post(`/events/${event.id}/sos`)
    .send({ id: randomUUID(), at: getPastInstant(5), lat: 47.5, lng: 11.3, ...overrides });
}

async function createTestSos(overrides = {}) {
  const { event, organiser, members } = await createTestEvent(server, { memberCount: 2 });
  const [sender, member] = members;
  const { body: sos } = await postSos(sender, event, overrides).expect(200);
  return { event, organiser, sender, member, sos };
}

async function listSosPushes(user) {
  await waitForJobs(server);
  return server.pushGateway.listPushes(user.id).filter(({ data }) => data.sosId);
}

async function listSosMessages(user, event) {
  const { body } = await user.api.get(`/chats/${event.chatId}/messages`).expect(200);
  return body.items.filter(({ payload }) => payload?.type === 'sosRaised');
}

const listOpenSos = async (user) => (await user.api.get('/sos').expect(200)).body.items;

describe('raising an SOS', () => {
  it('pushes to every other active participant', async () => {
    const { event, organiser, members } = await createTestEvent(server, { memberCount: 2 });
    await organiser.api.delete(`/events/${event.id}/participants/${members[1].id}`).expect(204);

    await postSos(members[0], event).expect(200);

    expect(await listSosPushes(organiser)).toMatchObject([
      { title: 'SOS: Member 1 needs help', data: { type: 'sos', path: `/events/${event.id}/map` } },
    ]);
    expect(await listSosPushes(members[0])).toEqual([]);
    expect(await listSosPushes(members[1])).toEqual([]);
    expect(await listOpenSos(members[1])).toEqual([]);
  });

  it('pushes to a participant who muted the chat and blocked the sender', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await organiser.api.put(`/chats/${event.chatId}/mute`).send({ isMuted: true }).expect(204);
    await organiser.api.put(`/me/blocks/${members[0].id}`).expect(204);

    await postSos(members[0], event).expect(200);

    expect(await listSosPushes(organiser)).toHaveLength(1);
  });

  it('emits sos:new and pins a system message', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    const socket = await connectTestSocket(server, organiser);

    const { body: sos } = await postSos(members[0], event).expect(200);

    expect(await socket.waitForPayload('sos:new')).toEqual(sos);
    expect(await listSosMessages(organiser, event)).toMatchObject([
      { isPinned: true, payload: { sosId: sos.id } },
    ]);
  });

  it('alerts once, with the time at which it was raised, when it is sent late and twice', async () => {
    const at = '2026-01-09T09:00:00.000Z';
    const { event, organiser, members } = await createTestEvent(server);
    const input = { id: randomUUID(), at };

    await Promise.all([
      postSos(members[0], event, input).expect(200),
      postSos(members[0], event, input).expect(200),
    ]);

    expect(await listSosPushes(organiser)).toMatchObject([
      { body: expect.stringContaining('10:00') },
    ]);
    expect(await listSosMessages(organiser, event)).toMatchObject([{ payload: { at } }]);
  });

  it('returns 409 when another member reuses the id', async () => {
    const { event, member, sos } = await createTestSos();

    await postSos(member, event, { id: sos.id }).expect(409);
  });

  it.each([
    { lat: undefined, lng: undefined },
    { lat: 47.5, lng: null },
    { lat: 0, lng: 0 },
  ])('stores no position for %o', async (position) => {
    const { sos } = await createTestSos(position);

    expect(sos).toMatchObject({ lat: null, lng: null, positionAt: null });
  });

  it('falls back to the last shared position and its time', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });
    await setSharing(organiser, event, true, getPastInstant(60)).expect(204);
    await postPings(organiser, event, [buildPing(40, 0)]).expect(204);

    const { body: sos } = await postSos(organiser, event, { lat: null, lng: null }).expect(200);

    expect(sos).toMatchObject({ lat: 47, lng: 11, positionAt: getPastInstant(40) });
  });

  it('does not fall back to a ping at 0,0', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });
    await setSharing(organiser, event, true, getPastInstant(60)).expect(204);
    const pings = [buildPing(40, 0), buildPing(30, 0, { lat: 0, lng: 0 })];
    await postPings(organiser, event, pings).expect(204);

    const { body: sos } = await postSos(organiser, event, { lat: null, lng: null }).expect(200);

    expect(sos).toMatchObject({ lat: 47, lng: 11 });
  });

  it('is accepted when the general allowance is used up', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });
    await Promise.all(Array.from({ length: REQUEST_LIMIT }, () => organiser.api.get('/me')));
    await organiser.api.get('/me').expect(429);

    await postSos(organiser, event).expect(200);
  });
});

describe('an open SOS', () => {
  it('takes a newer position and ignores an older one', async () => {
    const { sender, sos } = await createTestSos();
    const putPosition = (lat, minuteCount) =>
      sender.api
        .put(`/sos/${sos.id}/position`)
        .send({ lat, lng: 11, accuracyM: 5, positionAt: getPastInstant(minuteCount) });

    await putPosition(47.6, 1).expect(200);
    const { body } = await putPosition(47.7, 2).expect(200);

    expect(body.lat).toBe(47.6);
  });

  it('replaces a fallback position whose ping has a future time', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });
    await setSharing(organiser, event, true, getPastInstant(60)).expect(204);
    await postPings(organiser, event, [buildPing(-60, 0)]).expect(204);
    const { body: sos } = await postSos(organiser, event, { lat: null, lng: null }).expect(200);

    const { body } = await organiser.api
      .put(`/sos/${sos.id}/position`)
      .send({ lat: 47.6, lng: 11, accuracyM: 5, positionAt: getPastInstant(-61) });

    expect(body.lat).toBe(47.6);
  });

  it('refuses a position from another member', async () => {
    const { organiser, sos } = await createTestSos();

    await organiser.api
      .put(`/sos/${sos.id}/position`)
      .send({ lat: 1, lng: 1, accuracyM: 5, positionAt: getPastInstant(0) })
      .expect(403);
  });

  it('tells the sender once who is on the way', async () => {
    const { sender, member, sos } = await createTestSos();

    await member.api.put(`/sos/${sos.id}/response`).expect(200);
    await member.api.put(`/sos/${sos.id}/response`).expect(200);

    expect(await listOpenSos(sender)).toMatchObject([
      { responders: [{ userId: member.id, displayName: 'Member 2' }] },
    ]);
    expect(await listSosPushes(sender)).toMatchObject([{ title: 'Member 2 is on the way' }]);
  });

  it.each(['sender', 'organiser'])('is resolved and unpinned by the %s', async (role) => {
    const scenario = await createTestSos();

    await scenario[role].api.post(`/sos/${scenario.sos.id}/resolve`).expect(200);

    expect(await listOpenSos(scenario.member)).toEqual([]);
    expect(await listSosMessages(scenario.member, scenario.event)).toMatchObject([
      { isPinned: false },
    ]);
  });

  it('cannot be resolved by another member or from another event', async () => {
    const { member, sos } = await createTestSos();
    const { organiser: otherOrganiser } = await createTestEvent(server, { memberCount: 0 });

    await member.api.post(`/sos/${sos.id}/resolve`).expect(403);
    await otherOrganiser.api.post(`/sos/${sos.id}/resolve`).expect(404);
  });

  it("is listed in pages across the caller's events", async () => {
    const first = await createTestSos({ at: getPastInstant(9) });
    const second = await createTestSos();
    await joinTestEvent(second.event, second.organiser, first.member);

    const { body: page } = await first.member.api.get('/sos?limit=1');
    const { body: nextPage } = await first.member.api.get(`/sos?limit=1&cursor=${page.nextCursor}`);

    expect([...page.items, ...nextPage.items]).toEqual([second.sos, first.sos]);
  });
});
