import { describe, expect, it } from 'vitest';

import { sendValidRequest } from '../../../bench/support/http-client.ts';
import { examples } from '../catalogue/index.ts';
import { startContractServer } from '../contract-server.ts';
import { buildHttpRequest, getExampleName } from '../example.ts';
import { createFixture } from '../fixture.ts';
import { getOperation } from '../operations.ts';
import { getBodyChanges } from './malformed-bodies.ts';
import { listLeaves, listSchemaMutations, replaceValue } from './mutations.ts';
import { listOddCursors } from './odd-cursors.ts';
import { buildMutationCase, prepareState, sendCases } from './send-cases.ts';
import { installWriteLog, postponeJobs, takeChangedTables } from './write-log.ts';

const ID_LIST_PATTERN = /^([\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12},?)+$/;

const server = await startContractServer();
await postponeJobs(server);
await installWriteLog(server);
const fixture = await createFixture(server);
const foreignFixture = await createFixture(server);

const isFault = ({ status, partialWrites }) => status >= 500 || partialWrites.length > 0;

/** The rows of an `it.each` table: the examples whose operation satisfies `predicate`. */
function listRows(predicate) {
  return examples
    .map((example) => [getExampleName(example), example, getOperation(example.operationId)])
    .filter(([, , operation]) => predicate(operation));
}

function sendValidInput(example, { input, token }) {
  return sendValidRequest(server.url, buildHttpRequest(example, input, token));
}

async function getNextCursor(example) {
  await prepareState(example, fixture);
  const { input, token } = await prepareState(example, fixture);
  const firstPageInput = replaceValue(input, ['query', 'limit'], 1);
  return JSON.parse(await sendValidInput(example, { input: firstPageInput, token })).nextCursor;
}

/** Returns the ids of the example's input in another event, as mutations. */
async function listForeignIds(example) {
  const { input } = await prepareState(example, foreignFixture);
  if (input.body?.id) {
    // A client-generated id belongs to the other event only once its request has been sent.
    const state = await prepareState(example, foreignFixture);
    await sendValidInput(example, state);
    input.body.id = state.input.body.id;
  }
  return listLeaves(input).filter(
    ({ path, value }) =>
      ID_LIST_PATTERN.test(value) && !example.unscopedIds?.includes(path.join('.')),
  );
}

const inputRows = listRows(({ parameters, requestBody }) => parameters?.length || requestBody);

it('logs the tables that a request changes', async () => {
  await takeChangedTables(server);

  await fixture.member.sendRequest('PUT', '/me', { displayName: 'Renamed' });

  expect(await takeChangedTables(server)).toEqual(['users']);
});

describe('an odd value causes no server error or partial write', () => {
  it.each(inputRows)('%s', async (_name, example, operation) => {
    const { input } = await prepareState(example, fixture);
    const cases = listSchemaMutations(operation, input).map(buildMutationCase);

    const results = await sendCases(example, fixture, cases);

    expect(results.filter(isFault)).toEqual([]);
  });
});

describe('a malformed or oversized body causes no server error or partial write', () => {
  it.each(listRows(({ requestBody }) => requestBody))('%s', async (_name, example, operation) => {
    const cases = Object.entries(getBodyChanges(operation)).map(([name, changeRequest]) => ({
      name,
      changeRequest,
    }));

    const results = await sendCases(example, fixture, cases);

    expect(results.filter(isFault)).toEqual([]);
  });
});

describe('an altered cursor causes no server error', () => {
  const pagedRows = listRows(({ parameters }) => parameters?.some(({ name }) => name === 'cursor'));

  it.each(pagedRows)('%s', async (_name, example) => {
    const cases = listOddCursors(await getNextCursor(example)).map((value) =>
      buildMutationCase({ path: ['query', 'cursor'], value }),
    );

    const results = await sendCases(example, fixture, cases);

    expect(results.filter(isFault)).toEqual([]);
  });
});

it('refuses each id from another event without a write', { timeout: 120_000 }, async () => {
  const results = [];
  for (const [exampleName, example] of inputRows) {
    const cases = (await listForeignIds(example)).map(buildMutationCase);
    const exampleResults = await sendCases(example, fixture, cases);
    results.push(...exampleResults.map((result) => ({ exampleName, ...result })));
  }

  expect(results.filter((result) => result.status < 400 || isFault(result))).toEqual([]);
});

// This is last, so that the fixture holds every odd value that the tests above stored.
it('still accepts every valid request', { timeout: 120_000 }, async () => {
  const results = [];
  for (const example of examples) {
    results.push(...(await sendCases(example, fixture, [{ name: getExampleName(example) }])));
  }

  expect(results.filter(({ status }) => status >= 300)).toEqual([]);
});
