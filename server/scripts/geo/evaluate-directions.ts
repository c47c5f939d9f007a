// Compares routes with published distances. The argument is a JSON file of `CityPair` objects.
import { readFile } from 'node:fs/promises';

import type { Coordinates } from '../../src/modules/geo/geometry.ts';
import { findRoute } from '../../src/modules/geo/roads/find-route.ts';
import { groupBy } from './group-by.ts';

interface CityPair {
  from: Coordinates;
  to: Coordinates;
  region: string;
  km: number;
  hours?: number;
}

function formatShareWithin(ratios: number[], tolerance: number): string {
  return `${ratios.filter((ratio) => Math.abs(ratio - 1) <= tolerance).length} of ${ratios.length}`;
}

function evaluatePairs(pairs: CityPair[]): Record<string, string> {
  const results = pairs.map((pair) => ({ ...pair, ...findRoute(pair.from, pair.to) }));
  const distanceRatios = results.map(({ distanceM = 0, km }) => distanceM / 1000 / km);
  const durationRatios = results.flatMap(({ durationS = 0, hours }) =>
    hours ? durationS / 3600 / hours : [],
  );
  return {
    routed: `${results.filter(({ points }) => points).length} of ${pairs.length}`,
    'distance within 10%': formatShareWithin(distanceRatios, 0.1),
    'duration within 15%': formatShareWithin(durationRatios, 0.15),
  };
}

const [filePath] = process.argv.slice(2);
if (!filePath) throw new Error('expected the path of a JSON file of city pairs');
const pairs: CityPair[] = JSON.parse(await readFile(filePath, 'utf8'));

const subsets = {
  all: pairs,
  'even indexes': pairs.filter((_, index) => index % 2 === 0),
  'odd indexes': pairs.filter((_, index) => index % 2 === 1),
  ...Object.fromEntries(groupBy(pairs, (pair) => pair.region)),
};
console.table(
  Object.entries(subsets).map(([subset, items]) => ({ subset, ...evaluatePairs(items) })),
);
