import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sendMediaOperation } from '@/features/chat-media';
import { changeMessageOperation, sendMessageOperation } from '@/features/send-message';
import { useOutboxEntries } from '@/shared/outbox';
import { Banner } from '@/shared/ui';

/** Leads to rejected messages, whose chat is not listed if the user has lost access to it. */
export function RejectedMessagesBanner(): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const entries = [
    ...useOutboxEntries(sendMessageOperation),
    ...useOutboxEntries(sendMediaOperation),
    ...useOutboxEntries(changeMessageOperation),
  ].filter(({ status }) => status === 'rejected');
  const chatId = entries[0]?.payload.chatId;

  if (!chatId) return null;
  return (
    <Banner
      tone="danger"
      message={t('list.rejected', { count: entries.length })}
      action={{ label: t('list.review'), onPress: () => navigation.navigate('Chat', { chatId }) }}
      className="mx-4 mb-2"
    />
  );
}
