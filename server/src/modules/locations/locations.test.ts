import polyline from '@mapbox/polyline';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestEvent } from '../../../test/support/test-event.ts';
import {
  buildPing,
  getPastInstant,
  postPings,
  setSharing,
} from '../../../test/support/test-pings.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';
import { createTestUser } from '../../../test/support/test-user.ts';
import { sessions } from '../../db/tables/users.ts';
import { hashToken } from '../../http/authentication.ts';

const server = await startTestServer();

/** `member` has been sharing for 10 hours, and `organiser` reads the map. */
async function createSharingEvent(overrides = {}) {
  const { event, organiser, members } = await createTestEvent(server, overrides);
  const [member] = members;
  await setSharing(member, event, true, getPastInstant(600)).expect(204);
  const readResource = async (name) =>
    (await organiser.api.get(`/events/${event.id}/${name}`).expect(200)).body;
  return {
    event,
    organiser,
    member,
    members,
    sendPings: (...pings) => postPings(member, event, pings).expect(204),
    switchSharing: (isSharing, minuteCount) =>
      setSharing(member, event, isSharing, getPastInstant(minuteCount)).expect(204),
    getLocation: async () => (await readResource('locations')).members[0],
    getTrailLines: async () =>
      (await readResource('trails')).trails.flatMap(({ polylines }) =>
        polylines.map((line) => polyline.decode(line)),
      ),
    listStoredTimes: async () => (await readResource('pings')).items.map(({ at }) => at),
  };
}

describe('the sharing switch', () => {
  it('is off by default, so pings are ignored', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });

    await postPings(organiser, event, [buildPing(1, 0)]).expect(204);

    expect((await organiser.api.get(`/events/${event.id}/locations`)).body.members).toEqual([]);
    expect((await organiser.api.get(`/events/${event.id}/trails`)).body.trails).toEqual([]);
  });

  it('stores only the pings that were recorded while it was on', async () => {
    const trip = await createSharingEvent();
    await trip.switchSharing(false, 40);
    await trip.switchSharing(true, 20);

    await trip.sendPings(
      buildPing(700, 0),
      buildPing(50, 100),
      buildPing(30, 200),
      buildPing(10, 300),
    );

    expect(await trip.listStoredTimes()).toEqual([getPastInstant(50), getPastInstant(10)]);
  });

  it('adds late pings to the trail without a pin after it is switched off', async () => {
    const trip = await createSharingEvent();
    await trip.switchSharing(false, 5);
    const socket = await connectTestSocket(server, trip.organiser);

    await trip.sendPings(buildPing(20, 0), buildPing(10, 1112));

    await socket.waitForPayload('event:update');
    expect(socket.listPayloads('location:ping')).toEqual([]);
    expect(await trip.getLocation()).toMatchObject({
      isSharing: false,
      position: null,
      sharingEndTimes: [getPastInstant(5)],
    });
    expect(await trip.getTrailLines()).toEqual([
      [
        [47, 11],
        [47.01, 11],
      ],
    ]);
  });

  it('deletes the pings that follow a switch-off which arrives late', async () => {
    const trip = await createSharingEvent();
    await trip.sendPings(buildPing(20, 0), buildPing(10, 1112));
    await trip.getTrailLines();

    await trip.switchSharing(false, 15);

    expect(await trip.getTrailLines()).toEqual([[[47, 11]]]);
  });

  it('stays off when an earlier switch-on is replayed', async () => {
    const trip = await createSharingEvent();
    await trip.switchSharing(false, 5);

    await trip.switchSharing(true, 600);

    expect((await trip.getLocation()).isSharing).toBe(false);
  });

  it('ends with the event, and still accepts the backlog', async () => {
    const trip = await createSharingEvent();
    await trip.organiser.api
      .patch(`/events/${trip.event.id}`)
      .send({ endAt: getPastInstant(15) })
      .expect(200);

    await trip.sendPings(buildPing(20, 0), buildPing(10, 100));

    expect(await trip.listStoredTimes()).toEqual([getPastInstant(20)]);
    expect(await trip.getLocation()).toMatchObject({
      isSharing: false,
      position: null,
      sharingEndTimes: [getPastInstant(15)],
    });
  });

  it('ends when the event is cancelled', async () => {
    const trip = await createSharingEvent();
    await trip.organiser.api
      .patch(`/events/${trip.event.id}`)
      .send({ status: 'cancelled' })
      .expect(200);

    await trip.sendPings(buildPing(0, 0, { at: new Date(Date.now() + 1).toISOString() }));

    expect(await trip.listStoredTimes()).toEqual([]);
    await setSharing(trip.member, trip.event, true, new Date().toISOString()).expect(409);
  });

  it('stays off when a removed member is readmitted', async () => {
    const { event, organiser, member, getLocation } = await createSharingEvent();
    await organiser.api.delete(`/events/${event.id}/participants/${member.id}`).expect(204);

    await organiser.api.post(`/events/${event.id}/participants/${member.id}/readmit`);

    expect((await getLocation()).isSharing).toBe(false);
  });

  it('shows as off after the member signs out', async () => {
    const trip = await createSharingEvent();
    await trip.sendPings(buildPing(1, 0));

    await trip.member.api.post('/auth/sign-out').expect(204);

    expect(await trip.getLocation()).toMatchObject({ isSharing: false, position: null });
  });
});

