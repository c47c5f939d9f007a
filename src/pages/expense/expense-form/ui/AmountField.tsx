import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CurrencySheet } from '@/features/pick-currency';
import { SCREEN_MARGIN, TEXT_VARIANTS } from '@/shared/config';
import { formatAmountInput, getCurrencySymbol } from '@/shared/lib/money';
import { Chip, Text, TextInput } from '@/shared/ui';

import { useExpenseField, useExpenseForm } from '../model/form-context';
import { getLastRate } from '../model/last-rates';

const MAX_AMOUNT_LENGTH = 20;
/** The width of Inter Bold's widest digit, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.68;

interface AmountFieldProps {
  autoFocus: boolean;
  recentCurrencies: string[];
}

export function AmountField({ autoFocus, recentCurrencies }: AmountFieldProps): ReactNode {
  const { t } = useTranslation('expense');
  const { getValues, setFocus, setValue } = useExpenseForm();
  const { ref: amountRef, ...amount } = useExpenseField('amountText');
  const currency = useExpenseField('currency');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const symbol = getCurrencySymbol(currency.value);
  const placeholder = formatAmountInput(0, currency.value);
  const displayText = amount.value || placeholder;
  const availableWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const fittingFontSize = availableWidth / ((symbol + displayText).length * DIGIT_WIDTH_RATIO);
  const textProps = {
    variant: 'amount',
    weight: 'bold',
    allowFontScaling: false,
    style: { fontSize: Math.min(TEXT_VARIANTS.amount.fontSize, fittingFontSize) },
  } as const;

  function selectCurrency(code: string): void {
    if (code === currency.value) return;
    const { targetCurrency } = getValues('conversion');
    const text = getLastRate(code, targetCurrency);
    setValue('conversion', { isEnabled: text !== '', targetCurrency, source: 'rate', text });
    currency.onChange(code);
  }

  return (
    <View className="items-center overflow-hidden">
      <View className={`flex-row items-center ${symbol === currency.value ? 'gap-2' : ''}`}>
        <Text {...textProps} aria-hidden color={amount.value ? 'foreground' : 'foreground-muted'}>
          {symbol}
        </Text>
        <View className="min-w-11">
          {/* The transparent copy gives the input its width, so that the row stays centred. */}
          <Text {...textProps} aria-hidden className="opacity-0">
            {displayText}
          </Text>
          <TextInput
            {...textProps}
            ref={amountRef}
            aria-label={t('form.amount')}
            autoFocus={autoFocus}
            inputMode="decimal"
            maxLength={MAX_AMOUNT_LENGTH}
            placeholder={placeholder}
            value={amount.value}
            onChangeText={amount.onChange}
            onSubmitEditing={() => setFocus('title')}
            className="absolute bottom-0 left-0 top-0 w-[200%] p-0"
          />
        </View>
      </View>
      {amount.errorMessage ? (
        <Text role="alert" variant="label" color="danger" className="pb-1 text-center">
          {amount.errorMessage}
        </Text>
      ) : null}
      <Chip
        label={currency.value}
        aria-label={t('form.currency', { currency: currency.value })}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      <CurrencySheet
        isOpen={isSheetOpen}
        value={currency.value}
        preferredCodes={recentCurrencies}
        onSelect={selectCurrency}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
