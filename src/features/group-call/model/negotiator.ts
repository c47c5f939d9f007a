import type { CallSignalMessage } from '@/shared/api';
import type { PeerConfiguration, PeerConnection } from '@/shared/device';

/** A connection has a single media section. */
const AUDIO_SECTION = { sdpMid: '0', sdpMLineIndex: 0 };

type CandidateMessage = Extract<CallSignalMessage, { candidate: string }>;
type DescriptionMessage = Extract<CallSignalMessage, { sdp: string }>;

export interface NegotiatorOptions {
  connection: PeerConnection;
  /** True on exactly one side of a connection, so that two offers never cross. */
  isOfferer: boolean;
  /** Returns the latest ICE servers, whose credentials expire. */
  getConfiguration(): PeerConfiguration;
  sendMessage(message: CallSignalMessage): void;
}

interface Negotiator {
  /** Sends an offer, or asks the offerer for one. Each offer after the first restarts ICE. */
  startNegotiation(): void;
  receiveMessage(message: CallSignalMessage): void;
  stop(): void;
}

/** Messages can be lost or reordered, so each one has the number of the offer that it belongs to. */
export function createNegotiator({
  connection,
  isOfferer,
  getConfiguration,
  sendMessage,
}: NegotiatorOptions): Negotiator {
  let offerNumber = 0;
  let remoteDescriptionNumber = 0;
  let pendingCandidates: CandidateMessage[] = [];
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isStopped = false;

  /** After a failed operation the connection stays down, and the peer's next retry repeats it. */
  function enqueueOperation(operation: () => unknown): void {
    lastOperation = lastOperation
      .then(() => (isStopped ? undefined : operation()))
      .catch((error: unknown) => {
        if (!isStopped) console.warn('call negotiation failed', error);
      });
  }

  async function sendDescription(
    type: DescriptionMessage['type'],
    { sdp = '' }: { sdp?: string },
  ): Promise<void> {
    await connection.setLocalDescription({ type, sdp });
    sendMessage({ type, offerNumber, sdp });
  }

  async function sendOffer(): Promise<void> {
    offerNumber += 1;
    connection.setConfiguration(getConfiguration());
    await sendDescription('offer', await connection.createOffer({ iceRestart: offerNumber > 1 }));
  }

  async function applyDescription(message: DescriptionMessage): Promise<void> {
    await connection.setRemoteDescription({ type: message.type, sdp: message.sdp });
    remoteDescriptionNumber = message.offerNumber;
  }

  async function answerOffer(offer: DescriptionMessage): Promise<void> {
    offerNumber = offer.offerNumber;
    connection.setConfiguration(getConfiguration());
    await applyDescription(offer);
    await sendDescription('answer', await connection.createAnswer());
  }

  /** Keeps the candidates whose description has not arrived, and drops those of older offers. */
  async function addPendingCandidates(): Promise<void> {
    const messages = pendingCandidates.filter(
      (message) => message.offerNumber === remoteDescriptionNumber,
    );
    pendingCandidates = pendingCandidates.filter(
      (message) => message.offerNumber > remoteDescriptionNumber,
    );
    await Promise.all(
      messages.map(({ candidate }) => connection.addIceCandidate({ candidate, ...AUDIO_SECTION })),
    );
  }

  async function handleMessage(message: CallSignalMessage): Promise<void> {
    switch (message.type) {
      case 'restartRequest':
        if (isOfferer) await sendOffer();
        break;
      case 'offer':
        if (!isOfferer && message.offerNumber > offerNumber) await answerOffer(message);
        break;
      case 'answer':
        if (isOfferer && message.offerNumber === offerNumber) await applyDescription(message);
        break;
      case 'candidate':
        pendingCandidates.push(message);
    }
    await addPendingCandidates();
  }

  connection.addEventListener('icecandidate', (event) => {
    const candidate = event.candidate?.candidate;
    if (candidate) sendMessage({ type: 'candidate', offerNumber, candidate });
  });

  return {
    startNegotiation: () =>
      enqueueOperation(isOfferer ? sendOffer : () => sendMessage({ type: 'restartRequest' })),
    receiveMessage: (message) => enqueueOperation(() => handleMessage(message)),
    stop() {
      isStopped = true;
    },
  };
}
