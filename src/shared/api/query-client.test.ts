import { notifyManager } from '@tanstack/react-query';

import './query-client';

it('runs a burst of notifications before the microtask in which React renders', async () => {
  const steps = [];

  await new Promise((resolve) => {
    notifyManager.schedule(() => {
      steps.push('first');
      void Promise.resolve().then(() => resolve(steps.push('render')));
    });
    notifyManager.schedule(() => steps.push('second'));
  });

  expect(steps).toEqual(['first', 'second', 'render']);
});
