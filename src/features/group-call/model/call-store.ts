import { create } from 'zustand';

import type { Call } from '@/shared/api';

import type { PeerStatus } from './peer';

export type CallFailure =
  | 'microphoneDenied'
  | 'microphoneUnavailable'
  | 'full'
  | 'joinFailed'
  | 'connectionLost'
  | 'replaced'
  | 'removed';

/** The call that this phone is in, or is joining. */
export interface ActiveCall {
  eventId: string;
  memberId: string;
  /** Undefined until the server has accepted the join. */
  call?: Call;
  /** By member id. A member without an entry is `connecting`. */
  peerStatuses: Record<string, PeerStatus>;
  /** True while the server is unreachable. */
  isReconnecting: boolean;
  isMuted: boolean;
  isSpeakerOn: boolean;
}

interface CallState {
  activeCall?: ActiveCall;
  /** Why the last call ended, unless the user left it. */
  failure?: { eventId: string; reason: CallFailure };
  /** The event whose Call screen has the focus. */
  visibleEventId?: string;
}

export const useCallStore = create<CallState>(() => ({}));

export function useActiveCall(eventId: string): ActiveCall | undefined {
  return useCallStore(({ activeCall }) =>
    activeCall?.eventId === eventId ? activeCall : undefined,
  );
}

export function useCallFailure(eventId: string): CallFailure | undefined {
  return useCallStore(({ failure }) => (failure?.eventId === eventId ? failure.reason : undefined));
}

/** Hides the return bar until the returned function is called, which also dismisses a failure. */
export function markCallScreenVisible(eventId: string): () => void {
  useCallStore.setState({ visibleEventId: eventId });
  return () => useCallStore.setState({ visibleEventId: undefined, failure: undefined });
}
