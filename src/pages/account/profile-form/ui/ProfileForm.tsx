import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getSuggestedName } from '@/features/manage-session';
import { PlaceField } from '@/features/pick-place';
import { requestSchemas, type Place, type User } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { useDiscardGuard } from '@/shared/navigation';
import { Banner, BottomBar, Button, Screen, TextField } from '@/shared/ui';

import { saveProfile, type PhotoChange } from '../model/save-profile';
import { PhotoField } from './PhotoField';

const MAX_NAME_LENGTH = requestSchemas.updateMeBodyDisplayNameMax;

interface FormValues {
  displayName: string;
  homePlace: Place | null;
  photoChange: PhotoChange;
}

export interface ProfileFormProps {
  header?: ReactNode;
  /** Scrolls with the fields, above them. */
  introduction?: ReactNode;
  /** Scrolls with the fields, below them. */
  secondaryAction?: ReactNode;
  submitLabel: string;
  onSaved(): void;
}

export function ProfileForm({
  user,
  header,
  introduction,
  secondaryAction,
  submitLabel,
  onSaved,
}: ProfileFormProps & { user: User }): ReactNode {
  const { t } = useTranslation('account');
  const { control, handleSubmit, formState } = useForm<FormValues>({
    defaultValues: {
      displayName: user.displayName || getSuggestedName(),
      homePlace: user.homePlace,
      photoChange: { kind: 'none' },
    },
  });
  const displayName = useWatch({ control, name: 'displayName' });
  const { disableGuard } = useDiscardGuard(formState.isDirty);
  const { mutate, isPending, error } = useMutation({
    mutationFn({ displayName, homePlace, photoChange }: FormValues) {
      // Sending null would also remove a homeCity that was saved without coordinates.
      const hasHomePlace = homePlace !== null || user.homePlace !== null;
      return saveProfile({ displayName, ...(hasHomePlace && { homePlace }) }, photoChange);
    },
    onSuccess: disableGuard,
  });
  const submitForm = handleSubmit((values) => mutate(values, { onSuccess: onSaved }));

  function validateName(name: string): string | undefined {
    const { length } = name.trim();
    if (length === 0) return t('form.nameRequired');
    if (length > MAX_NAME_LENGTH) return t('form.nameTooLong', { maxLength: MAX_NAME_LENGTH });
    return undefined;
  }

  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <BottomBar>
          {error && <Banner tone="danger" message={getErrorMessage(error)} />}
          <Button label={submitLabel} isLoading={isPending} onPress={() => void submitForm()} />
        </BottomBar>
      }
    >
      {introduction}
      <Controller
        control={control}
        name="photoChange"
        render={({ field }) => (
          <PhotoField
            displayName={displayName}
            savedAvatarUrl={user.avatarUrl}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="displayName"
        rules={{ validate: validateName }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('form.name')}
            placeholder={t('form.namePlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error?.message}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
      />
      <Controller
        control={control}
        name="homePlace"
        render={({ field }) => (
          <PlaceField
            label={t('form.homeCity')}
            hint={t('form.homeCityHint')}
            value={field.value}
            onChange={(place) => field.onChange(place)}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      {secondaryAction}
    </Screen>
  );
}
