import { expect, it } from 'vitest';

import { findDirections } from './directions.ts';
import { createRouteFinder, findRoute } from './find-route.ts';

const MUNICH = { lat: 48.137, lng: 11.575 };
const SALZBURG = { lat: 47.8, lng: 13.044 };
const LONDON = { lat: 51.509, lng: -0.126 };

it('estimates about 145 km and 90 minutes from Munich to Salzburg', () => {
  const { distanceM, durationS } = findRoute(MUNICH, SALZBURG);

  expect(Math.abs(distanceM - 145_000)).toBeLessThan(12_000);
  expect(Math.abs(durationS - 90 * 60)).toBeLessThan(12 * 60);
});

it('gives the same duration in both directions', () => {
  expect(findRoute(SALZBURG, MUNICH).durationS).toBe(findRoute(MUNICH, SALZBURG).durationS);
});

it('returns a route of length 0 from a point to itself', () => {
  expect(findRoute(MUNICH, MUNICH)).toMatchObject({ distanceM: 0, durationS: 0 });
});

it('joins nearby points directly, without a detour to the network', () => {
  const route = findRoute({ lat: -2, lng: 39 }, { lat: -2.01, lng: 39 });

  expect(route.points).toHaveLength(2);
});

it('takes no straight shortcut over a high mountain range', () => {
  const zermatt = { lat: 46.02, lng: 7.749 };
  const aosta = { lat: 45.738, lng: 7.317 };

  expect(findRoute(zermatt, aosta).distanceM).toBeGreaterThan(140_000);
});

it('reports the ferry from London to Dublin', () => {
  expect(findDirections(LONDON, { lat: 53.333, lng: -6.249 }).hasFerry).toBe(true);
});

it.each([
  ['an ocean', { lat: 34.05, lng: -118.24 }, { lat: 21.3, lng: -157.86 }],
  ['a strait without a ferry', { lat: 13.09, lng: 80.28 }, { lat: 6.93, lng: 79.85 }],
  ['the Darién Gap', { lat: 8.99, lng: -79.52 }, { lat: 4.61, lng: -74.08 }],
])('finds no route across %s', (_, origin, destination) => {
  expect(findRoute(origin, destination)).toBeUndefined();
});

it('returns the same route after another search', () => {
  const expectedRoute = findRoute(MUNICH, SALZBURG);

  findRoute(LONDON, MUNICH);

  expect(findRoute(MUNICH, SALZBURG)).toEqual(expectedRoute);
});

it('returns the routes of findRoute from one search for several destinations', () => {
  const findRouteFromMunich = createRouteFinder(MUNICH);
  const destinations = [SALZBURG, LONDON, { lat: 48.78, lng: 9.18 }];

  const routes = destinations.map((destination) => findRouteFromMunich(destination));

  expect(routes).toEqual(destinations.map((destination) => findRoute(MUNICH, destination)));
});
