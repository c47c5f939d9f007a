import {
  useController,
  useFormContext,
  type FieldPath,
  type UseControllerReturn,
} from 'react-hook-form';

import type { ExpenseFormValues } from './form-values';

export const useExpenseForm = useFormContext<ExpenseFormValues>;

export function useExpenseField<Name extends FieldPath<ExpenseFormValues>>(
  name: Name,
): UseControllerReturn<ExpenseFormValues, Name>['field'] & { errorMessage?: string } {
  const { field, fieldState } = useController<ExpenseFormValues, Name>({ name });
  return { ...field, errorMessage: fieldState.error?.message };
}
