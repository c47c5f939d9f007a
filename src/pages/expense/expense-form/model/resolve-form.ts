import type { FieldErrors, ResolverResult } from 'react-hook-form';

import type { ExpenseInput } from '@/shared/api';
import { getErrorMessage, i18n } from '@/shared/i18n';
import { parseAmount } from '@/shared/lib/money';

import { calculateSplits } from './calculate-splits';
import type { ExpenseFormValues } from './form-values';
import { suggestCategory } from './suggest-category';

/** The form's resolver. It converts what was typed to a request body, or to an error per field. */
export function resolveExpenseForm(
  values: ExpenseFormValues,
): ResolverResult<ExpenseFormValues, ExpenseInput> {
  const { id, currency, payerId, date, splitMode } = values;
  const { amountMinor = 0, error: amountError } = parseAmount(values.amountText, currency);
  const title = values.title.trim();
  const { splits, errorMessage: splitErrorMessage } = calculateSplits(values);

  const errors: FieldErrors<ExpenseFormValues> = {};
  if (amountMinor === 0) {
    const message = getErrorMessage(amountError ?? { code: 'amount_zero' });
    errors.amountText = { type: 'validate', message };
  }
  if (title === '') {
    errors.title = { type: 'required', message: i18n.t('expense:form.titleRequired') };
  }
  if (splitErrorMessage) errors.splitMode = { type: 'validate', message: splitErrorMessage };
  if (Object.keys(errors).length > 0) return { values: {}, errors };

  const category = values.category ?? suggestCategory(title);
  return {
    values: { id, payerId, amountMinor, currency, title, category, splitMode, splits, date },
    errors: {},
  };
}
