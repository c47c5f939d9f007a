import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  getListParticipantsQueryKey,
  invalidateQueries,
  requestSchemas,
  useAddGuest,
} from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { Banner, Button, Sheet, showToast, TextField } from '@/shared/ui';

interface AddGuestSheetProps {
  eventId: string;
  isOpen: boolean;
  onClose(): void;
}

function AddGuestForm({ eventId, onClose }: Omit<AddGuestSheetProps, 'isOpen'>): ReactNode {
  const { t } = useTranslation('expense');
  const [id] = useState(() => randomUUID());
  const { control, handleSubmit } = useForm({ defaultValues: { id, displayName: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'displayName',
    rules: { validate: (name) => name.trim() !== '' || t('guests.nameRequired') },
  });
  const { mutate, isPending, error } = useAddGuest({
    mutation: {
      async onSuccess(_result, { data }) {
        await invalidateQueries(getListParticipantsQueryKey(eventId));
        showToast(t('guests.added', { name: data.displayName.trim() }), { tone: 'success' });
        onClose();
      },
    },
  });
  const submitForm = handleSubmit((data) => mutate({ id: eventId, data }));

  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <TextField
        label={t('guests.name')}
        hint={t('guests.nameHint')}
        autoCapitalize="words"
        enterKeyHint="done"
        maxLength={requestSchemas.addGuestBodyDisplayNameMax}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitForm()}
        error={fieldState.error?.message}
      />
      <Button label={t('guests.confirm')} isLoading={isPending} onPress={submitForm} />
    </>
  );
}

export function AddGuestSheet({ eventId, isOpen, onClose }: AddGuestSheetProps): ReactNode {
  const { t } = useTranslation('expense');
  return (
    <Sheet isOpen={isOpen} title={t('guests.add')} onClose={onClose}>
      <AddGuestForm eventId={eventId} onClose={onClose} />
    </Sheet>
  );
}
