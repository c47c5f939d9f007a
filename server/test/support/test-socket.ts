import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';

/** Connects a socket that records what it receives, and closes it after the test. */
export async function connectTestSocket(server, user) {
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: { token: user.token },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());

  const receivedEvents = [];
  socket.onAny((name, payload) => receivedEvents.push({ name, payload }));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  const listPayloads = (eventName) =>
    receivedEvents.filter(({ name }) => name === eventName).map(({ payload }) => payload);
  const waitForPayload = (eventName, predicate = () => true) =>
    vi.waitUntil(() => listPayloads(eventName).find(predicate), { timeout: 10_000, interval: 10 });

  return { socket, listPayloads, waitForPayload };
}
