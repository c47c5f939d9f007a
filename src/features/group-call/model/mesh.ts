import type { CallSignal, JoinedCall } from '@/shared/api';
import type { CallAudio, PeerConfiguration } from '@/shared/device';

import { createPeer, type Peer, type PeerStatus } from './peer';

/** On WebRTC's linear scale from 0 to 1. */
const SPEAKING_AUDIO_LEVEL = 0.03;

interface MeshOptions {
  eventId: string;
  memberId: string;
  audio: CallAudio;
  sendSignal(signal: CallSignal): unknown;
  onStatusChange(memberId: string, status: PeerStatus): void;
}

export interface Mesh {
  /** Connects to new members, and disconnects from those who have left. */
  updateMembers(joinedCall: JoinedCall): void;
  receiveSignal(signal: CallSignal): void;
  restartIce(): void;
  listSpeakingMemberIds(): Promise<string[]>;
  close(): void;
}

/** Holds one peer for each other member of the call. */
export function createMesh({
  eventId,
  memberId,
  audio,
  sendSignal,
  onStatusChange,
}: MeshOptions): Mesh {
  const peersByMemberId = new Map<string, Peer>();
  /** A new member's offer can arrive before the member list that includes them. */
  const pendingSignals: CallSignal[] = [];
  let configuration: PeerConfiguration;

  function addPeer(toMemberId: string): void {
    const peer = createPeer({
      isOfferer: memberId < toMemberId,
      createConnection: () => audio.createPeerConnection(configuration),
      getConfiguration: () => configuration,
      sendSignal: (signal) =>
        sendSignal({ eventId, fromMemberId: memberId, toMemberId, ...signal }),
      onStatusChange: (status) => onStatusChange(toMemberId, status),
    });
    peersByMemberId.set(toMemberId, peer);
  }

  function removePeersExcept(memberIds: string[]): void {
    for (const [id, peer] of peersByMemberId) {
      if (memberIds.includes(id)) continue;
      peer.close();
      peersByMemberId.delete(id);
    }
  }

  function receiveSignal(signal: CallSignal): void {
    if (signal.eventId !== eventId || signal.toMemberId !== memberId) return;
    const peer = peersByMemberId.get(signal.fromMemberId);
    if (peer) peer.receiveSignal(signal);
    else pendingSignals.push(signal);
  }

  return {
    updateMembers({ call, iceConfiguration }) {
      configuration = iceConfiguration;
      const otherIds = call.members.map(({ id }) => id).filter((id) => id !== memberId);
      removePeersExcept(otherIds);
      otherIds.filter((id) => !peersByMemberId.has(id)).forEach(addPeer);
      pendingSignals.splice(0).forEach(receiveSignal);
    },
    receiveSignal,
    restartIce: () => peersByMemberId.forEach((peer) => peer.restartIce()),
    async listSpeakingMemberIds() {
      const speakingIds = new Set<string>();
      // `getStats` rejects if its connection closes meanwhile.
      await Promise.allSettled(
        [...peersByMemberId].map(async ([peerId, peer]) => {
          (await peer.getStats()).forEach(({ type, audioLevel = 0 }) => {
            if (audioLevel < SPEAKING_AUDIO_LEVEL) return;
            if (type === 'inbound-rtp') speakingIds.add(peerId);
            if (type === 'media-source') speakingIds.add(memberId);
          });
        }),
      );
      return [...speakingIds];
    },
    close: () => removePeersExcept([]),
  };
}
