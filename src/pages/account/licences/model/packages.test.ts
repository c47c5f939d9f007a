import { readFileSync } from 'node:fs';

import packages from './packages.json';

it('lists every dependency (run `npm run generate:licences` after changing them)', () => {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

  expect(packages.map(({ name }) => name)).toEqual(Object.keys(dependencies));
});
