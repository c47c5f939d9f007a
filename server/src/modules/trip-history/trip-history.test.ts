import polyline from '@mapbox/polyline';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { uploadTestImage } from '../../../test/support/media.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import { createTestExpense } from '../../../test/support/test-expense.ts';
import { getParticipantPath } from '../../../test/support/test-participants.ts';
import {
  buildPing,
  getPastInstant,
  postPings,
  setSharing,
} from '../../../test/support/test-pings.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const server = await startTestServer();

/** A walk north with a ping every 30 s and 40 m, which starts `minuteCount` minutes ago. */
function buildWalk(minuteCount, pingCount, startM = 0) {
  return Array.from({ length: pingCount }, (_, index) =>
    buildPing(minuteCount - index / 2, startM + index * 40),
  );
}

/** An event with one member per track, and an organiser who has no pings. */
async function createTrip(...tracks) {
  const { event, organiser, members } = await createTestEvent(server, {
    memberCount: tracks.length,
  });
  for (const [index, member] of members.entries()) {
    await setSharing(member, event, true, getPastInstant(1200)).expect(204);
    await postPings(member, event, tracks[index]).expect(204);
  }
  const readResource = async (name, query = {}) =>
    (await organiser.api.get(`/events/${event.id}/${name}`).query(query).expect(200)).body;
  return { event, organiser, members, readResource };
}

describe.each(['summary', 'replay', 'pings'])('access to %s', (name) => {
  it('returns 404 when the caller is not a participant', async () => {
    const { event } = await createTrip();
    const nonParticipant = await createTestUser(server);

    await nonParticipant.api.get(`/events/${event.id}/${name}`).expect(404);
  });

  it("omits a removed member's track", async () => {
    const { event, organiser, members, readResource } = await createTrip(buildWalk(60, 10));

    await organiser.api.delete(getParticipantPath(event, members[0])).expect(204);

    expect(JSON.stringify(await readResource(name))).not.toContain(members[0].id);
  });
});

describe.each(['summary', 'replay', 'trails'])('the queries of %s', (name) => {
  it('reads the pings of six members in one query', async () => {
    const { readResource } = await createTrip(...Array(6).fill(buildWalk(60, 10)));
    const query = vi.spyOn(server.context.pool, 'query');
    onTestFinished(() => query.mockRestore());

    await readResource(name);

    const queryTexts = query.mock.calls.map(([config]) => config.text ?? config);
    expect(queryTexts.filter((text) => text.includes('location_pings'))).toHaveLength(1);
  });
});

describe('the summary', () => {
  it('joins a track whose chunks are read in different batches', async () => {
    // 11 tracks of 19 hours have at least 77 chunks.
    const walk = Array.from({ length: 229 }, (_, index) =>
      buildPing(1150 - index * 5, index * 250),
    );
    const { readResource } = await createTrip(...Array(11).fill(walk));

    const { members } = await readResource('summary');

    expect(members.map(({ distanceM }) => distanceM)).toEqual([...Array(11).fill(57_000), 0]);
  });

  it('gives 3 km for a 3 km walk with one ping 20 km away at 1,500 m accuracy', async () => {
    const outlier = buildPing(100.25, 20_000, { accuracyM: 1500 });
    const { organiser, members, readResource } = await createTrip([...buildWalk(120, 76), outlier]);

    expect((await readResource('summary')).members).toEqual([
      { userId: members[0].id, distanceM: 3000, movingTimeS: 2250, ascentM: null },
      { userId: organiser.id, distanceM: 0, movingTimeS: 0, ascentM: null },
    ]);
  });

  it('keeps a steady 120 km/h drive', async () => {
    const drive = Array.from({ length: 241 }, (_, index) =>
      buildPing(120 - index / 4, index * 500, { mode: 'drive' }),
    );
    const { readResource } = await createTrip(drive);

    expect((await readResource('summary')).members[0]).toMatchObject({
      distanceM: 120_000,
      movingTimeS: 3600,
    });
  });

  it('sums the spending per currency', async () => {
    const { event, organiser, readResource } = await createTrip();
    await createTestExpense(event, organiser, { [organiser.id]: 1250 });
    await createTestExpense(event, organiser, { [organiser.id]: 750 });
    await createTestExpense(event, organiser, { [organiser.id]: 900 }, { currency: 'CHF' });

    expect((await readResource('summary')).spending).toEqual([
      { currency: 'CHF', amountMinor: 900 },
      { currency: 'EUR', amountMinor: 2000 },
    ]);
  });

  it('counts the photos that are not deleted', async () => {
    const { event, organiser, readResource } = await createTrip();
    async function sendPhoto() {
      const { key } = await uploadTestImage(organiser, {
        purpose: 'message',
        eventId: event.id,
        chatId: event.chatId,
      });
      await organiser.api
        .post(`/chats/${event.chatId}/messages`)
        .send({ id: key, kind: 'media', body: '' })
        .expect(200);
      return key;
    }
    await sendPhoto();
    await organiser.api.delete(`/messages/${await sendPhoto()}`);

    expect((await readResource('summary')).photoCount).toBe(1);
  });
});

describe('the replay', () => {
  it('is empty without movement', async () => {
    const { readResource } = await createTrip([buildPing(60, 0)]);

    expect(await readResource('replay')).toEqual({ frameTimesS: [], tracks: [] });
  });

  it('samples every member at the same instants', async () => {
    const { readResource } = await createTrip(buildWalk(60, 3), buildWalk(59.5, 2));

    const { frameTimesS, tracks } = await readResource('replay');

    expect(frameTimesS.map((timeS) => timeS - frameTimesS[0])).toEqual([0, 10, 20, 30, 40, 50, 60]);
    expect(tracks.map(({ segments }) => segments[0].startFrame)).toEqual([0, 3]);
    expect(polyline.decode(tracks[1].segments[0].polyline).map(([lat]) => lat)).toEqual([
      47, 47.00012, 47.00024, 47.00036,
    ]);
  });

  it('has no frames in an idle night', async () => {
    const { readResource } = await createTrip([...buildWalk(660, 2), ...buildWalk(60, 2, 80)]);

    const { frameTimesS } = await readResource('replay');

    expect(frameTimesS.map((timeS) => timeS - frameTimesS[0])).toEqual([
      0, 10, 20, 30, 36_000, 36_010, 36_020, 36_030,
    ]);
  });

  it('starts a new segment after a distance that was not recorded', async () => {
    const { readResource } = await createTrip([...buildWalk(660, 2), ...buildWalk(60, 2, 9000)]);

    const { tracks } = await readResource('replay');

    expect(tracks[0].segments.map(({ startFrame }) => startFrame)).toEqual([0, 4]);
  });
});

describe('the ping list', () => {
  it('returns each ping once across pages, outliers included', async () => {
    const outlier = buildPing(50, 20_000, { accuracyM: 1500 });
    const { readResource } = await createTrip([...buildWalk(60, 2), outlier], buildWalk(60, 3));

    const firstPage = await readResource('pings', { limit: 4 });
    const lastPage = await readResource('pings', { limit: 4, cursor: firstPage.nextCursor });

    const keys = [...firstPage.items, ...lastPage.items].map(({ userId, at }) => userId + at);
    expect(keys).toHaveLength(6);
    expect(new Set(keys).size).toBe(6);
    expect(lastPage.nextCursor).toBeNull();
  });
});
