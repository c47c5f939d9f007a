import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/shared/i18n';
import { useCurrentUserId } from '@/shared/session';
import { Banner, Button, Sheet, type ButtonAction } from '@/shared/ui';

import type { Payment } from '../model/payment';
import {
  confirmDispute,
  confirmWithdrawal,
  usePaymentMutation,
} from '../model/use-payment-mutation';
import { PaymentAmountForm } from './PaymentAmountForm';

export function PaymentActions({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation('expense');
  const currentUserId = useCurrentUserId();
  const { mutate, isPending, error } = usePaymentMutation(payment);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { status, allowedStatuses, canWithdraw } = payment;

  // Someone who acts for the recipient records the payment as confirmed in one step.
  const recordedStatus = allowedStatuses.includes('confirmed') ? 'confirmed' : 'paid';
  const actsForSender = allowedStatuses.includes('paid');
  const isSender = actsForSender && payment.toId !== currentUserId;
  const recordLabel = t(isSender ? 'settleUp.markPaid' : 'settleUp.markReceived');

  function listActions(): ButtonAction[] {
    if (status === 'paid') {
      return [
        { label: t('settleUp.confirm'), onPress: () => mutate({ status: 'confirmed' }) },
        {
          label: t('settleUp.dispute'),
          onPress: async () => (await confirmDispute()) && mutate({ status: 'disputed' }),
        },
      ];
    }
    const actions: ButtonAction[] = [{ label: recordLabel, onPress: () => setIsSheetOpen(true) }];
    if (allowedStatuses.includes('proposed') && !actsForSender) {
      actions.push({ label: t('settleUp.request'), onPress: () => mutate({ status: 'proposed' }) });
    }
    if (canWithdraw) {
      actions.push({
        label: t('settleUp.withdraw'),
        onPress: async () => (await confirmWithdrawal()) && mutate('withdraw'),
      });
    }
    return actions;
  }

  const mainVariant = status === 'paid' || isSender ? 'primary' : 'soft';
  const errorBanner = error && <Banner tone="danger" message={getErrorMessage(error)} />;
  return (
    <>
      {!isSheetOpen && errorBanner}
      <View className="-mb-1 flex-row flex-wrap gap-x-2">
        {listActions().map((action, index) => (
          <Button
            key={action.label}
            {...action}
            size="small"
            variant={index === 0 ? mainVariant : 'secondary'}
            isDisabled={isPending}
            className="grow"
          />
        ))}
      </View>
      <Sheet isOpen={isSheetOpen} title={recordLabel} onClose={() => setIsSheetOpen(false)}>
        {errorBanner}
        <PaymentAmountForm
          payment={payment}
          isSaving={isPending}
          onSubmit={(amountMinor) =>
            mutate(
              { status: recordedStatus, amountMinor },
              { onSuccess: () => setIsSheetOpen(false) },
            )
          }
        />
      </Sheet>
    </>
  );
}
