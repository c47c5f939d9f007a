import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { requestSchemas, type VerificationRequest } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import type { LocalImage } from '@/shared/media-files';
import { useDiscardGuard } from '@/shared/navigation';
import {
  Banner,
  BottomBar,
  Button,
  Header,
  Illustration,
  OfflineBanner,
  Screen,
  Text,
  TextField,
  useIsLargeText,
} from '@/shared/ui';

import { sendVerificationRequest } from '../model/send-request';
import { DocumentField } from './DocumentField';

interface FormValues {
  legalName: string;
  payoutNote: string;
  document: LocalImage | null;
}
type ValidValues = FormValues & { document: LocalImage };

/** `rejectedRequest` prefills the form for a resubmission. */
export function VerificationForm({
  rejectedRequest,
}: {
  rejectedRequest?: VerificationRequest;
}): ReactNode {
  const { t } = useTranslation(['account', 'event']);
  const isLargeText = useIsLargeText();
  const [requestId] = useState(() => randomUUID());
  const { legalName = '', payoutNote = '', rejectionReason } = rejectedRequest ?? {};
  const { control, handleSubmit, formState } = useForm<FormValues, unknown, ValidValues>({
    defaultValues: { legalName, payoutNote, document: null },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (values: ValidValues) => sendVerificationRequest(requestId, values),
  });
  const submitForm = handleSubmit((values) => mutate(values));
  useDiscardGuard(formState.isDirty);

  return (
    <Screen
      isScrollable
      header={<Header title={t('verification.title')} />}
      footer={
        <BottomBar>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button
            label={t('verification.submit')}
            isLoading={isPending}
            onPress={() => void submitForm()}
          />
        </BottomBar>
      }
    >
      <OfflineBanner message={t('event:offlineMessage')} />
      <View className="flex-row items-center gap-4">
        {!isLargeText && <Illustration name="verification" size={76} />}
        <View className="flex-1 gap-0.5">
          <Text variant="section">{t('verification.introductionTitle')}</Text>
          <Text color="foreground-muted">{t('verification.introduction')}</Text>
        </View>
      </View>
      {rejectionReason ? (
        <Banner tone="warning" message={t('verification.rejected', { reason: rejectionReason })} />
      ) : null}
      <Controller
        control={control}
        name="legalName"
        rules={{ validate: (text) => text.trim() !== '' || t('verification.legalNameRequired') }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('verification.legalName')}
            hint={t('verification.legalNameHint')}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            maxLength={requestSchemas.submitVerificationBodyLegalNameMax}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      />
      <Controller
        control={control}
        name="document"
        rules={{ required: t('verification.documentRequired') }}
        render={({ field, fieldState }) => (
          <DocumentField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="payoutNote"
        rules={{ validate: (text) => text.trim() !== '' || t('verification.payoutNoteRequired') }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('verification.payoutNote')}
            placeholder={t('verification.payoutNotePlaceholder')}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
            maxLength={requestSchemas.submitVerificationBodyPayoutNoteMax}
            multiline
          />
        )}
      />
    </Screen>
  );
}
