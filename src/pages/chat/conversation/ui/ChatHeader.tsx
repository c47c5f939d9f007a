import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chat } from '@/shared/api';
import { Header } from '@/shared/ui';

import { ChatContext } from '../model/chat-context';

const MAX_LISTED_NAME_COUNT = 6;

export function ChatHeader({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { participants } = use(ChatContext);
  const names = participants
    .filter(({ status, isPlaceholder }) => status === 'active' && !isPlaceholder)
    .map((participant) => participant.displayName);
  const subtitle =
    names.length > MAX_LISTED_NAME_COUNT
      ? t('conversation.peopleCount', { count: names.length })
      : names.join(', ');

  return (
    <Header
      hasDivider
      title={chat.title}
      subtitle={subtitle}
      onTitlePress={() =>
        navigation.navigate('EventDetail', { eventId: chat.eventId }, { pop: true })
      }
    />
  );
}
