import { expect, it } from 'vitest';

import { mergeExtracts } from './merge-extracts.ts';

function createDetailedPlace(overrides) {
  return {
    name: 'Mysore',
    alternateNames: ['Mysuru'],
    lat: 12.3,
    lng: 76.64,
    countryCode: 'IN',
    formerRegionCode: '19',
    formerDistrictCode: '577',
    population: 900_000,
    timezone: 'Asia/Kolkata',
    isInhabited: true,
    ...overrides,
  };
}

function createCurrentPlace(overrides) {
  return {
    name: 'Mysuru',
    lat: 12.31,
    lng: 76.64,
    countryCode: 'IN',
    regionCode: 'KA',
    region: 'Karnataka',
    district: 'Mysuru District',
    ...overrides,
  };
}

it('gives a renamed place its current name and keeps the former name searchable', () => {
  const places = mergeExtracts([createDetailedPlace()], [createCurrentPlace()]);

  expect(places).toMatchObject([
    { name: 'Mysuru', population: 900_000, alternateNames: ['Mysore', 'Mysuru'] },
  ]);
});

it('gives a place without a current record the region of its neighbour', () => {
  const village = createDetailedPlace({ name: 'Village', lat: 13, formerDistrictCode: '573' });

  const places = mergeExtracts([village, createDetailedPlace()], [createCurrentPlace()]);

  expect(places[0]).toMatchObject({ name: 'Village', region: 'Karnataka', district: undefined });
});

it('gives a place without a detailed record the time zone of its neighbour', () => {
  const newTown = createCurrentPlace({ name: 'New Town', lat: 13 });

  const places = mergeExtracts([createDetailedPlace()], [createCurrentPlace(), newTown]);

  expect(places[1]).toMatchObject({ name: 'New Town', timezone: 'Asia/Kolkata', population: 0 });
});

it('omits an uninhabited place', () => {
  const places = mergeExtracts(
    [createDetailedPlace({ isInhabited: false })],
    [createCurrentPlace()],
  );

  expect(places).toEqual([]);
});
