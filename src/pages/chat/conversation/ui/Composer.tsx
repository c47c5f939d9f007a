import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDraft, sendTextMessage, setDraft, useDraft } from '@/features/send-message';
import { requestSchemas } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { triggerHaptic } from '@/shared/lib/haptics';
import { Banner, BottomBar, IconButton, showToast, TextInput } from '@/shared/ui';

const MAX_BODY_LENGTH = requestSchemas.editMessageBodyBodyMax;

export function Composer({ chatId }: { chatId: string }): ReactNode {
  const { t } = useTranslation('chat');
  const draft = useDraft(chatId);
  const bodyLength = draft.trim().length;
  const excessLength = bodyLength - MAX_BODY_LENGTH;

  async function sendDraft(): Promise<void> {
    // Read from the store, so that a second press before the next render sends nothing.
    const body = getDraft(chatId).trim();
    if (!body) return;
    setDraft(chatId, '');
    try {
      await sendTextMessage(chatId, body);
      triggerHaptic('impact');
    } catch (error) {
      setDraft(chatId, body + getDraft(chatId));
      showToast(getErrorMessage(error), { tone: 'error' });
    }
  }

  return (
    <BottomBar>
      {excessLength > 0 && (
        <Banner
          tone="danger"
          message={t('composer.tooLong', { limit: MAX_BODY_LENGTH, count: excessLength })}
        />
      )}
      <View className="flex-row items-end gap-2.5">
        <View className="min-h-11 flex-1 justify-center rounded-[22px] bg-surface">
          <TextInput
            multiline
            aria-label={t('composer.placeholder')}
            placeholder={t('composer.placeholder')}
            value={draft}
            onChangeText={(text) => setDraft(chatId, text)}
            className="max-h-36 px-4 py-3"
          />
        </View>
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t('composer.send')}
          isDisabled={bodyLength === 0 || excessLength > 0}
          onPress={() => void sendDraft()}
        />
      </View>
    </BottomBar>
  );
}
