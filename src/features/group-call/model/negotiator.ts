import type { CallSignalMessage } from '@/shared/api';
import type { PeerConfiguration, PeerConnection } from '@/shared/device';

/** A connection has a single media section. */
const AUDIO_SECTION = { sdpMid: '0', sdpMLineIndex: 0 };

type CandidateMessage = Extract<CallSignalMessage, { candidate: string }>;
type DescriptionMessage = Extract<CallSignalMessage, { sdp: string }>;

interface NegotiatorOptions {
  connection: PeerConnection;
  /** True on exactly one side of a connection, so that two offers never cross. */
  isOfferer: boolean;
  /** The offer numbers continue from those of the peer's earlier connection. */
  lastOfferNumber: number;
  /** Returns the latest ICE servers, whose credentials expire. */
  getConfiguration(): PeerConfiguration;
  sendMessage(message: CallSignalMessage): void;
  onStateChange(state: PeerConnection['connectionState']): void;
}

export interface Negotiator {
  /** Sends an offer, or asks the offerer for one. Each offer after the first restarts ICE. */
  startNegotiation(): void;
  /** Repeats this side's messages of the latest negotiation. */
  resendMessages(): void;
  receiveMessage(message: CallSignalMessage): void;
  getOfferNumber(): number;
  /** Closes the connection. No callback is called afterwards. */
  close(): void;
}

/**
 * Negotiates one connection. Messages can be lost, repeated or reordered, so each one has the
 * number of the offer that it belongs to.
 */
export function createNegotiator({
  connection,
  isOfferer,
  lastOfferNumber,
  getConfiguration,
  sendMessage,
  onStateChange,
}: NegotiatorOptions): Negotiator {
  let offerNumber = lastOfferNumber;
  let remoteDescriptionNumber = 0;
  let sentMessages: CallSignalMessage[] = [];
  let pendingCandidates: CandidateMessage[] = [];
  const addedCandidates = new Set<string>();
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  /** After a failed operation the connection stays down, until the peer rebuilds it. */
  function enqueueOperation(operation: () => unknown): void {
    lastOperation = lastOperation
      .then(() => (isClosed ? undefined : operation()))
      .catch((error: unknown) => {
        if (!isClosed) console.warn('call negotiation failed', error);
      });
  }

  function sendAndRecord(message: CallSignalMessage): void {
    if (isClosed) return;
    sentMessages.push(message);
    sendMessage(message);
  }

  function resendMessages(): void {
    for (const message of sentMessages) sendMessage(message);
  }

  function advanceOfferNumber(nextOfferNumber: number): void {
    offerNumber = nextOfferNumber;
    sentMessages = [];
    connection.setConfiguration(getConfiguration());
  }

  async function sendDescription(
    type: DescriptionMessage['type'],
    { sdp = '' }: { sdp?: string },
  ): Promise<void> {
    await connection.setLocalDescription({ type, sdp });
    sendAndRecord({ type, offerNumber, sdp });
  }

  async function sendOffer(): Promise<void> {
    const iceRestart = offerNumber > lastOfferNumber;
    advanceOfferNumber(offerNumber + 1);
    await sendDescription('offer', await connection.createOffer({ iceRestart }));
  }

  function sendRestartRequest(): void {
    sentMessages = [];
    sendAndRecord({ type: 'restartRequest', offerNumber });
  }

  async function applyDescription(message: DescriptionMessage): Promise<void> {
    await connection.setRemoteDescription({ type: message.type, sdp: message.sdp });
    remoteDescriptionNumber = message.offerNumber;
    addedCandidates.clear();
  }

  async function answerOffer(offer: DescriptionMessage): Promise<void> {
    advanceOfferNumber(offer.offerNumber);
    await applyDescription(offer);
    await sendDescription('answer', await connection.createAnswer());
  }

  async function addCandidate({ candidate }: CandidateMessage): Promise<void> {
    if (addedCandidates.has(candidate)) return;
    addedCandidates.add(candidate);
    await connection.addIceCandidate({ candidate, ...AUDIO_SECTION });
  }

  /** Keeps the candidates whose description has not arrived, and drops those of older offers. */
  async function addPendingCandidates(): Promise<void> {
    const messages = pendingCandidates.filter(
      (message) => message.offerNumber === remoteDescriptionNumber,
    );
    pendingCandidates = pendingCandidates.filter(
      (message) => message.offerNumber > remoteDescriptionNumber,
    );
    await Promise.all(messages.map(addCandidate));
  }

  async function handleMessage(message: CallSignalMessage): Promise<void> {
    const isLatestOffer = (message.offerNumber ?? offerNumber) === offerNumber;
    switch (message.type) {
      case 'restartRequest':
        if (!isOfferer) break;
        // A new offer would void the latest one, which the sender has not received yet.
        if (isLatestOffer) await sendOffer();
        else resendMessages();
        break;
      case 'offer':
        if (!isOfferer && message.offerNumber > offerNumber) await answerOffer(message);
        break;
      case 'answer':
        if (isOfferer && isLatestOffer && remoteDescriptionNumber < offerNumber)
          await applyDescription(message);
        break;
      case 'candidate':
        pendingCandidates.push(message);
    }
    await addPendingCandidates();
  }

  connection.addEventListener('icecandidate', (event) => {
    const candidate = event.candidate?.candidate;
    if (candidate) sendAndRecord({ type: 'candidate', offerNumber, candidate });
  });
  connection.addEventListener('connectionstatechange', () => {
    if (!isClosed) onStateChange(connection.connectionState);
  });

  return {
    startNegotiation: () => enqueueOperation(isOfferer ? sendOffer : sendRestartRequest),
    resendMessages,
    receiveMessage: (message) => enqueueOperation(() => handleMessage(message)),
    getOfferNumber: () => offerNumber,
    close() {
      isClosed = true;
      connection.close();
    },
  };
}
