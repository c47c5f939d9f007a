import { useNavigation } from '@react-navigation/native';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChats } from '@/entities/message';
import type { Chat } from '@/shared/api';
import { triggerHaptic } from '@/shared/lib/haptics';
import {
  EmptyState,
  Header,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
  useBottomClearance,
  useRefreshControl,
  VirtualList,
} from '@/shared/ui';

import { ChatMenu } from './ChatMenu';
import { ChatRow } from './ChatRow';
import { RejectedMessagesBanner } from './RejectedMessagesBanner';

const getChatKey = (chat: Chat): string => chat.id;

export function ChatsTabPage(): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { chats, query } = useChats();
  const paddingBottom = useBottomClearance();
  const refreshControl = useRefreshControl(query.refetch);
  const [menuChatId, setMenuChatId] = useState<string>();
  const menuChat = chats.find((chat) => chat.id === menuChatId);

  // With a stable function, a new message renders only the rows that change.
  const renderChat = useCallback<ListRenderItem<Chat>>(({ item: chat }) => {
    function openMenu(): void {
      triggerHaptic('selection');
      setMenuChatId(chat.id);
    }
    return <ChatRow chat={chat} onOpenMenu={openMenu} />;
  }, []);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <Screen header={<Header variant="large" title={t('title')} />}>
      <OfflineBanner className="mx-4 mb-2" />
      <RejectedMessagesBanner />
      <QueryState query={query} skeleton={<ListSkeleton leadingSize={60} className="px-4" />}>
        {() => (
          <VirtualList
            data={chats}
            renderItem={renderChat}
            keyExtractor={getChatKey}
            onEndReached={loadNextPage}
            refreshControl={refreshControl}
            // Anchoring would hide a chat that moves to the top.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ flexGrow: 1, paddingBottom }}
            ListEmptyComponent={
              <EmptyState
                illustration="chat"
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
                action={{
                  label: t('list.createEvent'),
                  onPress: () => navigation.navigate('EventForm'),
                }}
              />
            }
          />
        )}
      </QueryState>
      {menuChat && <ChatMenu chat={menuChat} onClose={() => setMenuChatId(undefined)} />}
    </Screen>
  );
}
