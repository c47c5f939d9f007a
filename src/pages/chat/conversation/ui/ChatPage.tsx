import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useChat } from '@/entities/message';
import { hasErrorStatus } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { Header, QueryState, Screen } from '@/shared/ui';

import { Conversation } from './Conversation';
import { MessageSkeleton } from './MessageSkeleton';
import { UnavailableChat } from './UnavailableChat';

export function ChatPage(): ReactNode {
  const { chatId } = useRoute<PageProps<'Chat'>['route']>().params;
  const { chat, query } = useChat(chatId);

  if (chat) return <Conversation key={chat.id} chat={chat} />;
  if (hasErrorStatus(query.error, 404)) return <UnavailableChat chatId={chatId} />;
  return (
    <Screen header={<Header hasDivider />}>
      <QueryState query={query} skeleton={<MessageSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