describe('sharing again after a sign-out', () => {
  async function restartSharing() {
    const trip = await createSharingEvent();
    const { id: userId, token, api } = trip.member;
    await trip.sendPings(buildPing(60, 0));
    await api.post('/auth/sign-out').expect(204);
    await server.context.db.insert(sessions).values({ userId, tokenHash: hashToken(token) });
    await trip.switchSharing(true, 1);
    return trip;
  }

  it('starts a new period without the old pin', async () => {
    const trip = await restartSharing();

    expect(await trip.getLocation()).toMatchObject({
      isSharing: true,
      position: null,
      sharingEndTimes: [expect.any(String)],
    });
  });

  it("still stores the old period's backlog", async () => {
    const trip = await restartSharing();

    await trip.sendPings(buildPing(59, 40));

    expect(await trip.listStoredTimes()).toHaveLength(2);
  });
});

describe('pings', () => {
  it('sends only the newest ping of a batch to the other members', async () => {
    const trip = await createSharingEvent();
    const socket = await connectTestSocket(server, trip.organiser);
    const newestPing = buildPing(1, 80, { batteryLevel: 0.64, altitudeM: 812, isStationary: true });

    await trip.sendPings(buildPing(3, 0), newestPing, buildPing(2, 40));

    await socket.waitForPayload('event:update');
    expect(socket.listPayloads('location:ping')).toEqual([
      { ...newestPing, eventId: trip.event.id, userId: trip.member.id, speed: null },
    ]);
  });

  it('announces a backlog as a change of the trails', async () => {
    const trip = await createSharingEvent();
    const socket = await connectTestSocket(server, trip.organiser);

    await trip.sendPings(buildPing(3, 0), buildPing(2, 40));

    expect(await socket.waitForPayload('event:update')).toEqual({
      eventId: trip.event.id,
      resource: 'trails',
    });
  });

  it('gives the same pin and trail for any order and repetition of the pings', async () => {
    const pings = [buildPing(30, 0), buildPing(20, 1112, { lng: 11.01 }), buildPing(10, 2224)];
    const orders = fc.shuffledSubarray([...pings, ...pings], { minLength: 6 });

    for (const order of fc.sample(orders, { numRuns: 4, seed: 1 })) {
      const trip = await createSharingEvent();
      for (const ping of order) {
        await trip.sendPings(ping);
        await trip.getTrailLines();
      }

      expect((await trip.getLocation()).position).toMatchObject(pings[2]);
      expect(await trip.getTrailLines()).toEqual([
        [
          [47, 11],
          [47.01, 11.01],
          [47.02, 11],
        ],
      ]);
    }
  });

  it('keeps the pin when a ping is repeated with other coordinates', async () => {
    const trip = await createSharingEvent();
    await trip.sendPings(buildPing(1, 0));

    await trip.sendPings(buildPing(1, 500));

    expect((await trip.getLocation()).position.lat).toBe(47);
  });

  it('keeps a recent accurate pin when an inaccurate ping follows', async () => {
    const trip = await createSharingEvent();

    await trip.sendPings(buildPing(2, 0), buildPing(1, 20_000, { accuracyM: 1500 }));

    expect((await trip.getLocation()).position.lat).toBe(47);
  });

  it('moves the pin after a clock that was 5 hours fast is corrected', async () => {
    const trip = await createSharingEvent();
    await trip.switchSharing(false, 5);
    await trip.switchSharing(true, -300);
    await trip.sendPings(buildPing(-301, 500));

    await trip.sendPings(buildPing(0, 0, { at: new Date(Date.now() + 1).toISOString() }));

    expect((await trip.getLocation()).position.lat).toBe(47);
  });

  it('sends nothing to a removed member with an open socket', async () => {
    const { event, organiser, members, sendPings } = await createSharingEvent({ memberCount: 2 });
    const removedSocket = await connectTestSocket(server, members[1]);
    const organiserSocket = await connectTestSocket(server, organiser);
    await organiser.api.delete(`/events/${event.id}/participants/${members[1].id}`).expect(204);

    await sendPings(buildPing(1, 0));

    await organiserSocket.waitForPayload('location:ping');
    await members[1].api.get(`/events/${event.id}/locations`).expect(404);
    expect(removedSocket.listPayloads('location:ping')).toEqual([]);
  });

  it('refuses more than 500 pings and names the limit', async () => {
    const { member, event } = await createSharingEvent();

    const response = await postPings(member, event, Array(501).fill(buildPing(1, 0))).expect(422);

    expect(response.text).toContain('500');
  });

  it('returns 404 on every route when the caller is not a participant', async () => {
    const { event } = await createSharingEvent();
    const user = await createTestUser(server);

    await setSharing(user, event, true, getPastInstant(0)).expect(404);
    await postPings(user, event, [buildPing(0, 0)]).expect(404);
    await user.api.get(`/events/${event.id}/trails`).expect(404);
    await user.api.delete(`/events/${event.id}/pings`).expect(404);
  });
});

