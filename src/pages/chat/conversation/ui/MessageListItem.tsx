import { memo, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRelativeDay } from '@/shared/lib/dates';
import { useNow } from '@/shared/lib/use-now';
import { Text } from '@/shared/ui';

import { ChatContext } from '../model/chat-context';
import type { MessageRow } from '../model/message-rows';
import { SystemLine } from './message/SystemLine';
import { UserMessage } from './message/UserMessage';

function DayDivider({ sentAt }: { sentAt: string }): ReactNode {
  // Renders again as time passes, so that "Today" becomes "Yesterday".
  useNow();

  return (
    <Text
      role="heading"
      variant="caption"
      weight="medium"
      color="foreground-muted"
      className="pb-0.5 pt-4 text-center"
    >
      {formatRelativeDay(sentAt)}
    </Text>
  );
}

function UnreadDivider(): ReactNode {
  const { t } = useTranslation('chat');

  return (
    <View className="flex-row items-center gap-3 pb-0.5 pt-3">
      <View className="h-px flex-1 bg-primary/30" />
      <Text role="heading" variant="caption" weight="semibold" color="primary">
        {t('conversation.unreadDivider')}
      </Text>
      <View className="h-px flex-1 bg-primary/30" />
    </View>
  );
}

/** The row's fields are separate props, so that a rebuilt row with equal fields does not render. */
export const MessageListItem = memo(function MessageListItem(row: MessageRow): ReactNode {
  const { message } = row;
  const isHighlighted = use(ChatContext).highlightedMessageId === message.id;

  return (
    <View className="px-3">
      {isHighlighted && (
        <View
          testID="message-highlight"
          className="absolute -bottom-1 left-0 right-0 top-0 bg-primary/20"
        />
      )}
      {row.hasDayDivider && <DayDivider sentAt={message.sentAt} />}
      {row.hasUnreadDivider && <UnreadDivider />}
      {message.kind === 'system' ? (
        <SystemLine message={message} laterJoinCount={row.laterJoinCount} />
      ) : (
        <UserMessage row={row} />
      )}
    </View>
  );
});
