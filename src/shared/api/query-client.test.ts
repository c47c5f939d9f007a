import { notifyManager, QueryObserver } from '@tanstack/react-query';

import { invalidateQueries, queryClient } from './query-client';

afterEach(() => queryClient.clear());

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

it('refetches a mounted query that is invalidated during its first fetch', async () => {
  const queryFn = jest.fn().mockResolvedValueOnce([]).mockResolvedValue(['Dinner']);
  const observer = new QueryObserver(queryClient, { queryKey: ['expenses'], queryFn });
  const unsubscribe = observer.subscribe(() => undefined);

  await invalidateQueries(['expenses']);
  unsubscribe();

  expect(queryClient.getQueryData(['expenses'])).toEqual(['Dinner']);
});

it('keeps the mark of a query that is invalidated during its prefetch', async () => {
  queryClient.setQueryData(['plan'], [], { updatedAt: 1 });
  const prefetch = queryClient.prefetchQuery({ queryKey: ['plan'], queryFn: async () => [] });

  await Promise.all([prefetch, invalidateQueries(['plan'])]);

  expect(queryClient.getQueryState(['plan']).isInvalidated).toBe(true);
});
