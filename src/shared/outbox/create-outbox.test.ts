import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError, createOfflineError, createTimeoutError } from '../api/api-error';
import { createOutbox } from './create-outbox';

const createStatusError = (status) => new ApiError({ code: 'test', message: 'failed' }, status);
const createPendingPromise = () => new Promise(() => undefined);
const listSentPayloads = (operation) => operation.send.mock.calls.map(([payload]) => payload);

function createOperation(kind, overrides = {}) {
  return { kind, getQueue: () => kind, send: jest.fn(async () => undefined), ...overrides };
}

async function startOutbox(operations, { isOnline = true, storage = AsyncStorage } = {}) {
  const outbox = createOutbox({ storage, canSend: () => isOnline });
  await outbox.start(operations);
  return outbox;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe('delivery', () => {
  it('sends the entries of an earlier process once each, in order', async () => {
    const message = createOperation('message');
    const offlineOutbox = await startOutbox([message], { isOnline: false });
    await Promise.all([1, 2, 3].map((payload) => offlineOutbox.enqueue(message, payload)));
    await jest.advanceTimersByTimeAsync(6 * 60 * 60 * 1000);

    await startOutbox([message]);
    await jest.advanceTimersByTimeAsync(0);

    expect(listSentPayloads(message)).toEqual([1, 2, 3]);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('keeps the order when the clock is set back between two processes', async () => {
    const message = createOperation('message');
    await (await startOutbox([message], { isOnline: false })).enqueue(message, 1);
    jest.setSystemTime(Date.now() - 60_000);
    await (await startOutbox([message], { isOnline: false })).enqueue(message, 2);

    await (await startOutbox([message])).flush();

    expect(listSentPayloads(message)).toEqual([1, 2]);
  });

  it('does not delay a queue behind the request of another queue', async () => {
    const upload = createOperation('upload', { send: createPendingPromise });
    const message = createOperation('message');
    const outbox = await startOutbox([upload, message]);

    await outbox.enqueue(upload, 'video');
    await outbox.enqueue(message, 'text');

    expect(listSentPayloads(message)).toEqual(['text']);
  });

  it('starts no other request while an urgent entry is in flight', async () => {
    const message = createOperation('message');
    const sos = createOperation('sos', { isUrgent: true, send: jest.fn(createPendingPromise) });
    const offlineOutbox = await startOutbox([message, sos], { isOnline: false });
    await offlineOutbox.enqueue(message, 'text');
    await offlineOutbox.enqueue(sos, 'alert');

    await startOutbox([message, sos]);

    expect(listSentPayloads(sos)).toEqual(['alert']);
    expect(message.send).not.toHaveBeenCalled();
  });

  it('sends the entries of `sendDelayMs` together, counted from the first', async () => {
    const sendBatch = jest.fn(async () => undefined);
    const marker = createOperation('marker', {
      sendDelayMs: 5_000,
      selectBatch: (entries) => entries,
      sendBatch,
    });
    const outbox = await startOutbox([marker]);

    await outbox.enqueue(marker, 1);
    await jest.advanceTimersByTimeAsync(4_000);
    await outbox.enqueue(marker, 2);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(sendBatch.mock.calls.map(([payloads]) => payloads)).toEqual([[1, 2]]);
  });

  it('ends a batch at an entry of another kind in the same queue', async () => {
    const getQueue = () => 'location';
    const sendBatch = jest.fn(async () => undefined);
    const ping = { kind: 'ping', getQueue, selectBatch: (entries) => entries, sendBatch };
    const sharing = createOperation('sharing', { getQueue });
    const offlineOutbox = await startOutbox([], { isOnline: false });
    await offlineOutbox.enqueue(ping, 1);
    await offlineOutbox.enqueue(ping, 2);
    await offlineOutbox.enqueue(sharing, 'off');
    await offlineOutbox.enqueue(ping, 3);

    await (await startOutbox([ping, sharing])).flush();

    expect(sendBatch.mock.calls.map(([payloads]) => payloads)).toEqual([[1, 2], [3]]);
  });

  it('aborts the request of a discarded entry', async () => {
    const upload = createOperation('upload', { send: jest.fn(createPendingPromise) });
    const outbox = await startOutbox([upload]);
    await outbox.enqueue(upload, 'video');

    await outbox.discardEntries([outbox.listEntries(upload)[0].id]);

    const [, signal] = upload.send.mock.calls[0];
    expect(signal.aborted).toBe(true);
  });

  it('rejects enqueue and shows no entry when the storage write fails', async () => {
    const message = createOperation('message');
    const storage = { ...AsyncStorage, setItem: () => Promise.reject(new Error('disk full')) };
    const outbox = await startOutbox([message], { storage });

    await expect(outbox.enqueue(message, 1)).rejects.toThrow('disk full');

    expect(outbox.listEntries(message)).toEqual([]);
  });
});

describe('retries', () => {
  it.each([
    ['a timeout', createTimeoutError()],
    ['408', createStatusError(408)],
    ['429', createStatusError(429)],
    ['503', createStatusError(503)],
  ])('marks an entry failed after 3 retries on %s', async (_description, error) => {
    const message = createOperation('message', { send: jest.fn().mockRejectedValue(error) });
    const outbox = await startOutbox([message]);

    await outbox.enqueue(message, 1);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(message.send).toHaveBeenCalledTimes(4);
    expect(outbox.listEntries(message)).toMatchObject([{ status: 'failed' }]);
  });

  it('keeps retrying a failed entry slowly', async () => {
    const send = jest.fn().mockRejectedValue(createStatusError(503));
    const message = createOperation('message', { send });
    const outbox = await startOutbox([message]);
    await outbox.enqueue(message, 1);
    await jest.advanceTimersByTimeAsync(30_000);

    send.mockResolvedValue(undefined);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(outbox.listEntries(message)).toEqual([]);
  });

  it.each([
    ['no connection', createOfflineError()],
    ['401', createStatusError(401)],
  ])('uses up no retry on %s', async (_description, error) => {
    const message = createOperation('message', { send: jest.fn().mockRejectedValue(error) });
    const outbox = await startOutbox([message]);

    await outbox.enqueue(message, 1);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(outbox.listEntries(message)).toMatchObject([{ status: 'pending', failureCount: 0 }]);
  });

  it('retries an urgent entry every 2 s without limit', async () => {
    const send = jest.fn().mockRejectedValue(createStatusError(503));
    const sos = createOperation('sos', { isUrgent: true, send });
    const outbox = await startOutbox([sos]);

    await outbox.enqueue(sos, 1);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(send).toHaveBeenCalledTimes(31);
  });

  it('keeps a rejected entry with its reason and sends the next one', async () => {
    const send = jest.fn().mockRejectedValueOnce(createStatusError(422));
    const expense = createOperation('expense', { send });
    const outbox = await startOutbox([expense]);

    await outbox.enqueue(expense, 'invalid');
    await outbox.enqueue(expense, 'valid');
    await outbox.flush();

    expect(listSentPayloads(expense)).toEqual(['invalid', 'valid']);
    expect(outbox.listEntries(expense)).toMatchObject([
      { payload: 'invalid', status: 'rejected', error: { code: 'test' } },
    ]);
  });
});
