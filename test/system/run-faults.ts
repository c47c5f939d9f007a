import { setTimeout as sleep } from 'node:timers/promises';

import * as fc from 'fast-check';

const WRITE_COUNT = 1200;
const MAX_UNSENT_ENTRY_COUNT = 16;
const WAIT_TIMEOUT_MS = 120_000;

/** By write index. In the last outage, the server is killed while the database is down. */
const BACKEND_COMMANDS = {
  150: 'killServer',
  180: 'startServer',
  400: 'crashDatabase',
  430: 'startDatabase',
  650: 'killServer',
  651: 'startServer',
  800: 'crashDatabase',
  801: 'startDatabase',
  1000: 'crashDatabase',
  1015: 'killServer',
  1030: 'startDatabase',
  1045: 'startServer',
};

function createWeightedChoice(weightsByName) {
  return fc.constantFrom(
    ...Object.entries(weightsByName).flatMap(([name, weight]) => Array(weight).fill(name)),
  );
}

const stepArbitrary = fc.record({
  clientIndex: fc.nat(3),
  randomInteger: fc.integer({ min: 1, max: 10_000 }),
  writeName: createWeightedChoice({
    sendMessage: 45,
    editMessage: 10,
    deleteMessage: 5,
    setVote: 10,
    createExpense: 15,
    updateExpense: 10,
    deleteExpense: 5,
  }),
  faultName: createWeightedChoice({ none: 80, dropResponse: 15, restartApp: 3, reconnect: 2 }),
});

/** Retries `assertion` until it passes. */
export async function waitUntil(assertion) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await sleep(20);
    }
  }
}

/** `flush` skips the retry delays, as a return to the foreground does. */
function waitForEntryCount(clients, maxEntryCount) {
  return waitUntil(() => {
    for (const { app } of clients) void app.outbox.flush();
    const entries = clients.flatMap((client) => client.listEntries());
    if (entries.length > maxEntryCount)
      throw new Error(`unsent entries: ${JSON.stringify(entries)}`);
  });
}

/** Runs the writes and faults of `seed` until every outbox is empty. Returns the fault counts. */
export async function runFaults({ seed, backend, clients, models }) {
  const steps = fc.sample(stepArbitrary, { seed, numRuns: WRITE_COUNT, unbiased: true });
  let outageCount = 0;

  for (const [index, { clientIndex, randomInteger, writeName, faultName }] of steps.entries()) {
    const client = clients[clientIndex];
    const [operationName, payload] = models[clientIndex].builders[writeName](
      `Write ${index}`,
      randomInteger,
    );
    await client.app.outbox.enqueue(client.app[operationName], payload);

    if (faultName === 'dropResponse') client.proxy.dropNextResponse();
    if (faultName === 'restartApp') await client.restart();
    if (faultName === 'reconnect') client.reconnect();

    const commandName = BACKEND_COMMANDS[index];
    if (commandName) {
      await backend.runCommand(commandName);
      outageCount += commandName.startsWith('start') ? -1 : 1;
    }
    // A short backlog keeps requests in flight when a fault occurs.
    if (outageCount === 0) await waitForEntryCount(clients, MAX_UNSENT_ENTRY_COUNT);
    else await sleep(20);
  }

  await waitForEntryCount(clients, 0);
  return {
    restartCount: steps.filter((step) => step.faultName === 'restartApp').length,
    droppedResponseCount: clients.reduce(
      (sum, { proxy }) => sum + proxy.getDroppedResponseCount(),
      0,
    ),
  };
}
