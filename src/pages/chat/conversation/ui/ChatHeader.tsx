import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlbumButton } from '@/features/chat-media';
import { CallButton } from '@/features/group-call';
import { createMuteAction } from '@/features/mute-chat';
import { useIsOnline, useIsSocketConnected, type Chat } from '@/shared/api';
import { ActionSheet, Header, IconButton } from '@/shared/ui';

import { ChatContext } from '../model/chat-context';

const MAX_LISTED_NAME_COUNT = 6;

export function ChatHeader({ chat, onSearch }: { chat: Chat; onSearch(): void }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { participants } = use(ChatContext);
  const isOnline = useIsOnline();
  const isSocketConnected = useIsSocketConnected();
  const searchAction = { label: t('search.title'), icon: Search, onPress: onSearch };

  function getSubtitle(): string {
    // On a weak signal the phone reports a connection while no message can arrive.
    if (isOnline && !isSocketConnected) return t('conversation.connecting');
    if (chat.parentChatId) return chat.title;
    const names = participants
      .filter(({ status, isPlaceholder }) => status === 'active' && !isPlaceholder)
      .map((participant) => participant.displayName);
    return names.length > MAX_LISTED_NAME_COUNT
      ? t('conversation.peopleCount', { count: names.length })
      : names.join(', ');
  }

  function openEvent(): void {
    navigation.navigate('EventDetail', { eventId: chat.eventId }, { pop: true });
  }

  if (chat.parentChatId) {
    return (
      <Header
        hasDivider
        title={t('sideChat.title')}
        subtitle={getSubtitle()}
        actions={<IconButton {...searchAction} />}
      />
    );
  }
  return (
    <>
      <Header
        hasDivider
        title={chat.title}
        subtitle={getSubtitle()}
        onTitlePress={() => setIsSheetOpen(true)}
        actions={
          <>
            <AlbumButton chatId={chat.id} />
            <CallButton eventId={chat.eventId} />
          </>
        }
      />
      <ActionSheet
        title={t('options.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          searchAction,
          { label: t('options.eventDetails'), icon: CalendarDays, onPress: openEvent },
          createMuteAction(chat),
        ]}
      />
    </>
  );
}
