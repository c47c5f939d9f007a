import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlbumButton } from '@/features/chat-media';
import { CallButton } from '@/features/group-call';
import type { Chat } from '@/shared/api';
import { Header } from '@/shared/ui';

import { ChatContext } from '../model/chat-context';
import { ChatOptionsSheet } from './ChatOptionsSheet';

const MAX_LISTED_NAME_COUNT = 6;

export function ChatHeader({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation('chat');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { participants } = use(ChatContext);
  const names = participants
    .filter(({ status, isPlaceholder }) => status === 'active' && !isPlaceholder)
    .map((participant) => participant.displayName);
  const subtitle =
    names.length > MAX_LISTED_NAME_COUNT
      ? t('conversation.peopleCount', { count: names.length })
      : names.join(', ');

  if (chat.parentChatId)
    return <Header hasDivider title={t('sideChat.title')} subtitle={chat.title} />;
  return (
    <>
      <Header
        hasDivider
        title={chat.title}
        subtitle={subtitle}
        onTitlePress={() => setIsSheetOpen(true)}
        actions={
          <>
            <AlbumButton chatId={chat.id} />
            <CallButton eventId={chat.eventId} />
          </>
        }
      />
      <ChatOptionsSheet chat={chat} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
