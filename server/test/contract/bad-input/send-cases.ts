import { sendHttpRequest } from '../../../bench/support/http-client.ts';
import { buildHttpRequest, getDefaultCaller, prepareInput } from '../example.ts';
import { createFixture } from '../fixture.ts';
import { replaceValue } from './mutations.ts';
import { takeChangedTables } from './write-log.ts';

// A case is `{ name, changeInput?, changeRequest? }`: one change to an example's valid request.

const MAX_NAME_LENGTH = 120;

const keepValue = (value) => value;

export function buildMutationCase({ path, value }) {
  return {
    name: `${path.join('.')} = ${JSON.stringify(value)}`.slice(0, MAX_NAME_LENGTH),
    changeInput: (input) => replaceValue(input, path, value),
  };
}

/** Prepares the example's state in `sharedFixture`, or in a new fixture if it would consume it. */
export async function prepareState(example, sharedFixture) {
  const { server } = sharedFixture;
  const fixture = example.consumesFixture ? await createFixture(server) : sharedFixture;
  const input = await prepareInput(example, fixture);
  await takeChangedTables(server);
  return { input, token: getDefaultCaller(example, fixture).token };
}

/** Sends each case, and returns its status and the tables that it changed despite a refusal. */
export async function sendCases(example, fixture, cases) {
  const { server } = fixture;
  const { attemptTables = [] } = example;
  const results = [];
  let state;

  for (const { name, changeInput = keepValue, changeRequest = keepValue } of cases) {
    state ??= await prepareState(example, fixture);
    const request = changeRequest(buildHttpRequest(example, changeInput(state.input), state.token));
    const { status } = await sendHttpRequest(server.url, request);

    const isAccepted = status < 300;
    const changedTables = isAccepted ? [] : await takeChangedTables(server);
    const partialWrites = changedTables.filter((table) => !attemptTables.includes(table));
    results.push({ name, status, partialWrites });
    // After a write, the same input would be a replay and would skip most of the handler.
    if (changedTables.length > 0 || (isAccepted && request.method !== 'GET')) state = undefined;
  }
  return results;
}
