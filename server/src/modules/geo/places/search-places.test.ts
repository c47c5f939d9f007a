import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../../test/support/test-server.ts';
import { createAnonymousClient, createTestUser } from '../../../../test/support/test-user.ts';

const BOSTON = { lat: 42.36, lng: -71.06 };
const CHENNAI = { lat: 13.08, lng: 80.27 };
const DELHI = { lat: 28.65, lng: 77.23 };
const LONDON = { lat: 51.51, lng: -0.13 };

const server = await startTestServer({ withPlaces: true });
const user = await createTestUser(server);

async function searchPlaces(query, near = {}) {
  const response = await user.api
    .get('/places')
    .query({ query, ...near })
    .expect(200);
  return response.body.items;
}

describe('matching', () => {
  it('returns the label, area, position and time zone', async () => {
    const [result] = await searchPlaces('Munich');

    expect(result).toEqual({
      label: 'Munich',
      district: 'Upper Bavaria',
      region: 'Bavaria',
      country: 'Germany',
      lat: 48.137,
      lng: 11.575,
      timezone: 'Europe/Berlin',
    });
  });

  it.each([
    ['a two-letter prefix', 'Lo', 'London'],
    ['a prefix', 'Innsb', 'Innsbruck'],
    ['a prefix of several words', 'san fran', 'San Francisco'],
    ['the end of a name', 'Vegas', 'Las Vegas'],
    ['a name without its accents', 'Sao Paulo', 'São Paulo'],
    ['a local name', 'München', 'Munich'],
    ['an English name', 'Cologne', 'Köln'],
    ['a former name', 'Bombay', 'Mumbai'],
    ['a former name', 'Bangalore', 'Bengaluru'],
    ['a former name', 'Mysore', 'Mysuru'],
    ['another script', '東京', 'Tokyo'],
    ['initials', 'NYC', 'New York City'],
    ['an abbreviation', 'St Paul', 'Saint Paul'],
    ['an expanded abbreviation', 'Saint Moritz', 'St. Moritz'],
    ['transposed letters', 'Lodnon', 'London'],
    ['a missing letter', 'Scharntz', 'Scharnitz'],
    ['an extra letter', 'Tegernnsee', 'Tegernsee'],
    ['a wrong letter', 'Zermitt', 'Zermatt'],
    ['a typo in a former name', 'Banglore', 'Bengaluru'],
    ['several typos', 'Albakerque', 'Albuquerque'],
    ['a spot after the town', 'Munich Central Station', 'Munich'],
    ['a spot before the town', 'Hotel Adlon Berlin', 'Berlin'],
    ['a region', 'Tuscany', 'Florence'],
    ['a country', 'Portugal', 'Lisbon'],
  ])('matches %s: %s', async (_, query, expectedLabel) => {
    const [result] = await searchPlaces(query);

    expect(result.label).toBe(expectedLabel);
  });

  it.each(['Paris, Texas', 'paris tx', 'Paris, Tex', 'Paris, Texas, USA', 'Pariss, Texas'])(
    'restricts the results to the area in "%s"',
    async (query) => {
      expect(await searchPlaces(query)).toMatchObject([{ label: 'Paris', region: 'Texas' }]);
    },
  );

  it.each(['zzqqxx', '%', '???'])('returns no results for "%s"', async (query) => {
    expect(await searchPlaces(query)).toEqual([]);
  });

  it('returns at most 10 results', async () => {
    expect(await searchPlaces('San')).toHaveLength(10);
  });
});

describe('ranking', () => {
  it('ranks the most important namesake first', async () => {
    const [result] = await searchPlaces('Paris');

    expect(result.country).toBe('France');
  });

  it('ranks the state of Goa first, and ignores the airport code of Genoa', async () => {
    const [result] = await searchPlaces('Goa');

    expect(result).toMatchObject({ region: 'Goa', country: 'India' });
  });

  it.each([
    ['Cambridge', 'Massachusetts', BOSTON],
    ['Cambridge', 'England', LONDON],
    ['Manali', 'Himachal Pradesh', DELHI],
    ['Manali', 'Tamil Nadu', CHENNAI],
  ])('ranks the close %s in %s first', async (query, expectedRegion, near) => {
    const [result] = await searchPlaces(query, near);

    expect(result).toMatchObject({ label: query, region: expectedRegion });
  });
});

describe('access and validation', () => {
  it('returns 401 without a session', async () => {
    const response = await createAnonymousClient(server).get('/places?query=Munich');

    expect(response.status).toBe(401);
  });

  it('accepts a user whose profile is incomplete', async () => {
    const newUser = await createTestUser(server, { displayName: '' });

    const response = await newUser.api.get('/places?query=Munich');

    expect(response.status).toBe(200);
  });

  it.each([
    ['a blank query', { query: '  ' }],
    ['a query of 101 characters', { query: 'a'.repeat(101) }],
    ['a NUL character', { query: 'Mun\0ich' }],
    ['lat without lng', { query: 'Munich', lat: 48 }],
    ['an empty lat and lng', { query: 'Munich', lat: '', lng: '' }],
    ['a latitude of 91', { query: 'Munich', lat: 91, lng: 0 }],
  ])('returns 422 for %s', async (_, query) => {
    const response = await user.api.get('/places').query(query);

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_input' } });
  });

  it('returns 200 for any text after a name', async () => {
    const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
    const property = fc.asyncProperty(textArbitrary, async (text) => {
      const response = await user.api.get('/places').query({ query: `Paris, ${text}` });

      expect(response.status).toBe(200);
    });

    await fc.assert(property, { seed: 1 });
  });
});
