import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { io, type Socket } from 'socket.io-client';

import { getDevice } from '../device';
import { combineSubscriptions } from '../lib/subscriptions';
import { getSession, removeSession } from '../session';
import { ApiError, createOfflineError, createTimeoutError } from './api-error';
import type { ErrorBody, EventResource, EventUpdate } from './generated/endpoints/api.schemas';

const MAX_RECONNECTION_DELAY_MS = 10_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

type Listener = (payload: never) => unknown;

const listenersByEventName = new Map<string, Set<Listener>>();
let currentSocket: Socket | undefined;

function notifyListeners(eventName: string, payload?: unknown): void {
  listenersByEventName.get(eventName)?.forEach((listener) => listener(payload as never));
}

/** Connects with the current session, and reconnects with backoff. Returns the disconnector. */
export function connectSocket(): () => void {
  const socket = io(getDevice().apiUrl, {
    transports: ['websocket'],
    auth: { token: getSession()?.token },
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    forceNew: true,
    autoConnect: onlineManager.isOnline(),
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  socket.onAny(notifyListeners);
  socket.on('connect', () => notifyListeners('connect'));
  // Socket.IO does not reconnect by itself after the server disconnects or refuses the socket.
  socket.on('disconnect', (reason) => {
    notifyListeners('disconnect');
    if (reason === 'io server disconnect') socket.connect();
  });
  socket.on('connect_error', (error) => {
    if (error.message === 'not_signed_in') void removeSession();
    else if (!socket.active) retryTimer = setTimeout(reconnectSocket, MAX_RECONNECTION_DELAY_MS);
  });

  currentSocket = socket;
  return () => {
    clearTimeout(retryTimer);
    currentSocket = undefined;
    socket.disconnect();
  };
}

/** Skips the remaining reconnection delay. It does nothing while the socket is connected. */
export function reconnectSocket(): void {
  if (currentSocket?.disconnected) currentSocket.disconnect().connect();
}

/** Closes the connection until `reconnectSocket`. A dead one is otherwise noticed after 45 s. */
export function suspendSocket(): void {
  currentSocket?.disconnect();
}

/** Listens to a server event, `connect` or `disconnect`. Returns the unsubscriber. */
export function subscribeToSocket<Payload = void>(
  eventName: string,
  listener: (payload: Payload) => unknown,
): () => void {
  const listeners = listenersByEventName.get(eventName) ?? new Set();
  listenersByEventName.set(eventName, listeners.add(listener));
  return () => listeners.delete(listener);
}

function subscribeToConnection(listener: () => void): () => void {
  return combineSubscriptions(
    subscribeToSocket('connect', listener),
    subscribeToSocket('disconnect', listener),
  );
}

export function useIsSocketConnected(): boolean {
  return useSyncExternalStore(subscribeToConnection, () => currentSocket?.connected ?? false);
}

/** Listens to changes of one resource in any of the user's events. Returns the unsubscriber. */
export function subscribeToEventUpdates(
  resource: EventResource,
  listener: (eventId: string) => unknown,
): () => void {
  return subscribeToSocket<EventUpdate>('event:update', (update) => {
    if (update.resource === resource) listener(update.eventId);
  });
}

/** Sends a socket event. Resolves on the server's acknowledgement, or throws an `ApiError`. */
export async function emitToSocket(eventName: string, payload: unknown): Promise<void> {
  if (!currentSocket?.connected) throw createOfflineError();
  const { error }: { error?: ErrorBody } = await currentSocket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch(() => Promise.reject(createTimeoutError()));
  if (error) throw new ApiError(error);
}
