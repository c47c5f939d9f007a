import type { FieldErrors, ResolverResult } from 'react-hook-form';

import type { ExpenseInput } from '@/shared/api';
import { getErrorMessage, i18n } from '@/shared/i18n';
import { parsePositiveAmount } from '@/shared/lib/money';

import { calculateSplits } from './calculate-splits';
import { calculateLedgerAmount } from './conversion';
import type { ExpenseFormValues } from './form-values';
import { suggestCategory } from './suggest-category';

/** The form's resolver. It converts what was typed to a request body, or to an error per field. */
export function resolveExpenseForm(
  values: ExpenseFormValues,
): ResolverResult<ExpenseFormValues, ExpenseInput> {
  const { id, payerId, date, splitMode, repeatInterval } = values;
  const typedAmount = parsePositiveAmount(values.amountText, values.currency);
  const { amountMinor, currency, conversionError } = calculateLedgerAmount(values);
  const title = values.title.trim();
  const { splits, errorMessage: splitErrorMessage } = calculateSplits(values);

  const errors: FieldErrors<ExpenseFormValues> = {};
  if (typedAmount.error) {
    errors.amountText = { type: 'validate', message: getErrorMessage(typedAmount.error) };
  } else if (conversionError) {
    errors.conversion = { type: 'validate', message: getErrorMessage(conversionError) };
  }
  if (title === '') {
    errors.title = { type: 'required', message: i18n.t('expense:form.titleRequired') };
  }
  if (splitErrorMessage) errors.splitMode = { type: 'validate', message: splitErrorMessage };
  if (Object.keys(errors).length > 0) return { values: {}, errors };

  const isConverted = currency !== values.currency;
  const expense = {
    id,
    payerId,
    amountMinor,
    currency,
    title,
    splitMode,
    splits,
    date,
    category: values.category ?? suggestCategory(title),
    originalAmountMinor: isConverted ? typedAmount.amountMinor : null,
    originalCurrency: isConverted ? values.currency : null,
    receiptKey: values.receipt?.key ?? null,
    repeatInterval: repeatInterval === 'never' ? undefined : repeatInterval,
  };
  return { values: expense, errors: {} };
}
