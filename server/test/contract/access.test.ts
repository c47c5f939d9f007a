import { expect, it } from 'vitest';

import { sendHttpRequest } from '../../bench/support/http-client.ts';
import { examples } from './catalogue/index.ts';
import { startContractServer } from './contract-server.ts';
import { buildHttpRequest, getExampleName, prepareInput } from './example.ts';
import { createFixture } from './fixture.ts';
import { getOperation, operations } from './operations.ts';

const server = await startContractServer();

/** Returns `allowed` for the documented success status, and any other status as it is. */
async function getOutcome(example, input, caller) {
  const request = buildHttpRequest(example, input, caller?.token);
  const { status } = await sendHttpRequest(server.url, request);
  return status in getOperation(example.operationId).responses ? 'allowed' : status;
}

/** The callers share the fixture and the input until one of them is allowed to write. */
async function getActualRow(example) {
  const isWrite = getOperation(example.operationId).method !== 'GET';
  const row = {};
  let fixture;
  let input;
  for (const callerName of Object.keys(example.access)) {
    fixture ??= await createFixture(server);
    // The signed-out caller has no user, and sends the default caller's input without a token.
    const caller = fixture[callerName];
    input ??= await prepareInput(example, fixture, caller);
    row[callerName] = await getOutcome(example, input, caller);

    const hasWritten = isWrite && row[callerName] === 'allowed';
    if (hasWritten || example.dependsOnCaller) input = undefined;
    if (hasWritten && example.consumesFixture) fixture = undefined;
  }
  return row;
}

it('has a row for every operation of the OpenAPI document', () => {
  const coveredIds = examples.map(({ operationId }) => operationId);

  const missingIds = operations
    .map(({ operationId }) => operationId)
    .filter((operationId) => !coveredIds.includes(operationId));

  expect(missingIds).toEqual([]);
});

it.each(examples.map((example) => [getExampleName(example), example]))(
  '%s allows and refuses the expected callers',
  async (_name, example) => {
    expect(await getActualRow(example)).toEqual(example.access);
  },
);
