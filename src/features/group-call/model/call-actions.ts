import {
  getGetCurrentCallQueryKey,
  invalidateQueries,
  subscribeToEventUpdates,
} from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { triggerHaptic } from '@/shared/lib/haptics';
import { combineSubscriptions, type Unsubscribe } from '@/shared/lib/subscriptions';
import { navigationRef } from '@/shared/navigation';
import { confirmAction, showToast } from '@/shared/ui';

import { startCallSession, type CallSession } from './call-session';
import { useCallStore, type CallFailure } from './call-store';

let currentSession: CallSession | undefined;

export function getCallSession(): CallSession | undefined {
  return currentSession;
}

function handleSessionEnd(eventId: string, reason?: CallFailure): void {
  currentSession = undefined;
  const isVisible = useCallStore.getState().visibleEventId === eventId;
  useCallStore.setState({
    activeCall: undefined,
    failure: reason && isVisible ? { eventId, reason } : undefined,
  });
  if (!reason) return;
  triggerHaptic('warning');
  if (!isVisible) showToast(i18n.t(`call:failures.${reason}.title`), { tone: 'error' });
}

function confirmSwitch(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('call:switchCall.title'),
    message: i18n.t('call:switchCall.message'),
    confirmLabel: i18n.t('call:switchCall.confirm'),
  });
}

/** Opens the Call screen, and starts or joins the event's call unless this phone is in it. */
export async function openCall(eventId: string): Promise<void> {
  const isInCall = useCallStore.getState().activeCall?.eventId === eventId;
  if (currentSession && !isInCall && !(await confirmSwitch())) return;

  // The join can fail before the screen has mounted.
  useCallStore.setState({ visibleEventId: eventId, failure: undefined });
  navigationRef.navigate('Call', { eventId }, { pop: true });
  if (isInCall) return;
  currentSession?.leave();
  currentSession = startCallSession(eventId, {
    onChange: (activeCall) => useCallStore.setState({ activeCall }),
    onEnd: (reason) => handleSessionEnd(eventId, reason),
  });
}

/** Unsubscribing, as a sign-out does, leaves the call. */
export function startCallSync(): Unsubscribe {
  return combineSubscriptions(
    subscribeToEventUpdates('call', (eventId) =>
      invalidateQueries(getGetCurrentCallQueryKey(eventId)),
    ),
    () => currentSession?.leave(),
  );
}
