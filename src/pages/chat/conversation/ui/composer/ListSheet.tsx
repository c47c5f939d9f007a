import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, SwitchRow, TextField } from '@/shared/ui';

import { submitMessage } from '../../model/chat-writes';
import { buildListContent, type ListDraft, type ListKind } from '../../model/list-draft';
import { MAX_LINE_LENGTH } from '../../model/message-limits';
import { ListItemFields } from './ListItemFields';

interface ListSheetProps {
  chatId: string;
  kind: ListKind;
  isOpen: boolean;
  onClose(): void;
}

/** Creates a poll or a checklist. The form outlives the sheet, so closing it keeps the text. */
export function ListSheet({ chatId, kind, isOpen, onClose }: ListSheetProps): ReactNode {
  const { t } = useTranslation('chat');
  const { control, handleSubmit, reset, formState } = useForm<ListDraft>({
    defaultValues: { kind, title: '', items: [{ text: '' }, { text: '' }], multi: false },
  });

  const submitForm = handleSubmit(async (list) => {
    if (!(await submitMessage(chatId, buildListContent(list)))) return;
    onClose();
    reset();
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t(`${kind}.formTitle`)}>
      <Controller
        control={control}
        name="title"
        rules={{
          validate: (title) => kind !== 'poll' || title.trim() !== '' || t('poll.titleRequired'),
        }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t(`${kind}.titleLabel`)}
            placeholder={t(`${kind}.titlePlaceholder`)}
            value={field.value}
            onChangeText={field.onChange}
            maxLength={MAX_LINE_LENGTH}
            error={fieldState.error?.message}
          />
        )}
      />
      <ListItemFields control={control} kind={kind} />
      {kind === 'poll' && (
        <Controller
          control={control}
          name="multi"
          render={({ field }) => (
            <SwitchRow
              label={t('poll.allowMulti')}
              value={field.value ?? false}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Button
        label={t(`${kind}.send`)}
        isLoading={formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </Sheet>
  );
}
