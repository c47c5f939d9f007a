import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useParticipants } from '@/entities/participant';
import type { Chat } from '@/shared/api';
import { EmptyState, OfflineBanner, QueryState, Screen } from '@/shared/ui';

import { ChatContext } from '../model/chat-context';
import { useConversation } from '../model/use-conversation';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageSkeleton } from './MessageSkeleton';

export function Conversation({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation('chat');
  const { query, rows, history } = useConversation(chat);
  const participantsQuery = useParticipants(chat.eventId);
  const context = useMemo(
    () => ({ eventId: chat.eventId, participants: participantsQuery.data ?? [] }),
    [chat.eventId, participantsQuery.data],
  );
  // Rows without their senders' names would change height a moment later.
  const isLoadingNames = participantsQuery.isLoading && !participantsQuery.isFetched;

  return (
    <ChatContext value={context}>
      <Screen header={<ChatHeader chat={chat} />} footer={<Composer chatId={chat.id} />}>
        <OfflineBanner className="mx-3 my-2" />
        {rows.length > 0 && !isLoadingNames ? (
          <MessageList rows={rows} history={history} />
        ) : (
          <ScrollView contentContainerClassName="grow">
            <QueryState<unknown>
              query={isLoadingNames ? participantsQuery : query}
              skeleton={<MessageSkeleton />}
            >
              {() => (
                <EmptyState
                  illustration="chat"
                  title={t('conversation.emptyTitle')}
                  message={t('conversation.emptyMessage')}
                />
              )}
            </QueryState>
          </ScrollView>
        )}
      </Screen>
    </ChatContext>
  );
}
