import type { CallSignal } from '@/shared/api';
import type { PeerConfiguration, PeerConnection } from '@/shared/device';

import { createNegotiator, type Negotiator } from './negotiator';

/** The time that an attempt gets doubles up to the maximum, so that a slow one can finish. */
const FIRST_ATTEMPT_TIMEOUT_MS = 20_000;
const MAX_ATTEMPT_TIMEOUT_MS = 60_000;
/** From the start of an attempt. A repeated message does not interrupt the attempt. */
const RESEND_DELAYS_MS = [5000, 15_000, 35_000];
/** After this long without a connection the status is `failed`. The attempts continue. */
const FAILURE_DELAY_MS = 30_000;

export type PeerStatus = 'connecting' | 'connected' | 'reconnecting' | 'failed';
type PeerSignal = Pick<CallSignal, 'connectionNumber' | 'message'>;
type Timer = ReturnType<typeof setTimeout>;

interface PeerOptions {
  /** True on exactly one side, which sends the offers and decides when to rebuild the connection. */
  isOfferer: boolean;
  createConnection(): PeerConnection;
  getConfiguration(): PeerConfiguration;
  sendSignal(signal: PeerSignal): void;
  onStatusChange(status: PeerStatus): void;
}

export interface Peer extends Pick<PeerConnection, 'getStats' | 'close'> {
  receiveSignal(signal: PeerSignal): void;
  restartIce(): void;
}

/** Connects to one other member. A drop restarts ICE, and a timeout rebuilds the connection. */
export function createPeer({
  isOfferer,
  createConnection,
  getConfiguration,
  sendSignal,
  onStatusChange,
}: PeerOptions): Peer {
  let current = openConnection(0, 0);
  let attemptTimeoutMs = FIRST_ATTEMPT_TIMEOUT_MS;
  let attemptTimers: Timer[] = [];
  let failureTimer: Timer | undefined;
  let isConnected = false;

  function openConnection(
    connectionNumber: number,
    lastOfferNumber: number,
  ): { connectionNumber: number; connection: PeerConnection; negotiator: Negotiator } {
    const connection = createConnection();
    const negotiator = createNegotiator({
      connection,
      isOfferer,
      lastOfferNumber,
      getConfiguration,
      sendMessage: (message) => sendSignal({ connectionNumber, message }),
      onStateChange: handleStateChange,
    });
    return { connectionNumber, connection, negotiator };
  }

  function rebuildConnection(connectionNumber: number): void {
    current.negotiator.close();
    current = openConnection(connectionNumber, current.negotiator.getOfferNumber());
    handleStateChange('connecting');
  }

  function handleAttemptTimeout(): void {
    attemptTimeoutMs = Math.min(2 * attemptTimeoutMs, MAX_ATTEMPT_TIMEOUT_MS);
    if (isOfferer) rebuildConnection(current.connectionNumber + 1);
    startAttempt();
  }

  function startAttemptTimers(): void {
    attemptTimers.forEach(clearTimeout);
    attemptTimers = [
      setTimeout(handleAttemptTimeout, attemptTimeoutMs),
      ...RESEND_DELAYS_MS.map((delayMs) =>
        setTimeout(() => current.negotiator.resendMessages(), delayMs),
      ),
    ];
  }

  function startAttempt(): void {
    current.negotiator.startNegotiation();
    if (!isConnected) startAttemptTimers();
  }

  function startTimers(): void {
    attemptTimeoutMs = FIRST_ATTEMPT_TIMEOUT_MS;
    failureTimer = setTimeout(() => onStatusChange('failed'), FAILURE_DELAY_MS);
    startAttemptTimers();
  }

  function stopTimers(): void {
    attemptTimers.forEach(clearTimeout);
    clearTimeout(failureTimer);
  }

  function handleStateChange(state: PeerConnection['connectionState']): void {
    const wasConnected = isConnected;
    isConnected = state === 'connected';
    if (isConnected) {
      stopTimers();
      onStatusChange('connected');
    } else if (wasConnected) {
      startTimers();
      onStatusChange('reconnecting');
      // `connecting` means that a negotiation is already in progress.
      if (state !== 'connecting') current.negotiator.startNegotiation();
    }
  }

  startTimers();
  if (isOfferer) current.negotiator.startNegotiation();

  return {
    receiveSignal({ connectionNumber = current.connectionNumber, message }) {
      if (!isOfferer && connectionNumber > current.connectionNumber)
        rebuildConnection(connectionNumber);
      // A restart request for an earlier connection shows that the latest offer was lost.
      if (connectionNumber === current.connectionNumber || message.type === 'restartRequest')
        current.negotiator.receiveMessage(message);
    },
    restartIce: startAttempt,
    getStats: () => current.connection.getStats(),
    close() {
      stopTimers();
      current.negotiator.close();
    },
  };
}
