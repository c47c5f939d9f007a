export interface PeerConfiguration {
  iceServers: { urls: string[]; username?: string; credential?: string }[];
  iceTransportPolicy: 'all' | 'relay';
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface PeerStatistic {
  type: string;
  audioLevel?: number;
}

/** The part of the standard `RTCPeerConnection` that the app uses. */
export interface PeerConnection {
  readonly connectionState:
    'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: { candidate: string } | null }) => void,
  ): void;
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: {
    candidate: string;
    sdpMid: string;
    sdpMLineIndex: number;
  }): Promise<void>;
  setConfiguration(configuration: PeerConfiguration): void;
  getStats(): Promise<{ forEach(callback: (statistic: PeerStatistic) => void): void }>;
  close(): void;
}

/** The open microphone and the audio route of one call. */
export interface CallAudio {
  /** The connection sends the microphone's audio, and plays the audio that it receives. */
  createPeerConnection(configuration: PeerConfiguration): PeerConnection;
  setMuted(isMuted: boolean): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  /** Releases the microphone. */
  close(): void;
}

export interface CallAdapters {
  /** Resolves to null if the microphone permission is denied. */
  openCallAudio(): Promise<CallAudio | null>;
}
