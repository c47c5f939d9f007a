import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDraft, setDraft, type MessageEntry } from '@/features/send-message';
import { getErrorMessage } from '@/shared/i18n';
import { outbox } from '@/shared/outbox';
import { Button, Text, Touchable } from '@/shared/ui';

import { confirmDiscardMessage, discardMessage } from '../../model/discard-message';
import { IconCaption } from '../IconCaption';

/** What the user can do about a message that failed or was rejected. */
export function SendFailure({ entry }: { entry: MessageEntry }): ReactNode {
  const { t } = useTranslation('chat');

  async function moveToComposer(): Promise<void> {
    const { chatId, input } = entry.payload;
    setDraft(chatId, `${input.body}\n${getDraft(chatId)}`.trim());
    await discardMessage(entry);
  }

  if (entry.status === 'pending') return null;
  if (entry.status === 'failed') {
    return (
      <Touchable
        onPress={() => void outbox.retryEntry(entry.id)}
        className="-mb-2 min-h-11 justify-center pb-2"
      >
        <IconCaption icon={RotateCw} text={t('message.retry')} color="danger" />
      </Touchable>
    );
  }
  return (
    <View className="items-end gap-2 pb-2 pt-1.5">
      <Text role="alert" variant="caption" color="danger" className="text-right">
        {t('message.rejected', { reason: getErrorMessage(entry.error) })}
      </Text>
      <View className="flex-row gap-2">
        {entry.payload.input.kind === 'text' && entry.error?.code !== 'chat_not_found' && (
          <Button
            size="small"
            variant="soft"
            label={t('message.edit')}
            onPress={() => void moveToComposer()}
          />
        )}
        <Button
          size="small"
          variant="secondary"
          label={t('message.discard')}
          onPress={() => void confirmDiscardMessage(entry)}
        />
      </View>
    </View>
  );
}
