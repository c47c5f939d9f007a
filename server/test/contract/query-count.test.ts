import { AsyncLocalStorage } from 'node:async_hooks';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import pg from 'pg';
import { expect, it, vi } from 'vitest';

import { sendValidRequest } from '../../bench/support/http-client.ts';
import { examples } from './catalogue/index.ts';
import { startContractServer } from './contract-server.ts';
import { getExampleName, prepareRequest } from './example.ts';
import { createSizedFixture } from './sized-fixture.ts';

const SMALL_SIZE = {
  otherEventCount: 1,
  memberCount: 5,
  expenseCount: 3,
  messageCount: 3,
  pingsPerMember: 3,
};
/** Small enough for one batch of each route that reads in batches, such as the replay. */
const LARGE_SIZE = {
  otherEventCount: 6,
  memberCount: 30,
  expenseCount: 40,
  messageCount: 40,
  pingsPerMember: 4,
};

const server = await startContractServer();
const fixturesBySize = new Map([
  [SMALL_SIZE, await createSizedFixture(server, SMALL_SIZE)],
  [LARGE_SIZE, await createSizedFixture(server, LARGE_SIZE)],
]);

/** Counts the queries of the request's handler, and not those of the jobs that run meanwhile. */
async function countRequestQueries(request) {
  const handlerScope = new AsyncLocalStorage();
  const enterHandlerScope = () => handlerScope.enterWith(true);
  let queryCount = 0;
  for (const { prototype } of [pg.Pool, pg.Client]) {
    const { query } = prototype;
    vi.spyOn(prototype, 'query').mockImplementation(function (config, values, callback) {
      // The pool forwards each of its queries to a client, with a callback.
      if (handlerScope.getStore() && !callback) queryCount += 1;
      return query.call(this, config, values, callback);
    });
  }

  subscribe('http.server.request.start', enterHandlerScope);
  try {
    await sendValidRequest(server.url, request);
    return queryCount;
  } finally {
    unsubscribe('http.server.request.start', enterHandlerScope);
    handlerScope.disable();
    vi.restoreAllMocks();
  }
}

async function countExampleQueries(example, size) {
  const fixture = example.consumesFixture
    ? await createSizedFixture(server, size)
    : fixturesBySize.get(size);
  return countRequestQueries(await prepareRequest(example, fixture));
}

it('lists events with one query after the session lookup', async () => {
  const example = examples.find(({ operationId }) => operationId === 'listEvents');

  expect(await countExampleQueries(example, LARGE_SIZE)).toBe(2);
});

it.each(examples.map((example) => [getExampleName(example), example]))(
  '%s runs no more queries on a large event than on a small one',
  async (_name, example) => {
    const smallQueryCount = await countExampleQueries(example, SMALL_SIZE);

    const largeQueryCount = await countExampleQueries(example, LARGE_SIZE);

    expect(largeQueryCount).toBeLessThanOrEqual(smallQueryCount);
  },
);
