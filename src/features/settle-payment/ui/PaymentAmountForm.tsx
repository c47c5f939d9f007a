import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/shared/i18n';
import { formatAmountInput, parsePositiveAmount } from '@/shared/lib/money';
import { Button, Text, TextField } from '@/shared/ui';

import { describePayment, type Payment } from '../model/payment';

interface PaymentAmountFormProps {
  payment: Payment;
  isSaving: boolean;
  onSubmit(amountMinor: number): void;
}

export function PaymentAmountForm({
  payment,
  isSaving,
  onSubmit,
}: PaymentAmountFormProps): ReactNode {
  const { t } = useTranslation('expense');
  const { currency } = payment;
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { amountText: formatAmountInput(payment.amountMinor, currency) },
  });
  const { field, fieldState } = useController({ control, name: 'amountText' });

  const submitForm = handleSubmit(({ amountText }) => {
    const { amountMinor, error } = parsePositiveAmount(amountText, currency);
    if (error) setError('amountText', { message: getErrorMessage(error) });
    else onSubmit(amountMinor);
  });

  return (
    <>
      <Text color="foreground-muted">{describePayment(payment)}</Text>
      <TextField
        label={t('settleUp.amount', { currency })}
        hint={t('settleUp.amountHint')}
        inputMode="decimal"
        selectTextOnFocus
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
      />
      <Button label={t('settleUp.save')} isLoading={isSaving} onPress={submitForm} />
    </>
  );
}
