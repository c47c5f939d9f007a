import {
  formatAmountInput,
  getDecimalCount,
  parseAmount,
  parsePositiveAmount,
} from '@/shared/lib/money';
import { DEVICE_DECIMAL_SEPARATOR, parseDecimal } from '@/shared/lib/parse-decimal';

const RATE_DECIMAL_COUNT = 12;
const RATE_SIGNIFICANT_DIGIT_COUNT = 6;

export interface ConversionInput {
  isEnabled: boolean;
  targetCurrency: string;
  /**
   * What `text` is: a typed rate, a typed charged amount, or what the saved expense charged for
   * `savedAmountMinor`, which scales with an edited amount.
   */
  source: 'rate' | 'chargedAmount' | 'saved';
  text: string;
  savedAmountMinor?: number;
}

interface AmountValues {
  amountText: string;
  currency: string;
  conversion: ConversionInput;
}

/** The amount that the ledger records. It is 0 while an input is invalid. */
export interface LedgerAmount {
  amountMinor: number;
  currency: string;
  conversionError?: { code: string };
}

/** Rounds half up. It uses BigInt, because the product can exceed 2^53. */
function convertAmount(
  amountMinor: number,
  rateDigits: string,
  currency: string,
  targetCurrency: string,
): number {
  const product =
    BigInt(amountMinor) * BigInt(rateDigits) * BigInt(10 ** getDecimalCount(targetCurrency));
  const divisor = BigInt(10 ** (RATE_DECIMAL_COUNT + getDecimalCount(currency)));
  return Math.min(Number((product + divisor / BigInt(2)) / divisor), Number.MAX_SAFE_INTEGER);
}

export function calculateLedgerAmount({
  amountText,
  currency,
  conversion,
}: AmountValues): LedgerAmount {
  const { isEnabled, targetCurrency, source, text, savedAmountMinor } = conversion;
  const { amountMinor = 0 } = parseAmount(amountText, currency);
  if (!isEnabled || currency === targetCurrency) return { amountMinor, currency };

  const createFailure = (code: string): LedgerAmount => ({
    amountMinor: 0,
    currency: targetCurrency,
    conversionError: { code },
  });
  function parseChargedAmount(chargedText: string): LedgerAmount {
    const { amountMinor = 0, error } = parsePositiveAmount(chargedText, targetCurrency);
    return { amountMinor, currency: targetCurrency, conversionError: error };
  }

  if (text.trim() === '') return createFailure('conversion_missing');
  if (source === 'chargedAmount') return parseChargedAmount(text);
  if (source === 'saved' && savedAmountMinor) {
    const scaledMinor = (parseChargedAmount(text).amountMinor * amountMinor) / savedAmountMinor;
    return parseChargedAmount(formatAmountInput(Math.round(scaledMinor), targetCurrency));
  }

  const { digits, problem } = parseDecimal(text, RATE_DECIMAL_COUNT);
  if (problem) return createFailure(problem === 'ambiguous' ? 'amount_ambiguous' : 'rate_invalid');
  const chargedMinor = convertAmount(amountMinor, digits, currency, targetCurrency);
  return parseChargedAmount(formatAmountInput(chargedMinor, targetCurrency));
}

/** The typed rate, or the one that the charged amount implies. */
export function getRateText(values: AmountValues): string {
  const { currency, conversion } = values;
  if (conversion.source === 'rate') return conversion.text;

  const { amountMinor } = parseAmount(values.amountText, currency);
  const charged = calculateLedgerAmount(values);
  if (!amountMinor || !charged.amountMinor) return '';
  const rate =
    (charged.amountMinor / amountMinor) *
    10 ** (getDecimalCount(currency) - getDecimalCount(charged.currency));
  const decimalCount = RATE_SIGNIFICANT_DIGIT_COUNT - Math.ceil(Math.log10(rate));
  return rate
    .toFixed(Math.min(Math.max(decimalCount, 1), RATE_DECIMAL_COUNT))
    .replace(/\.?0*$/, '')
    .replace('.', DEVICE_DECIMAL_SEPARATOR);
}
