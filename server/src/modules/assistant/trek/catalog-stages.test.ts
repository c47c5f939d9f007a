import { expect, it } from 'vitest';

import { listTreks } from '../../geo/index.ts';
import { fitStages, listStages } from './catalog-stages.ts';
import { measureStageM } from './walking-days.ts';

function getTrek(name) {
  return listTreks().find(({ names }) => names.includes(name));
}

it('has no day over 25 km in the catalogue', () => {
  const stages = listTreks().flatMap(listStages);

  expect(stages.filter((stage) => measureStageM(stage) > 25_000)).toEqual([]);
});

it('merges the shortest stages for fewer days', () => {
  expect(fitStages(getTrek('Karwendel'), 3).map(measureStageM)).toEqual([18_000, 21_000, 13_000]);
});

it('does not shorten a trek at high altitude', () => {
  expect(fitStages(getTrek('Machame'), 4)).toHaveLength(7);
});

it('adds a rest day for a spare day', () => {
  expect(fitStages(getTrek('Karwendel'), 5).map(measureStageM)).toEqual([
    18_000, 9000, 0, 12_000, 13_000,
  ]);
});
