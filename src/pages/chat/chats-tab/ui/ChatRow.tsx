import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Chat } from '@/shared/api';
import { useNow } from '@/shared/lib/use-now';
import type { OutboxStatus } from '@/shared/outbox';
import { CountBadge, Cover, Icon, Text, Touchable, useIsLargeText } from '@/shared/ui';

import { useChatSummary } from '../model/use-chat-summary';

function UnsentMark({ statuses }: { statuses: OutboxStatus[] }): ReactNode {
  const { t } = useTranslation('chat');

  if (statuses.length === 0) return null;
  return statuses.every((status) => status === 'pending') ? (
    <Icon icon={Clock} size={16} color="foreground-muted" label={t('message.pending')} />
  ) : (
    <Icon icon={CircleAlert} size={16} color="danger" label={t('message.notSent')} />
  );
}

function ChatCover({ chat }: { chat: Chat }): ReactNode {
  const nowMs = useNow();

  return (
    <Cover
      type={chat.eventType}
      seed={chat.eventId}
      isMuted={Date.parse(chat.eventEndAt) < nowMs}
      className="h-[60px] w-[60px] rounded-card"
    >
      {chat.parentChatId !== null && (
        <View className="flex-1 items-center justify-center bg-scrim/40">
          <Icon icon={MessagesSquare} size={26} color="on-media" />
        </View>
      )}
    </Cover>
  );
}

export function ChatRow({ chat, onOpenMenu }: { chat: Chat; onOpenMenu(): void }): ReactNode {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { title, previewText, timestamp, unsentStatuses } = useChatSummary(chat);

  const { unreadCount, isMuted } = chat;
  const isSideChat = chat.parentChatId !== null;
  const hasUnread = unreadCount > 0;
  const unreadLabel = hasUnread && t('list.unread', { count: unreadCount });
  const labels = [
    isSideChat && t('sideChat.title'),
    title,
    isMuted && t('list.muted'),
    unreadLabel,
    previewText,
    timestamp,
  ];

  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Chat', { chatId: chat.id })}
      onLongPress={onOpenMenu}
      accessibilityActions={[{ name: 'openMenu', label: t('options.title') }]}
      onAccessibilityAction={onOpenMenu}
      className={`flex-row gap-3 px-4 py-2.5 ${isLargeText ? 'border-b border-border' : ''}`}
    >
      {!isLargeText && <ChatCover chat={chat} />}
      <View className="flex-1 justify-center gap-0.5">
        <View className={isLargeText ? '' : 'flex-row items-center gap-2'}>
          <Text
            variant="control"
            numberOfLines={isLargeText ? 2 : 1}
            className={isLargeText ? '' : 'flex-1'}
          >
            {title}
          </Text>
          <Text
            variant="caption"
            weight={hasUnread ? 'semibold' : 'regular'}
            color={hasUnread ? 'primary' : 'foreground-muted'}
            isTabular
          >
            {timestamp}
          </Text>
        </View>
        {isSideChat && (
          <Text variant="caption" color="primary" numberOfLines={1}>
            {chat.title}
          </Text>
        )}
        <View className="flex-row items-start gap-2">
          <Text
            variant="label"
            color={hasUnread ? 'foreground' : 'foreground-muted'}
            numberOfLines={isSideChat ? 1 : 2}
            className="flex-1"
          >
            {previewText.replace(/\s+/g, ' ')}
          </Text>
          <UnsentMark statuses={unsentStatuses} />
          {isMuted && <Icon icon={BellOff} size={16} color="foreground-muted" />}
          <CountBadge count={unreadCount} isMuted={isMuted} />
        </View>
      </View>
    </Touchable>
  );
}
