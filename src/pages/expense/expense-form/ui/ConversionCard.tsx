import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAmountInput } from '@/shared/lib/money';
import { Card, SwitchRow, Text, TextField, useIsLargeText } from '@/shared/ui';

import { calculateLedgerAmount, getRateText } from '../model/conversion';
import { useExpenseField, useExpenseForm } from '../model/form-context';

/** Renders nothing while the expense is in the event's currency. */
export function ConversionCard(): ReactNode {
  const { t } = useTranslation('expense');
  const isLargeText = useIsLargeText();
  const { control } = useExpenseForm();
  const [amountText, currency] = useWatch({ control, name: ['amountText', 'currency'] });
  const { value: conversion, onChange, errorMessage } = useExpenseField('conversion');
  const { isEnabled, targetCurrency, source } = conversion;
  if (currency === targetCurrency) return null;

  const fieldClassName = isLargeText ? '' : 'flex-1';
  const values = { amountText, currency, conversion };
  const { amountMinor } = calculateLedgerAmount(values);
  const derivedAmountText = amountMinor > 0 ? formatAmountInput(amountMinor, targetCurrency) : '';

  return (
    <Card padding="rows">
      <SwitchRow
        label={t('conversion.title', { currency: targetCurrency })}
        description={isEnabled ? undefined : t('conversion.separateBalance', { currency })}
        value={isEnabled}
        onChange={(value) => onChange({ ...conversion, isEnabled: value })}
      />
      {isEnabled && (
        <View className="gap-1.5 pb-3.5">
          <View className={isLargeText ? 'gap-2.5' : 'flex-row items-end gap-2.5'}>
            <TextField
              label={t('conversion.rate', { currency, targetCurrency })}
              inputMode="decimal"
              value={getRateText(values)}
              onChangeText={(text) => onChange({ ...conversion, source: 'rate', text })}
              className={fieldClassName}
            />
            <TextField
              label={t('conversion.charged', { currency: targetCurrency })}
              inputMode="decimal"
              value={source === 'chargedAmount' ? conversion.text : derivedAmountText}
              onChangeText={(text) => onChange({ ...conversion, source: 'chargedAmount', text })}
              className={fieldClassName}
            />
          </View>
          {errorMessage ? (
            <Text role="alert" variant="label" color="danger">
              {errorMessage}
            </Text>
          ) : null}
        </View>
      )}
    </Card>
  );
}
