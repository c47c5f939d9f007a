import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { recordPayment, type Event, type Participant } from '@/shared/api';
import { triggerHaptic } from '@/shared/lib/haptics';
import { formatMoney } from '@/shared/lib/money';
import { showErrorToast } from '@/shared/lib/run-request';
import { Button, showToast } from '@/shared/ui';

import { invalidateParticipants } from '../model/participant-requests';

interface MarkPaidButtonProps {
  event: Event;
  participant: Participant;
}

/** Records the full price. Undo restores the earlier amount. */
export function MarkPaidButton({ event, participant }: MarkPaidButtonProps): ReactNode {
  const { t } = useTranslation(['event', 'common']);
  const { userId, displayName: name, amountPaidMinor: previousAmountMinor = 0 } = participant;

  async function saveAmount(amountPaidMinor: number): Promise<void> {
    await recordPayment(event.id, userId, { amountPaidMinor });
    void invalidateParticipants(event.id);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: () => saveAmount(event.priceMinor),
    onSuccess() {
      const amount = formatMoney(event.priceMinor, event.currency);
      triggerHaptic('success');
      showToast(t('payments.markedPaid', { name, amount }), {
        tone: 'success',
        action: {
          label: t('common:actions.undo'),
          onPress: () => void saveAmount(previousAmountMinor).catch(showErrorToast),
        },
      });
    },
    onError: showErrorToast,
  });

  return (
    <Button
      size="small"
      variant="secondary"
      label={t('payments.markPaid')}
      aria-label={t('payments.markPaidLabel', { name })}
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}
