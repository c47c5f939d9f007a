import { useNavigation } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlbumButton } from '@/features/chat-media';
import type { Chat } from '@/shared/api';
import { Header } from '@/shared/ui';

import { ChatContext } from '../model/chat-context';
import { ChatOptionsButton } from './ChatOptionsButton';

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

  function openEvent(): void {
    navigation.navigate('EventDetail', { eventId: chat.eventId }, { pop: true });
  }

  if (chat.parentChatId)
    return <Header hasDivider title={t('sideChat.title')} subtitle={chat.title} />;
  return (
    <Header
      hasDivider
      title={chat.title}
      subtitle={subtitle}
      onTitlePress={openEvent}
      actions={
        <>
          <AlbumButton chatId={chat.id} />
          <ChatOptionsButton chat={chat} onOpenEvent={openEvent} />
        </>
      }
    />
  );
}
