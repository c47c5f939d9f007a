import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useParticipants } from '@/entities/participant';
import { CallBanner } from '@/features/group-call';
import { useBlockedUserIds } from '@/features/moderate-message';
import { NotificationPrompt } from '@/features/push-notifications';
import type { Chat, Message } from '@/shared/api';
import { EmptyState, OfflineBanner, QueryState, Screen } from '@/shared/ui';

import { ChatContext, type MessageSheet } from '../model/chat-context';
import { useConversation } from '../model/use-conversation';
import { useHighlight } from '../model/use-highlight';
import { ChangeFailureBanner } from './ChangeFailureBanner';
import { ChatHeader } from './ChatHeader';
import { Composer } from './composer/Composer';
import { EditComposer } from './composer/EditComposer';
import { MessageList } from './MessageList';
import { MessageSkeleton } from './MessageSkeleton';
import { ParentMessageBar } from './ParentMessageBar';
import { PinnedMessageBar } from './PinnedMessageBar';
import { MessageSheets } from './sheets/MessageSheets';
import { SearchSheet } from './sheets/SearchSheet';

export function Conversation({ chat }: { chat: Chat }): ReactNode {
  const { t } = useTranslation('chat');
  const { query, rows, history } = useConversation(chat);
  const participantsQuery = useParticipants(chat.eventId);
  const blockedUserIds = useBlockedUserIds();
  const [sheet, setSheet] = useState<MessageSheet>();
  const [editedMessage, setEditedMessage] = useState<Message>();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [highlightedMessageId, highlightMessage] = useHighlight();
  const context = useMemo(
    () => ({
      eventId: chat.eventId,
      participants: participantsQuery.data ?? [],
      blockedUserIds,
      highlightedMessageId,
      openSheet: setSheet,
    }),
    [chat.eventId, participantsQuery.data, blockedUserIds, highlightedMessageId],
  );
  // Rows without their senders' names would change height a moment later.
  const isLoadingNames = participantsQuery.isLoading && !participantsQuery.isFetched;
  const emptyTextKey = chat.parentChatId ? 'sideChat' : 'conversation';

  const composer = editedMessage ? (
    <EditComposer
      key={editedMessage.id}
      message={editedMessage}
      onClose={() => setEditedMessage(undefined)}
    />
  ) : (
    <Composer chat={chat} />
  );

  return (
    <ChatContext value={context}>
      <Screen
        header={<ChatHeader chat={chat} onSearch={() => setIsSearchOpen(true)} />}
        footer={composer}
      >
        {chat.parentMessage ? (
          <ParentMessageBar message={chat.parentMessage} />
        ) : (
          <PinnedMessageBar chat={chat} />
        )}
        <CallBanner eventId={chat.eventId} />
        <OfflineBanner className="mx-3 my-2" />
        <ChangeFailureBanner chatId={chat.id} />
        <NotificationPrompt />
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
                  title={t(`${emptyTextKey}.emptyTitle`)}
                  message={t(`${emptyTextKey}.emptyMessage`)}
                />
              )}
            </QueryState>
          </ScrollView>
        )}
      </Screen>
      {sheet && (
        <MessageSheets
          chat={chat}
          rows={rows}
          sheet={sheet}
          onEdit={setEditedMessage}
          onClose={() => setSheet(undefined)}
        />
      )}
      {isSearchOpen && (
        <SearchSheet
          rows={rows}
          history={history}
          onSelect={highlightMessage}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </ChatContext>
  );
}
