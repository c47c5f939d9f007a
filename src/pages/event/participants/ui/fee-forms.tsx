import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { recordPayment, recordRefund, type Event, type Participant } from '@/shared/api';
import { formatMoney } from '@/shared/lib/money';

import { AmountForm } from './AmountForm';

interface FeeFormProps {
  event: Event;
  participant: Participant;
  onSaved(): void;
}

export function PaymentForm({ event, participant, onSaved }: FeeFormProps): ReactNode {
  const { t } = useTranslation('event');

  return (
    <AmountForm
      texts={{
        label: t('payments.amountPaid'),
        hint: t('payments.amountPaidHint', { name: participant.displayName }),
        submit: t('payments.save'),
      }}
      currency={event.currency}
      initialAmountMinor={participant.amountPaidMinor || event.priceMinor}
      onSubmit={(amountPaidMinor) =>
        recordPayment(event.id, participant.userId, { amountPaidMinor }).then(onSaved)
      }
    />
  );
}

export function RefundForm({ event, participant, onSaved }: FeeFormProps): ReactNode {
  const { t } = useTranslation('event');
  const { userId, displayName, amountPaidMinor = 0, refundAmountMinor } = participant;
  const values = { name: displayName, amount: formatMoney(amountPaidMinor, event.currency) };

  return (
    <AmountForm
      texts={{
        label: t('payments.refundAmount'),
        hint: t('payments.refundHint', values),
        submit: t(refundAmountMinor ? 'payments.save' : 'payments.startRefund'),
      }}
      currency={event.currency}
      initialAmountMinor={refundAmountMinor || amountPaidMinor}
      validate={(amountMinor) =>
        amountMinor === 0 || amountMinor > amountPaidMinor
          ? t('payments.refundRange', values)
          : undefined
      }
      onSubmit={(amountMinor) =>
        recordRefund(event.id, userId, { amountMinor, status: 'refundPending' }).then(onSaved)
      }
    />
  );
}
