import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { requestSchemas } from '@/shared/api';
import { Button, Chip, TextField } from '@/shared/ui';

const PRESET_NAMES = ['unreadable', 'nameMismatch', 'expired'] as const;

interface RejectionFormProps {
  isSending: boolean;
  onSubmit(reason: string): void;
}

export function RejectionForm({ isSending, onSubmit }: RejectionFormProps): ReactNode {
  const { t } = useTranslation('staff');
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { reason: '' } });
  const submitForm = handleSubmit(({ reason }) => onSubmit(reason));

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`review.presets.${name}.label`)}
            onPress={() =>
              setValue('reason', t(`review.presets.${name}.text`), { shouldValidate: true })
            }
          />
        ))}
      </View>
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
