import type { ComponentProps, ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { TextField } from '@/shared/ui';

import type { EventFormValues } from '../model/form-schema';

type TextFieldName = 'title' | 'capacity' | 'price';

interface FormTextFieldProps extends ComponentProps<typeof TextField> {
  name: TextFieldName;
}

export function FormTextField({ name, ...textFieldProps }: FormTextFieldProps): ReactNode {
  return (
    <Controller<EventFormValues, TextFieldName>
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
