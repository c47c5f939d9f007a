import { randomUUID } from 'expo-crypto';

import {
  ApiError,
  createCallMember,
  deleteCallMember,
  sendCallHeartbeat,
  subscribeToEventUpdates,
  subscribeToSocket,
  type JoinedCall,
} from '@/shared/api';
import { getDevice, type CallAudio } from '@/shared/device';
import { combineSubscriptions, type Unsubscribe } from '@/shared/lib/subscriptions';
import { getSession } from '@/shared/session';

import type { ActiveCall, CallFailure } from './call-store';
import { createMesh, type Mesh } from './mesh';
import { sendSignal } from './signalling';

const HEARTBEAT_INTERVAL_MS = 10_000;
/** The server removes a member after the same time without a heartbeat. */
const HEARTBEAT_TIMEOUT_MS = 60_000;

const FAILURES_BY_ERROR_CODE: Record<string, CallFailure> = {
  call_full: 'full',
  call_member_not_found: 'connectionLost',
  call_member_replaced: 'replaced',
  event_not_found: 'removed',
};

interface SessionListeners {
  onChange(activeCall: ActiveCall): void;
  onEnd(failure?: CallFailure): void;
}

export interface CallSession {
  setMuted(isMuted: boolean): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  listSpeakingMemberIds(): Promise<string[]>;
  leave(): void;
}

function getFailure(error: unknown): CallFailure | undefined {
  return error instanceof ApiError ? FAILURES_BY_ERROR_CODE[error.code] : undefined;
}

/** Opens the microphone and joins the event's call. Every exit runs through `endSession`. */
export function startCallSession(
  eventId: string,
  { onChange, onEnd }: SessionListeners,
): CallSession {
  const memberId = randomUUID();
  let state: ActiveCall = {
    eventId,
    memberId,
    peerStatuses: {},
    isReconnecting: false,
    isMuted: false,
    isSpeakerOn: false,
  };
  let audio: CallAudio | null = null;
  let mesh: Mesh | undefined;
  let joinRequest: Promise<JoinedCall> | undefined;
  let unsubscribe: Unsubscribe | undefined;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let hasEnded = false;

  function updateState(changes: Partial<ActiveCall>): void {
    state = { ...state, ...changes };
    if (!hasEnded) onChange(state);
  }

  /** Waits for a pending join, which would otherwise undo it. If it fails, the member expires. */
  async function deleteMember(): Promise<void> {
    await Promise.allSettled([joinRequest]);
    if (getSession()) await Promise.allSettled([deleteCallMember(eventId, memberId)]);
  }

  function endSession(failure?: CallFailure): void {
    if (hasEnded) return;
    hasEnded = true;
    clearTimeout(expiryTimer);
    unsubscribe?.();
    mesh?.close();
    audio?.close();
    if (joinRequest) void deleteMember();
    onEnd(failure);
  }

  function applyResponse(joinedCall: JoinedCall): void {
    const isOutdated = state.call && joinedCall.call.revision < state.call.revision;
    if (hasEnded || isOutdated) return;
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(() => endSession('connectionLost'), HEARTBEAT_TIMEOUT_MS);
    updateState({ call: joinedCall.call, isReconnecting: false });
    mesh?.updateMembers(joinedCall);
  }

  async function sendHeartbeat(): Promise<void> {
    if (hasEnded || !state.call) return;
    try {
      applyResponse(await sendCallHeartbeat(eventId, memberId, { isMuted: state.isMuted }));
    } catch (error) {
      const failure = getFailure(error);
      if (failure) endSession(failure);
      else updateState({ isReconnecting: true });
    }
  }

  function subscribeToServer({ receiveSignal, restartIce }: Mesh): Unsubscribe {
    const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    function handleUpdate(updatedEventId: string): void {
      if (updatedEventId === eventId) void sendHeartbeat();
    }

    return combineSubscriptions(
      () => clearInterval(heartbeatTimer),
      subscribeToEventUpdates('call', handleUpdate),
      // This update also announces the user's removal and the event's deletion.
      subscribeToEventUpdates('event', handleUpdate),
      subscribeToSocket('call:signal', receiveSignal),
      subscribeToSocket('disconnect', () => updateState({ isReconnecting: true })),
      subscribeToSocket('connect', () => sendHeartbeat().then(restartIce)),
    );
  }

  async function joinSession(): Promise<void> {
    audio = await getDevice().openCallAudio();
    // The user can leave while the permission prompt is open.
    if (hasEnded) return audio?.close();
    if (!audio) return endSession('microphoneDenied');
    audio.setMuted(state.isMuted);
    audio.setSpeakerOn(state.isSpeakerOn);

    mesh = createMesh({
      eventId,
      memberId,
      audio,
      sendSignal,
      onStatusChange: (peerId, status) =>
        updateState({ peerStatuses: { ...state.peerStatuses, [peerId]: status } }),
    });
    unsubscribe = subscribeToServer(mesh);
    joinRequest = createCallMember(eventId, { id: memberId });
    applyResponse(await joinRequest);
    // The members or `isMuted` can have changed while the join was pending.
    await sendHeartbeat();
  }

  onChange(state);
  joinSession().catch((error: unknown) =>
    endSession(audio ? (getFailure(error) ?? 'joinFailed') : 'microphoneUnavailable'),
  );

  return {
    setMuted(isMuted) {
      audio?.setMuted(isMuted);
      updateState({ isMuted });
      void sendHeartbeat();
    },
    setSpeakerOn(isSpeakerOn) {
      audio?.setSpeakerOn(isSpeakerOn);
      updateState({ isSpeakerOn });
    },
    listSpeakingMemberIds: async () => mesh?.listSpeakingMemberIds() ?? [],
    leave: () => endSession(),
  };
}
