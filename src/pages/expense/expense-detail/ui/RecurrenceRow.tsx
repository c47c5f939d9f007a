import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSchedule, invalidateLedger, useRecurrences } from '@/entities/expense';
import { useStopRecurrence } from '@/shared/api';
import { showErrorToast } from '@/shared/lib/run-request';
import { Banner, Button, confirmAction, ListRow } from '@/shared/ui';

interface RecurrenceRowProps {
  eventId: string;
  recurrenceId: string;
  canStop: boolean;
}

/** Renders nothing once the recurrence is stopped. */
export function RecurrenceRow({ eventId, recurrenceId, canStop }: RecurrenceRowProps): ReactNode {
  const { t } = useTranslation('expense');
  const recurrence = useRecurrences(eventId).data?.find(({ id }) => id === recurrenceId);
  const { mutate, isPending } = useStopRecurrence({
    mutation: {
      onSuccess: () => invalidateLedger(eventId),
      onError: showErrorToast,
    },
  });
  if (!recurrence) return null;
  if (recurrence.stopReason === 'participantRemoved') {
    return <Banner tone="warning" message={t('repeat.addAgain')} className="mb-3" />;
  }

  async function stopRecurrence(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('repeat.stopTitle'),
      message: t('repeat.stopMessage'),
      confirmLabel: t('repeat.stopConfirm'),
    });
    if (isConfirmed) mutate({ id: eventId, recurrenceId });
  }

  return (
    <ListRow
      icon={Repeat}
      title={t('repeat.active')}
      subtitle={formatSchedule(recurrence)}
      detail={
        canStop && (
          <Button
            size="small"
            variant="secondary"
            label={t('repeat.stop')}
            isLoading={isPending}
            onPress={() => void stopRecurrence()}
          />
        )
      }
    />
  );
}
