import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUserId } from '@/shared/session';
import { EmptyState, Header, Screen } from '@/shared/ui';

import { buildMessageRows } from '../model/message-rows';
import { useUnsentEntries } from '../model/use-unsent-entries';
import { ChangeFailureBanner } from './ChangeFailureBanner';
import { UserMessage } from './message/UserMessage';

/** Also shows the messages that could not be sent, so that none is dropped silently. */
export function UnavailableChat({ chatId }: { chatId: string }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const userId = useCurrentUserId();
  const entries = useUnsentEntries(chatId);

  return (
    <Screen isScrollable header={<Header />} contentClassName="px-3">
      <ChangeFailureBanner chatId={chatId} />
      <EmptyState
        illustration="search"
        title={t('conversation.unavailableTitle')}
        message={t('conversation.unavailableMessage')}
        action={{
          label: t('conversation.openChats'),
          onPress: () => navigation.navigate('Home', { screen: 'ChatsTab' }, { pop: true }),
        }}
      />
      {buildMessageRows({ entries, userId }).map((row) => (
        <UserMessage key={row.message.id} row={row} />
      ))}
    </Screen>
  );
}
