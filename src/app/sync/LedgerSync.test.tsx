import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Socket } from 'socket.io-client';

import { queryClient } from '@/shared/api';
import { renderApp } from '@test/support';
import { createTestLedger } from '@test/support/test-expense';

afterEach(() => jest.restoreAllMocks());

/** Delivers `updateCount` expense updates a minute after the start, and lists the requests. */
async function listRequestsAfterUpdates(updateCount) {
  const onAny = jest.spyOn(Socket.prototype, 'onAny');
  const { event, jonas, path } = await createTestLedger();
  await renderApp({ user: jonas, path });
  await screen.findByText('Groceries');
  await waitFor(() => expect(onAny.mock.contexts[0].connected).toBe(true));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const [receiveEvent] = onAny.mock.lastCall;
  const request = jest.spyOn(axios, 'request');
  for (const query of queryClient.getQueryCache().getAll())
    query.setState({ dataUpdatedAt: Date.now() - 60_000, isInvalidated: false });

  for (let index = 0; index < updateCount; index += 1)
    receiveEvent('event:update', { eventId: event.id, resource: 'expenses' });
  await waitFor(() => expect(request).toHaveBeenCalled());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  return request.mock.calls.map(([{ url }]) => url.replace(event.id, ':id')).sort();
}

it.each([1, 10])('refetches each list of amounts once after %i updates', async (updateCount) => {
  expect(await listRequestsAfterUpdates(updateCount)).toEqual([
    '/events',
    '/events/:id/balances',
    '/events/:id/expenses',
    '/events/:id/settlement-plan',
    '/events/:id/settlements',
    '/me/balance-totals',
    '/me/balances',
    '/me/settlements',
  ]);
});
