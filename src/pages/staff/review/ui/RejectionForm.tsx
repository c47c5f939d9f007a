import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { requestSchemas } from '@/shared/api';
import { Button, TextField } from '@/shared/ui';

interface RejectionFormProps {
  isSending: boolean;
  onSubmit(reason: string): void;
}

export function RejectionForm({ isSending, onSubmit }: RejectionFormProps): ReactNode {
  const { t } = useTranslation('staff');
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const submitForm = handleSubmit(({ reason }) => onSubmit(reason));

  return (
    <>
      <Controller
        control={control}
        name="reason"
        rules={{ validate: (text) => text.trim() !== '' || t('review.reasonRequired') }}
        render={({ field, fieldState }) => (
          <TextField
            label={t('review.reason')}
            hint={t('review.reasonHint')}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            maxLength={requestSchemas.decideVerificationBodyTwoRejectionReasonMax}
            multiline
          />
        )}
      />
      <Button
        variant="danger"
        label={t('review.rejectConfirm')}
        isLoading={isSending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
