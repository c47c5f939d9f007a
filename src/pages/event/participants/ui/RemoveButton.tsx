import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getListEventsQueryKey,
  getListParticipantsQueryKey,
  invalidateQueries,
  useRemoveParticipant,
  type Participant,
} from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { Button, confirmAction, showToast } from '@/shared/ui';

export function RemoveButton({ participant }: { participant: Participant }): ReactNode {
  const { t } = useTranslation('event');
  const { eventId, userId, displayName: name } = participant;
  const { mutate, isPending } = useRemoveParticipant({
    mutation: {
      async onSuccess() {
        showToast(t('participants.removed', { name }), { tone: 'success' });
        await invalidateQueries(getListParticipantsQueryKey(eventId), getListEventsQueryKey());
      },
      onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
    },
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('participants.removeTitle', { name }),
      message: t('participants.removeMessage'),
      confirmLabel: t('participants.remove'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ id: eventId, userId });
  }

  return (
    <Button
      size="small"
      variant="secondary"
      label={t('participants.remove')}
      aria-label={t('participants.removeLabel', { name })}
      isLoading={isPending}
      onPress={() => void confirmRemoval()}
    />
  );
}
