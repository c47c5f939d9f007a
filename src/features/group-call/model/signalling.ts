import {
  emitToSocket,
  hasErrorCode,
  reconnectSocket,
  subscribeToSocket,
  suspendSocket,
  type CallSignal,
} from '@/shared/api';

/** A signal that fails is dropped, because its peer negotiates again until it is connected. */
export async function sendSignal(signal: CallSignal): Promise<void> {
  let hasDisconnected = false;
  const unsubscribe = subscribeToSocket('disconnect', () => (hasDisconnected = true));
  try {
    await emitToSocket('call:signal', signal);
  } catch (error) {
    // After a change of network, Socket.IO takes up to 45 s to detect its dead connection.
    if (hasErrorCode(error, 'timeout') && !hasDisconnected) {
      suspendSocket();
      reconnectSocket();
    }
  } finally {
    unsubscribe();
  }
}
