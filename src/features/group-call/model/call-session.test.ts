import {
  createCallMember,
  createOfflineError,
  createTimeoutError,
  deleteCallMember,
  emitToSocket,
  reconnectSocket,
  sendCallHeartbeat,
} from '@/shared/api';
import { registerDevice } from '@/shared/device';
import { createFakeCallAdapters } from '@test/fakes/call';

import { startCallSession } from './call-session';

jest.mock('@/shared/session', () => ({ getSession: () => ({ token: 'token' }) }));
jest.mock('@/shared/api', () => ({
  ...jest.requireActual('@/shared/api'),
  createCallMember: jest.fn(),
  deleteCallMember: jest.fn(),
  emitToSocket: jest.fn(),
  reconnectSocket: jest.fn(),
  sendCallHeartbeat: jest.fn(),
}));

function buildResponse(revision, memberIds = []) {
  return { call: { revision, members: memberIds.map((id) => ({ id })) }, iceConfiguration: {} };
}

async function startTestSession() {
  const device = createFakeCallAdapters();
  registerDevice(device);
  const onEnd = jest.fn();
  const session = startCallSession('event-1', { onChange: jest.fn(), onEnd });
  await jest.advanceTimersByTimeAsync(0);
  return { session, audio: device.callAudio, onEnd };
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  createCallMember.mockResolvedValue(buildResponse(2, ['other-member']));
  sendCallHeartbeat.mockRejectedValue(createOfflineError());
});
afterEach(() => jest.useRealTimers());

it('releases the microphone after 60 s without a heartbeat response', async () => {
  const { audio, onEnd } = await startTestSession();

  await jest.advanceTimersByTimeAsync(59_000);
  expect(audio.isOpen).toBe(true);
  await jest.advanceTimersByTimeAsync(1000);

  expect(audio.isOpen).toBe(false);
  expect(onEnd).toHaveBeenCalledWith('connectionLost');
});

it('releases the microphone at once and deletes the member later if the join is pending', async () => {
  let resolveJoin;
  createCallMember.mockReturnValue(new Promise((resolve) => (resolveJoin = resolve)));
  const { session, audio } = await startTestSession();

  session.leave();
  await jest.advanceTimersByTimeAsync(0);
  expect(audio.isOpen).toBe(false);
  expect(deleteCallMember).not.toHaveBeenCalled();
  resolveJoin(buildResponse(2, ['other-member']));
  await jest.advanceTimersByTimeAsync(0);

  expect(deleteCallMember).toHaveBeenCalledTimes(1);
  expect(audio.connections).toEqual([]);
});

it('ignores a member list with an older revision', async () => {
  sendCallHeartbeat.mockResolvedValue(buildResponse(1));

  const { audio } = await startTestSession();

  expect(audio.connections).toMatchObject([{ connectionState: 'new' }]);
});

it('reconnects the socket if a signal is not acknowledged', async () => {
  emitToSocket.mockRejectedValueOnce(createTimeoutError());

  await startTestSession();

  expect(reconnectSocket).toHaveBeenCalledTimes(1);
});
