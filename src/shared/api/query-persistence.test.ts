import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './api-error';
import { startQueryPersistence } from './query-persistence';

/** Runs `action` as one app process, and returns that process's query client. */
async function runProcess(action = () => undefined) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const stopPersistence = await startQueryPersistence(queryClient);
  await action(queryClient);
  await stopPersistence();
  return queryClient;
}

it('restores a query in the next process', async () => {
  await runProcess((queryClient) => queryClient.setQueryData(['/events'], { items: [1] }));

  const queryClient = await runProcess();

  expect(queryClient.getQueryData(['/events'])).toEqual({ items: [1] });
});

it('does not store a transient query', async () => {
  const options = { queryKey: ['/places'], queryFn: () => [1], meta: { isTransient: true } };
  await runProcess((queryClient) => queryClient.fetchQuery(options));

  const queryClient = await runProcess();

  expect(queryClient.getQueryData(['/places'])).toBeUndefined();
});

it('deletes the stored copy of a query that returns 404', async () => {
  const notFoundError = new ApiError({ code: 'event_not_found', message: 'not found' }, 404);
  const options = { queryKey: ['/events/1'], queryFn: () => Promise.reject(notFoundError) };
  await runProcess((queryClient) => queryClient.setQueryData(['/events/1'], { id: 1 }));
  await runProcess((queryClient) => queryClient.prefetchQuery(options));

  const queryClient = await runProcess();

  expect(queryClient.getQueryData(['/events/1'])).toBeUndefined();
});

it('evicts the least recently written queries past the total size limit', async () => {
  await runProcess((queryClient) => {
    for (let index = 0; index < 12; index += 1) {
      queryClient.setQueryData([index], 'x'.repeat(490_000));
    }
  });

  const queries = (await runProcess()).getQueryCache().getAll();

  expect(queries.map((query) => query.queryKey[0])).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});
