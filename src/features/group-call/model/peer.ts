import type { CallSignalMessage } from '@/shared/api';
import type { PeerConnection } from '@/shared/device';

import { createNegotiator, type NegotiatorOptions } from './negotiator';

const RETRY_INTERVAL_MS = 10_000;
/** After this many retries the status is `failed`. The retries continue. */
const FAILURE_RETRY_COUNT = 3;

export type PeerStatus = 'connecting' | 'connected' | 'reconnecting' | 'failed';

interface PeerOptions extends NegotiatorOptions {
  onStatusChange(status: PeerStatus): void;
}

export interface Peer {
  connection: PeerConnection;
  receiveMessage(message: CallSignalMessage): void;
  restartIce(): void;
  close(): void;
}

/** Connects to one other member, and restarts ICE for as long as the connection is down. */
export function createPeer({ onStatusChange, ...negotiatorOptions }: PeerOptions): Peer {
  const { connection, isOfferer } = negotiatorOptions;
  const negotiator = createNegotiator(negotiatorOptions);
  let retryTimer: ReturnType<typeof setInterval> | undefined;
  let isClosed = false;

  function startRetries(): void {
    let retryCount = 0;
    retryTimer = setInterval(() => {
      retryCount += 1;
      if (retryCount === FAILURE_RETRY_COUNT) onStatusChange('failed');
      negotiator.startNegotiation();
    }, RETRY_INTERVAL_MS);
  }

  function stopRetries(): void {
    clearInterval(retryTimer);
    retryTimer = undefined;
  }

  connection.addEventListener('connectionstatechange', () => {
    if (isClosed) return;
    const state = connection.connectionState;
    if (state === 'connected') {
      stopRetries();
      onStatusChange('connected');
    } else if (retryTimer === undefined) {
      onStatusChange('reconnecting');
      startRetries();
      // `connecting` means that a restart is already in progress.
      if (state !== 'connecting') negotiator.startNegotiation();
    }
  });
  startRetries();
  if (isOfferer) negotiator.startNegotiation();

  return {
    connection,
    receiveMessage: negotiator.receiveMessage,
    restartIce: negotiator.startNegotiation,
    close() {
      isClosed = true;
      stopRetries();
      negotiator.stop();
      connection.close();
    },
  };
}
