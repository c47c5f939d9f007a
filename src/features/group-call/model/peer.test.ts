import fc from 'fast-check';

import { createFakeCallAdapters } from '@test/fakes/call';

import { createPeer } from './peer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Two peers whose signals arrive after `getDelayMs(message)`, or never if that is null. */
function createPeerPair(getDelayMs = () => 0) {
  const sides = [true, false].map((isOfferer, index) => {
    const { callAudio } = createFakeCallAdapters();
    const statuses = [];
    const peer = createPeer({
      isOfferer,
      createConnection() {
        const connection = callAudio.createPeerConnection();
        connection.setLocalDescription.mockImplementation(async ({ type }) =>
          connection.emitCandidate(`${type} candidate`),
        );
        return connection;
      },
      getConfiguration: () => ({}),
      sendSignal(signal) {
        const delayMs = getDelayMs(signal.message);
        if (delayMs !== null)
          setTimeout(() => sides[1 - index].peer.receiveSignal(signal), delayMs);
      },
      onStatusChange: (status) => statuses.push(status),
    });
    return { peer, statuses, connections: callAudio.connections };
  });
  return sides;
}

/** The calls that the latest connection of each side has received. */
function countRemoteCalls(sides) {
  return sides.map(({ connections }) => ({
    descriptionCount: connections.at(-1).setRemoteDescription.mock.calls.length,
    candidateCount: connections.at(-1).addIceCandidate.mock.calls.length,
  }));
}

const ONE_NEGOTIATION = Array(2).fill({ descriptionCount: 1, candidateCount: 1 });

it.each(['offer', 'answer', 'candidate'])(
  'repeats a lost %s without restarting ICE',
  async (lostType) => {
    const startMs = Date.now();
    const sides = createPeerPair(({ type }) =>
      type === lostType && Date.now() - startMs < 1000 ? null : 0,
    );

    await jest.advanceTimersByTimeAsync(6000);

    expect(countRemoteCalls(sides)).toEqual(ONE_NEGOTIATION);
  },
);

it('negotiates once for any order of the signals, with delays of up to 9 s each way', async () => {
  const delayLists = fc.array(fc.nat(9000), { minLength: 12, maxLength: 12 });

  for (const delaysMs of fc.sample(delayLists, { numRuns: 30, seed: 1 })) {
    jest.clearAllTimers();
    const sides = createPeerPair(() => delaysMs.pop());

    await jest.advanceTimersByTimeAsync(19_000);

    expect(countRemoteCalls(sides)).toEqual(ONE_NEGOTIATION);
  }
});

it('completes a negotiation whose signals take 15 s each way', async () => {
  const sides = createPeerPair(() => 15_000);

  await jest.advanceTimersByTimeAsync(51_000);

  expect(countRemoteCalls(sides)).toEqual(ONE_NEGOTIATION);
});

it('rebuilds both sides of a connection that stays down for 20 s', async () => {
  const sides = createPeerPair();

  await jest.advanceTimersByTimeAsync(21_000);

  for (const { connections } of sides)
    expect(connections.map(({ connectionState }) => connectionState)).toEqual(['closed', 'new']);
  expect(countRemoteCalls(sides)).toEqual(ONE_NEGOTIATION);
});

it('gives the attempts 20, 40, 60 and 60 s', async () => {
  const startMs = Date.now();
  const offerTimesS = [];
  createPeerPair(({ type, offerNumber }) => {
    if (type === 'offer') offerTimesS[offerNumber - 1] ??= (Date.now() - startMs) / 1000;
    return null;
  });

  await jest.advanceTimersByTimeAsync(200_000);

  expect(offerTimesS).toEqual([0, 20, 60, 120, 180]);
});

it('shows as reconnecting when the offerer rebuilds a connection that it had as connected', async () => {
  const [, answerer] = createPeerPair();
  answerer.connections[0].setState('connected');

  await jest.advanceTimersByTimeAsync(21_000);

  expect(answerer.statuses).toEqual(['connected', 'reconnecting']);
});

it('sends nothing while it is connected', async () => {
  const getDelayMs = jest.fn(() => 0);
  const sides = createPeerPair(getDelayMs);
  await jest.advanceTimersByTimeAsync(1000);
  getDelayMs.mockClear();

  for (const { connections } of sides) connections[0].setState('connected');
  await jest.advanceTimersByTimeAsync(120_000);

  expect(getDelayMs).not.toHaveBeenCalled();
});
