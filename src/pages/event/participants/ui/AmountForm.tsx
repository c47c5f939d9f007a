import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/shared/i18n';
import { formatAmountInput, getCurrencySymbol, parseAmount } from '@/shared/lib/money';
import { Button, Text, TextField } from '@/shared/ui';

interface AmountFormProps {
  texts: { label: string; hint: string; submit: string };
  currency: string;
  initialAmountMinor: number;
  /** Returns the error message for an amount that is out of range. */
  validate?(amountMinor: number): string | undefined;
  onSubmit(amountMinor: number): Promise<void>;
}

export function AmountForm({
  texts,
  currency,
  initialAmountMinor,
  validate,
  onSubmit,
}: AmountFormProps): ReactNode {
  const [text, setText] = useState(formatAmountInput(initialAmountMinor, currency));
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutate, isPending } = useMutation({
    mutationFn: onSubmit,
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  function submitAmount(): void {
    const { amountMinor, error } = parseAmount(text, currency);
    if (error) return setErrorMessage(getErrorMessage(error));
    const rangeMessage = validate?.(amountMinor);
    setErrorMessage(rangeMessage);
    if (!rangeMessage) mutate(amountMinor);
  }

  return (
    <View className="gap-4">
      <TextField
        label={texts.label}
        hint={texts.hint}
        error={errorMessage}
        value={text}
        onChangeText={setText}
        inputMode="decimal"
        selectTextOnFocus
        leading={<Text color="foreground-muted">{getCurrencySymbol(currency)}</Text>}
      />
      <Button label={texts.submit} isLoading={isPending} onPress={submitAmount} />
    </View>
  );
}
