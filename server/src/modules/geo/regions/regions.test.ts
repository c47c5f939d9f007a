import { expect, it } from 'vitest';

import { startTestServer } from '../../../../test/support/test-server.ts';
import { findNaturalOrAdminRegion } from './find-region.ts';
import { findTouringRegion, listHighlights, readTouringRegions } from './touring-regions.ts';

const { context } = await startTestServer({ withPlaces: true });

it('finds every town of the touring regions among the places', async () => {
  const highlights = await listHighlights(context);

  const expectedNames = readTouringRegions().flatMap(({ townNames }) => townNames);
  expect(highlights.map(({ town }) => town.label)).toEqual(expectedNames);
});

it('lists each target town among the towns of its region', () => {
  const unlistedNames = readTouringRegions().flatMap(({ targetTownNames, townNames }) =>
    targetTownNames.filter((name) => name && !townNames.includes(name)),
  );

  expect(unlistedNames).toEqual([]);
});

it('combines the touring regions that share a name', async () => {
  const region = await findTouringRegion(context, 'the Alps');

  expect(region.towns.map(({ label }) => label)).toEqual(
    expect.arrayContaining(['Innsbruck', 'Zermatt']),
  );
});

it('finds the towns inside a natural region', async () => {
  const region = await findNaturalOrAdminRegion(context, 'the Andes');

  expect(region.towns.map(({ label }) => label)).toContain('Cusco');
});

it('finds a county by its short name', async () => {
  const region = await findNaturalOrAdminRegion(context, 'County Kerry');

  expect(region.towns.map(({ label }) => label)).toContain('Killarney');
});
