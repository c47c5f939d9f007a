import polyline from '@mapbox/polyline';
import { expect, it } from 'vitest';

import { createTestEvent } from '../../../../test/support/test-event.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../test/support/test-user.ts';

const server = await startTestServer();

const ROUTE = {
  name: 'Ridge & <hut>',
  polylines: [
    polyline.encode([
      [47, 11],
      [47.01, 11],
      [47.01, 11.02],
    ]),
  ],
  waypoints: [{ label: 'Hut', lat: 47.01, lng: 11.02 }],
};

async function createEventWithRoute() {
  const { event, organiser, members } = await createTestEvent(server);
  const path = `/events/${event.id}/imported-route`;
  await organiser.api.put(path).send(ROUTE).expect(200);
  return { organiser, member: members[0], path };
}

it("returns the organiser's route to a member", async () => {
  const { member, path } = await createEventWithRoute();

  await member.api.get(path).expect(200, { route: ROUTE });
});

it('returns 403 when a member changes the route', async () => {
  const { member, path } = await createEventWithRoute();

  await member.api.put(path).send(ROUTE).expect(403);
  await member.api.delete(path).expect(403);
});

it('returns 404 when the caller is not a participant', async () => {
  const { path } = await createEventWithRoute();
  const nonParticipant = await createTestUser(server);

  await nonParticipant.api.get(path).expect(404);
});

it('returns null after a deletion', async () => {
  const { organiser, path } = await createEventWithRoute();

  await organiser.api.delete(path).expect(204);

  await organiser.api.get(path).expect(200, { route: null });
});

it('simplifies 50,000 points to at most 10,000 and keeps both ends', async () => {
  const { organiser, path } = await createEventWithRoute();
  const points = Array.from({ length: 50_001 }, (_, index) => [
    40 + index / 10_000,
    11 + Math.sin(index / 9) / 500,
  ]);

  await organiser.api
    .put(path)
    .send({ ...ROUTE, polylines: [polyline.encode(points)] })
    .expect(200);

  const storedPoints = polyline.decode((await organiser.api.get(path)).body.route.polylines[0]);
  expect(storedPoints.length).toBeGreaterThan(3000);
  expect(storedPoints.length).toBeLessThanOrEqual(10_000);
  expect([storedPoints[0][0], storedPoints.at(-1)[0]]).toEqual([40, 45]);
});

it.each([
  ['text that is not a polyline', { polylines: ['1, 2, 3'] }],
  [
    'a latitude above 90',
    {
      polylines: [
        polyline.encode([
          [47, 11],
          [91, 11],
        ]),
      ],
    },
  ],
  ['a line of one point', { polylines: [polyline.encode([[47, 11]])] }],
  ['more than 60,000 points', { polylines: ['??'.repeat(60_001)] }],
  ['an empty route', { polylines: [], waypoints: [] }],
])('returns 422 for %s and keeps the stored route', async (_, overrides) => {
  const { organiser, path } = await createEventWithRoute();

  await organiser.api
    .put(path)
    .send({ ...ROUTE, ...overrides })
    .expect(422);

  await organiser.api.get(path).expect(200, { route: ROUTE });
});
