import { createFakeCallAdapters } from '@test/fakes/call';

import { createMesh } from './mesh';

// The member with the lower id sends the offers.
const OFFERER_ID = 'member-1';
const OWN_ID = 'member-2';
const ANSWERER_ID = 'member-3';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushOperations = () => jest.advanceTimersByTimeAsync(0);

async function createTestMesh(memberIds) {
  const { callAudio } = createFakeCallAdapters();
  const sentMessages = [];
  const statuses = [];
  const mesh = createMesh({
    eventId: 'event-1',
    memberId: OWN_ID,
    audio: callAudio,
    sendSignal: ({ toMemberId, message }) => sentMessages.push({ toMemberId, ...message }),
    onStatusChange: (_memberId, status) => statuses.push(status),
  });

  function setMembers(ids, iceServers = []) {
    mesh.updateMembers({
      call: { members: [OWN_ID, ...ids].map((id) => ({ id })) },
      iceConfiguration: { iceServers },
    });
    return flushOperations();
  }

  function receiveMessage(fromMemberId, message, toMemberId = OWN_ID) {
    mesh.receiveSignal({ eventId: 'event-1', fromMemberId, toMemberId, message });
    return flushOperations();
  }

  await setMembers(memberIds);
  return {
    mesh,
    connections: callAudio.connections,
    sentMessages,
    statuses,
    setMembers,
    receiveMessage,
  };
}

it('sends an offer only to members with a higher id', async () => {
  const { sentMessages } = await createTestMesh([OFFERER_ID, ANSWERER_ID]);

  expect(sentMessages).toEqual([
    { toMemberId: ANSWERER_ID, type: 'offer', offerNumber: 1, sdp: 'local offer' },
  ]);
});

it('answers an offer that arrived before its member was listed', async () => {
  const { sentMessages, setMembers, receiveMessage } = await createTestMesh([]);

  await receiveMessage(OFFERER_ID, { type: 'offer', offerNumber: 1, sdp: 'remote offer' });
  await setMembers([OFFERER_ID]);

  expect(sentMessages).toMatchObject([{ toMemberId: OFFERER_ID, type: 'answer', offerNumber: 1 }]);
});

it("ignores a signal for the user's other device", async () => {
  const { sentMessages, receiveMessage } = await createTestMesh([OFFERER_ID]);

  await receiveMessage(OFFERER_ID, { type: 'offer', offerNumber: 1, sdp: 'offer' }, 'member-9');

  expect(sentMessages).toEqual([]);
});

it('holds a candidate until its description arrives', async () => {
  const { connections, receiveMessage } = await createTestMesh([ANSWERER_ID]);

  await receiveMessage(ANSWERER_ID, { type: 'candidate', offerNumber: 1, candidate: 'early' });
  expect(connections[0].addIceCandidate).not.toHaveBeenCalled();
  await receiveMessage(ANSWERER_ID, { type: 'answer', offerNumber: 1, sdp: 'remote answer' });

  expect(connections[0].addIceCandidate.mock.calls).toMatchObject([[{ candidate: 'early' }]]);
});

it('ignores the answer to an earlier offer', async () => {
  const { mesh, connections, receiveMessage } = await createTestMesh([ANSWERER_ID]);
  mesh.restartIce();

  await receiveMessage(ANSWERER_ID, { type: 'answer', offerNumber: 1, sdp: 'first' });
  await receiveMessage(ANSWERER_ID, { type: 'answer', offerNumber: 2, sdp: 'second' });

  expect(connections[0].setRemoteDescription.mock.calls).toEqual([
    [{ type: 'answer', sdp: 'second' }],
  ]);
});

it('restarts ICE with the latest credentials after a disconnection', async () => {
  const { connections, setMembers } = await createTestMesh([ANSWERER_ID]);
  connections[0].setState('connected');
  await setMembers([ANSWERER_ID], [{ credential: 'latest' }]);

  connections[0].setState('disconnected');
  await flushOperations();

  expect(connections[0].setConfiguration).toHaveBeenLastCalledWith({
    iceServers: [{ credential: 'latest' }],
  });
  expect(connections[0].createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
});

it('asks the offerer for a restart', async () => {
  const { mesh, sentMessages } = await createTestMesh([OFFERER_ID]);

  mesh.restartIce();
  await flushOperations();

  expect(sentMessages).toEqual([
    { toMemberId: OFFERER_ID, type: 'restartRequest', offerNumber: 0 },
  ]);
});

it('sends a new offer on a restart request', async () => {
  const { sentMessages, receiveMessage } = await createTestMesh([ANSWERER_ID]);

  await receiveMessage(ANSWERER_ID, { type: 'restartRequest', offerNumber: 1 });

  expect(sentMessages.at(-1)).toMatchObject({ type: 'offer', offerNumber: 2 });
});

it('repeats its offer on a restart request that was sent before the offer arrived', async () => {
  const { sentMessages, receiveMessage } = await createTestMesh([ANSWERER_ID]);

  await receiveMessage(ANSWERER_ID, { type: 'restartRequest', offerNumber: 0 });

  expect(sentMessages.map(({ offerNumber }) => offerNumber)).toEqual([1, 1]);
});

it('reports a failure after 30 s without a connection, and a later recovery', async () => {
  const { connections, statuses } = await createTestMesh([ANSWERER_ID]);
  connections[0].setState('connected');

  connections[0].setState('disconnected');
  await jest.advanceTimersByTimeAsync(30_000);
  connections.at(-1).setState('connected');

  expect(statuses).toEqual(['connected', 'reconnecting', 'failed', 'connected']);
});

it('closes only the connection of a member who has left', async () => {
  const { connections, setMembers } = await createTestMesh([OFFERER_ID, ANSWERER_ID]);

  await setMembers([ANSWERER_ID]);

  expect(connections.map(({ connectionState }) => connectionState)).toEqual(['closed', 'new']);
});

it('sends nothing after it is closed', async () => {
  const { mesh, sentMessages } = await createTestMesh([OFFERER_ID]);

  mesh.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sentMessages).toEqual([]);
});

it('lists the members whose audio level is above the threshold', async () => {
  const { mesh, connections } = await createTestMesh([OFFERER_ID, ANSWERER_ID]);
  connections[0].statistics = [
    { type: 'inbound-rtp', audioLevel: 0.001 },
    { type: 'media-source', audioLevel: 0.2 },
  ];
  connections[1].statistics = [{ type: 'inbound-rtp', audioLevel: 0.2 }];

  expect(await mesh.listSpeakingMemberIds()).toEqual([OWN_ID, ANSWERER_ID]);
});
