import { StackActions } from '@react-navigation/native';

import { cacheSavedEvent } from '@/entities/event';
import {
  deleteEvent,
  getCalendarFile,
  getGetEventQueryKey,
  getListEventsQueryKey,
  hasErrorStatus,
  invalidateQueries,
  removeParticipant,
  updateEvent,
  type Event,
} from '@/shared/api';
import { getDevice } from '@/shared/device';
import { getErrorMessage, i18n } from '@/shared/i18n';
import { runRequest, showErrorToast } from '@/shared/lib/run-request';
import { navigationRef } from '@/shared/navigation';
import { getCurrentUserId } from '@/shared/session';
import { confirmAction } from '@/shared/ui';

const t = i18n.getFixedT(null, 'event', 'menu');

function runConfirmedRequest(
  name: 'end' | 'cancel' | 'delete' | 'leave',
  send: () => Promise<unknown>,
  onError?: (error: unknown) => unknown,
): Promise<void> {
  return runRequest({
    confirmation: {
      title: t(`${name}.title`),
      message: t(`${name}.message`),
      confirmLabel: t(`${name}.label`),
      cancelLabel: t('dismiss'),
      isDestructive: name !== 'end',
    },
    send,
    successMessage: t(`${name}.success`),
    onError,
  });
}

function closeEvent(eventId: string): void {
  navigationRef.dispatch(StackActions.popTo('Home'));
  void invalidateQueries(getListEventsQueryKey(), getGetEventQueryKey(eventId));
}

export function shareCalendarFile(event: Event): Promise<void> {
  return getCalendarFile(event.id)
    .then((file) => getDevice().sharing.shareTextFile(file))
    .catch(showErrorToast);
}

export function requestEnd({ id }: Event): Promise<void> {
  return runConfirmedRequest('end', () =>
    updateEvent(id, { status: 'ended' }).then(cacheSavedEvent),
  );
}

export function requestCancellation({ id }: Event): Promise<void> {
  return runConfirmedRequest('cancel', () =>
    updateEvent(id, { status: 'cancelled' }).then(cacheSavedEvent),
  );
}

async function handleDeletionError(event: Event, error: unknown): Promise<void> {
  if (!hasErrorStatus(error, 409) || event.status === 'cancelled') return showErrorToast(error);
  const isCancellationChosen = await confirmAction({
    title: t('delete.refusedTitle'),
    message: getErrorMessage(error),
    confirmLabel: t('delete.cancelInstead'),
    cancelLabel: t('dismiss'),
  });
  if (isCancellationChosen) await requestCancellation(event);
}

export function requestDeletion(event: Event): Promise<void> {
  return runConfirmedRequest(
    'delete',
    () => deleteEvent(event.id).then(() => closeEvent(event.id)),
    (error) => handleDeletionError(event, error),
  );
}

export async function requestLeave({ id: eventId, role }: Event): Promise<void> {
  if (role !== 'organiser') {
    return runConfirmedRequest('leave', () =>
      removeParticipant(eventId, getCurrentUserId()).then(() => closeEvent(eventId)),
    );
  }
  const isConfirmed = await confirmAction({
    title: t('leave.transferTitle'),
    message: t('leave.transferMessage'),
    confirmLabel: t('leave.transferConfirm'),
    cancelLabel: t('dismiss'),
  });
  if (isConfirmed) navigationRef.navigate('Participants', { eventId });
}