describe('trails', () => {
  it('joins a straight walk of 8 hours into one line of few points', async () => {
    const trip = await createSharingEvent();

    await trip.sendPings(
      ...Array.from({ length: 480 }, (_, index) => buildPing(480 - index, index * 70)),
    );

    const lines = await trip.getTrailLines();
    expect(lines).toHaveLength(1);
    expect(lines[0].length).toBeLessThanOrEqual(8);
  });

  it('draws no line across a stretch without a recording', async () => {
    const trip = await createSharingEvent();

    await trip.sendPings(
      buildPing(300, 0),
      buildPing(299, 70),
      buildPing(2, 50_000),
      buildPing(1, 50_070),
    );

    expect(await trip.getTrailLines()).toHaveLength(2);
  });

  it('does not restore a deleted trail from a backlog', async () => {
    const trip = await createSharingEvent();
    await trip.sendPings(buildPing(30, 0), buildPing(29, 70));
    await trip.member.api.delete(`/events/${trip.event.id}/pings`).expect(204);

    await trip.sendPings(buildPing(30, 0), buildPing(10, 500));

    expect(await trip.getTrailLines()).toEqual([]);
    expect(await trip.getLocation()).toMatchObject({ isSharing: true, position: null });
  });

  it('hides the trail and the pin of a removed member', async () => {
    const trip = await createSharingEvent();
    await trip.sendPings(buildPing(2, 0), buildPing(1, 70));

    await trip.organiser.api
      .delete(`/events/${trip.event.id}/participants/${trip.member.id}`)
      .expect(204);

    expect(await trip.getTrailLines()).toEqual([]);
    expect(await trip.getLocation()).toBeUndefined();
  });
});
