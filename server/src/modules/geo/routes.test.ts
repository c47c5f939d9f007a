import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';
import { decodePolyline } from './polyline.ts';

const server = await startTestServer({ withPlaces: true });
const user = await createTestUser(server);

describe('GET /directions', () => {
  it('returns a polyline from the origin to the destination', async () => {
    const { body } = await user.api.get('/directions?origin=48.137,11.575&destination=47.8,13.044');

    const line = decodePolyline(body.polyline);
    expect([line[0], line.at(-1)]).toEqual([
      { lat: 48.137, lng: 11.575 },
      { lat: 47.8, lng: 13.044 },
    ]);
  });

  it('returns 422 no_road for points on different continents', async () => {
    const response = await user.api.get('/directions?origin=51.5,-0.1&destination=40.7,-74');

    expect(response).toMatchObject({ status: 422, body: { code: 'no_road' } });
  });

  it.each(['48.1', '48.1,', 'a,b', '91,0', '48,11,5'])(
    'returns 422 for the origin "%s"',
    async (origin) => {
      const response = await user.api.get('/directions').query({ origin, destination: '47.8,13' });

      expect(response).toMatchObject({ status: 422, body: { code: 'invalid_input' } });
    },
  );
});

describe('GET /places/nearest', () => {
  it('returns the nearest town with its distance and time zone', async () => {
    const { body } = await user.api.get('/places/nearest?lat=46.03&lng=7.749');

    expect(body).toMatchObject({ label: 'Zermatt', timezone: 'Europe/Zurich', distanceM: 1112 });
  });
});
