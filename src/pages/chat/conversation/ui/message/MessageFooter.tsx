import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChats } from '@/entities/message';
import { useMessageEntries } from '@/features/send-message';
import type { Message } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { useCurrentUserId } from '@/shared/session';
import { CountBadge, Icon, Text, Touchable } from '@/shared/ui';

import { ChatContext } from '../../model/chat-context';
import { groupReactions, REACTION_ICONS } from '../../model/reactions';

function ReactionSummary({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation('chat');
  const userId = useCurrentUserId();
  const { openSheet } = use(ChatContext);
  const groups = groupReactions(message.reactions);

  return (
    <Touchable
      aria-label={groups
        .map(({ type, userIds }) => `${t(`reactions.${type}`)} ${userIds.length}`)
        .join(', ')}
      onPress={() => openSheet?.({ name: 'reactions', messageId: message.id })}
      className="min-h-11 max-w-full flex-row flex-wrap content-center items-center gap-1"
    >
      {groups.map(({ type, userIds }) => {
        const isOwn = userIds.includes(userId);
        const color = isOwn ? 'primary' : 'foreground';
        return (
          <View
            key={type}
            className={`flex-row items-center gap-1 rounded-full px-2 py-1 ${isOwn ? 'bg-primary-soft' : 'bg-surface'}`}
          >
            <Icon icon={REACTION_ICONS[type]} size={15} color={color} />
            <Text variant="caption" weight="semibold" color={color} isTabular>
              {userIds.length}
            </Text>
          </View>
        );
      })}
    </Touchable>
  );
}

function SideChatLink({ chatId, replyCount }: { chatId: string; replyCount: number }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation<PageProps<'Chat'>['navigation']>();
  const unreadCount = useChats().chats.find((chat) => chat.id === chatId)?.unreadCount ?? 0;
  const label = t('sideChat.replyCount', { count: replyCount });

  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${label}, ${t('list.unread', { count: unreadCount })}` : label}
      onPress={() => navigation.push('Chat', { chatId })}
      className="min-h-11 flex-row items-center gap-1.5"
    >
      <Icon icon={MessagesSquare} size={16} color="primary" />
      <Text variant="label" weight="semibold" color="primary">
        {label}
      </Text>
      <CountBadge count={unreadCount} />
    </Touchable>
  );
}

/** A message's reactions and the link to its side chat. */
export function MessageFooter({ message }: { message: Message }): ReactNode {
  const replyCount = message.replyCount + useMessageEntries(message.id).length;
  const hasReactions = message.reactions.length > 0;

  if (!hasReactions && replyCount === 0) return null;
  // The negative margins hide the padding that makes each control a 44-point target.
  return (
    <View className="-mb-2 -mt-1.5 max-w-full flex-row flex-wrap gap-x-3 px-1">
      {hasReactions && <ReactionSummary message={message} />}
      {replyCount > 0 && <SideChatLink chatId={message.id} replyCount={replyCount} />}
    </View>
  );
}
